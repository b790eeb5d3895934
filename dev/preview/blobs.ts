import type { ByteReader } from '../../src/services/ports/files';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Returns the blob behind a temporary object URL, and revokes that URL. */
export function consumeTemporaryUri(temporaryUri: string): Promise<Blob> {
  return fetchBlob(temporaryUri).finally(() => URL.revokeObjectURL(temporaryUri));
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBlobReader(blob: Blob): ByteReader {
  return {
    byteCount: blob.size,
    read: (offset, length) => readBlobBytes(blob.slice(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}

/** Opens the browser's file chooser. A cancellation resolves with no files. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}
