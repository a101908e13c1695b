import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './files.types';

export function createFilesAdapter(): Files {
  const cacheDirectory = new Directory(Paths.cache, 'files');

  function getCacheFile(fileName: string): File {
    cacheDirectory.create({ idempotent: true });
    return new File(cacheDirectory, fileName);
  }

  return {
    async pickTextFile() {
      // No type filter: Android providers report CSV files under many different MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      await file.move(getCacheFile('picked-file'), { overwrite: true });
      return {
        name: asset.name,
        sizeBytes: file.size,
        readText: async () => new TextDecoder().decode(await file.bytes()),
      };
    },

    async downloadAndShareFile({ url, headers, fileName, mimeType }) {
      const file = await File.downloadFileAsync(url, getCacheFile(fileName), {
        headers,
        idempotent: true,
      });
      // The file is kept: on Android the receiving app may read it after shareAsync resolves.
      await shareAsync(file.uri, { mimeType });
    },

    deleteCachedFiles() {
      if (cacheDirectory.exists) cacheDirectory.delete();
    },
  };
}
