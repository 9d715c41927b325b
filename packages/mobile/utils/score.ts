import type { Schemas } from '../services/api/types';

type GameFormat = Schemas['GameFormat'];

export type Team = 'a' | 'b';
export type Score = Record<Team, number>;

export const TEAMS: readonly Team[] = ['a', 'b'];
export const TEAM_COLORS = { a: 'teamA', b: 'teamB' } as const;

export function getOpposingTeam(team: Team): Team {
  return team === 'a' ? 'b' : 'a';
}

/** Returns a team's two entries from a list in slot order. */
export function getTeamSlots<Item>(slots: readonly Item[], team: Team): Item[] {
  return team === 'a' ? slots.slice(0, 2) : slots.slice(2);
}

/** The server's rule, repeated for offline entry. `score-vectors.json` pins both sides. */
export function isValidScore(score: Score, { targetPoints, pointCap }: GameFormat): boolean {
  const winnerPoints = Math.max(score.a, score.b);
  const loserPoints = Math.min(score.a, score.b);
  const minimumLead = winnerPoints === pointCap ? 1 : 2;
  return (
    winnerPoints >= targetPoints &&
    winnerPoints <= pointCap &&
    loserPoints >= 0 &&
    winnerPoints - loserPoints >= minimumLead
  );
}

export function isSameScore(first: Score | null, second: Score | null): boolean {
  return first?.a === second?.a && first?.b === second?.b;
}

/** Returns the score of `game`, or null while it has none. */
export function readScore(game: { scoreA: number | null; scoreB: number | null }): Score | null {
  return game.scoreA === null || game.scoreB === null ? null : { a: game.scoreA, b: game.scoreB };
}
