import type { KeyValueStorage, TokenStore } from '@/services/core/types';

export function createBrowserTokenStore(deviceName: string): TokenStore {
  const key = `${deviceName}/credentials`;
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async (token) => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

export function createBrowserStorage(deviceName: string): KeyValueStorage {
  const prefix = `${deviceName}/storage/`;
  const listKeys = (): string[] =>
    Object.keys(localStorage).filter((key) => key.startsWith(prefix));
  return {
    readAll: async () =>
      Object.fromEntries(listKeys().map((key) => [key.slice(prefix.length), localStorage[key]])),
    writeItem: async (key, item) => localStorage.setItem(prefix + key, item),
    clear: async () => listKeys().forEach((key) => localStorage.removeItem(key)),
  };
}
