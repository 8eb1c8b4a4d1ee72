import { shareAsync } from 'expo-sharing';

import { createFileSharing } from '@/services/reminders/fileSharing';

import { fileSizes } from './media/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./media/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URI = 'file:///cache/exports/history.csv';
const { shareCsv, deleteSharedFiles } = createFileSharing();

beforeEach(() => fileSizes.clear());

test("the share sheet receives a local file with each platform's CSV type", async () => {
  await shareCsv('history.csv', 'a,b');

  expect(shareAsync).toHaveBeenLastCalledWith(FILE_URI, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('a second export replaces the first, and outlives the share sheet', async () => {
  await shareCsv('history.csv', 'a,b,c');
  await shareCsv('history.csv', 'a,b');

  expect([...fileSizes]).toEqual([[FILE_URI, 3]]);
});

test('a share sheet that cannot open rejects', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is in progress'));

  await expect(shareCsv('history.csv', 'a,b')).rejects.toThrow('in progress');
});

test('deleting the shared files leaves the rest of the cache', async () => {
  fileSizes.set('file:///cache/font.ttf', 100);
  await shareCsv('history.csv', 'a,b');

  await deleteSharedFiles();

  expect([...fileSizes.keys()]).toEqual(['file:///cache/font.ttf']);
});
