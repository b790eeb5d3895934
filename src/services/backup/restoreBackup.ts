import { upsertAttacks } from '../../data/attackWrites';
import { lastBackupTimeState } from '../../data/backupState';
import { upsertCheckIns } from '../../data/checkIns';
import type { Sql } from '../../data/database';
import { upsertMedications } from '../../data/medications';
import { updateSettings } from '../../data/settings';
import { upsertTriggers } from '../../data/triggers';
import { removeDeletedWatchEntries } from '../../data/watchEntries';
import { type MergePlan, planMerge } from '../../domain/backup/mergePlan';
import { type RestoreSummary, summarizePlan } from '../../domain/backup/restoreSummary';
import { createZonedTime } from '../../domain/time/timeZone';
import type { Services } from '../dependencies';
import type { ByteReader, FileStore } from '../ports/files';
import { runAndClose } from '../runAndClose';
import { visitBatches } from '../scheduling';
import { discardFiles, formatPhotoPath, stageFiles } from '../storedFiles';
import { inspectBackup, type InspectedBackup, type PhotoFile } from './inspectBackup';
import type { BackupProgressListener } from './progress';
import { loadStoredDiary } from './storedDiary';

export type RestoreServices = Pick<
  Services,
  'database' | 'files' | 'createId' | 'clock' | 'logError'
>;

async function writePhotoFiles(
  files: FileStore,
  photoFiles: readonly PhotoFile[],
  onProgress?: BackupProgressListener,
): Promise<void> {
  for (const [index, { photo, stream }] of photoFiles.entries()) {
    await runAndClose(await files.openWriter(photo.filePath), (writer) =>
      stream((chunk) => writer.write(chunk)),
    );
    onProgress?.({ step: 'photos', fraction: (index + 1) / photoFiles.length });
  }
}

async function applyPlan(
  sql: Sql,
  plan: MergePlan,
  onProgress?: BackupProgressListener,
): Promise<void> {
  if (plan.settings) await updateSettings(sql, plan.settings);
  await upsertTriggers(sql, plan.triggers);
  await upsertMedications(sql, plan.medications);
  await upsertCheckIns(sql, plan.checkIns);

  const attacks = [...plan.addedAttacks, ...plan.updatedAttacks];
  await visitBatches(attacks, async (batch, startIndex) => {
    await upsertAttacks(sql, batch);
    // The user asked for these entries, so they no longer count as deleted.
    await removeDeletedWatchEntries(
      sql,
      batch.map((attack) => attack.id),
    );
    onProgress?.({ step: 'entries', fraction: (startIndex + batch.length) / attacks.length });
  });
}

/** Merges all or nothing: the photo files are written first, then every row in one transaction. */
export async function mergeBackup(
  services: RestoreServices,
  backup: InspectedBackup,
  onProgress?: BackupProgressListener,
): Promise<RestoreSummary> {
  const { database, files, clock } = services;
  const { diary } = backup;
  // No value from the backup is part of a destination path.
  const photoFiles = backup.newPhotoFiles.map(({ photo, stream }) => ({
    photo: { ...photo, filePath: formatPhotoPath(services.createId()) },
    stream,
  }));
  const photos = photoFiles.map(({ photo }) => photo);
  const filePaths = photos.map((photo) => photo.filePath);

  await stageFiles(services, filePaths);
  try {
    await writePhotoFiles(files, photoFiles, onProgress);
    return await database.write(async (sql) => {
      // The diary may have changed since the inspection, so the plan is made again.
      const storedDiary = await loadStoredDiary(sql, diary);
      const plan = planMerge(diary, storedDiary, new Map(photos.map((photo) => [photo.id, photo])));
      await applyPlan(sql, plan, onProgress);
      if (storedDiary.isEmpty) {
        // The file covers every entry, so it counts as this diary's last backup.
        const backupTimeMs = Math.min(diary.exportedAtMs, clock.getNowMs());
        await lastBackupTimeState.setValue(sql, createZonedTime(backupTimeMs, clock.getTimeZone()));
      }
      return summarizePlan(plan, backup.damagedPhotoIds);
    });
  } finally {
    await discardFiles(services, filePaths);
  }
}

/** Inspects and merges without a confirmation in between. The caller closes `reader`. */
export async function restoreBackup(
  services: RestoreServices,
  reader: ByteReader,
): Promise<RestoreSummary> {
  return mergeBackup(services, await inspectBackup(services, reader));
}
