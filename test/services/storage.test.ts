import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { asyncKeyValueStorage, secureTokenStore } from '@/services/core/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('the token is stored for this device only, under the key of earlier releases', async () => {
  await secureTokenStore.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('kinlight.credentials', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('an unreadable secure store rejects instead of reading as signed out', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt'));

  await expect(secureTokenStore.readToken()).rejects.toThrow('Could not decrypt');
});

test('clearing deletes every item', async () => {
  await asyncKeyValueStorage.writeItem('inbox', '[]');

  await asyncKeyValueStorage.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
