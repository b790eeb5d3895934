import type { FileStore } from '../../src/services/ports/files';
import { createSimulatedError } from '../standIns/standInStates';
import { standInStore } from '../standIns/standInStore';
import { openBlobDatabase } from './blobDatabase';
import { consumeTemporaryUri, createBlobReader } from './blobs';

/** Fails to load as an image or through fetch, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

function checkFreeSpace(): void {
  if (standInStore.getState().fileStore === 'disk_full') {
    throw createSimulatedError('No space left on device');
  }
}

export async function openPreviewFileStore(): Promise<FileStore> {
  const database = await openBlobDatabase();
  // getUri is synchronous, so every stored file has an object URL from the start.
  const entries = new Map<string, { blob: Blob; uri: string }>();

  function removeEntry(filePath: string): void {
    const entry = entries.get(filePath);
    if (entry) URL.revokeObjectURL(entry.uri);
    entries.delete(filePath);
  }

  function setEntry(filePath: string, blob: Blob): void {
    removeEntry(filePath);
    entries.set(filePath, { blob, uri: URL.createObjectURL(blob) });
  }

  async function saveFile(filePath: string, blob: Blob): Promise<void> {
    await database.putBlob({ filePath, blob });
    setEntry(filePath, blob);
  }

  for (const { filePath, blob } of await database.listBlobs()) setEntry(filePath, blob);

  return {
    getUri: (filePath) => entries.get(filePath)?.uri ?? MISSING_FILE_URI,
    hasFile: async (filePath) => entries.has(filePath),
    async openReader(filePath) {
      const entry = entries.get(filePath);
      if (!entry) throw new Error(`file does not exist: ${filePath}`);
      return createBlobReader(entry.blob);
    },
    async openWriter(filePath) {
      const chunks: BlobPart[] = [];
      return {
        async write(bytes) {
          checkFreeSpace();
          chunks.push(bytes.slice());
        },
        close: () => saveFile(filePath, new Blob(chunks)),
      };
    },
    async importFile(temporaryUri, filePath) {
      checkFreeSpace();
      await saveFile(filePath, await consumeTemporaryUri(temporaryUri));
    },
    async deleteFile(filePath) {
      await database.deleteBlob(filePath);
      removeEntry(filePath);
    },
    // Temporary files are object URLs, which never reach the disk.
    clearCache: () => Promise.resolve(),
  };
}
