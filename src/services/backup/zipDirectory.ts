import { strFromU8 } from 'fflate';

import { BackupError } from '../../domain/backup/backupError';
import type { ByteReader } from '../ports/files';

// fflate's streaming Unzip finds entries by scanning for signatures, which a stored JPEG can
// contain, and unzipSync needs the whole archive in memory. So the central directory is read here.
// The offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;

const CENTRAL_HEADER_LENGTH = 46;
const END_RECORD_LENGTH = 22;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_RECORD_LENGTH = 56;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_LENGTH = 128 * 1024 * 1024;

const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export interface ZipEntry {
  /** With forward slashes, which some Windows tools write as backslashes. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  localHeaderOffset: number;
}

function createDamageError(cause?: unknown): BackupError {
  return new BackupError(
    'This zip file is damaged or cut short. Copy it to this phone again, or try another backup.',
    { cause },
  );
}

/** The view is shorter than `length` where the range passes the end of the file. */
export async function readView(
  reader: ByteReader,
  offset: number,
  length: number,
): Promise<DataView> {
  const availableLength = Math.min(length, reader.byteCount - offset);
  const bytes = availableLength > 0 ? await reader.read(offset, availableLength) : new Uint8Array();
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(reader: ByteReader): Promise<{ offset: number; length: number }> {
  const maxTailLength = ZIP64_LOCATOR_LENGTH + END_RECORD_LENGTH + MAX_COMMENT_LENGTH;
  const tail = await readView(reader, Math.max(0, reader.byteCount - maxTailLength), maxTailLength);
  let endOffset = tail.byteLength - END_RECORD_LENGTH;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_SIGNATURE) endOffset -= 1;
  if (endOffset < 0) throw createDamageError();

  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const recordOffset = getUint64(tail, locatorOffset + 8);
    const record = await readView(reader, recordOffset, ZIP64_END_RECORD_LENGTH);
    return { length: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return {
    length: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

/** Replaces the 32-bit placeholders of `entry` from the extra fields in [offset, endOffset). */
function applyZip64Field(entry: ZipEntry, view: DataView, offset: number, endOffset: number): void {
  let fieldOffset = offset;
  while (fieldOffset < endOffset && view.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
  }
  if (fieldOffset >= endOffset) return;

  let valueOffset = fieldOffset + 4;
  for (const key of ['byteCount', 'compressedByteCount', 'localHeaderOffset'] as const) {
    if (entry[key] !== ZIP64_PLACEHOLDER) continue;
    entry[key] = getUint64(view, valueOffset);
    valueOffset += 8;
  }
}

function parseDirectory(view: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < view.byteLength) {
    if (view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) throw createDamageError();
    const nameOffset = offset + CENTRAL_HEADER_LENGTH;
    const nameLength = view.getUint16(offset + 28, true);
    const extraEndOffset = nameOffset + nameLength + view.getUint16(offset + 30, true);
    if (extraEndOffset > view.byteLength) throw createDamageError();
    const nameBytes = new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength);
    const entry: ZipEntry = {
      name: strFromU8(nameBytes).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      localHeaderOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, view, nameOffset + nameLength, extraEndOffset);
    entries.push(entry);
    offset = extraEndOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}

export async function listZipEntries(reader: ByteReader): Promise<ZipEntry[]> {
  try {
    const { offset, length } = await locateDirectory(reader);
    if (length > MAX_DIRECTORY_LENGTH || offset + length > reader.byteCount) {
      throw createDamageError();
    }
    return parseDirectory(await readView(reader, offset, length));
  } catch (error) {
    // DataView throws a RangeError for an offset that points outside its record.
    throw error instanceof RangeError ? createDamageError(error) : error;
  }
}
