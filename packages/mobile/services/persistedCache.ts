import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import Constants from 'expo-constants';

import { useAuthStore } from '../store/authStore';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

/** Android cannot read back an AsyncStorage row above 2 MB, and UTF-8 needs up to 3 bytes a unit. */
const MAX_SERIALIZED_LENGTH = 680_000;

/** The app version is included because a new version may expect other response shapes. */
function getCacheOwner(): string {
  return `${useAuthStore.getState().credentials?.userId}:${Constants.expoConfig?.version}`;
}

/**
 * Keeps the most recently fetched queries that fit. The library's `removeOldestQuery` serialises
 * the whole cache again for each query that it removes, which would block the UI on every save.
 */
function serializeCache(client: PersistedClient): string {
  // Saving is throttled, so a snapshot may arrive here after its account has signed out.
  if (client.buster !== getCacheOwner()) return 'null';

  let remainingLength = MAX_SERIALIZED_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'hanewa.queryCache',
  serialize: serializeCache,
});

/** Loads the cache on disk if it belongs to the signed-in account, and deletes it otherwise. */
export async function restoreCache(): Promise<void> {
  const options = { queryClient, persister, buster: getCacheOwner(), maxAge: CACHE_MAX_AGE_MS };
  await persistQueryClientRestore(options);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves the signed-in account's cache on each change, until the returned function is called. */
export function persistCache(): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: getCacheOwner(),
    dehydrateOptions: {
      // The default would drop data whose latest refetch failed, which is what offline use needs.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
      shouldDehydrateMutation: () => false,
    },
  });
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
