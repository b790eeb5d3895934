import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs expo-file-system with the in-memory file system that the library ships.

export function createFile(directory, filePath, bytes = [1, 2, 3]) {
  const file = new File(directory, filePath);
  file.create({ intermediates: true });
  file.write(Uint8Array.from(bytes));
  return file;
}

export function listFileUris(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : [entry.uri]));
}

export function emptyFileSystem() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

export function buildNativeError(code) {
  return Object.assign(new Error(code), { code });
}
