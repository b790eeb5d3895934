export type PhotoOrigin = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; temporaryUris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface EncodedPhoto {
  temporaryUri: string;
  width: number;
  height: number;
}

export interface PhotoSource {
  pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<PhotoPickResult>;
  /** Returns photos that were picked while Android had destroyed the activity. */
  getPendingPhotoUris(): Promise<string[]>;
  /**
   * Re-encodes a picked photo as a JPEG without EXIF, whose longer edge is at most
   * `maxEdgePixels`. Deletes the picker's copy, also on failure.
   */
  encodePhoto(temporaryUri: string, maxEdgePixels: number): Promise<EncodedPhoto>;
  /** Returns a downscaled JPEG of a stored photo in base64, and leaves no file behind. */
  createThumbnailBase64(filePath: string, maxEdgePixels: number): Promise<string>;
}
