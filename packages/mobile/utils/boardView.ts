import type { Schemas } from '../services/api/types';

export type BoardPlayer = Schemas['BoardPlayer'] & {
  /** Games of this session that have started and are not void. */
  gameCount: number;
};

export type BoardGame = Schemas['BoardGame'] & {
  /** In slot order. */
  players: BoardPlayer[];
  /** A swap, start or score of this game waits for a connection. */
  isUnsent: boolean;
};

export type BoardRound = Omit<Schemas['BoardRound'], 'games'> & { games: BoardGame[] };

export type Board = Omit<Schemas['Board'], 'players' | 'rounds'> & {
  players: BoardPlayer[];
  rounds: BoardRound[];
};

/** Gives each game its players, so that a court renders from its game alone. */
export function createBoardView(board: Schemas['Board'], unsentGameIds: Set<string>): Board {
  const playedIds = board.rounds
    .flatMap((round) => round.games)
    .filter(({ status }) => status === 'live' || status === 'final')
    .flatMap((game) => game.membershipIds);
  const players = board.players.map((player) => ({
    ...player,
    gameCount: playedIds.filter((id) => id === player.membershipId).length,
  }));
  const playerById = new Map(players.map((player) => [player.membershipId, player]));

  return {
    ...board,
    players,
    rounds: board.rounds.map((round) => ({
      ...round,
      games: round.games.map((game) => ({
        ...game,
        players: game.membershipIds.flatMap((id) => playerById.get(id) ?? []),
        isUnsent: unsentGameIds.has(game.id),
      })),
    })),
  };
}
