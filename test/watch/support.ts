import { startWatchSync } from '../../src/services/watch/startWatchSync';
import { createTestServices, type DeviceOptions, type TestDevice } from '../support/device';
import { flushPromises } from '../support/flushPromises';

export const ENTRY_ID = '3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c';
export const OTHER_ENTRY_ID = 'a81c64d0-52fe-4b37-8e19-6b7c8d9e0f1a';

export function buildEntryMessage(overrides: Record<string, unknown> = {}) {
  return JSON.stringify({
    version: 1,
    type: 'entry',
    id: ENTRY_ID,
    revision: 1,
    startedAt: '2026-01-18T11:30:00+00:00',
    zones: [],
    severity: null,
    ...overrides,
  });
}

export function listSentMessages(device: TestDevice, type: string) {
  return device.watchLink.sentMessages
    .map((body) => JSON.parse(body))
    .filter((message) => message.type === type);
}

/** Runs `action`, and waits for the sync that it starts. */
export async function runAndSync(action: () => unknown = () => undefined) {
  await action();
  await flushPromises();
}

export function receiveEntry(device: TestDevice, overrides?: Record<string, unknown>) {
  return runAndSync(() => device.watchLink.receiveMessage(buildEntryMessage(overrides)));
}

export async function startSyncedPhone(options?: DeviceOptions) {
  const { device, services } = await createTestServices(options);
  device.watchLink.setStatus('ready');
  const stopSync = startWatchSync(services);
  await runAndSync();
  return { device, services, stopSync };
}
