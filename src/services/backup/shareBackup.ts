import { lastBackupTimeState } from '../../data/backupQueries';
import { formatIsoDate } from '../../domain/time/calendar';
import { getLocalDay } from '../../domain/time/zonedTime';
import { getCurrentTime } from '../currentTime';
import type { Services } from '../dependencies';
import { BACKUP_DIRECTORY } from '../ports/files';
import {
  deleteUnreferencedFiles,
  discardFiles,
  stageFiles,
  type StoredFileServices,
} from '../storedFiles';
import { runAndClose } from './byteStreams';
import type { ProgressListener } from './progress';
import { type BackupSummary, writeBackup } from './writeBackup';

/**
 * Writes a backup and opens the share sheet. Android reads the file after the sheet's promise
 * resolves, so it stays staged until the next launch or the next backup deletes it.
 */
export async function shareBackup(
  services: StoredFileServices & Pick<Services, 'clock' | 'fileExchange'>,
  onProgress?: ProgressListener,
): Promise<BackupSummary> {
  const backupTime = getCurrentTime(services.clock);
  const date = formatIsoDate(getLocalDay(backupTime));
  const filePath = `${BACKUP_DIRECTORY}/mitten-backup-${date}.zip`;

  await deleteUnreferencedFiles(services, (path) => path.startsWith(`${BACKUP_DIRECTORY}/`));
  await stageFiles(services, [filePath]);
  try {
    const summary = await runAndClose(await services.files.openWriter(filePath), (writer) =>
      writeBackup(services, writer, backupTime.epochMs, onProgress),
    );
    await services.fileExchange.shareFile(filePath, 'zip');
    // The file is shared by now, so a failure to note the date must not discard it.
    await services.database
      .write((sql) => lastBackupTimeState.setValue(sql, backupTime))
      .catch(services.logError);
    return summary;
  } catch (error) {
    await discardFiles(services, [filePath]);
    throw error;
  }
}
