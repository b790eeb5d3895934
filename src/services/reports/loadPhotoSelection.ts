import { countPhotos, listAttacksWithPhotos } from '../../data/photoQueries';
import type { PdfPhoto, PhotoSelection } from '../../domain/reports/pdf/photoPages';
import { MAX_PDF_PHOTO_COUNT, PDF_PHOTO_EDGE_PIXELS } from '../../domain/reports/pdfOptions';
import type { DayRange } from '../../domain/time/calendar';
import type { Services } from '../dependencies';
import type { PhotoSource } from '../ports/photos';

export interface PhotoSelectionServices extends Pick<Services, 'database' | 'logError'> {
  photoSource: Pick<PhotoSource, 'createThumbnailBase64'>;
}

/** Returns null for an unreadable photo, so that it does not fail the report. */
async function readThumbnail(
  { photoSource, logError }: PhotoSelectionServices,
  filePath: string,
): Promise<string | null> {
  try {
    return await photoSource.createThumbnailBase64(filePath, PDF_PHOTO_EDGE_PIXELS);
  } catch (error) {
    logError(error);
    return null;
  }
}

/** Loads the newest MAX_PDF_PHOTO_COUNT photos. `onProgress` receives a fraction from 0 to 1. */
export async function loadPhotoSelection(
  services: PhotoSelectionServices,
  range: DayRange,
  onProgress: (fraction: number) => void,
): Promise<PhotoSelection> {
  const { photoCount, attacks } = await services.database.read(async (sql) => ({
    photoCount: await countPhotos(sql, range),
    attacks: await listAttacksWithPhotos(sql, range, MAX_PDF_PHOTO_COUNT),
  }));
  const entries = attacks
    .reverse()
    .flatMap((attack) => attack.photos.map(({ filePath }) => ({ attack, filePath })))
    .slice(-MAX_PDF_PHOTO_COUNT);

  // Sequential, so that only one full-size bitmap is in memory.
  const photos: PdfPhoto[] = [];
  for (const { attack, filePath } of entries) {
    photos.push({ attack, jpegBase64: await readThumbnail(services, filePath) });
    onProgress(photos.length / entries.length);
  }
  return { photos, omittedCount: photoCount - photos.length };
}
