import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import { MediaError } from '@/domain/media/errors';
import { assertFileSize, fitImageSize, JPEG_QUALITY } from '@/domain/media/limits';
import type { MediaStaging } from '@/services/media/types';

import type { BlobStore } from './blobStore';

async function compressImage(blob: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(blob).catch((cause: unknown) => {
    throw new MediaError('file_unreadable', { cause });
  });
  const { width, height } = fitImageSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new MediaError('file_unreadable');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Compresses images only; videos are uploaded as picked. */
export function createBrowserMediaStaging(store: BlobStore): MediaStaging {
  return {
    async stageFile({ uri, kind, name }) {
      const original = await (await fetch(uri)).blob();
      const blob = kind === 'image' ? await compressImage(original) : original;
      assertFileSize(blob.size);
      const fileName = randomUUID();
      await store.putBlob(fileName, blob);
      return { fileName, kind, name };
    },

    getFileUri: ({ fileName }) => store.getUrl(fileName),

    async uploadFile({ fileName }, { target, fields, onProgress }) {
      const file = await store.getBlob(fileName);
      if (!file) throw new MediaError('file_missing');
      const response = await axios.postForm<string>(
        target.uri,
        { ...fields, file },
        {
          headers: target.headers,
          responseType: 'text',
          validateStatus: null,
          onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
        },
      );
      return { status: response.status, body: response.data };
    },

    deleteFile: ({ fileName }) => store.deleteBlob(fileName),
  };
}
