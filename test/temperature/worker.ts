import {
  createFakeTemperatureSource,
  type FakeTemperatureBehavior,
} from '../../dev/fakeTemperature';
import { findAttack } from '../../src/data/attackQueries';
import { upsertAttacks } from '../../src/data/attackWrites';
import { updateSettings } from '../../src/data/settings';
import { createTemperature } from '../../src/domain/temperature';
import { startCaptureWorker } from '../../src/services/temperature/startCaptureWorker';
import { buildAttack } from '../support/builders';
import { createTestServices, type DeviceOptions } from '../support/device';

export const NOW = '2026-01-18T12:00:00Z';
export const NOW_MS = Date.parse(NOW);
export const ROUNDED_COORDINATES = { lat: 51.48, lon: -3.18 };

export function buildPendingAttack(startedAt = NOW, fields = {}) {
  const temperature = createTemperature('pending', { requestedAtMs: NOW_MS, ...fields });
  return buildAttack({ startedAt, temperature });
}

/** A temperature source that records its calls. A test may change `behavior` at any time. */
export function createRecordingSource(behavior: Partial<FakeTemperatureBehavior> = {}) {
  const { getHourlyTemp } = createFakeTemperatureSource(() => behavior);
  return { behavior, getHourlyTemp: jest.fn(getHourlyTemp) };
}

/** Starts the worker and switches to fake timers. Restore real timers after each test. */
export async function startWorker(
  behavior: Partial<FakeTemperatureBehavior> = {},
  options: DeviceOptions = {},
) {
  const source = createRecordingSource(behavior);
  const { device, services } = await createTestServices({
    now: NOW,
    dependencies: { temperatureSource: source },
    ...options,
  });
  jest.useFakeTimers();

  async function advanceTime(durationMs = 0) {
    device.clock.advanceTime(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  async function write(task) {
    await services.database.write(task);
    await advanceTime();
  }

  const stopWorker = startCaptureWorker(services);
  await advanceTime();

  return {
    device,
    services,
    source,
    stopWorker,
    advanceTime,
    write,
    async saveAttack(attack = buildPendingAttack()) {
      await write((sql) => upsertAttacks(sql, [attack]));
      return attack;
    },
    setLocationOn: (locationOn: boolean) => write((sql) => updateSettings(sql, { locationOn })),
    async getTemperature({ id }: { id: string }) {
      return (await device.runSql((sql) => findAttack(sql, id)))?.temperature;
    },
  };
}
