import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { MediaError } from '@/domain/media/errors';
import { MAX_VIDEO_DURATION_S } from '@/domain/media/limits';
import type { PickedMedia } from '@/domain/media/types';

import type { MediaPicker, PickRequest } from './types';

function convertAsset(asset: ImagePickerAsset): PickedMedia {
  return {
    uri: asset.uri,
    kind: asset.type === 'video' ? 'video' : 'image',
    name: asset.fileName ?? '',
    durationS: asset.duration ? asset.duration / 1000 : undefined,
  };
}

async function launchPicker(request: PickRequest): Promise<ImagePickerResult> {
  const options: ImagePickerOptions = {
    mediaTypes: request.kinds.map((kind) => (kind === 'video' ? 'videos' : 'images')),
    videoMaxDuration: MAX_VIDEO_DURATION_S,
  };
  if (request.source === 'gallery') {
    // The system picker runs in its own process and needs no library permission.
    return launchImageLibraryAsync({
      ...options,
      allowsMultipleSelection: request.selectionLimit > 1,
      selectionLimit: request.selectionLimit,
      shouldDownloadFromNetwork: true,
    });
  }
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) throw new MediaError('camera_permission_denied');
  return launchCameraAsync(options);
}

export const nativeMediaPicker: MediaPicker = {
  async pickVisualMedia(request) {
    const { assets } = await launchPicker(request);
    return (assets ?? []).map(convertAsset);
  },

  async pickAudioFiles() {
    const { assets } = await getDocumentAsync({
      type: 'audio/*',
      multiple: true,
    });
    return (assets ?? []).map(({ uri, name }) => ({
      uri,
      name,
      kind: 'audio',
    }));
  },
};
