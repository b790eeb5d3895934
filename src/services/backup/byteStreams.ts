import type { ByteReader } from '../ports/files';
import { yieldToEventLoop } from '../scheduling';

const CHUNK_BYTE_COUNT = 256 * 1024;

export type ChunkVisitor = (chunk: Uint8Array) => Promise<void> | void;

/** Passes the chunks of one file to `visitChunk`, in order. */
export type ByteStream = (visitChunk: ChunkVisitor) => Promise<void>;

export function createByteStream(
  reader: ByteReader,
  startOffset = 0,
  byteCount = reader.byteCount,
): ByteStream {
  const endOffset = startOffset + byteCount;
  return async (visitChunk) => {
    for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTE_COUNT) {
      await visitChunk(await reader.read(offset, Math.min(CHUNK_BYTE_COUNT, endOffset - offset)));
      await yieldToEventLoop();
    }
  };
}
