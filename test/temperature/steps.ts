import type { PermissionStatus } from '../../src/services/ports/device';
import { launchApp, press, pressButton } from '../support/app';
import { createTestDevice, type DeviceOptions } from '../support/device';
import { createRecordingSource, NOW } from './worker';

/** Renders the app with a temperature source that replies −2 °C. */
export async function renderAppWithSource({
  permission = 'granted',
  ...options
}: DeviceOptions & { permission?: PermissionStatus } = {}) {
  const source = createRecordingSource({ tempC: -2 });
  const device = await createTestDevice({
    now: NOW,
    dependencies: { temperatureSource: source },
    ...options,
  });
  device.location.setPermission(permission);
  await launchApp(device);
  return { device, source };
}

export async function openFilledForm() {
  await pressButton('Log attack');
  await press('checkbox', 'Left index finger');
}

export async function logAttack() {
  await openFilledForm();
  await pressButton('Save attack');
}

export function openAttackDetail() {
  return pressButton(/^Left index/);
}
