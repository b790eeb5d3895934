import { createTemperature } from '../../src/domain/temperature';
import { HOUR_MS } from '../../src/domain/time/calendar';
import { retryCapture, retryDeniedCaptures } from '../../src/services/temperature/retryCapture';
import { buildAttack } from '../support/builders';
import { NOW, NOW_MS, startWorker } from './worker';

const SEVEN_HOURS_AGO = '2026-01-18T05:00:00Z';

afterEach(() => jest.useRealTimers());

async function retryStoredAttack(attack) {
  const worker = await startWorker({}, { attacks: [attack] });
  await retryCapture(worker.services, attack.id);
  await worker.advanceTime();
  return worker;
}

test.each(['failed', 'denied', 'off'])(
  'captures a recent attack with status %s',
  async (status) => {
    const attack = buildAttack({ startedAt: NOW, temperature: createTemperature(status) });

    const worker = await retryStoredAttack(attack);

    expect(await worker.getTemperature(attack)).toMatchObject({ status: 'captured', tempC: 3 });
  },
);

test('makes no request for a failed attack that is older than 6 h', async () => {
  const temperature = createTemperature('failed', { failure: 'timeout' });
  const attack = buildAttack({ startedAt: SEVEN_HOURS_AGO, temperature });

  const worker = await retryStoredAttack(attack);

  expect(await worker.getTemperature(attack)).toMatchObject({ failure: 'too_old' });
  expect(worker.source.getHourlyTemp).not.toHaveBeenCalled();
});

test('keeps a manual value', async () => {
  const temperature = createTemperature('manual', { tempC: -7 });
  const attack = buildAttack({ startedAt: NOW, temperature });

  const worker = await retryStoredAttack(attack);

  expect(await worker.getTemperature(attack)).toEqual(temperature);
});

test('captures a pending attack that is older than 6 h', async () => {
  const worker = await startWorker({ reply: 'offline' });
  const attack = await worker.saveAttack();
  worker.device.clock.advanceTime(7 * HOUR_MS);
  worker.source.behavior.reply = 'fixed';

  await retryCapture(worker.services, attack.id);

  expect(await worker.getTemperature(attack)).toMatchObject({ status: 'captured' });
});

test('does not extend the retry period of a pending attack', async () => {
  const worker = await startWorker({ reply: 'offline' });
  const attack = await worker.saveAttack();
  worker.device.clock.advanceTime(HOUR_MS);

  const result = await retryCapture(worker.services, attack.id);

  expect(result).toEqual({ isDeferred: true });
  expect(await worker.getTemperature(attack)).toMatchObject({ requestedAtMs: NOW_MS });
});

test('retryDeniedCaptures captures only the attacks of the last 6 h', async () => {
  const temperature = createTemperature('denied');
  const attacks = [SEVEN_HOURS_AGO, NOW].map((startedAt) =>
    buildAttack({ startedAt, temperature }),
  );
  const worker = await startWorker({}, { attacks });

  await retryDeniedCaptures(worker.services);
  await worker.advanceTime();

  expect(await worker.device.listAttacks()).toMatchObject([
    { temperature: { status: 'denied' } },
    { temperature: { status: 'captured' } },
  ]);
});
