// How queued writes change the cached board. Each function is idempotent, because a write stays in
// the overlay until a refetch is known to include it.

import type { Schemas } from '../services/api/types';

type Board = Schemas['Board'];
type Game = Schemas['BoardGame'];
type Lineup = Schemas['GameLineup'];

export function hasSameLineup(game: Lineup, lineups: Lineup[]): boolean {
  const lineup = lineups.find(({ id }) => id === game.id);
  return !lineup || lineup.membershipIds.every((id, slot) => id === game.membershipIds[slot]);
}

function isPlanned(board: Board, roundId: string): boolean {
  return board.rounds.some((round) => round.id === roundId && !round.isStarted);
}

function mapGames(board: Board, update: (game: Game) => Game): Board {
  const rounds = board.rounds.map((round) => ({ ...round, games: round.games.map(update) }));
  return { ...board, rounds };
}

export function applyLineups(board: Board, roundId: string, lineups: Lineup[]): Board {
  if (!isPlanned(board, roundId)) return board;
  return mapGames(board, (game) =>
    hasSameLineup(game, lineups)
      ? game
      : // Only the server derives the event and the win probability of the new teams.
        {
          ...game,
          ...lineups.find(({ id }) => id === game.id),
          event: 'OPEN',
          winProbabilityA: null,
        },
  );
}

export function applyStart(board: Board, roundId: string, lineups: Lineup[]): Board {
  if (!isPlanned(board, roundId)) return board;
  const startedBoard = mapGames(applyLineups(board, roundId, lineups), (game) =>
    lineups.some(({ id }) => id === game.id)
      ? { ...game, status: 'live', isCurrent: true }
      : { ...game, isCurrent: false },
  );
  return {
    ...startedBoard,
    // The round's estimate is newer than the "right now" of a board that was cached long ago.
    unavailablePlayers: board.rounds.flatMap((round) =>
      round.id === roundId ? round.unavailablePlayers : [],
    ),
    rounds: startedBoard.rounds.map((round) =>
      round.id === roundId ? { ...round, isStarted: true } : round,
    ),
  };
}

export function applyScore(
  board: Board,
  gameId: string,
  score: Pick<Game, 'scoreA' | 'scoreB'>,
): Board {
  return mapGames(board, (game) =>
    game.id === gameId && game.status !== 'void'
      ? { ...game, status: 'final', scoreA: score.scoreA, scoreB: score.scoreB }
      : game,
  );
}
