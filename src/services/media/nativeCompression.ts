import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Video } from 'react-native-compressor';

import { fitImageSize, JPEG_QUALITY } from '@/domain/media/limits';
import type { PickedMedia } from '@/domain/media/types';

const MAX_VIDEO_EDGE_PX = 1280;
/** 60 seconds at this rate are about 23 MB, under half of the upload limit. */
const VIDEO_BITS_PER_SECOND = 3_000_000;
const PNG_URI_PATTERN = /^data:image\/png|\.png$/i;

/** Decoding applies the EXIF orientation and converts HEIC; the saved file has no metadata. */
async function compressImage(uri: string): Promise<string> {
  // Android would turn transparent pixels black in a JPEG; the server puts them on white.
  const format = PNG_URI_PATTERN.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = fitImageSize(original);
    original.release();
    const resized = await context.resize(size).renderAsync();
    const saved = await resized.saveAsync({
      format,
      compress: JPEG_QUALITY,
    });
    resized.release();
    return saved.uri;
  } finally {
    context.release();
  }
}

/** Returns the URI of a temporary file that is ready for upload. */
export async function compressMedia({ kind, uri }: PickedMedia): Promise<string> {
  switch (kind) {
    case 'image':
      return compressImage(uri);
    case 'video':
      return Video.compress(uri, {
        compressionMethod: 'manual',
        maxSize: MAX_VIDEO_EDGE_PX,
        bitrate: VIDEO_BITS_PER_SECOND,
      });
    case 'audio':
      return uri;
  }
}
