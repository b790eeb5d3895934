import type { ByteReader, FileStore } from '../../src/services/ports/files';

export interface MemoryFileStore extends FileStore {
  /** Keyed by filePath. */
  storedFiles: Map<string, Uint8Array>;
  /** The simulated cache directory, keyed by URI. */
  temporaryFiles: Map<string, Uint8Array>;
  /** Adds a file to the simulated cache directory and returns its URI. */
  createTemporaryFile(bytes: Uint8Array): string;
  /** Changes the root of getUri, as an iOS update does. */
  moveRoot(rootUri: string): void;
}

export function createMemoryReader(bytes: Uint8Array): ByteReader {
  return {
    byteCount: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    close: () => Promise.resolve(),
  };
}

export function getFileBytes(files: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = files.get(key);
  if (!bytes) throw new Error(`file does not exist: ${key}`);
  return bytes;
}

export function createMemoryFileStore(): MemoryFileStore {
  const storedFiles = new Map<string, Uint8Array>();
  const temporaryFiles = new Map<string, Uint8Array>();
  let temporaryFileCount = 0;
  let currentRootUri = 'file:///documents';

  return {
    storedFiles,
    temporaryFiles,
    createTemporaryFile(bytes) {
      temporaryFileCount += 1;
      const uri = `file:///cache/${temporaryFileCount}`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    moveRoot(rootUri) {
      currentRootUri = rootUri;
    },
    getUri: (filePath) => `${currentRootUri}/${filePath}`,
    hasFile: async (filePath) => storedFiles.has(filePath),
    openReader: async (filePath) => createMemoryReader(getFileBytes(storedFiles, filePath)),
    async openWriter(filePath) {
      const chunks: Uint8Array[] = [];
      storedFiles.set(filePath, new Uint8Array());
      return {
        async write(bytes) {
          chunks.push(Uint8Array.from(bytes));
        },
        async close() {
          storedFiles.set(filePath, new Uint8Array(Buffer.concat(chunks)));
        },
      };
    },
    async importFile(temporaryUri, filePath) {
      storedFiles.set(filePath, getFileBytes(temporaryFiles, temporaryUri));
      temporaryFiles.delete(temporaryUri);
    },
    async deleteFile(filePath) {
      storedFiles.delete(filePath);
    },
    async clearCache() {
      temporaryFiles.clear();
    },
  };
}
