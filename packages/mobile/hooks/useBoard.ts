import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { enqueueWrite } from '../services/writeQueue/writeQueue';
import { applyLineups, applyScore, applyStart, hasSameLineup } from '../utils/boardOverlay';
import { createBoardView, type Board } from '../utils/boardView';
import { usePendingWrites, type PendingWrite } from './usePendingWrites';

const LINEUP_PATH = '/api/v1/rounds/{roundId}/lineup';
const START_PATH = '/api/v1/rounds/{roundId}/start';
const SCORE_PATH = '/api/v1/games/{gameId}/score';
const WRITE_PATHS = [LINEUP_PATH, START_PATH, SCORE_PATH] as const;

/** Late and early players change availability as time passes, which no live event announces. */
const REFETCH_INTERVAL_MS = 60_000;

type BoardWrite = PendingWrite<(typeof WRITE_PATHS)[number]>;

export function getBoardKey(sessionId: string): QueryKey {
  return ['sessions', sessionId, 'board'];
}

function applyWrite(board: Schemas['Board'], write: BoardWrite): Schemas['Board'] {
  switch (write.path) {
    case LINEUP_PATH:
      return applyLineups(board, write.params.path.roundId, write.body.games);
    case START_PATH:
      return applyStart(board, write.params.path.roundId, write.body.games ?? []);
    case SCORE_PATH:
      return applyScore(board, write.params.path.gameId, write.body);
  }
}

function listChangedGameIds(board: Schemas['Board'], write: BoardWrite): string[] {
  switch (write.path) {
    case LINEUP_PATH:
      return board.rounds
        .flatMap((round) => round.games)
        .filter((game) => !hasSameLineup(game, write.body.games))
        .map((game) => game.id);
    case START_PATH:
      return (write.body.games ?? []).map((game) => game.id);
    case SCORE_PATH:
      return [write.params.path.gameId];
  }
}

/**
 * The board with the queued swaps, starts and scores applied. The result of `select` is
 * structurally shared, so a game that did not change keeps its identity and is not rendered again.
 */
export function useBoard(sessionId: string): UseQueryResult<Board> {
  const writes = usePendingWrites(sessionId, WRITE_PATHS);
  const select = useCallback(
    (board: Schemas['Board']) => {
      const unsentGameIds = writes
        .filter((write) => write.status === 'unsent')
        .flatMap((write) => listChangedGameIds(board, write));
      return createBoardView(writes.reduce(applyWrite, board), new Set(unsentGameIds));
    },
    [writes],
  );

  return useQuery({
    queryKey: getBoardKey(sessionId),
    queryFn: () =>
      unwrap(api.GET('/api/v1/sessions/{sessionId}/board', { params: { path: { sessionId } } })),
    select,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function enqueueSwap(
  sessionId: string,
  roundId: string,
  games: Schemas['GameLineup'][],
): void {
  const params = { path: { roundId } };
  void enqueueWrite({ sessionId, method: 'PUT', path: LINEUP_PATH, params, body: { games } });
}

export function enqueueStart(
  sessionId: string,
  roundId: string,
  games: Schemas['GameLineup'][],
): void {
  const params = { path: { roundId } };
  void enqueueWrite({ sessionId, method: 'POST', path: START_PATH, params, body: { games } });
}
