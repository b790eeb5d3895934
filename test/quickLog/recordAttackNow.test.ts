import { findAttackTimer } from '../../src/data/quickLog';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/calendar';
import { parseIsoTime } from '../../src/domain/time/zonedTime';
import { dismissTimer } from '../../src/services/quickLog/attackTimer';
import { recordAttackNow, undoAttackNow } from '../../src/services/quickLog/recordAttackNow';
import { createTestServices } from '../support/device';

test("saves an incomplete attack at the device's time and offset", async () => {
  const { device, services } = await createTestServices({ timeZone: 'Europe/Berlin' });

  await recordAttackNow(services);

  expect(await device.listAttacks()).toMatchObject([
    { source: 'phone', incomplete: true, startedAt: parseIsoTime('2026-01-18T13:00:00+01:00') },
  ]);
});

test('requests a temperature when capture is enabled', async () => {
  const { services } = await createTestServices({
    settings: { locationOn: true },
    dependencies: { temperatureSource: { getHourlyTemp: jest.fn() } },
  });

  const { attack } = await recordAttackNow(services);

  expect(attack.temperature.status).toBe('pending');
});

test.each([
  [MINUTE_MS - 1, 1],
  [MINUTE_MS, 2],
  [-HOUR_MS, 2],
])('a second tap after %i ms leaves %i attacks', async (delayMs, expectedCount) => {
  const { device, services } = await createTestServices();
  await recordAttackNow(services);
  device.clock.advanceTime(delayMs);

  await recordAttackNow(services);

  expect(await device.listAttacks()).toHaveLength(expectedCount);
});

test('2 concurrent taps save 1 attack', async () => {
  const { device, services } = await createTestServices();

  await Promise.all([recordAttackNow(services), recordAttackNow(services)]);

  expect(await device.listAttacks()).toHaveLength(1);
});

test('a second tap is a duplicate even when the timer was dismissed', async () => {
  const { services } = await createTestServices();
  await recordAttackNow(services);
  await dismissTimer(services);

  expect(await recordAttackNow(services)).toMatchObject({ isDuplicate: true });
});

test('a tap right after an undo saves an attack', async () => {
  const { services } = await createTestServices();
  await undoAttackNow(services, await recordAttackNow(services));

  expect(await recordAttackNow(services)).toMatchObject({ isDuplicate: false });
});

test('an undo restores the timer of the previous attack', async () => {
  const { device, services } = await createTestServices();
  const { attack } = await recordAttackNow(services);
  device.clock.advanceTime(5 * MINUTE_MS);

  await undoAttackNow(services, await recordAttackNow(services));

  expect(await device.runSql(findAttackTimer)).toMatchObject({ attack: { id: attack.id } });
});
