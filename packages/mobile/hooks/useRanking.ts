import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';

export function useRanking(clubId: string): UseQueryResult<Schemas['RankingEntry'][]> {
  return useQuery({
    queryKey: ['clubs', clubId, 'ranking'],
    queryFn: () =>
      unwrap(api.GET('/api/v1/clubs/{clubId}/ranking', { params: { path: { clubId } } })),
  });
}

export function useStandings(sessionId: string): UseQueryResult<Schemas['Standing'][]> {
  return useQuery({
    queryKey: ['sessions', sessionId, 'standings'],
    queryFn: () =>
      unwrap(
        api.GET('/api/v1/sessions/{sessionId}/standings', { params: { path: { sessionId } } }),
      ),
  });
}
