import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileCache } from './types';

const EXTENSION = '.jpg';
const JPEG_SIGNATURE = [0xff, 0xd8];

/** The system may purge Paths.cache, which would leave an offline tablet without photos. */
export function openCacheDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function getCachedFile(key: string): File {
  return new File(openCacheDirectory(), `${key}${EXTENSION}`);
}

/** A download does not expose its Content-Type, and a proxy can answer 200 with a page. */
function assertJpeg(file: File): void {
  const handle = file.open(FileMode.ReadOnly);
  try {
    if (handle.readBytes(JPEG_SIGNATURE.length).join() !== JPEG_SIGNATURE.join()) {
      throw new Error(`${file.name} is not a JPEG file`);
    }
  } finally {
    handle.close();
  }
}

export const nativeFileCache: FileCache = {
  async listFiles() {
    const entries = openCacheDirectory()
      .list()
      .filter(({ name }) => name.endsWith(EXTENSION))
      .map(({ name, uri }) => [name.slice(0, -EXTENSION.length), uri] as const);
    return Object.fromEntries(entries);
  },

  async downloadFile(key, { uri, headers }) {
    // Android streams into the destination, so an interrupted download leaves a partial file.
    const partialFile = new File(Paths.cache, `${key}.partial`);
    try {
      const downloadedFile = await File.downloadFileAsync(uri, partialFile, {
        headers,
        idempotent: true,
      });
      assertJpeg(downloadedFile);
      const cachedFile = getCachedFile(key);
      await downloadedFile.move(cachedFile, { overwrite: true });
      return cachedFile.uri;
    } finally {
      if (partialFile.exists) partialFile.delete();
    }
  },

  async deleteFile(key) {
    const file = getCachedFile(key);
    if (file.exists) file.delete();
  },
};
