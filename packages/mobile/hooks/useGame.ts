import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { enqueueWrite } from '../services/writeQueue/writeQueue';
import type { WriteOutcome } from '../services/writeQueue/types';
import type { Score } from '../utils/score';

interface ScoreSubmission {
  score: Score;
  membershipIds: string[];
  /** Kept on the phone if the server refuses the score, so that it can be entered again. */
  summary: string;
}

function getGameKey(sessionId: string, gameId: string): QueryKey {
  return ['sessions', sessionId, 'games', gameId];
}

/** Stakes, rating changes and titles. Scoring works without it, from the cached board. */
export function useGame(sessionId: string, gameId: string): UseQueryResult<Schemas['GameDetail']> {
  return useQuery({
    queryKey: getGameKey(sessionId, gameId),
    queryFn: () => unwrap(api.GET('/api/v1/games/{gameId}', { params: { path: { gameId } } })),
    meta: { isPersisted: false },
  });
}

export function useSubmitScore(
  sessionId: string,
  gameId: string,
): UseMutationResult<WriteOutcome<Schemas['GameDetail']>, Error, ScoreSubmission> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ score, membershipIds, summary }: ScoreSubmission) =>
      enqueueWrite({
        sessionId,
        method: 'PUT',
        path: '/api/v1/games/{gameId}/score',
        params: { path: { gameId } },
        body: { scoreA: score.a, scoreB: score.b, membershipIds },
        summary,
      }),
    onSuccess(outcome) {
      if (outcome.status !== 'sent') return;
      queryClient.setQueryData(getGameKey(sessionId, gameId), outcome.data);
    },
  });
}

export function useVoidGame(gameId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/api/v1/games/{gameId}/void', { params: { path: { gameId } } })),
    // Ratings and titles change too, and most responses show them.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
