import { randomUUID } from 'expo-crypto';

import { i18n } from '../../locales/i18n';
import { useAuthStore } from '../../store/authStore';
import { useConnectionStore } from '../../store/connectionStore';
import { showErrorToast, showToast } from '../../utils/toast';
import { ApiError } from '../api/errors';
import { refetchAfterWrites } from './refetchAfterWrites';
import { sendWrite } from './sendWrite';
import type { QueuedWrite, WriteOutcome, WriteRequest, WriteResponse } from './types';
import { updateWriteQueue, useWriteQueueStore } from './writeQueueStore';

/** The callers of `enqueueWrite` that still wait for a first attempt, by `writeId`. */
const outcomeResolvers = new Map<string, (outcome: WriteOutcome) => void>();
let isFlushing = false;

function resolveOutcome(writeId: string, outcome: WriteOutcome): void {
  outcomeResolvers.get(writeId)?.(outcome);
  outcomeResolvers.delete(writeId);
}

function markStalled(): void {
  useWriteQueueStore.setState({ isStalled: true });
  if (outcomeResolvers.size > 0) showToast(i18n.t('offline.queuedToast'), 'info');
  for (const writeId of outcomeResolvers.keys()) resolveOutcome(writeId, { status: 'queued' });
}

function hasSameTarget(first: QueuedWrite, second: QueuedWrite): boolean {
  return (
    first.path === second.path && JSON.stringify(first.params) === JSON.stringify(second.params)
  );
}

function dequeueWrite(write: QueuedWrite, refusal: ApiError | null): Promise<void> {
  return updateWriteQueue(({ unsent, refused, acknowledged }) => {
    const otherRefused = refused.filter((other) => !hasSameTarget(other, write));
    return {
      unsent: unsent.filter(({ writeId }) => writeId !== write.writeId),
      acknowledged: refusal ? acknowledged : [...acknowledged, write],
      refused:
        refusal && write.summary !== undefined
          ? [...otherRefused, { ...write, errorCode: refusal.code }]
          : otherRefused,
    };
  });
}

/**
 * The server dates a write at its arrival minus its age, so the time in transit dates it late. The
 * writes behind it are moved past that date, or the server would ignore them as older edits.
 */
async function attemptWrite(write: QueuedWrite, token: string): Promise<WriteOutcome> {
  if (!useConnectionStore.getState().isOnline) return { status: 'queued' };

  const startedAt = Date.now();
  const outcome = await sendWrite(write, token);
  const minEditedAt = write.editedAt + (Date.now() - startedAt) + 1;
  await updateWriteQueue(({ unsent }) => ({
    unsent: unsent.map((other) =>
      other.userId === write.userId && other.writeId !== write.writeId
        ? { ...other, editedAt: Math.max(other.editedAt, minEditedAt) }
        : other,
    ),
  }));
  return outcome;
}

/** Sends the signed-in account's oldest write, and returns whether it left the queue. */
async function sendOldestWrite(): Promise<boolean> {
  const { credentials } = useAuthStore.getState();
  const write = useWriteQueueStore
    .getState()
    .unsent.find(({ userId }) => userId === credentials?.userId);
  if (!credentials || !write) {
    useWriteQueueStore.setState({ isStalled: false });
    return false;
  }

  const outcome = await attemptWrite(write, credentials.token);
  if (outcome.status === 'queued') {
    markStalled();
    return false;
  }

  const refusal = outcome.status === 'refused' ? outcome.error : null;
  await dequeueWrite(write, refusal);
  if (refusal) showErrorToast(refusal);
  resolveOutcome(write.writeId, outcome);
  return true;
}

/** Sends the signed-in account's writes in order, up to the first one that has to wait. */
export async function flushWriteQueue(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  let dequeuedCount = 0;
  try {
    while (await sendOldestWrite()) dequeuedCount += 1;
  } catch (storageError) {
    markStalled();
    showErrorToast(storageError);
  } finally {
    isFlushing = false;
  }
  if (dequeuedCount > 0) refetchAfterWrites().catch(showErrorToast);
}

async function storeWrite(request: WriteRequest, writeId: string): Promise<void> {
  const { credentials } = useAuthStore.getState();
  if (!credentials) throw new Error(`Cannot enqueue ${request.path} without credentials`);
  const now = Date.now();
  const write = { ...request, writeId, userId: credentials.userId, enqueuedAt: now, editedAt: now };
  await updateWriteQueue(({ unsent }) => ({ unsent: [...unsent, write] }));
}

/**
 * Stores `request` on the device and sends it after every earlier write. Resolves with the result
 * of the first attempt and never rejects. The user is told when the write is queued or refused.
 */
export async function enqueueWrite<Request extends WriteRequest>(
  request: Request,
): Promise<WriteOutcome<WriteResponse<Request>>> {
  const writeId = randomUUID();
  const outcome = new Promise<WriteOutcome>((resolve) => outcomeResolvers.set(writeId, resolve));

  try {
    await storeWrite(request, writeId);
    // Behind a stalled write, the caller would otherwise wait for that write's next timeout.
    if (useWriteQueueStore.getState().isStalled) markStalled();
    void flushWriteQueue();
  } catch (cause) {
    const message = `Write ${writeId} could not be stored`;
    const error = new ApiError({ status: null, code: 'storage_failed', message }, { cause });
    showErrorToast(error);
    resolveOutcome(writeId, { status: 'refused', error });
  }
  return outcome as Promise<WriteOutcome<WriteResponse<Request>>>;
}
