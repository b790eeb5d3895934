import { findCheckIn } from '../../src/data/checkIns';
import { dismissedCheckInDayState } from '../../src/data/checkInState';
import { parseIsoDate } from '../../src/domain/time/calendar';
import {
  dismissCheckIn,
  loadCheckInAnswer,
  updateCheckInAnswer,
} from '../../src/services/checkIns';
import { deleteAllData } from '../../src/services/deleteAllData';
import { createTestServices, type DeviceOptions } from '../support/device';

const TODAY = parseIsoDate('2026-01-18');

async function createCheckInFixture(options?: DeviceOptions) {
  const { device, services } = await createTestServices(options);
  return {
    device,
    services,
    updateAnswer: (changes, day = TODAY) => updateCheckInAnswer(services, day, changes),
    loadAnswer: (day = TODAY) => device.runSql((sql) => loadCheckInAnswer(sql, day)),
    loadCheckIn: (day = TODAY) => device.runSql((sql) => findCheckIn(sql, day)),
  };
}

test('stores a score of 0 as an answer', async () => {
  const { device, updateAnswer, loadCheckIn } = await createCheckInFixture();

  await updateAnswer({ score: 0 });

  expect(await loadCheckIn()).toEqual({
    day: TODAY,
    score: 0,
    hasSore: false,
    updatedAtMs: device.clock.getNowMs(),
  });
});

test.each([
  ['before', { hasSore: true }, { score: 6 }],
  ['after', { score: 6 }, { hasSore: true }],
])('keeps a sore that is set %s the score', async (_order, firstChanges, secondChanges) => {
  const { updateAnswer, loadCheckIn } = await createCheckInFixture();

  await updateAnswer(firstChanges);
  await updateAnswer(secondChanges);

  expect(await loadCheckIn()).toMatchObject({ score: 6, hasSore: true });
});

test('creates no check-in for a sore without a score', async () => {
  const { updateAnswer, loadCheckIn } = await createCheckInFixture();

  await updateAnswer({ hasSore: true });

  expect(await loadCheckIn()).toBeNull();
});

test('keeps an unscored sore on its own day only', async () => {
  const { updateAnswer, loadAnswer } = await createCheckInFixture();

  await updateAnswer({ hasSore: true }, TODAY - 1);
  await updateAnswer({ score: 2 });

  expect(await loadAnswer(TODAY - 1)).toEqual({ score: null, hasSore: true });
  expect(await loadAnswer()).toEqual({ score: 2, hasSore: false });
});

test('keeps the sore when only the score is cleared', async () => {
  const { updateAnswer, loadAnswer } = await createCheckInFixture();
  await updateAnswer({ score: 6, hasSore: true });

  await updateAnswer({ score: null });

  expect(await loadAnswer()).toEqual({ score: null, hasSore: true });
});

test('applies concurrent updates in call order', async () => {
  const { updateAnswer, loadAnswer } = await createCheckInFixture();

  await Promise.all(
    [{ score: 3 }, { hasSore: true }, { score: 8 }].map((changes) => updateAnswer(changes)),
  );

  expect(await loadAnswer()).toEqual({ score: 8, hasSore: true });
});

test("rejects a day that is in the future in the device's time zone", async () => {
  const { updateAnswer } = await createCheckInFixture({
    now: '2026-01-18T03:00:00Z',
    timeZone: 'America/Los_Angeles',
  });

  await expect(updateAnswer({ score: 1 })).rejects.toThrow(
    'day must not be in the future, received 2026-01-18',
  );
});

test('deleteAllData removes check-ins, unscored sores and the dismissal', async () => {
  const { device, services, updateAnswer, loadAnswer } = await createCheckInFixture();
  await updateAnswer({ score: 5 });
  await updateAnswer({ hasSore: true }, TODAY - 1);
  await dismissCheckIn(services, TODAY);

  await deleteAllData(services);

  expect(await loadAnswer()).toEqual({ score: null, hasSore: false });
  expect(await loadAnswer(TODAY - 1)).toEqual({ score: null, hasSore: false });
  expect(await device.runSql(dismissedCheckInDayState.getValue)).toBeNull();
});
