import { type Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ByteReader } from '../services/ports/files';

/** Holds the copies of files that the user picked. */
export const PICKED_FILE_CACHE_DIRECTORY = 'PickedFiles';

export function getStoredFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openFileReader(file: File): ByteReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}
