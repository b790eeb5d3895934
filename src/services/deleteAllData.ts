import {
  deleteAllRows,
  erasePendingState,
  insertInitialRows,
  wipedAtMsState,
} from '../data/diaryReset';
import { createDefaultSettings } from '../domain/settings';
import type { Services } from './dependencies';
import { deleteUnreferencedFiles } from './storedFiles';

type EraseServices = Pick<Services, 'database' | 'files'>;

/** Erases what deleted rows leave on disk. An interrupted call is repeated at the next launch. */
export async function eraseResidualData(
  services: EraseServices,
  retainedFilePaths: readonly string[],
): Promise<void> {
  await deleteUnreferencedFiles(services, (filePath) => !retainedFilePaths.includes(filePath));
  await services.files.clearCache();
  if (await services.database.read(erasePendingState.getValue)) {
    await services.database.compact();
    await services.database.writeSilently(erasePendingState.clearValue);
  }
}

/** Returns the app to its first run. Only the time of the call is kept, for the watch. */
export async function deleteAllData(
  services: EraseServices & Pick<Services, 'clock' | 'getLocale' | 'logError'>,
): Promise<{ isFullyErased: boolean }> {
  await services.database.write(async (sql) => {
    await deleteAllRows(sql);
    await insertInitialRows(sql, createDefaultSettings(services.getLocale()));
    await wipedAtMsState.setValue(sql, services.clock.getNowMs());
    await erasePendingState.setValue(sql, true);
  });
  try {
    await eraseResidualData(services, []);
    return { isFullyErased: true };
  } catch (error) {
    services.logError(error);
    return { isFullyErased: false };
  }
}
