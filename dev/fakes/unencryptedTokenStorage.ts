import type { TokenStorage } from '@hanewa/mobile/adapters/tokenStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'hanewa.dev.credentials';

/** expo-secure-store has no browser implementation. */
export const unencryptedTokenStorage: TokenStorage = {
  read: () => AsyncStorage.getItem(STORAGE_KEY),
  write: (value) => AsyncStorage.setItem(STORAGE_KEY, value),
  remove: () => AsyncStorage.removeItem(STORAGE_KEY),
};
