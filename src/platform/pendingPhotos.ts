import { getPendingResultAsync } from 'expo-image-picker';

import { logError } from './logError';

// If Android kills the app while the camera is open, the photo waits in the picker's cache. The
// next launch clears that cache before the form asks for the photo, and the picker reports it only
// once, so its URI is held here in between.
let heldUris: string[] = [];

async function readPendingUris(): Promise<string[]> {
  try {
    const result = await getPendingResultAsync();
    const assets = result !== null && 'assets' in result ? result.assets : null;
    return (assets ?? []).map(({ uri }) => uri);
  } catch (error) {
    // An unreadable photo must not keep the cache from being cleared or the form from opening.
    logError(error);
    return [];
  }
}

/** Returns the URIs that clearing the cache must keep. A later call releases them. */
export async function holdPendingPhotos(): Promise<readonly string[]> {
  heldUris = await readPendingUris();
  return heldUris;
}

/** Returns each pending photo once. */
export async function takePendingPhotos(): Promise<string[]> {
  return [...heldUris.splice(0), ...(await readPendingUris())];
}
