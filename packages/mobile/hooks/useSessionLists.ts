import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { getMonthRange } from '../utils/calendar';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { createSessionQuery } from './useSession';

export type SessionSummary = Schemas['SessionSummary'];

export const SESSION_LISTS_KEY = ['me', 'sessions'];
const PREFETCH_COUNT = 8;
const PREFETCH_STALE_TIME_MS = 10 * 60 * 1000;

/** Across all the user's clubs. The next sessions are prefetched, so that they open offline. */
export function useUpcomingSessions(): UseQueryResult<SessionSummary[]> {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [...SESSION_LISTS_KEY, 'upcoming'],
    queryFn: () => unwrap(api.GET('/api/v1/me/upcoming-sessions')),
  });
  useRefetchOnFocus(query.refetch);

  useEffect(() => {
    for (const { id } of query.data?.slice(0, PREFETCH_COUNT) ?? []) {
      void queryClient.prefetchQuery({
        ...createSessionQuery(id),
        staleTime: PREFETCH_STALE_TIME_MS,
      });
    }
  }, [query.data, queryClient]);

  return query;
}

/** `month` is `YYYY-MM`. */
export function useMonthSessions(month: string): UseQueryResult<SessionSummary[]> {
  const query = useQuery({
    queryKey: [...SESSION_LISTS_KEY, 'month', month],
    queryFn: () =>
      unwrap(api.GET('/api/v1/me/sessions', { params: { query: getMonthRange(month) } })),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
