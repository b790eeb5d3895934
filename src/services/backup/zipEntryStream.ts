import { Inflate, ZipPassThrough } from 'fflate';

import { BackupError } from '../../domain/backup/backupError';
import type { ByteReader } from '../ports/files';
import { type ByteStream, createByteStream } from './byteStreams';
import { LOCAL_HEADER_SIGNATURE, readView, type ZipEntry } from './zipDirectory';

const LOCAL_HEADER_LENGTH = 30;
const METHOD_STORE = 0;
const METHOD_DEFLATE = 8;

/** Deflate expands at most about 1,000 times, so one push yields no more than about 8 MB. */
const INFLATE_INPUT_BYTE_COUNT = 8 * 1024;

export class DamagedEntryError extends BackupError {
  constructor(entry: ZipEntry, cause?: unknown) {
    super(`${entry.name} in this backup is damaged. Try another copy of the backup.`, { cause });
    this.name = 'DamagedEntryError';
  }
}

function checkEntryFormat(entry: ZipEntry): void {
  if (entry.isEncrypted) {
    throw new BackupError('This zip file has a password. Zip it again without one.');
  }
  if (entry.compressionMethod !== METHOD_STORE && entry.compressionMethod !== METHOD_DEFLATE) {
    throw new BackupError(
      `${entry.name} uses a kind of compression that Mitten can't read. Choose the original backup, or zip it again with standard settings.`,
    );
  }
}

async function openCompressedStream(reader: ByteReader, entry: ZipEntry): Promise<ByteStream> {
  const header = await readView(reader, entry.localHeaderOffset, LOCAL_HEADER_LENGTH);
  const isHeaderValid =
    header.byteLength === LOCAL_HEADER_LENGTH &&
    header.getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
  if (!isHeaderValid) throw new DamagedEntryError(entry);

  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.localHeaderOffset + LOCAL_HEADER_LENGTH + nameAndExtraLength;
  if (dataOffset + entry.compressedByteCount > reader.byteCount) throw new DamagedEntryError(entry);
  return createByteStream(reader, dataOffset, entry.compressedByteCount);
}

function inflateStream(compressedStream: ByteStream, entry: ZipEntry): ByteStream {
  return (visitChunk) => {
    const inflatedChunks: Uint8Array[] = [];
    const inflater = new Inflate((chunk) => inflatedChunks.push(chunk));
    return compressedStream(async (compressedChunk) => {
      for (let offset = 0; offset < compressedChunk.length; offset += INFLATE_INPUT_BYTE_COUNT) {
        try {
          inflater.push(compressedChunk.subarray(offset, offset + INFLATE_INPUT_BYTE_COUNT));
        } catch (error) {
          throw new DamagedEntryError(entry, error);
        }
        for (const chunk of inflatedChunks.splice(0)) await visitChunk(chunk);
      }
    });
  };
}

/**
 * The stream never yields more than `entry.byteCount` bytes, so a limit on that value bounds the
 * inflated size. Its chunks are unverified until it resolves.
 */
export function createEntryStream(reader: ByteReader, entry: ZipEntry): ByteStream {
  return async (visitChunk) => {
    checkEntryFormat(entry);
    const compressedStream = await openCompressedStream(reader, entry);
    const stream =
      entry.compressionMethod === METHOD_DEFLATE
        ? inflateStream(compressedStream, entry)
        : compressedStream;

    // fflate exposes its CRC-32 only through the `crc` property of an entry that it would write.
    const checksum = new ZipPassThrough(entry.name);
    checksum.ondata = () => undefined;
    await stream((chunk) => {
      if (checksum.size + chunk.length > entry.byteCount) throw new DamagedEntryError(entry);
      checksum.push(chunk);
      return visitChunk(chunk);
    });
    checksum.push(new Uint8Array(), true);
    if (checksum.size !== entry.byteCount || (checksum.crc | 0) !== entry.crc) {
      throw new DamagedEntryError(entry);
    }
  };
}
