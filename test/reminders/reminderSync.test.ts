import { updateSettings } from '../../src/data/settings';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { updateCheckInAnswer } from '../../src/services/checkIns';
import { deleteAllData } from '../../src/services/deleteAllData';
import { startReminderSync } from '../../src/services/reminders/startReminderSync';
import { buildCheckIn } from '../support/builders';
import { createTestServices, type DeviceOptions } from '../support/device';
import { flushPromises } from '../support/flushPromises';

const TODAY = parseIsoDate('2026-01-18');

async function startSync(options: DeviceOptions = {}) {
  const { device, services } = await createTestServices({
    ...options,
    settings: { reminderOn: true, ...options.settings },
  });
  device.reminders.setPermission('granted');
  const stopSync = startReminderSync(services);
  await flushPromises();
  return {
    device,
    services,
    stopSync,
    async changeSettings(changes) {
      await services.database.write((sql) => updateSettings(sql, changes));
    },
    /** Waits for the running sync. Each time is UTC, as YYYY-MM-DDTHH:mm. */
    async listFireTimes() {
      await flushPromises();
      return device.reminders
        .listScheduledReminders()
        .map(({ fireAtMs }) => new Date(fireAtMs).toISOString().slice(0, 16));
    },
  };
}

test('schedules one reminder a day for 30 days', async () => {
  const fireTimes = await (await startSync()).listFireTimes();

  expect(fireTimes).toHaveLength(30);
  expect([fireTimes[0], fireTimes[29]]).toEqual(['2026-01-18T20:00', '2026-02-16T20:00']);
});

test('starts tomorrow when the reminder time has passed', async () => {
  const { listFireTimes } = await startSync({ now: '2026-01-18T20:00:00Z' });

  expect((await listFireTimes())[0]).toBe('2026-01-19T20:00');
});

test('skips today once it is answered', async () => {
  const { services, listFireTimes } = await startSync();

  await updateCheckInAnswer(services, TODAY, { score: 0 });

  expect((await listFireTimes())[0]).toBe('2026-01-19T20:00');
});

test("restores today's reminder when the answer is cleared", async () => {
  const { services, listFireTimes } = await startSync({ checkIns: [buildCheckIn('2026-01-18')] });

  await updateCheckInAnswer(services, TODAY, { score: null });

  expect((await listFireTimes())[0]).toBe('2026-01-18T20:00');
});

test('follows a change of the reminder time', async () => {
  const { changeSettings, listFireTimes } = await startSync();

  await changeSettings({ reminderMinuteOfDay: 21 * 60 + 35 });

  expect((await listFireTimes())[0]).toBe('2026-01-18T21:35');
});

test.each([
  ['starts', '2026-03-28T12:00:00Z', ['2026-03-28T20:00', '2026-03-29T19:00']],
  ['ends', '2026-10-24T12:00:00Z', ['2026-10-24T19:00', '2026-10-25T20:00']],
])('stays at 20:00 in London when daylight saving %s', async (_transition, now, expectedTimes) => {
  const { listFireTimes } = await startSync({ now });

  expect((await listFireTimes()).slice(0, 2)).toEqual(expectedTimes);
});

test('moves to 20:00 in the new time zone on the return to the foreground', async () => {
  const { device, listFireTimes } = await startSync();

  device.clock.setTime('2026-01-18T19:00:00Z', 'America/New_York');
  device.lifecycle.setState('active');

  expect((await listFireTimes())[0]).toBe('2026-01-19T01:00');
});

test('extends the schedule on a later day', async () => {
  const { device, listFireTimes } = await startSync();

  device.clock.setTime('2026-01-28T12:00:00Z');
  device.lifecycle.setState('active');

  expect((await listFireTimes()).at(-1)).toBe('2026-02-26T20:00');
});

test('does not reschedule after a write that leaves the plan unchanged', async () => {
  const { device, changeSettings } = await startSync();

  await changeSettings({ unit: 'F' });
  await flushPromises();

  expect(device.reminders.replaceReminders).toHaveBeenCalledTimes(1);
});

test.each(['reminderOn', 'dailyScoreOn'])('cancels when %s becomes false', async (settingKey) => {
  const { changeSettings, listFireTimes } = await startSync();

  await changeSettings({ [settingKey]: false });

  expect(await listFireTimes()).toEqual([]);
});

test('cancels after deleteAllData', async () => {
  const { services, listFireTimes } = await startSync();

  await deleteAllData(services);

  expect(await listFireTimes()).toEqual([]);
});

test("cancels the previous launch's reminders when reminderOn is false", async () => {
  const { device } = await startSync({ settings: { reminderOn: false } });

  expect(device.reminders.replaceReminders.mock.calls).toEqual([[[]]]);
});

test('cancels when the permission is revoked', async () => {
  const { device, listFireTimes } = await startSync();

  device.reminders.setPermission('denied');
  device.lifecycle.setState('active');

  expect(await listFireTimes()).toEqual([]);
});

test('reschedules the previous plan after a replacement fails midway', async () => {
  const { device, changeSettings, listFireTimes } = await startSync();
  const error = new Error('scheduling failed');
  device.reminders.replaceReminders.mockImplementationOnce(async () => {
    await device.reminders.replaceReminders([]);
    throw error;
  });
  await changeSettings({ reminderMinuteOfDay: 21 * 60 });
  await flushPromises();

  await changeSettings({ reminderMinuteOfDay: 20 * 60 });

  expect(await listFireTimes()).toHaveLength(30);
  expect(device.logError).toHaveBeenCalledWith(error);
});

test('uses text without a health term', async () => {
  const { device } = await startSync();

  const [{ title, body }] = device.reminders.listScheduledReminders();

  expect(`${title} ${body}`).not.toMatch(/raynaud|attack|symptom|sore|finger|score|health|diary/i);
});

test('ignores changes after it is stopped', async () => {
  const { device, stopSync, changeSettings, listFireTimes } = await startSync();

  stopSync();
  await changeSettings({ reminderOn: false });
  device.lifecycle.setState('active');

  expect(await listFireTimes()).toHaveLength(30);
});
