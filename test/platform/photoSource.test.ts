import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photoSource } from '../../src/platform/photoSource';
import { buildNativeError, createFile, emptyFileSystem, listFileUris } from './builders';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => {
  emptyFileSystem();
  ImagePicker.launchCameraAsync.mockReset();
  ImagePicker.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
});

/** Makes the manipulator decode an image of this size, and returns its context. */
function stubImage(width, height) {
  let scale = 1;
  const context = {
    release: jest.fn(),
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
      return context;
    },
    renderAsync: jest.fn(async () => {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async ({ format, base64 }) => ({
        ...size,
        uri: createFile(Paths.cache, `ImageManipulator/out.${format}`).uri,
        base64: base64 ? 'AQID' : null,
      });
      return { ...size, saveAsync, release: jest.fn() };
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

describe('pickPhotos', () => {
  test('returns denied without opening the camera when permission is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await photoSource.pickPhotos('camera', 6)).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('returns denied when Android 9 denies the storage permission', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(
      buildNativeError('ERR_USER_REJECTED_PERMISSIONS'),
    );
    expect(await photoSource.pickPhotos('camera', 6)).toEqual({ status: 'denied' });
  });

  test('rejects when the camera fails', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(buildNativeError('ERR_FAILED_TO_PICK_MEDIA'));
    await expect(photoSource.pickPhotos('camera', 6)).rejects.toThrow('ERR_FAILED_TO_PICK_MEDIA');
  });

  test.each([
    { canceled: true, assets: null },
    { canceled: false, assets: [] },
  ])('returns cancelled for %j', async (result) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
    expect(await photoSource.pickPhotos('library', 6)).toEqual({ status: 'cancelled' });
  });

  test('picks up to maxCount library photos without a permission request', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///a.heic' }],
    });
    expect(await photoSource.pickPhotos('library', 2)).toEqual({
      status: 'picked',
      temporaryUris: ['file:///a.heic'],
    });
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ selectionLimit: 2 }),
    );
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('getPendingPhotoUris', () => {
  test('returns the photo that was taken while the activity was destroyed', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///a.jpg' }],
    });
    expect(await photoSource.getPendingPhotoUris()).toEqual(['file:///a.jpg']);
  });

  test.each([null, { canceled: true, assets: null }, { code: 'ERR', message: 'failed' }])(
    'returns no URI for %j',
    async (result) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(result);
      expect(await photoSource.getPendingPhotoUris()).toEqual([]);
    },
  );
});

describe('encodePhoto', () => {
  const createPickedUri = () => createFile(Paths.cache, 'ImagePicker/a.heic').uri;

  test.each([
    [4000, 3000, 1000, 750],
    [3000, 4000, 750, 1000],
    [800, 600, 800, 600],
  ])('encodes %i by %i pixels as %i by %i', async (sourceWidth, sourceHeight, width, height) => {
    stubImage(sourceWidth, sourceHeight);
    expect(await photoSource.encodePhoto(createPickedUri(), 1000)).toMatchObject({ width, height });
  });

  test("replaces the picker's copy with a JPEG", async () => {
    stubImage(800, 600);
    const { temporaryUri } = await photoSource.encodePhoto(createPickedUri(), 1000);
    expect(temporaryUri).toMatch(/\.jpeg$/);
    expect(listFileUris(Paths.cache)).toEqual([temporaryUri]);
  });

  test("frees the picker's copy and native memory when decoding fails", async () => {
    const context = stubImage(800, 600);
    context.renderAsync.mockRejectedValue(new Error('corrupted image'));
    await expect(photoSource.encodePhoto(createPickedUri(), 1000)).rejects.toThrow('corrupted');
    expect(listFileUris(Paths.cache)).toEqual([]);
    expect(context.release).toHaveBeenCalled();
  });
});

test('creates a base64 thumbnail and leaves only the stored photo', async () => {
  const photo = createFile(Paths.document, 'photos/a.jpg');
  stubImage(1600, 1200);
  expect(await photoSource.createThumbnailBase64('photos/a.jpg', 400)).toBe('AQID');
  expect([...listFileUris(Paths.document), ...listFileUris(Paths.cache)]).toEqual([photo.uri]);
});
