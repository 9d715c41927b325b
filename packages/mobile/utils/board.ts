import type { Schemas } from '../services/api/types';
import type { Board, BoardGame, BoardPlayer, BoardRound } from './boardView';
import { convertToMinutes, convertToTime } from './localTime';
import { getTeamSlots, TEAMS } from './score';

export const PLAYERS_PER_COURT = 4;
const ROUND_DURATION_MINUTES = 15;
const DEFAULT_ABSENCE_MINUTES = 30;

export type PairRule = Schemas['PairRule'];
export type UnavailablePlayer = Schemas['UnavailablePlayer'];

/** A closed or cancelled session has no use for its plan. */
export function listPlannedRounds(board: Board): BoardRound[] {
  return board.status === 'open' ? board.rounds.filter((round) => !round.isStarted) : [];
}

export function findLastStartedRound(board: Board): BoardRound | undefined {
  return board.rounds.filter((round) => round.isStarted).pop();
}

/** The latest game of each court, by court number. */
export function listCurrentGames(board: Board): BoardGame[] {
  return board.rounds
    .flatMap((round) => round.games.filter((game) => game.isCurrent))
    .sort((first, second) => first.courtNumber - second.courtNumber);
}

export function listRunningGames(board: Board): BoardGame[] {
  return listCurrentGames(board).filter((game) => game.status === 'live');
}

export function hasScoredGame(board: Board): boolean {
  return board.rounds.some((round) => round.games.some((game) => game.status === 'final'));
}

/** The server sends no rating for a club that hides them. */
export function hasRatings(players: Pick<BoardPlayer, 'rating'>[]): boolean {
  return players.some((player) => player.rating !== null);
}

/** An unscored game keeps the status `live` after its court has moved on or its session has closed. */
export function isGameInProgress(board: Board, game: BoardGame): boolean {
  return board.status === 'open' && game.isCurrent && game.status === 'live';
}

/** The planned round to show by default: the next one, once no game is being played. */
export function findDefaultRound(board: Board): BoardRound | undefined {
  return listRunningGames(board).length === 0 ? listPlannedRounds(board)[0] : undefined;
}

/** Members see their own court first. Organisers keep the gym's order. */
export function orderGamesForViewer(board: Board, games: BoardGame[]): BoardGame[] {
  if (board.isOrganiser) return games;
  const isOwn = (game: BoardGame): boolean => game.membershipIds.includes(board.membershipId);
  return [...games.filter(isOwn), ...games.filter((game) => !isOwn(game))];
}

export function findUnavailabilityReason(
  unavailablePlayers: UnavailablePlayer[],
  membershipId: string,
): UnavailablePlayer['reason'] | undefined {
  return unavailablePlayers.find((player) => player.membershipId === membershipId)?.reason;
}

/** The attendees who are in none of `games`, split by whether they can play. */
export function listOffCourtPlayers(
  board: Board,
  games: BoardGame[],
  unavailablePlayers = board.unavailablePlayers,
): { resting: BoardPlayer[]; away: BoardPlayer[] } {
  const playingIds = new Set(games.flatMap((game) => game.membershipIds));
  const awayIds = new Set(unavailablePlayers.map((player) => player.membershipId));
  const players = listAttendees(board).filter((player) => !playingIds.has(player.membershipId));
  return {
    resting: players.filter((player) => !awayIds.has(player.membershipId)),
    away: players.filter((player) => awayIds.has(player.membershipId)),
  };
}

export function listAttendees(board: Board): BoardPlayer[] {
  return board.players.filter((player) => player.isAttending);
}

export function listAvailablePlayers(board: Board): BoardPlayer[] {
  return listOffCourtPlayers(board, []).resting;
}

export function estimateRemainingRoundCount(board: Board): number {
  const durationMinutes = convertToMinutes(board.endTime) - convertToMinutes(board.startTime);
  const startedCount = findLastStartedRound(board)?.number ?? 0;
  return Math.floor(durationMinutes / ROUND_DURATION_MINUTES) - startedCount;
}

/** The default `HH:MM` of a late arrival or an early departure, always within the session. */
export function getDefaultAvailabilityTime(board: Board, kind: 'late' | 'early'): string {
  const start = convertToMinutes(board.startTime);
  const end = convertToMinutes(board.endTime);
  return convertToTime(
    kind === 'late'
      ? Math.min(start + DEFAULT_ABSENCE_MINUTES, end)
      : Math.max(end - DEFAULT_ABSENCE_MINUTES, start),
  );
}

export function listLineups(games: BoardGame[]): Schemas['GameLineup'][] {
  return games.map(({ id, membershipIds }) => ({ id, membershipIds }));
}

/** Exchanges two players. One of them may be resting. */
export function swapPlayers(
  games: BoardGame[],
  firstId: string,
  secondId: string,
): Schemas['GameLineup'][] {
  const replacements = { [firstId]: secondId, [secondId]: firstId };
  return games.map(({ id, membershipIds }) => ({
    id,
    membershipIds: membershipIds.map((membershipId) => replacements[membershipId] ?? membershipId),
  }));
}

/** The avoid rules whose two players are both among `membershipIds`. */
export function findAvoidRules(rules: PairRule[], membershipIds: string[]): PairRule[] {
  return rules.filter(
    ({ kind, firstPlayer, secondPlayer }) =>
      kind === 'avoid' &&
      membershipIds.includes(firstPlayer.membershipId) &&
      membershipIds.includes(secondPlayer.membershipId),
  );
}

/** The avoid rules that the two teams of `lineup` break. */
export function findBrokenRules(rules: PairRule[], lineup: Schemas['GameLineup']): PairRule[] {
  return TEAMS.flatMap((team) => findAvoidRules(rules, getTeamSlots(lineup.membershipIds, team)));
}
