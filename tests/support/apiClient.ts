/** Captured before the app tests wrap `fetch`, so that simulated faults affect only the app. */
const directFetch = globalThis.fetch;

/** Tests assert on the response shapes instead of declaring them. */
export type Json = ReturnType<typeof JSON.parse>;

/** `path` is relative to `/api/v1`, unless it starts with `/dev/`. A failure status throws. */
async function sendRequest(
  token: string | null,
  method: string,
  path: string,
  body?: unknown,
): Promise<Json> {
  const prefix = path.startsWith('/dev/') ? '' : '/api/v1';
  const response = await directFetch(`${process.env.EXPO_PUBLIC_API_URL}${prefix}${path}`, {
    method,
    headers: {
      ...(token !== null && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
}

export function createApiClient(token: string | null) {
  return {
    get: (path: string) => sendRequest(token, 'GET', path),
    post: (path: string, body: unknown = {}) => sendRequest(token, 'POST', path, body),
    put: (path: string, body: unknown = {}) => sendRequest(token, 'PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest(token, 'PATCH', path, body),
    delete: (path: string) => sendRequest(token, 'DELETE', path),
  };
}

export const anonymousClient = createApiClient(null);
