import type { FileStore } from '../../src/services/ports/files';
import type { PhotoOrigin, PhotoSource } from '../../src/services/ports/photos';
import { createSimulatedError } from '../standIns/standInStates';
import { standInStore } from '../standIns/standInStore';
import { chooseFiles, consumeTemporaryUri, fetchBlob, readBlobBytes } from './blobs';
import { paintJpeg } from './canvas';
import { createSimulatedPermission } from './permissions';
import { drawSamplePhoto } from './samplePhoto';

const cameraPermission = createSimulatedPermission('cameraPermission');
let sampleCount = 0;

async function pickImages(origin: PhotoOrigin): Promise<Blob[]> {
  switch (standInStore.getState().photoPicker) {
    case 'file_chooser':
      return chooseFiles({ accept: 'image/*', multiple: origin === 'library' });
    case 'samples':
      return Promise.all(
        Array.from({ length: origin === 'camera' ? 1 : 2 }, () => drawSamplePhoto(sampleCount++)),
      );
    case 'cancelled':
      return [];
    case 'error':
      throw createSimulatedError('photo picker failed to open');
  }
}

async function encodeJpeg(
  image: Blob,
  maxEdgePixels: number,
): Promise<{ jpeg: Blob; width: number; height: number }> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const jpeg = await paintJpeg({ width, height }, (context) =>
    context.drawImage(bitmap, 0, 0, width, height),
  );
  return { jpeg, width, height };
}

export function createPreviewPhotoSource(files: FileStore): PhotoSource {
  return {
    async pickPhotos(origin, maxCount) {
      if (origin === 'camera' && (await cameraPermission.requestPermission()) !== 'granted') {
        return { status: 'denied' };
      }
      const images = (await pickImages(origin)).slice(0, maxCount);
      return images.length === 0
        ? { status: 'cancelled' }
        : { status: 'picked', temporaryUris: images.map((image) => URL.createObjectURL(image)) };
    },
    getPendingPhotoUris: () => Promise.resolve([]),
    async encodePhoto(temporaryUri, maxEdgePixels) {
      const image = await consumeTemporaryUri(temporaryUri);
      const { jpeg, width, height } = await encodeJpeg(image, maxEdgePixels);
      return { temporaryUri: URL.createObjectURL(jpeg), width, height };
    },
    async createThumbnailBase64(filePath, maxEdgePixels) {
      const { jpeg } = await encodeJpeg(await fetchBlob(files.getUri(filePath)), maxEdgePixels);
      const bytes = await readBlobBytes(jpeg);
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
  };
}
