import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { FileService } from '../services';

/** Path separators, and characters that Android's URI parser or a recipient's disk rejects. */
const RESERVED_CHARACTERS = /[\u0000-\u001f/\\:*?"<>|[\]{}^`]/g;

export function createFiles(): FileService {
  return {
    async writeTemporaryFile(fileName, text) {
      const file = new File(Paths.cache, fileName.replace(RESERVED_CHARACTERS, '_'));
      file.create({ overwrite: true });
      file.write(text);
      return file.uri;
    },

    async pickFile() {
      // Mail and cloud apps label JSON files inconsistently, so a type filter would hide backups.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      // `asset.size` is optional, so the size comes from the cached copy.
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readText: () => file.text() };
    },
  };
}
