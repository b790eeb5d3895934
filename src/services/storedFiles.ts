import {
  addUnreferencedFiles,
  listUnreferencedFiles,
  removeUnreferencedFiles,
} from '../data/unreferencedFiles';
import type { Services } from './dependencies';
import { PHOTO_DIRECTORY } from './ports/files';

export type StoredFileServices = Pick<Services, 'database' | 'files' | 'logError'>;

export function formatPhotoPath(fileId: string): string {
  return `${PHOTO_DIRECTORY}/${fileId}.jpg`;
}

/**
 * Call this before writing `filePaths`. Unless a photo or report row refers to a file by then, the
 * next launch deletes it.
 */
export function stageFiles(
  services: Pick<Services, 'database'>,
  filePaths: readonly string[],
): Promise<void> {
  return services.database.writeSilently((sql) => addUnreferencedFiles(sql, filePaths));
}

/** Deletes the unreferenced files that `shouldDelete` selects. */
export async function deleteUnreferencedFiles(
  { database, files }: Pick<Services, 'database' | 'files'>,
  shouldDelete: (filePath: string) => boolean,
): Promise<void> {
  const filePaths = (await database.read(listUnreferencedFiles)).filter(shouldDelete);
  if (filePaths.length === 0) return;
  for (const filePath of filePaths) await files.deleteFile(filePath);
  await database.writeSilently((sql) => removeUnreferencedFiles(sql, filePaths));
}

/**
 * Deletes those of `filePaths` that no row refers to. It never rejects, because the next launch
 * repeats a deletion that failed.
 */
export async function discardFiles(
  services: StoredFileServices,
  filePaths: readonly string[],
): Promise<void> {
  if (filePaths.length === 0) return;
  const candidates = new Set(filePaths);
  await deleteUnreferencedFiles(services, (filePath) => candidates.has(filePath)).catch(
    services.logError,
  );
}

/** Stages `filePath` and runs `writeFile`. If that rejects, the file is discarded. */
export async function writeStagedFile<Result>(
  services: StoredFileServices,
  filePath: string,
  writeFile: () => Promise<Result>,
): Promise<Result> {
  await stageFiles(services, [filePath]);
  try {
    return await writeFile();
  } catch (error) {
    await discardFiles(services, [filePath]);
    throw error;
  }
}
