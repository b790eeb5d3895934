import { listDrafts, upsertDraft } from '../../data/drafts';
import { MAX_PHOTO_COUNT, type Photo } from '../../domain/attack';
import { updateDraft } from '../../domain/logging/draft';
import type { Services } from '../dependencies';
import { formatPhotoPath, type StoredFileServices, writeStagedFile } from '../storedFiles';

const MAX_PHOTO_EDGE_PIXELS = 1600;

export type PhotoServices = StoredFileServices &
  Pick<Services, 'photoSource' | 'createId' | 'clock'>;

/** Re-encodes a picked photo into app storage. The file stays staged until its attack is saved. */
export async function importPhoto(services: PhotoServices, temporaryUri: string): Promise<Photo> {
  const id = services.createId();
  const filePath = formatPhotoPath(id);
  const encodedPhoto = await services.photoSource.encodePhoto(temporaryUri, MAX_PHOTO_EDGE_PIXELS);
  await writeStagedFile(services, filePath, () =>
    services.files.importFile(encodedPhoto.temporaryUri, filePath),
  );
  const { width, height } = encodedPhoto;
  return { id, filePath, width, height, createdAtMs: services.clock.getNowMs() };
}

/**
 * Adds the photos that were picked while Android had ended the app to the latest draft. They are
 * in the cache directory, so this must run before the launch clears it.
 */
export async function recoverPendingPhotos(services: PhotoServices): Promise<void> {
  let [draft] = await services.database.read(listDrafts);
  if (!draft) return;
  const pendingUris = await services.photoSource.getPendingPhotoUris();
  for (const uri of pendingUris.slice(0, MAX_PHOTO_COUNT - draft.answers.photos.length)) {
    const photos: Photo[] = [...draft.answers.photos, await importPhoto(services, uri)];
    const nextDraft = updateDraft(draft, { photos });
    await services.database.writeSilently((sql) => upsertDraft(sql, nextDraft));
    draft = nextDraft;
  }
}
