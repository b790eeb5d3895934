import { strToU8 } from 'fflate';

import { countAttacks } from '../../data/attackQueries';
import { listCheckIns } from '../../data/checkIns';
import type { Database, DatabaseReader, Sql } from '../../data/database';
import { listMedications } from '../../data/medications';
import { getSettings } from '../../data/settings';
import { listTriggers } from '../../data/triggers';
import type { Photo } from '../../domain/attack';
import { encodeAttack, getPhotoEntryName } from '../../domain/backup/attackFormat';
import { CSV_ENTRY_NAME, DIARY_ENTRY_NAME } from '../../domain/backup/backupDiary';
import { DIARY_SUFFIX, encodeDiaryPrefix } from '../../domain/backup/diaryFormat';
import { checkAttackCount, checkByteCount, MAX_DIARY_BYTE_COUNT } from '../../domain/backup/limits';
import { ALL_DAYS } from '../../domain/time/calendar';
import { visitAttackBatches } from '../attackBatches';
import type { Services } from '../dependencies';
import { writeAttacksCsv } from '../export/writeAttacksCsv';
import type { ByteWriter, FileStore } from '../ports/files';
import { runAndClose } from '../runAndClose';
import { createByteStream } from './byteStreams';
import type { BackupProgressListener } from './progress';
import { createZipWriter, type ZipWriter } from './zipWriter';

export interface BackupSummary {
  attackCount: number;
  photoCount: number;
  /** Photos whose file is gone from this phone. diary.json still lists them. */
  missingPhotoCount: number;
}

async function readDiaryPrefix(sql: Sql, exportedAtMs: number): Promise<string> {
  return encodeDiaryPrefix({
    exportedAtMs,
    settings: await getSettings(sql),
    triggers: await listTriggers(sql),
    medications: await listMedications(sql),
    checkIns: await listCheckIns(sql, ALL_DAYS),
  });
}

/** Writes one attack a line, and returns the photos that the attacks refer to. */
async function addDiaryEntry(
  zip: ZipWriter,
  snapshot: DatabaseReader,
  exportedAtMs: number,
  onAttacksWritten: (writtenCount: number) => void,
): Promise<Photo[]> {
  const photos: Photo[] = [];
  let writtenCount = 0;
  let byteCount = 0;

  await zip.addEntry(DIARY_ENTRY_NAME, async (writeBytes) => {
    function writeText(text: string): Promise<void> {
      const bytes = strToU8(text);
      byteCount += bytes.length;
      checkByteCount('This diary', byteCount, MAX_DIARY_BYTE_COUNT);
      return writeBytes(bytes);
    }

    await writeText(await snapshot.read((sql) => readDiaryPrefix(sql, exportedAtMs)));
    await visitAttackBatches(snapshot, ALL_DAYS, async (attacks) => {
      const lines = attacks.map((attack) => `\n${JSON.stringify(encodeAttack(attack))}`);
      await writeText((writtenCount === 0 ? '' : ',') + lines.join(','));
      photos.push(...attacks.flatMap((attack) => attack.photos));
      writtenCount += attacks.length;
      onAttacksWritten(writtenCount);
    });
    await writeText(`\n${DIARY_SUFFIX}\n`);
  });
  return photos;
}

/** One task holds the database's queue for both files, so no write falls between their batches. */
function addTextEntries(
  zip: ZipWriter,
  database: Database,
  exportedAtMs: number,
  onProgress?: BackupProgressListener,
): Promise<{ attackCount: number; photos: Photo[] }> {
  return database.read(async (sql) => {
    const snapshot: DatabaseReader = { read: (task) => task(sql) };
    const attackCount = await countAttacks(sql, ALL_DAYS);
    checkAttackCount(attackCount);

    const photos = await addDiaryEntry(zip, snapshot, exportedAtMs, (writtenCount) =>
      onProgress?.({ step: 'entries', fraction: writtenCount / attackCount / 2 }),
    );
    await zip.addEntry(CSV_ENTRY_NAME, (writeBytes) =>
      writeAttacksCsv(
        { database: snapshot },
        ALL_DAYS,
        (text) => writeBytes(strToU8(text)),
        (fraction) => onProgress?.({ step: 'entries', fraction: (1 + fraction) / 2 }),
      ),
    );
    return { attackCount, photos };
  });
}

/** Returns the number of photos written. */
async function addPhotoEntries(
  zip: ZipWriter,
  files: FileStore,
  photos: readonly Photo[],
  onProgress?: BackupProgressListener,
): Promise<number> {
  let writtenCount = 0;
  for (const [index, photo] of photos.entries()) {
    if (await files.hasFile(photo.filePath)) {
      await runAndClose(await files.openReader(photo.filePath), (reader) =>
        zip.addEntry(getPhotoEntryName(photo), createByteStream(reader)),
      );
      writtenCount += 1;
    }
    onProgress?.({ step: 'photos', fraction: (index + 1) / photos.length });
  }
  return writtenCount;
}

/** Streams the whole diary to `writer` as a zip. The caller closes `writer`. */
export async function writeBackup(
  { database, files }: Pick<Services, 'database' | 'files'>,
  writer: ByteWriter,
  exportedAtMs: number,
  onProgress?: BackupProgressListener,
): Promise<BackupSummary> {
  const zip = createZipWriter(writer);
  const { attackCount, photos } = await addTextEntries(zip, database, exportedAtMs, onProgress);
  const photoCount = await addPhotoEntries(zip, files, photos, onProgress);
  await zip.finishArchive();
  return { attackCount, photoCount, missingPhotoCount: photos.length - photoCount };
}
