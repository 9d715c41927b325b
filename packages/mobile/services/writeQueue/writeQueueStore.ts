import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { QueuedWrite, RefusedWrite } from './types';

const STORAGE_KEY = 'hanewa.writeQueue';
/** Raise this when the stored form changes, and convert the older form in `restoreWriteQueue`. */
const STORAGE_VERSION = 1;

interface StoredQueue {
  /** Oldest first, for every account that has used this device. */
  unsent: QueuedWrite[];
  refused: RefusedWrite[];
  /** Applied by the server, but not yet visible in the queries on screen. */
  acknowledged: QueuedWrite[];
}

export interface WriteQueueState extends StoredQueue {
  /** True from a failed attempt until the queue is empty. */
  isStalled: boolean;
  /** False until the stored queue has been read. */
  isRestored: boolean;
}

export const useWriteQueueStore = create<WriteQueueState>(() => ({
  unsent: [],
  refused: [],
  acknowledged: [],
  isStalled: false,
  isRestored: false,
}));

let latestUpdate: Promise<unknown> = Promise.resolve();

/** Applies updates one at a time, and publishes each only after it has reached the disk. */
export function updateWriteQueue(
  getChanges: (state: WriteQueueState) => Partial<WriteQueueState>,
): Promise<void> {
  async function applyUpdate(): Promise<void> {
    // After a failed read at launch, saving would overwrite the writes that are still on disk.
    await restoreWriteQueue();
    const state = useWriteQueueStore.getState();
    const changes = getChanges(state);
    const { unsent, refused, acknowledged } = { ...state, ...changes };
    const stored = { version: STORAGE_VERSION, unsent, refused, acknowledged };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(stored));
    useWriteQueueStore.setState(changes);
  }

  // The failure of an earlier update went to its own caller.
  const update = latestUpdate.then(applyUpdate, applyUpdate);
  latestUpdate = update;
  return update;
}

/** Reads the stored queue, unless it is already in memory. */
export async function restoreWriteQueue(): Promise<void> {
  if (useWriteQueueStore.getState().isRestored) return;
  const serialized = await AsyncStorage.getItem(STORAGE_KEY);
  if (serialized === null) {
    useWriteQueueStore.setState({ isRestored: true });
    return;
  }

  const { version, ...queue } = JSON.parse(serialized) as StoredQueue & { version: number };
  if (version !== STORAGE_VERSION) {
    throw new Error(`Stored write queue has version ${version}, expected ${STORAGE_VERSION}`);
  }
  useWriteQueueStore.setState({ ...queue, isStalled: queue.unsent.length > 0, isRestored: true });
}

function discardWrites(shouldDiscard: (write: QueuedWrite) => boolean): Promise<void> {
  const shouldKeep = (write: QueuedWrite): boolean => !shouldDiscard(write);
  return updateWriteQueue(({ unsent, refused, acknowledged }) => ({
    unsent: unsent.filter(shouldKeep),
    refused: refused.filter(shouldKeep),
    acknowledged: acknowledged.filter(shouldKeep),
  }));
}

export function discardWrite(writeId: string): Promise<void> {
  return discardWrites((write) => write.writeId === writeId);
}

export function discardAccountWrites(userId: string): Promise<void> {
  return discardWrites((write) => write.userId === userId);
}
