import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { isRefusal } from './api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted: false` keeps a query out of the cache on disk. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** Long enough to span a skipped week of practice, and below the limit of `setTimeout`. */
export const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 5000;

// With the default `setTimeout`, a double tap submits twice before `isPending` disables the button.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // What the server now refuses (after a removal or a PRO lapse) must not stay readable.
      if (isRefusal(error)) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      gcTime: CACHE_MAX_AGE_MS,
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
    },
    // An action that needs the server fails at once with a reason, instead of waiting silently.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
