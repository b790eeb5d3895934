import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../services/ports/files';
import {
  deleteIfPresent,
  getStoredFile,
  openFileReader,
  PICKED_FILE_CACHE_DIRECTORY,
} from './files';

/** The first 3 belong to expo-image-picker, expo-image-manipulator and expo-print. */
const CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'Print', PICKED_FILE_CACHE_DIRECTORY];

export const fileStore: FileStore = {
  getUri: (filePath) => getStoredFile(filePath).uri,
  hasFile: async (filePath) => getStoredFile(filePath).exists,
  openReader: async (filePath) => openFileReader(getStoredFile(filePath)),
  async openWriter(filePath) {
    const file = getStoredFile(filePath);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
  async importFile(temporaryUri, filePath) {
    const destination = getStoredFile(filePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination, { overwrite: true });
  },
  async deleteFile(filePath) {
    const file = getStoredFile(filePath);
    deleteIfPresent(file);
    // A top-level directory stays, since listing thousands of photos per deletion is quadratic.
    const isInSubdirectory = filePath.split('/').length > 2;
    const directory = file.parentDirectory;
    if (isInSubdirectory && directory.exists && directory.list().length === 0) directory.delete();
  },
  async clearCache() {
    CACHE_DIRECTORIES.map((name) => new Directory(Paths.cache, name))
      .flatMap((directory) => (directory.exists ? directory.list() : []))
      .forEach((entry) => entry.delete());
  },
};
