import { ImageManipulator } from 'expo-image-manipulator';
import { Video } from 'react-native-compressor';

import { MAX_VIDEO_DURATION_S, assertFileSize } from '@/domain/media/limits';
import { compressMedia } from '@/services/media/nativeCompression';

jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

describe('a video', () => {
  const VIDEO = { uri: 'file:///cache/picked.mov', kind: 'video', name: 'picked.mov' } as const;
  const compress = Video.compress as jest.Mock;

  test("resolves to the compressor's file", async () => {
    compress.mockResolvedValue('file:///cache/compressed.mp4');

    expect(await compressMedia(VIDEO)).toBe('file:///cache/compressed.mp4');
  });

  test('is compressed in manual mode, because the automatic mode ignores the bitrate', async () => {
    await compressMedia(VIDEO);

    expect(compress.mock.lastCall[1]).toMatchObject({ compressionMethod: 'manual', maxSize: 1280 });
  });

  test('of the longest duration fits the upload limit at twice its target bitrate', async () => {
    await compressMedia(VIDEO);

    const sizeBytes = (2 * compress.mock.lastCall[1].bitrate * MAX_VIDEO_DURATION_S) / 8;
    expect(() => assertFileSize(sizeBytes)).not.toThrow();
  });

  test('that cannot be decoded rejects', async () => {
    compress.mockRejectedValueOnce(new Error('Compression Failed'));

    await expect(compressMedia(VIDEO)).rejects.toThrow('Compression Failed');
  });
});

describe('an image', () => {
  function mockContext() {
    const image = {
      width: 3000,
      height: 4000,
      release: jest.fn(),
      saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///saved.${format}` }),
    };
    const context = {
      renderAsync: jest.fn(async () => image),
      resize: jest.fn().mockReturnThis(),
      release: jest.fn(),
    };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    return context;
  }

  const compressImage = (uri: string) => compressMedia({ uri, kind: 'image', name: '' });

  test('is scaled from its upright size', async () => {
    const context = mockContext();

    await compressImage('file:///picked.jpg');

    expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  });

  test.each([
    ['file:///picked.HEIC', 'jpeg'],
    ['file:///picked.PNG', 'png'],
    ['data:image/png;base64,AAAA', 'png'],
  ])('from %s is saved as %s', async (uri, expectedFormat) => {
    mockContext();

    expect(await compressImage(uri)).toBe(`file:///saved.${expectedFormat}`);
  });

  test('that cannot be decoded rejects and releases its memory', async () => {
    const context = mockContext();
    context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(compressImage('file:///picked.jpg')).rejects.toThrow('Could not load');
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});
