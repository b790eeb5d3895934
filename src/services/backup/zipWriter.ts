import { Zip, ZipDeflate } from 'fflate';

import type { ByteWriter } from '../ports/files';

// Under an interpreter, compression triples the time of a backup, and JPEG does not shrink. Level 0
// is preferred to the Store method, which some unzip tools reject in a streamed archive.
const DEFLATE_LEVEL = 0;

type WriteContent = (writeBytes: (bytes: Uint8Array) => Promise<void>) => Promise<void>;

/** Entries are added one at a time. fflate switches to ZIP64 above 4 GB or 65,535 entries. */
export interface ZipWriter {
  addEntry: (name: string, writeContent: WriteContent) => Promise<void>;
  /** Writes the central directory, without which the archive is invalid. */
  finishArchive: () => Promise<void>;
}

/** Uses fflate's synchronous streams, because Hermes has no workers. */
export function createZipWriter(writer: ByteWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let zipError: Error | null = null;
  const zip = new Zip((error, chunk) => {
    if (error) zipError = error;
    else if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    if (zipError) throw zipError;
    for (const chunk of pendingChunks.splice(0)) await writer.write(chunk);
  }

  async function addEntry(name: string, writeContent: WriteContent): Promise<void> {
    const entry = new ZipDeflate(name, { level: DEFLATE_LEVEL });
    zip.add(entry);
    await writeContent((bytes) => {
      entry.push(bytes);
      return flushChunks();
    });
    entry.push(new Uint8Array(), true);
    await flushChunks();
  }

  return {
    addEntry,
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
