import type { Query } from '@tanstack/react-query';

import { isConnectionError } from '../api/errors';
import { queryClient } from '../queryClient';
import { updateWriteQueue, useWriteQueueStore } from './writeQueueStore';

function isAwaitingFreshData({ state, meta }: Query): boolean {
  // No write overlays these, and iOS may never answer the one for the push token.
  if (meta?.isPersisted === false) return false;
  const hasGivenUp =
    state.fetchStatus === 'idle' && state.status === 'error' && !isConnectionError(state.error);
  return state.isInvalidated && !hasGivenUp;
}

function waitForFreshData(): Promise<void> {
  const cache = queryClient.getQueryCache();
  return new Promise((resolve) => {
    function resolveIfFresh(): void {
      if (cache.findAll({ type: 'active' }).some(isAwaitingFreshData)) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = cache.subscribe(resolveIfFresh);
    resolveIfFresh();
  });
}

/**
 * Refetches what is on screen, and only then releases the acknowledged writes. Until then they
 * still overlay the cached data, which would otherwise show its old value again.
 */
export async function refetchAfterWrites(): Promise<void> {
  const releasedWrites = useWriteQueueStore.getState().acknowledged;
  void queryClient.invalidateQueries();
  await waitForFreshData();
  await updateWriteQueue(({ acknowledged }) => ({
    acknowledged: acknowledged.filter((write) => !releasedWrites.includes(write)),
  }));
}
