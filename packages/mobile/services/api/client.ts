import createClient from 'openapi-fetch';

import { SERVER_URL } from '../../constants/config';
import { useAuthStore } from '../../store/authStore';
import { useConnectionStore } from '../../store/connectionStore';
import { showErrorToast } from '../../utils/toast';
import { ApiError } from './errors';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

interface ErrorBody {
  code: string;
  message: string;
  fieldErrors?: Record<string, string> | null;
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

function getCurrentAuthorization(): string | undefined {
  const { credentials } = useAuthStore.getState();
  return credentials ? formatAuthorization(credentials.token) : undefined;
}

async function sendRequest(request: Request): Promise<Response> {
  const authorization = request.headers.get('Authorization') ?? getCurrentAuthorization();
  if (authorization) request.headers.set('Authorization', authorization);

  const response = await fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  // A late 401 for an earlier token must not sign out whoever has signed in since.
  if (response.status === 401 && authorization && authorization === getCurrentAuthorization()) {
    useAuthStore.setState({ credentials: null });
    showErrorToast({ code: 'unauthorized' });
  }
  return response;
}

export const api = createClient<paths>({ baseUrl: SERVER_URL, fetch: sendRequest });

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function throwConnectionError(cause: unknown): never {
  const code = useConnectionStore.getState().isOnline ? 'server_unreachable' : 'offline';
  useConnectionStore.setState({ isServerReachable: false });
  throw new ApiError({ status: null, code, message: `No response from ${SERVER_URL}` }, { cause });
}

/** Returns the body of a successful response. Every other outcome is thrown as an `ApiError`. */
export async function unwrap<Data>(pendingResult: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await pendingResult.catch(throwConnectionError);
  if (response.ok) {
    useConnectionStore.setState({ isServerReachable: true });
    return data as Data;
  }
  // An error in any other shape comes from a proxy in front of the server.
  if (!isErrorBody(error)) throwConnectionError(response);
  useConnectionStore.setState({ isServerReachable: true });
  throw new ApiError({ ...error, status: response.status });
}

/** `unwrap` for a download. Android's `fetch` returns a partial body when the connection drops. */
export async function unwrapFile(
  pendingResult: Promise<ApiResult<ArrayBuffer>>,
): Promise<Uint8Array<ArrayBuffer>> {
  const body = await unwrap(pendingResult);
  const { response } = await pendingResult;
  if (body.byteLength < Number(response.headers.get('Content-Length'))) {
    throwConnectionError(response);
  }
  return new Uint8Array(body);
}
