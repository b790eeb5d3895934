import * as Location from 'expo-location';

import { location } from '../../src/platform/location';
import { buildNativeError } from './builders';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 53.79648, longitude: -1.54785, altitude: 40 } };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReset().mockResolvedValue(POSITION);
});

test('reports a rejected permission as denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await location.requestPermission()).toBe('denied');
});

test('prefers a recent position to a new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);
  expect(await location.getCoordinates()).toEqual({ lat: 53.79648, lon: -1.54785 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a low-accuracy fix without a dialog when no position is recent', async () => {
  await location.getCoordinates();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

test('returns null when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.getCoordinates()).toBeNull();
});

test.each(['ERR_LOCATION_UNAVAILABLE', 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE'])(
  'returns null on %s',
  async (code) => {
    Location.getCurrentPositionAsync.mockRejectedValue(buildNativeError(code));
    expect(await location.getCoordinates()).toBeNull();
  },
);

test('rejects on any other error', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(buildNativeError('ERR_LOCATION_UNAUTHORIZED'));
  await expect(location.getCoordinates()).rejects.toThrow('ERR_LOCATION_UNAUTHORIZED');
});
