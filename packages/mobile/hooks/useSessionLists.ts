import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { getMonthRange } from '../utils/calendar';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export type SessionSummary = Schemas['SessionSummary'];

export const SESSION_LISTS_KEY = ['me', 'sessions'];

/** Across all the user's clubs. */
export function useUpcomingSessions(): UseQueryResult<SessionSummary[]> {
  const query = useQuery({
    queryKey: [...SESSION_LISTS_KEY, 'upcoming'],
    queryFn: () => unwrap(api.GET('/api/v1/me/upcoming-sessions')),
  });
  useRefetchOnFocus(query.refetch);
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
