import { api, formatAuthorization, unwrap } from '../api/client';
import { isRefusal } from '../api/errors';
import type { QueuedWrite, WriteOutcome } from './types';

/** `WriteRequest` checked the method, path and body together when the write was enqueued. */
const requestAnyOperation = api.request as (
  method: string,
  path: string,
  init: object,
) => Promise<{ data?: unknown; error?: unknown; response: Response }>;

/** Makes one attempt. The token is explicit, so that a write never goes out under another account. */
export async function sendWrite(write: QueuedWrite, token: string): Promise<WriteOutcome> {
  const { method, path, params, body, writeId, editedAt } = write;
  const init = {
    params,
    body: { ...body, writeId, queuedForMs: Math.max(0, Date.now() - editedAt) },
    headers: { Authorization: formatAuthorization(token) },
  };

  try {
    return { status: 'sent', data: await unwrap(requestAnyOperation(method, path, init)) };
  } catch (error) {
    return isRefusal(error) ? { status: 'refused', error } : { status: 'queued' };
  }
}
