import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { MediaError } from '@/domain/media/errors';
import { assertFileSize } from '@/domain/media/limits';
import type { PickedMedia, StagedMedia } from '@/domain/media/types';

import { compressMedia } from './nativeCompression';
import type { MediaStaging } from './types';

const LOW_DISK_SPACE_BYTES = 100 * 1024 * 1024;

export function openStagingDirectory(): Directory {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create({ idempotent: true });
  return directory;
}

function getStagedFile({ fileName }: StagedMedia): File {
  return new File(openStagingDirectory(), fileName);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

async function stageCompressedFile(picked: PickedMedia): Promise<StagedMedia> {
  const compressedUri = await compressMedia(picked);
  try {
    const compressedFile = new File(compressedUri);
    assertFileSize(compressedFile.size);
    const fileName = `${randomUUID()}${compressedFile.extension}`;
    const staged = { fileName, kind: picked.kind, name: picked.name };
    await compressedFile.move(getStagedFile(staged));
    return staged;
  } finally {
    deleteIfExists(new File(compressedUri));
    // The pickers copy the full-size original, with its location, into the cache and leave it.
    if (picked.uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(picked.uri));
  }
}

export const nativeMediaStaging: MediaStaging = {
  async stageFile(picked) {
    try {
      return await stageCompressedFile(picked);
    } catch (cause) {
      if (cause instanceof MediaError) throw cause;
      // The native modules have no error code for a full disk.
      const isDiskFull = Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES;
      throw new MediaError(isDiskFull ? 'device_storage_full' : 'file_unreadable', { cause });
    }
  },

  async getFileUri(staged) {
    return getStagedFile(staged).uri;
  },

  async uploadFile(staged, { target, fields, onProgress }) {
    const file = getStagedFile(staged);
    if (!file.exists) throw new MediaError('file_missing');
    return file.upload(target.uri, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      parameters: fields,
      headers: target.headers,
      // An iOS background session waits for connectivity instead of reporting the failure.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
      },
    });
  },

  async deleteFile(staged) {
    deleteIfExists(getStagedFile(staged));
  },
};
