import { findAttack } from '../../data/attackQueries';
import { deleteAttackRow } from '../../data/attackWrites';
import { discardFiles, type StoredFileServices } from '../storedFiles';

/** Deletes the rows first, so that a failure never leaves a row whose photo is missing. */
export async function deleteAttack(services: StoredFileServices, attackId: string): Promise<void> {
  const photos = await services.database.write(async (sql) => {
    const attack = await findAttack(sql, attackId);
    await deleteAttackRow(sql, attackId);
    return attack?.photos ?? [];
  });
  await discardFiles(
    services,
    photos.map((photo) => photo.filePath),
  );
}
