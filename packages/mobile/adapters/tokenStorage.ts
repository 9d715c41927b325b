import * as SecureStore from 'expo-secure-store';

/** Holds the serialised credentials of the signed-in account. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  remove(): Promise<void>;
}

const STORAGE_KEY = 'hanewa.credentials';

export const secureTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(STORAGE_KEY),
  write: (value) =>
    SecureStore.setItemAsync(STORAGE_KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  remove: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
