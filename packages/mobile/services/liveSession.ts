import { openLiveConnection } from './liveConnection';
import { queryClient } from './queryClient';

/**
 * Returns a function that refetches the session's queries, one refetch at a time. Restarting the
 * refetch on every event would never finish it on a connection that is slower than the events.
 */
function createRefetcher(sessionId: string): () => Promise<void> {
  let isRefetching = false;
  let hasNewChanges = false;

  return async () => {
    hasNewChanges = true;
    if (isRefetching) return;
    isRefetching = true;
    while (hasNewChanges) {
      hasNewChanges = false;
      await queryClient.invalidateQueries({ queryKey: ['sessions', sessionId] });
    }
    isRefetching = false;
  };
}

/** Keeps the queries under `['sessions', sessionId]` current until the returned function is called. */
export function followSession(sessionId: string, token: string): () => void {
  const refetch = createRefetcher(sessionId);
  return openLiveConnection({ sessionId, token, onChange: () => void refetch() });
}
