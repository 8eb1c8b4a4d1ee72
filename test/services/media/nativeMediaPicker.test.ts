import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { nativeMediaPicker } from '@/services/media/nativeMediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

const launchLibrary = jest.mocked(ImagePicker.launchImageLibraryAsync);
const REQUEST = { source: 'gallery', kinds: ['image', 'video'], selectionLimit: 1 } as const;

test('a cancelled picker yields no files', async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeMediaPicker.pickVisualMedia(REQUEST)).toEqual([]);
});

test("a video's duration is converted from milliseconds", async () => {
  const asset = {
    uri: 'file:///a.mov',
    type: 'video',
    width: 1,
    height: 1,
    duration: 61500,
  } as const;
  launchLibrary.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativeMediaPicker.pickVisualMedia(REQUEST)).toMatchObject([{ durationS: 61.5 }]);
});

test('a denied camera permission is reported', async () => {
  const selection = nativeMediaPicker.pickVisualMedia({ ...REQUEST, source: 'camera' });

  await expect(selection).rejects.toThrow('camera_permission_denied');
});

test("an audio file keeps its own name, not that of the picker's copy", async () => {
  const asset = { uri: 'file:///cache/1.mp3', name: 'Moon River.mp3', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativeMediaPicker.pickAudioFiles()).toEqual([
    { uri: asset.uri, name: 'Moon River.mp3', kind: 'audio' },
  ]);
});
