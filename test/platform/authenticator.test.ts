import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authenticator } from '../../src/platform/authenticator';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

test('is available with a passcode and no biometrics', async () => {
  expect(await authenticator.isAvailable()).toBe(true);
});

test('succeeds with the passcode fallback enabled', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await authenticator.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBeFalsy();
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
  ['not_enrolled', 'failed'],
])('reports %s as %s while the device has a passcode', async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await authenticator.authenticate('Unlock')).toBe(expected);
});

test.each(['passcode_not_set', 'not_enrolled'])(
  'reports %s as unavailable without a passcode',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await authenticator.authenticate('Unlock')).toBe('unavailable');
  },
);
