import { BYTES_PER_MB } from '@/domain/media/limits';
import { compressMedia } from '@/services/media/nativeCompression';
import { nativeFileCache } from '@/services/media/nativeFileCache';
import { nativeMediaStaging } from '@/services/media/nativeMediaStaging';

import { File, fileSizes, Paths } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('@/services/media/nativeCompression', () => ({ compressMedia: jest.fn() }));

const SOURCE = { uri: 'http://api.test/media/key', headers: {} };
const VIDEO = { uri: 'file:///cache/picked.mov', kind: 'video', name: 'picked.mov' } as const;

function mockCompressedFile(sizeBytes: number) {
  fileSizes.set('file:///cache/compressed.mp4', sizeBytes);
  jest.mocked(compressMedia).mockResolvedValue('file:///cache/compressed.mp4');
}

beforeEach(() => fileSizes.clear());

describe('file cache', () => {
  test('a downloaded file is listed under its key', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, destination: File) => {
      fileSizes.set(destination.uri, 100);
      return new File(destination.uri);
    });

    await nativeFileCache.downloadFile('key', SOURCE);

    expect(await nativeFileCache.listFiles()).toEqual({ key: 'file:///document/photos/key.jpg' });
  });

  test("a proxy's page is not cached as the photo", async () => {
    File.downloadFileAsync.mockImplementation(async (_url, destination: File) => {
      fileSizes.set(destination.uri, 100);
      return new File(destination.uri);
    });
    File.readBytes.mockReturnValueOnce(Uint8Array.from(Buffer.from('<h')));

    await expect(nativeFileCache.downloadFile('key', SOURCE)).rejects.toThrow('not a JPEG');
    expect(fileSizes.size).toBe(0);
  });

  test('an interrupted download leaves no file', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, destination: File) => {
      fileSizes.set(destination.uri, 50);
      throw new Error('Connection reset');
    });

    await expect(nativeFileCache.downloadFile('key', SOURCE)).rejects.toThrow('Connection reset');
    expect(fileSizes.size).toBe(0);
  });
});

describe('staging', () => {
  test('the compressed file moves out of the directory that the system purges', async () => {
    mockCompressedFile(100);

    await nativeMediaStaging.stageFile(VIDEO);

    expect([...fileSizes.keys()]).toEqual(['file:///document/uploads/id.mp4']);
  });

  test('a file that is over 50 MB after compression is refused', async () => {
    mockCompressedFile(50 * BYTES_PER_MB + 1);

    await expect(nativeMediaStaging.stageFile(VIDEO)).rejects.toThrow('file_too_large');
  });

  test.each([100, 51 * BYTES_PER_MB])(
    'a result of %d bytes leaves nothing in the cache',
    async (sizeBytes) => {
      fileSizes.set(VIDEO.uri, 500);
      mockCompressedFile(sizeBytes);

      await Promise.allSettled([nativeMediaStaging.stageFile(VIDEO)]);

      expect(Paths.cache.list()).toEqual([]);
    },
  );

  test('a picked file outside the cache is kept', async () => {
    fileSizes.set('file:///gallery/picked.mov', 500);
    mockCompressedFile(100);

    await nativeMediaStaging.stageFile({ ...VIDEO, uri: 'file:///gallery/picked.mov' });

    expect(fileSizes.has('file:///gallery/picked.mov')).toBe(true);
  });

  test('a file that needs no compression is staged whole', async () => {
    const uri = 'file:///cache/song.mp3';
    fileSizes.set(uri, 500);
    jest.mocked(compressMedia).mockResolvedValue(uri);

    await nativeMediaStaging.stageFile({ uri, kind: 'audio', name: 'song.mp3' });

    expect([...fileSizes]).toEqual([['file:///document/uploads/id.mp3', 500]]);
  });

  test('an upload reports its progress, except while its size is unknown', async () => {
    mockCompressedFile(100);
    const staged = await nativeMediaStaging.stageFile(VIDEO);
    const onProgress = jest.fn();
    await nativeMediaStaging.uploadFile(staged, { target: SOURCE, fields: {}, onProgress });
    const [, options] = File.upload.mock.lastCall;

    options.onProgress({ bytesSent: 10, totalBytes: -1 });
    options.onProgress({ bytesSent: 25, totalBytes: 100 });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test.each([
    [0, 'device_storage_full'],
    [5000, 'file_unreadable'],
  ])('a failure with %d MB free is %s', async (availableMb, expectedCode) => {
    Paths.availableDiskSpace = availableMb * BYTES_PER_MB;
    jest.mocked(compressMedia).mockRejectedValue(new Error('Compression failed'));

    await expect(nativeMediaStaging.stageFile(VIDEO)).rejects.toThrow(expectedCode);
  });

  test('uploading a staged file that no longer exists fails permanently', async () => {
    const staged = { ...VIDEO, fileName: 'deleted.mp4' };

    const upload = nativeMediaStaging.uploadFile(staged, { target: SOURCE, fields: {} });

    await expect(upload).rejects.toThrow('file_missing');
  });
});
