import { asyncKeyValueStorage } from '@/services/core/storage';

jest.mock('expo-secure-store', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: async () => ['unreadable', 'readable'],
  async getItem(key: string) {
    if (key === 'unreadable') throw new Error('Row too big to fit into CursorWindow');
    return '1';
  },
}));

test('an unreadable row does not hide the others', async () => {
  expect(await asyncKeyValueStorage.readAll()).toEqual({ readable: '1' });
});
