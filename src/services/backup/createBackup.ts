import { lastBackupTimeState } from '../../data/backupState';
import { formatIsoDate } from '../../domain/time/calendar';
import { getLocalDay, type ZonedTime } from '../../domain/time/zonedTime';
import { getCurrentTime } from '../currentTime';
import type { Services } from '../dependencies';
import { BACKUP_DIRECTORY } from '../ports/files';
import { runAndClose } from '../runAndClose';
import { deleteUnreferencedFiles, type StoredFileServices, writeStagedFile } from '../storedFiles';
import type { BackupProgressListener } from './progress';
import { type BackupSummary, writeBackup } from './writeBackup';

export interface CreatedBackup extends BackupSummary {
  filePath: string;
  createdAt: ZonedTime;
}

/**
 * Android reads a shared file after the share sheet's promise resolves, so the zip stays staged
 * until the next launch or the next backup deletes it.
 */
export async function createBackup(
  services: StoredFileServices & Pick<Services, 'clock'>,
  onProgress?: BackupProgressListener,
): Promise<CreatedBackup> {
  const createdAt = getCurrentTime(services.clock);
  const date = formatIsoDate(getLocalDay(createdAt));
  const filePath = `${BACKUP_DIRECTORY}/mitten-backup-${date}.zip`;

  await deleteUnreferencedFiles(services, (path) => path.startsWith(`${BACKUP_DIRECTORY}/`));
  return writeStagedFile(services, filePath, async () => {
    const summary = await runAndClose(await services.files.openWriter(filePath), (writer) =>
      writeBackup(services, writer, createdAt.epochMs, onProgress),
    );
    return { ...summary, filePath, createdAt };
  });
}

/** Call it when the user confirms, because the share sheet resolves on a cancellation too. */
export function recordBackupSaved(
  { database }: Pick<Services, 'database'>,
  backup: CreatedBackup,
): Promise<void> {
  return database.write((sql) => lastBackupTimeState.setValue(sql, backup.createdAt));
}
