import type { Attack, Photo } from '../../domain/attack';
import type { BackupDiary } from '../../domain/backup/backupDiary';
import { planMerge } from '../../domain/backup/mergePlan';
import { createAttackParser, parseDiaryDocument } from '../../domain/backup/parseDiary';
import {
  type BackupContents,
  type RestoreSummary,
  summarizeContents,
  summarizePlan,
} from '../../domain/backup/restoreSummary';
import type { Services } from '../dependencies';
import type { ByteReader } from '../ports/files';
import { visitBatches } from '../scheduling';
import { type BackupSource, openBackupSource } from './backupSource';
import type { ByteStream } from './byteStreams';
import type { BackupProgressListener } from './progress';
import { loadStoredDiary } from './storedDiary';
import { DamagedEntryError } from './zipEntryStream';

export interface PhotoFile {
  photo: Photo;
  stream: ByteStream;
}

/** A validated backup. Its photo files are readable while the reader stays open. */
export interface InspectedBackup {
  diary: BackupDiary;
  contents: BackupContents;
  expectedSummary: RestoreSummary;
  /** The intact photos that the diary lacks. */
  newPhotoFiles: PhotoFile[];
  damagedPhotoIds: ReadonlySet<string>;
}

async function parseSourceDiary(
  source: BackupSource,
  onProgress?: BackupProgressListener,
): Promise<BackupDiary> {
  const text = await source.readDiaryText((fraction) =>
    onProgress?.({ step: 'entries', fraction: fraction / 2 }),
  );
  const document = parseDiaryDocument(text);
  const { rawAttacks, ...diaryFields } = document;
  const parseAttack = createAttackParser(document);
  const attacks: Attack[] = [];
  await visitBatches(rawAttacks, (batch, startIndex) => {
    attacks.push(...batch.map((rawAttack, index) => parseAttack(rawAttack, startIndex + index)));
    onProgress?.({ step: 'entries', fraction: (1 + attacks.length / rawAttacks.length) / 2 });
  });
  return { ...diaryFields, attacks };
}

function listPhotoFiles(source: BackupSource, diary: BackupDiary): PhotoFile[] {
  return diary.attacks
    .flatMap((attack) => attack.photos)
    .flatMap((photo) => {
      const stream = source.findPhoto(photo.filePath);
      return stream ? [{ photo, stream }] : [];
    });
}

/** A damaged photo is reported like a missing one, so that it does not fail the restore. */
async function findDamagedPhotoIds(
  photoFiles: readonly PhotoFile[],
  onProgress?: BackupProgressListener,
): Promise<Set<string>> {
  const damagedPhotoIds = new Set<string>();
  for (const [index, { photo, stream }] of photoFiles.entries()) {
    try {
      await stream(() => undefined);
    } catch (error) {
      if (!(error instanceof DamagedEntryError)) throw error;
      damagedPhotoIds.add(photo.id);
    }
    onProgress?.({ step: 'photos', fraction: (index + 1) / photoFiles.length });
  }
  return damagedPhotoIds;
}

/** Validates a zip or a bare diary.json and writes nothing. Invalid input throws a BackupError. */
export async function inspectBackup(
  services: Pick<Services, 'database'>,
  reader: ByteReader,
  onProgress?: BackupProgressListener,
): Promise<InspectedBackup> {
  const source = await openBackupSource(reader);
  const diary = await parseSourceDiary(source, onProgress);
  const photoFiles = listPhotoFiles(source, diary);
  const damagedPhotoIds = await findDamagedPhotoIds(photoFiles, onProgress);
  const intactFiles = photoFiles.filter(({ photo }) => !damagedPhotoIds.has(photo.id));

  const storedDiary = await services.database.read((sql) => loadStoredDiary(sql, diary));
  const intactPhotos = new Map(intactFiles.map(({ photo }) => [photo.id, photo]));
  const plan = planMerge(diary, storedDiary, intactPhotos);
  const addedPhotos = new Set(plan.addedPhotos);
  return {
    diary,
    contents: summarizeContents(diary, intactFiles.length),
    expectedSummary: summarizePlan(plan, damagedPhotoIds),
    newPhotoFiles: intactFiles.filter(({ photo }) => addedPhotos.has(photo)),
    damagedPhotoIds,
  };
}
