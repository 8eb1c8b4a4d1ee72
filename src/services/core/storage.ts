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

export const asyncKeyValueStorage: KeyValueStorage = {
  async readAll() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return Object.fromEntries(entries.flatMap(([key, item]) => (item ? [[key, item]] : [])));
  },
  writeItem: (key, item) => AsyncStorage.setItem(key, item),
  clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
