import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, TokenStore } from './types';

const TOKEN_KEY = 'kinlight.credentials';

// Readable while the screen is locked, and never restored from a backup onto another device.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};

/** `multiGet` fails as a whole on one unreadable row, which would lose every unsent report. */
async function readEntry(key: string): Promise<[string, string | null]> {
  return [key, await AsyncStorage.getItem(key).catch(() => null)];
}

export const asyncKeyValueStorage: KeyValueStorage = {
  async readAll() {
    const entries = await Promise.all((await AsyncStorage.getAllKeys()).map(readEntry));
    return Object.fromEntries(entries.flatMap(([key, item]) => (item ? [[key, item]] : [])));
  },
  writeItem: (key, item) => AsyncStorage.setItem(key, item),
  clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
