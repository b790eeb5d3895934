import { launchApp, leaveAndResumeApp, openTab, pressButton } from '../support/app';
import { createTestDevice } from '../support/device';

export async function renderWithLock(authenticationResult = 'success') {
  const device = await createTestDevice({ settings: { appLockOn: true } });
  device.authenticator.authenticate.mockResolvedValue(authenticationResult);
  await launchApp(device);
  return device;
}

/** Leaves the app, returns, and cancels the prompt. */
export function relockApp(device) {
  device.authenticator.authenticate.mockResolvedValueOnce('cancelled');
  return leaveAndResumeApp(device);
}

export async function openMedicationForm() {
  await openTab('Settings');
  await pressButton('Medications');
  await pressButton('Add medication');
}
