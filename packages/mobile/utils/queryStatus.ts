import type { UseQueryResult } from '@tanstack/react-query';

/** Unlike `isLoadingError`, this stays true during a refetch, such as a poll. */
export function hasLoadFailed(query: Pick<UseQueryResult, 'data' | 'errorUpdateCount'>): boolean {
  return query.data === undefined && query.errorUpdateCount > 0;
}
