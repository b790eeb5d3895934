import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { MINUTE_MS } from '../domain/time/calendar';
import type { LocationSource } from '../services/ports/temperature';
import { hasErrorCode } from './nativeErrors';

const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;

// iOS and Android, in that order.
const NO_POSITION_ERROR_CODES = ['ERR_LOCATION_UNAVAILABLE', 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE'];

async function findPosition(): Promise<LocationObject | null> {
  if (!(await hasServicesEnabledAsync())) return null;
  try {
    return (
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // A capture runs in the background, so it must not open Android's settings dialog.
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }))
    );
  } catch (error) {
    if (hasErrorCode(error, NO_POSITION_ERROR_CODES)) return null;
    throw error;
  }
}

export const location: LocationSource = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async getCoordinates() {
    const position = await findPosition();
    return position && { lat: position.coords.latitude, lon: position.coords.longitude };
  },
};
