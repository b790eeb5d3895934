import { DIARY_ENTRY_NAME } from '../../domain/backup/backupDiary';
import { BackupError } from '../../domain/backup/backupError';
import {
  checkByteCount,
  MAX_DIARY_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
} from '../../domain/backup/limits';
import type { ByteReader } from '../ports/files';
import { yieldToEventLoop } from '../scheduling';
import { type ByteStream, createByteStream } from './byteStreams';
import { listZipEntries, LOCAL_HEADER_SIGNATURE, readView, type ZipEntry } from './zipDirectory';
import { createEntryStream } from './zipEntryStream';

/** A zip or a bare diary.json. It is valid while its reader is open. */
export interface BackupSource {
  /** `onProgress` receives a fraction from 0 to 1. */
  readDiaryText: (onProgress: (fraction: number) => void) => Promise<string>;
  /** `filePath` is relative to diary.json. Returns null when the backup has no such file. */
  findPhoto: (filePath: string) => ByteStream | null;
}

/** Decodes only after the stream has ended, so that a checksum error is reported as damage. */
async function readText(
  stream: ByteStream,
  byteCount: number,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const chunks: Uint8Array[] = [];
  let readByteCount = 0;
  await stream((chunk) => {
    chunks.push(chunk);
    readByteCount += chunk.length;
    onProgress(readByteCount / byteCount / 2);
  });
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (const [index, chunk] of chunks.entries()) {
    try {
      parts.push(decoder.decode(chunk, { stream: index < chunks.length - 1 }));
    } catch (error) {
      throw new BackupError(
        `This file isn't a Mitten backup, or its ${DIARY_ENTRY_NAME} was saved in an encoding other than UTF-8.`,
        { cause: error },
      );
    }
    onProgress((1 + (index + 1) / chunks.length) / 2);
    // Expo's TextDecoder is JavaScript, and takes seconds for a large diary.
    await yieldToEventLoop();
  }
  return parts.join('');
}

/** The archive's root, or any directory that a computer added, may hold diary.json. */
function findDiaryEntry(entries: readonly ZipEntry[]): ZipEntry {
  const [diaryEntry, otherEntry] = entries.filter(
    ({ name }) => name.split('/').at(-1) === DIARY_ENTRY_NAME && !name.startsWith('__MACOSX/'),
  );
  if (!diaryEntry) {
    throw new BackupError(`This zip file isn't a Mitten backup: it has no ${DIARY_ENTRY_NAME}.`);
  }
  if (otherEntry) {
    throw new BackupError(
      `This zip file holds more than one backup (${diaryEntry.name} and ${otherEntry.name}). Restore them one at a time.`,
    );
  }
  return diaryEntry;
}

async function openZipSource(reader: ByteReader): Promise<BackupSource> {
  const entries = await listZipEntries(reader);
  const diaryEntry = findDiaryEntry(entries);
  checkByteCount(DIARY_ENTRY_NAME, diaryEntry.byteCount, MAX_DIARY_BYTE_COUNT);
  const rootPath = diaryEntry.name.slice(0, -DIARY_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  return {
    readDiaryText: (onProgress) =>
      readText(createEntryStream(reader, diaryEntry), diaryEntry.byteCount, onProgress),
    findPhoto(filePath) {
      const entry = entriesByName.get(rootPath + filePath);
      if (!entry || entry.byteCount === 0) return null;
      checkByteCount(filePath, entry.byteCount, MAX_PHOTO_BYTE_COUNT);
      return createEntryStream(reader, entry);
    },
  };
}

export async function openBackupSource(reader: ByteReader): Promise<BackupSource> {
  if (reader.byteCount === 0) {
    throw new BackupError(
      'This file is empty. If it is in cloud storage, download it first, then choose it again.',
    );
  }
  const signature = await readView(reader, 0, 4);
  if (signature.byteLength === 4 && signature.getUint32(0, true) === LOCAL_HEADER_SIGNATURE) {
    return openZipSource(reader);
  }
  checkByteCount('This file', reader.byteCount, MAX_DIARY_BYTE_COUNT);
  return {
    readDiaryText: (onProgress) => readText(createByteStream(reader), reader.byteCount, onProgress),
    findPhoto: () => null,
  };
}
