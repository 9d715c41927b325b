import type { TokenStorage } from '../adapters/tokenStorage';
import { useAuthStore, type Credentials } from '../store/authStore';
import { showErrorToast } from '../utils/toast';
import { clearCache, persistCache, restoreCache } from './persistedCache';
import { flushWriteQueue } from './writeQueue/writeQueue';
import { restoreWriteQueue } from './writeQueue/writeQueueStore';

async function restoreCredentialsAndCache(tokenStorage: TokenStorage): Promise<void> {
  const serialized = await tokenStorage.read();
  const credentials = serialized === null ? null : (JSON.parse(serialized) as Credentials);
  useAuthStore.setState({ credentials });
  await restoreCache();
}

/** Loads what the last run stored. An unreadable part is skipped, so that the app still starts. */
export async function restoreAccount(tokenStorage: TokenStorage): Promise<void> {
  const results = await Promise.allSettled([
    restoreCredentialsAndCache(tokenStorage),
    restoreWriteQueue(),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') console.warn('Stored state is unreadable', result.reason);
  }
}

/** Keeps the device's storage on the signed-in account until the returned function is called. */
export function watchAccount(tokenStorage: TokenStorage): () => void {
  let stopPersistingCache = persistCache();
  void flushWriteQueue();

  const unsubscribe = useAuthStore.subscribe(({ credentials }, previousState) => {
    if (credentials === previousState.credentials) return;

    stopPersistingCache();
    clearCache().catch(showErrorToast);
    stopPersistingCache = persistCache();

    const saving = credentials
      ? tokenStorage.write(JSON.stringify(credentials))
      : tokenStorage.remove();
    saving.catch(showErrorToast);
    void flushWriteQueue();
  });

  return () => {
    unsubscribe();
    stopPersistingCache();
  };
}
