import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPickResult, PhotoSource } from '../services/ports/photos';
import { deleteIfPresent, getStoredFile } from './files';
import { encodeJpeg } from './jpegEncoder';
import { hasErrorCode } from './nativeErrors';

function convertPickerResult({ assets }: ImagePickerResult): PhotoPickResult {
  return assets === null || assets.length === 0
    ? { status: 'cancelled' }
    : { status: 'picked', temporaryUris: assets.map(({ uri }) => uri) };
}

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return convertPickerResult(await launchCameraAsync({ mediaTypes: 'images' }));
  } catch (error) {
    // Up to Android 9, launching the camera also asks for the storage permission.
    if (hasErrorCode(error, ['ERR_USER_REJECTED_PERMISSIONS'])) return { status: 'denied' };
    throw error;
  }
}

/** The system's picker needs no permission. */
async function choosePhotos(maxCount: number): Promise<PhotoPickResult> {
  return convertPickerResult(
    await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      orderedSelection: true,
    }),
  );
}

export const photoSource: PhotoSource = {
  pickPhotos: (origin, maxCount) => (origin === 'camera' ? takePhoto() : choosePhotos(maxCount)),
  async getPendingPhotoUris() {
    const result = await getPendingResultAsync();
    const assets = result !== null && 'assets' in result ? result.assets : null;
    return (assets ?? []).map(({ uri }) => uri);
  },
  async encodePhoto(temporaryUri, maxEdgePixels) {
    try {
      const { uri, width, height } = await encodeJpeg(temporaryUri, maxEdgePixels);
      return { temporaryUri: uri, width, height };
    } finally {
      // Deleting a content URI would delete the user's original.
      if (temporaryUri.startsWith('file:')) deleteIfPresent(new File(temporaryUri));
    }
  },
  async createThumbnailBase64(filePath, maxEdgePixels) {
    const { uri, base64 } = await encodeJpeg(getStoredFile(filePath).uri, maxEdgePixels, {
      base64: true,
    });
    deleteIfPresent(new File(uri));
    if (!base64) throw new Error(`image encoder returned no base64 for ${filePath}`);
    return base64;
  },
};
