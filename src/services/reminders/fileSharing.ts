import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './types';

function openExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

export function createFileSharing(): FileSharing {
  return {
    async shareCsv(fileName, content) {
      // The file stays in the cache: on Android the receiving app reads it after this resolves.
      const file = new File(openExportDirectory(), fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
    deleteSharedFiles: async () => openExportDirectory().delete(),
  };
}
