interface ApiErrorDetails {
  /** Null when no response arrived. */
  status: number | null;
  code: string;
  message: string;
  fieldErrors?: Record<string, string> | null;
}

export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor({ status, code, message, fieldErrors }: ApiErrorDetails, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors ?? {};
  }
}

/** These statuses say nothing about the request itself, which may succeed when it is repeated. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** True when the request did not reach the server, or its response did not come back. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** True when the server rejected the request, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(error.status)
  );
}
