import AsyncStorage from '@react-native-async-storage/async-storage';

import { disclaimerCache } from '../../src/platform/disclaimerCache';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('is not accepted on a new install', async () => {
  expect(await disclaimerCache.isAccepted()).toBe(false);
});

test('stores an acceptance', async () => {
  await disclaimerCache.setAccepted(true);
  expect(await disclaimerCache.isAccepted()).toBe(true);
});

test('leaves no key after a reset', async () => {
  await disclaimerCache.setAccepted(true);
  await disclaimerCache.setAccepted(false);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
