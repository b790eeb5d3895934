import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/**
 * Decodes the image at `uri`, HEIC included, and writes a JPEG into the cache. Decoding applies the
 * EXIF orientation, and only pixels are written, so no metadata survives.
 */
export async function encodeJpeg(
  uri: string,
  maxEdgePixels: number,
  options: { base64?: boolean } = {},
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes about 50 MB of native memory, which must not wait for the collector.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      const size =
        image.width >= image.height ? { width: maxEdgePixels } : { height: maxEdgePixels };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ ...options, format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
