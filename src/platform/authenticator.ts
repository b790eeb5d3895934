import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import type { Authenticator } from '../services/ports/device';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const authenticator: Authenticator = {
  isAvailable,
  async authenticate(promptMessage) {
    // The passcode fallback is on by default. Android would add a confirmation tap to face unlock.
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'success';
    if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
    // `unavailable` opens the lock, and the error not_available also covers a busy sensor.
    return (await isAvailable()) ? 'failed' : 'unavailable';
  },
};
