import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { QueuedWrite, RefusedWrite, WritePath } from '../services/writeQueue/types';
import { useWriteQueueStore } from '../services/writeQueue/writeQueueStore';
import { useAuthStore } from '../store/authStore';

/**
 * - `sending`: the first attempt is under way.
 * - `unsent`: it waits for a connection, and is marked as not sent yet.
 * - `sent`: the server applied it, and the refetch that shows it is under way.
 */
type WriteStatus = 'sending' | 'unsent' | 'sent';

export type PendingWrite<Path extends WritePath = WritePath> = Extract<
  QueuedWrite,
  { path: Path }
> & { status: WriteStatus };

function useAccountWrites<List extends 'unsent' | 'acknowledged' | 'refused'>(
  list: List,
  predicate: (write: QueuedWrite) => boolean = () => true,
): (List extends 'refused' ? RefusedWrite : QueuedWrite)[] {
  const userId = useAuthStore((state) => state.credentials?.userId);
  return useWriteQueueStore(
    useShallow((state) =>
      state[list].filter((write) => write.userId === userId && predicate(write)),
    ),
  ) as (List extends 'refused' ? RefusedWrite : QueuedWrite)[];
}

/**
 * Returns the writes to `pathOrPaths` that cached data may not show yet, oldest first, for the
 * caller to overlay. A null `sessionId` matches every session.
 */
export function usePendingWrites<Path extends WritePath>(
  sessionId: string | null,
  pathOrPaths: Path | readonly Path[],
): PendingWrite<Path>[] {
  const writePaths: WritePath[] = [pathOrPaths].flat() as Path[];
  const isMatch = (write: QueuedWrite): boolean =>
    (sessionId === null || write.sessionId === sessionId) && writePaths.includes(write.path);
  const acknowledged = useAccountWrites('acknowledged', isMatch);
  const unsent = useAccountWrites('unsent', isMatch);
  const isStalled = useWriteQueueStore((state) => state.isStalled);

  return useMemo(
    () =>
      [
        ...acknowledged.map((write) => ({ ...write, status: 'sent' })),
        ...unsent.map((write) => ({ ...write, status: isStalled ? 'unsent' : 'sending' })),
      ] as PendingWrite<Path>[],
    [acknowledged, unsent, isStalled],
  );
}

/** Returns every write of the signed-in account that the server has not received, oldest first. */
export function useUnsentWrites(): QueuedWrite[] {
  return useAccountWrites('unsent');
}

/** Returns the refused writes that are kept for re-entry. */
export function useRefusedWrites(): RefusedWrite[] {
  return useAccountWrites('refused');
}
