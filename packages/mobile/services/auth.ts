import { useAuthStore, type Credentials } from '../store/authStore';
import { api, formatAuthorization, unwrap } from './api/client';
import { ApiError } from './api/errors';
import { discardAccountWrites } from './writeQueue/writeQueueStore';

export function signIn(credentials: Credentials): void {
  useAuthStore.setState({ credentials });
}

/** Signs out on this device, discarding unsent writes. It does not wait for the server. */
export async function signOut(): Promise<void> {
  const { credentials } = useAuthStore.getState();
  if (!credentials) return;

  await discardAccountWrites(credentials.userId);
  useAuthStore.setState({ credentials: null });

  const headers = { Authorization: formatAuthorization(credentials.token) };
  unwrap(api.POST('/api/v1/auth/sign-out', { headers })).catch((error: unknown) => {
    // A 401 means that the token is already invalid, as it is after an account deletion.
    if (error instanceof ApiError && error.status === 401) return;
    console.warn('The auth token was not revoked and remains valid until it expires', error);
  });
}
