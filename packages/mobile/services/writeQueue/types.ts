import type { ApiError } from '../api/errors';
import type { paths } from '../api/schema';

type WriteMethod = 'PUT' | 'POST' | 'PATCH';

/** The queue adds these fields to the body of each request. */
type QueueField = 'writeId' | 'queuedForMs';

type JsonContent<Body> = { content: { 'application/json': Body } };

type Operation<
  Path extends keyof paths,
  Method extends WriteMethod,
> = paths[Path][Lowercase<Method>];

type RequestOf<Path extends keyof paths, Method extends WriteMethod> =
  Operation<Path, Method> extends {
    parameters: { path: infer PathParams };
    requestBody: JsonContent<infer Body>;
  }
    ? 'writeId' extends keyof Body
      ? { method: Method; path: Path; params: { path: PathParams }; body: Omit<Body, QueueField> }
      : never
    : never;

/** Every operation whose body accepts a `writeId`, which the server applies at most once. */
type QueueableRequest = {
  [Path in keyof paths]: { [Method in WriteMethod]: RequestOf<Path, Method> }[WriteMethod];
}[keyof paths];

export type WriteRequest = QueueableRequest & {
  sessionId: string;
  /**
   * Describes the write to the user, with everything needed to enter it again. A refused write that
   * has a summary stays on the device until it is dismissed or a later write replaces it.
   */
  summary?: string;
};

export type WritePath = WriteRequest['path'];

export type WriteResponse<Request extends WriteRequest> =
  Operation<Request['path'], Request['method']> extends {
    responses: { 200: JsonContent<infer Body> };
  }
    ? Body
    : undefined;

export type QueuedWrite = WriteRequest & {
  writeId: string;
  userId: string;
  /** Milliseconds since the epoch, on the device's clock. */
  enqueuedAt: number;
  /** The time by which the server orders this edit. Never before that of an earlier write. */
  editedAt: number;
};

export type RefusedWrite = QueuedWrite & { errorCode: string };

/** The result of the first attempt. A `queued` write is retried until it is sent or refused. */
export type WriteOutcome<Data = unknown> =
  { status: 'sent'; data: Data } | { status: 'queued' } | { status: 'refused'; error: ApiError };
