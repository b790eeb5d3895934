import { deleteAttackRow } from '../../src/data/attackWrites';
import { createTemperature } from '../../src/domain/temperature';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/calendar';
import { parseIsoTime } from '../../src/domain/time/zonedTime';
import { setManualTemperature } from '../../src/services/temperature/setManualTemperature';
import {
  RETRY_INTERVAL_MS,
  startCaptureWorker,
} from '../../src/services/temperature/startCaptureWorker';
import { buildPendingAttack, NOW, NOW_MS, ROUNDED_COORDINATES, startWorker } from './worker';

const createPendingPromise = () => new Promise(() => undefined);

afterEach(() => jest.useRealTimers());

async function saveWhileOffline() {
  const worker = await startWorker();
  worker.device.network.setConnected(false);
  return { worker, attack: await worker.saveAttack() };
}

describe('a connected phone', () => {
  test('stores the reading with the rounded coordinates', async () => {
    const worker = await startWorker({ tempC: -2.4 });

    const attack = await worker.saveAttack();

    expect(await worker.getTemperature(attack)).toEqual(
      createTemperature('captured', { tempC: -2.4, coordinates: ROUNDED_COORDINATES }),
    );
  });

  test('sends only the rounded coordinates and the nearest hour', async () => {
    const worker = await startWorker();

    await worker.saveAttack(buildPendingAttack('2026-01-18T11:31:00+01:00'));

    expect(worker.source.getHourlyTemp.mock.calls).toEqual([
      [51.48, -3.18, '2026-01-18T11:00:00Z'],
    ]);
  });

  test('sets updatedAtMs to the time of the reply', async () => {
    const worker = await startWorker({ delayMs: 2_000 });
    await worker.saveAttack();

    await worker.advanceTime(2_000);

    expect(await worker.device.listAttacks()).toMatchObject([{ updatedAtMs: NOW_MS + 2_000 }]);
  });

  test('leaves no timer once nothing is pending', async () => {
    const worker = await startWorker();

    await worker.saveAttack();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('failures', () => {
  test('a request is still pending just before the 10 s timeout', async () => {
    const worker = await startWorker({ delayMs: 15_000 });
    const attack = await worker.saveAttack();

    await worker.advanceTime(9_999);

    expect(await worker.getTemperature(attack)).toMatchObject({ status: 'pending' });
  });

  test('a request fails at 10 s, and its later reply is ignored', async () => {
    const worker = await startWorker({ delayMs: 10_001 });
    const attack = await worker.saveAttack();

    await worker.advanceTime(15_000);

    expect(await worker.getTemperature(attack)).toEqual(
      createTemperature('failed', { failure: 'timeout' }),
    );
  });

  test.each([
    ['a refusal', { reply: 'refused' }],
    ['a reading above 60 °C', { tempC: 60.1 }],
    ['a reading below −60 °C', { tempC: -273 }],
    ['a NaN reading', { tempC: NaN }],
    ['a null reading', { tempC: null }],
  ])('%s is a source_error', async (_, behavior) => {
    const worker = await startWorker(behavior);

    const attack = await worker.saveAttack();

    expect(await worker.getTemperature(attack)).toEqual(
      createTemperature('failed', { failure: 'source_error' }),
    );
  });

  test('a rejection by the source is a source_error', async () => {
    const worker = await startWorker();
    worker.source.getHourlyTemp.mockRejectedValue(new Error('HTTP 500'));

    const attack = await worker.saveAttack();

    expect(await worker.getTemperature(attack)).toMatchObject({ failure: 'source_error' });
  });

  test.each([
    ['is null', async () => null],
    ['rejects', () => Promise.reject(new Error('location services are off'))],
    ['exceeds its timeout', createPendingPromise],
  ])('a position that %s is no_location', async (_, getCoordinates) => {
    const worker = await startWorker();
    worker.device.location.getCoordinates.mockImplementation(getCoordinates);
    const attack = await worker.saveAttack();

    await worker.advanceTime(10_000);

    expect(await worker.getTemperature(attack)).toEqual(
      createTemperature('failed', { failure: 'no_location' }),
    );
  });

  test('a timeout in the background leaves the attack pending', async () => {
    const worker = await startWorker({ delayMs: 15_000 });
    const attack = await worker.saveAttack();

    worker.device.lifecycle.setState('background');
    await worker.advanceTime(10_000);

    expect(await worker.getTemperature(attack)).toMatchObject({ status: 'pending' });
  });

  test('a result that could not be written is captured at the next interval', async () => {
    const worker = await startWorker();
    worker.device.failStatements(/UPDATE attacks SET/);
    const attack = await worker.saveAttack();
    worker.device.failStatements(null);

    await worker.advanceTime(RETRY_INTERVAL_MS);

    expect(await worker.getTemperature(attack)).toMatchObject({ status: 'captured' });
  });
});

describe('permission', () => {
  test.each(['denied', 'undetermined'])('%s gives denied, without a dialog', async (permission) => {
    const worker = await startWorker();
    worker.device.location.setPermission(permission);

    const attack = await worker.saveAttack();

    expect(await worker.getTemperature(attack)).toEqual(createTemperature('denied'));
    expect(worker.device.location.requestPermission).not.toHaveBeenCalled();
    expect(worker.device.location.getCoordinates).not.toHaveBeenCalled();
  });

  test('a revoked permission discards the stored position unsent', async () => {
    const { worker, attack } = await saveWhileOffline();

    worker.device.location.setPermission('denied');
    worker.device.network.setConnected(true);
    await worker.advanceTime();

    expect(await worker.getTemperature(attack)).toEqual(createTemperature('denied'));
    expect(worker.source.getHourlyTemp).not.toHaveBeenCalled();
  });

  test('an expired one-time grant still uses the stored position', async () => {
    const { worker, attack } = await saveWhileOffline();

    worker.device.location.setPermission('undetermined');
    worker.device.network.setConnected(true);
    await worker.advanceTime();

    expect(await worker.getTemperature(attack)).toMatchObject({ status: 'captured' });
  });
});

describe('offline', () => {
  test('stays pending with the rounded position, and sends nothing', async () => {
    const { worker, attack } = await saveWhileOffline();

    await worker.advanceTime(5 * MINUTE_MS);

    expect(await worker.getTemperature(attack)).toEqual(
      createTemperature('pending', { requestedAtMs: NOW_MS, coordinates: ROUNDED_COORDINATES }),
    );
    expect(worker.source.getHourlyTemp).not.toHaveBeenCalled();
  });

  test('a reconnect after 23 h uses the position and hour of the save', async () => {
    const { worker } = await saveWhileOffline();
    worker.device.location.getCoordinates.mockResolvedValue({ lat: 48.8566, lon: 2.3522 });
    worker.device.clock.advanceTime(23 * HOUR_MS);

    worker.device.network.setConnected(true);
    await worker.advanceTime();

    expect(worker.source.getHourlyTemp.mock.calls).toEqual([[51.48, -3.18, NOW]]);
  });

  test('expires after 24 h, and discards the position', async () => {
    const { worker, attack } = await saveWhileOffline();
    worker.device.clock.advanceTime(24 * HOUR_MS);

    await worker.advanceTime(RETRY_INTERVAL_MS);

    expect(await worker.getTemperature(attack)).toEqual(createTemperature('offline'));
  });

  test('a position that is unavailable offline is obtained on reconnect', async () => {
    const worker = await startWorker();
    worker.device.network.setConnected(false);
    worker.device.location.getCoordinates.mockResolvedValueOnce(null);
    const attack = await worker.saveAttack();

    worker.device.network.setConnected(true);
    await worker.advanceTime();

    expect(await worker.getTemperature(attack)).toMatchObject({ status: 'captured' });
  });

  test('an offline reply on a connected phone is retried within 1 minute', async () => {
    const worker = await startWorker({ reply: 'offline' });
    const attack = await worker.saveAttack();

    worker.source.behavior.reply = 'fixed';
    await worker.advanceTime(MINUTE_MS);

    expect(await worker.getTemperature(attack)).toMatchObject({ status: 'captured' });
  });

  test('a return to the foreground retries at once', async () => {
    const worker = await startWorker({ reply: 'offline' });
    const attack = await worker.saveAttack();

    worker.source.behavior.reply = 'fixed';
    worker.device.lifecycle.setState('active');
    await worker.advanceTime();

    expect(await worker.getTemperature(attack)).toMatchObject({ status: 'captured' });
  });

  test('other writes and repeated network events send no further request', async () => {
    const worker = await startWorker({ reply: 'offline' });
    worker.device.network.setConnected(true);
    await worker.saveAttack();

    worker.device.network.setConnected(true);
    await worker.setLocationOn(true);
    await worker.advanceTime(RETRY_INTERVAL_MS - 1);

    expect(worker.source.getHourlyTemp).toHaveBeenCalledTimes(1);
  });

  test('a deferred request is sent once per interval', async () => {
    const worker = await startWorker({ reply: 'offline' });
    await worker.saveAttack();

    await worker.advanceTime(3 * RETRY_INTERVAL_MS);

    expect(worker.source.getHourlyTemp).toHaveBeenCalledTimes(4);
  });
});

describe('at start', () => {
  test('completes a capture that was interrupted before its reply', async () => {
    const worker = await startWorker();
    worker.source.getHourlyTemp.mockImplementationOnce(createPendingPromise);
    const attack = await worker.saveAttack();
    worker.stopWorker();
    jest.clearAllTimers();

    startCaptureWorker(worker.services);
    await worker.advanceTime();

    expect(await worker.getTemperature(attack)).toMatchObject({ status: 'captured' });
  });

  test('obtains no position for an attack that is older than 6 h', async () => {
    const attack = buildPendingAttack();

    const worker = await startWorker({}, { now: '2026-01-18T18:00:01Z', attacks: [attack] });

    expect(await worker.getTemperature(attack)).toEqual(
      createTemperature('failed', { failure: 'too_old' }),
    );
    expect(worker.device.location.getCoordinates).not.toHaveBeenCalled();
  });

  test('a null source turns pending into off without reading the permission', async () => {
    const attack = buildPendingAttack(NOW, { coordinates: ROUNDED_COORDINATES });

    const worker = await startWorker({}, { attacks: [attack], dependencies: {} });

    expect(await worker.getTemperature(attack)).toEqual(createTemperature('off'));
    expect(worker.device.location.getPermission).not.toHaveBeenCalled();
  });
});

describe('turning location off', () => {
  test('turns pending into off, and sends nothing on reconnect', async () => {
    const { worker, attack } = await saveWhileOffline();

    await worker.setLocationOn(false);
    worker.device.network.setConnected(true);
    await worker.advanceTime(MINUTE_MS);

    expect(await worker.getTemperature(attack)).toEqual(createTemperature('off'));
    expect(worker.source.getHourlyTemp).not.toHaveBeenCalled();
  });

  test('does not send a position that arrives afterwards', async () => {
    const worker = await startWorker();
    worker.device.location.getCoordinates.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 2_000, { lat: 1, lon: 2 })),
    );
    await worker.saveAttack();

    await worker.setLocationOn(false);
    await worker.advanceTime(2_000);

    expect(worker.source.getHourlyTemp).not.toHaveBeenCalled();
  });

  test('discards a reply that arrives afterwards', async () => {
    const worker = await startWorker({ delayMs: 2_000 });
    const attack = await worker.saveAttack();

    await worker.setLocationOn(false);
    await worker.advanceTime(2_000);

    expect(await worker.getTemperature(attack)).toEqual(createTemperature('off'));
  });
});

describe('a late reply', () => {
  async function saveWithSlowSource() {
    const worker = await startWorker({ delayMs: 2_000 });
    await worker.saveAttack();
    const [attack] = await worker.device.listAttacks();
    return { worker, attack };
  }

  test('does not overwrite a manual value', async () => {
    const { worker, attack } = await saveWithSlowSource();

    await setManualTemperature(worker.services, attack.id, -7);
    await worker.advanceTime(2_000);

    expect(await worker.getTemperature(attack)).toEqual(createTemperature('manual', { tempC: -7 }));
  });

  test('keeps an edit of other fields', async () => {
    const { worker, attack } = await saveWithSlowSource();

    await worker.saveAttack({ ...attack, severity: 8 });
    await worker.advanceTime(2_000);

    expect(await worker.device.listAttacks()).toMatchObject([
      { severity: 8, temperature: { status: 'captured' } },
    ]);
  });

  test('does not restore a deleted attack', async () => {
    const { worker, attack } = await saveWithSlowSource();

    await worker.write((sql) => deleteAttackRow(sql, attack.id));
    await worker.advanceTime(2_000);

    expect(await worker.device.listAttacks()).toEqual([]);
  });

  test('is replaced by the reading for an edited start time', async () => {
    const { worker, attack } = await saveWithSlowSource();
    worker.source.behavior.tempC = -5;

    await worker.saveAttack({ ...attack, startedAt: parseIsoTime('2026-01-18T11:10:00Z') });
    await worker.advanceTime(4_000);

    expect(worker.source.getHourlyTemp).toHaveBeenLastCalledWith(
      51.48,
      -3.18,
      '2026-01-18T11:00:00Z',
    );
    expect(await worker.getTemperature(attack)).toMatchObject({ tempC: -5 });
  });
});

test('a stopped worker ignores a new pending attack', async () => {
  const worker = await startWorker();
  worker.stopWorker();

  const attack = await worker.saveAttack();

  expect(await worker.getTemperature(attack)).toEqual(attack.temperature);
});
