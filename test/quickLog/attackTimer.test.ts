import { findAttackTimer } from '../../src/data/quickLog';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/calendar';
import { parseIsoTime } from '../../src/domain/time/zonedTime';
import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { chooseBand, stopTimer } from '../../src/services/quickLog/attackTimer';
import { recordAttackNow } from '../../src/services/quickLog/recordAttackNow';
import { createTestServices } from '../support/device';
import { editAttack } from '../support/editAttack';

async function startTimer() {
  const { device, services } = await createTestServices();
  const { attack } = await recordAttackNow(services);
  const getTimer = () => device.runSql(findAttackTimer);
  return { device, services, attackId: attack.id, getTimer, timer: await getTimer() };
}

test('measures the rewarming from the end of the attack', async () => {
  const { device, services, timer, getTimer } = await startTimer();
  device.clock.advanceTime(40 * MINUTE_MS);
  await stopTimer(services, timer);
  device.clock.advanceTime(6 * MINUTE_MS);

  await stopTimer(services, await getTimer());

  expect(await device.listAttacks()).toMatchObject([
    { durationBand: '30_to_60_min', rewarmBand: '5_to_15_min' },
  ]);
});

test('a stop updates updatedAtMs, by which a restore picks the later version', async () => {
  const { device, services, timer } = await startTimer();
  device.clock.advanceTime(MINUTE_MS);

  await stopTimer(services, timer);

  expect(await device.listAttacks()).toMatchObject([{ updatedAtMs: device.clock.getNowMs() }]);
});

test('a repeated stop of the attack phase does not end the rewarming', async () => {
  const { device, services, timer } = await startTimer();
  await stopTimer(services, timer);

  await stopTimer(services, timer);

  expect(await device.listAttacks()).toMatchObject([{ rewarmBand: null }]);
});

test.each([
  [2 * HOUR_MS, '1_to_2_h'],
  [2 * HOUR_MS + 1, null],
])('a stop after %i ms sets the duration %s', async (elapsedMs, durationBand) => {
  const { device, services, timer } = await startTimer();
  device.clock.advanceTime(elapsedMs);

  await stopTimer(services, timer);

  expect(await device.listAttacks()).toMatchObject([{ durationBand }]);
});

test('follows an edited start time', async () => {
  const { device, services, attackId, timer } = await startTimer();
  await editAttack(services, attackId, { startedAt: parseIsoTime('2026-01-18T11:40:00Z') });

  await stopTimer(services, timer);

  expect(await device.listAttacks()).toMatchObject([{ durationBand: '15_to_30_min' }]);
});

test.each([
  ['stopTimer', stopTimer],
  ['chooseBand', (services, timer) => chooseBand(services, timer, { durationBand: 'over_2_h' })],
])('%s keeps a duration chosen in the form', async (_name, setBand) => {
  const { device, services, attackId, timer } = await startTimer();
  await editAttack(services, attackId, { durationBand: '1_to_2_h' });

  await setBand(services, timer);

  expect(await device.listAttacks()).toMatchObject([{ durationBand: '1_to_2_h' }]);
});

test('ends when the duration is chosen in the form', async () => {
  const { services, attackId, getTimer } = await startTimer();

  await editAttack(services, attackId, { durationBand: '1_to_2_h' });

  expect(await getTimer()).toBeNull();
});

test('skips the rewarming phase when its band was chosen in the form', async () => {
  const { services, attackId, timer, getTimer } = await startTimer();
  await editAttack(services, attackId, { rewarmBand: 'still_cold' });

  await stopTimer(services, timer);

  expect(await getTimer()).toBeNull();
});

test('ends when its attack is deleted', async () => {
  const { services, attackId, getTimer } = await startTimer();

  await deleteAttack(services, attackId);

  expect(await getTimer()).toBeNull();
});

test('a stop does not restore a deleted attack', async () => {
  const { device, services, attackId, timer } = await startTimer();
  await deleteAttack(services, attackId);

  await stopTimer(services, timer);

  expect(await device.listAttacks()).toEqual([]);
});
