import { formatFileSize } from '@/domain/media/formatFileSize';
import { assertVideoDuration, BYTES_PER_MB, fitImageSize } from '@/domain/media/limits';

const VIDEO = { uri: 'file:///clip.mov', kind: 'video', name: 'clip.mov' } as const;

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
  [
    { width: 20000, height: 2 },
    { width: 2048, height: 1 },
  ],
])('an image of %j is fitted to %j', (size, expectedSize) => {
  expect(fitImageSize(size)).toEqual(expectedSize);
});

test('a recording that overruns the limit by a few frames is accepted', () => {
  expect(() => assertVideoDuration({ ...VIDEO, durationS: 60.2 })).not.toThrow();
});

test('a 61-second video is refused', () => {
  expect(() => assertVideoDuration({ ...VIDEO, durationS: 61 })).toThrow('video_too_long');
});

test.each([
  [0, '0 MB'],
  [1, '1 MB'],
  [1536 * BYTES_PER_MB, '1.5 GB'],
  [10240 * BYTES_PER_MB, '10 GB'],
])('%d bytes read as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
