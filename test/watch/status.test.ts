import { updateSettings } from '../../src/data/settings';
import { HOUR_MS } from '../../src/domain/time/calendar';
import { parseIsoTime } from '../../src/domain/time/zonedTime';
import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { deleteAllData } from '../../src/services/deleteAllData';
import { recordAttackNow } from '../../src/services/quickLog/recordAttackNow';
import { startWatchSync } from '../../src/services/watch/startWatchSync';
import { buildAttack } from '../support/builders';
import { createTestServices } from '../support/device';
import { editAttack } from '../support/editAttack';
import { ENTRY_ID, listSentMessages, receiveEntry, runAndSync, startSyncedPhone } from './support';

test("sends today's count at start", async () => {
  const attacks = [buildAttack(), buildAttack({ startedAt: '2026-01-17T23:59:00Z' })];

  const { device } = await startSyncedPhone({ attacks });

  expect(listSentMessages(device, 'status')).toMatchObject([
    { date: '2026-01-18', attackCount: 1, entryIds: [] },
  ]);
});

test('sends nothing until the link is ready', async () => {
  const { device, services } = await createTestServices();
  device.watchLink.setStatus('not_paired');
  await runAndSync(() => startWatchSync(services));
  expect(device.watchLink.sentMessages).toEqual([]);

  await runAndSync(() => device.watchLink.setStatus('ready'));

  expect(listSentMessages(device, 'status')).toHaveLength(1);
});

test('sends the new count after an attack is logged on the phone', async () => {
  const { device, services } = await startSyncedPhone();

  await runAndSync(() => recordAttackNow(services));

  expect(listSentMessages(device, 'status').at(-1)).toMatchObject({ attackCount: 1 });
});

test('lists a deleted entry without counting it', async () => {
  const { device, services } = await startSyncedPhone();
  await receiveEntry(device);

  await runAndSync(() => deleteAttack(services, ENTRY_ID));

  expect(listSentMessages(device, 'status').at(-1)).toMatchObject({
    attackCount: 0,
    entryIds: [ENTRY_ID],
  });
});

test('lists an entry that was moved to yesterday without counting it', async () => {
  const { device, services } = await startSyncedPhone();
  await receiveEntry(device);
  const startedAt = parseIsoTime('2026-01-17T23:30:00Z');

  await runAndSync(() => editAttack(services, ENTRY_ID, { startedAt }));

  expect(listSentMessages(device, 'status').at(-1)).toMatchObject({
    attackCount: 0,
    entryIds: [ENTRY_ID],
  });
});

test('sends the wipe after Delete all data', async () => {
  const { device, services } = await startSyncedPhone();

  await runAndSync(() => deleteAllData(services));

  expect(listSentMessages(device, 'wipe')).toMatchObject([{ wipedAt: '2026-01-18T12:00:00.000Z' }]);
});

test('sends the wipe when the inbox is unreadable', async () => {
  const { device, services } = await startSyncedPhone();
  jest.spyOn(device.watchLink, 'readInbox').mockRejectedValue(new Error('permission denied'));

  await runAndSync(() => deleteAllData(services));

  expect(listSentMessages(device, 'wipe')).toHaveLength(1);
});

test('resends neither status nor wipe after an unrelated write', async () => {
  const { device, services } = await startSyncedPhone();
  await runAndSync(() => deleteAllData(services));
  device.watchLink.sendMessage.mockClear();

  await runAndSync(() => services.database.write((sql) => updateSettings(sql, { unit: 'F' })));

  expect(device.watchLink.sendMessage).not.toHaveBeenCalled();
});

test.each([
  ['a link event', (device) => device.watchLink.setStatus('ready')],
  ['a return to the foreground', (device) => device.lifecycle.setState('active')],
])('repeats the wipe on %s', async (_name, emitEvent) => {
  const { device, services } = await startSyncedPhone();
  await runAndSync(() => deleteAllData(services));

  await runAndSync(() => emitEvent(device));

  expect(listSentMessages(device, 'wipe')).toHaveLength(2);
});

test('never dates a status before wipedAt when the clock is set back', async () => {
  const { device, services } = await startSyncedPhone();
  await runAndSync(() => deleteAllData(services));
  device.clock.advanceTime(-HOUR_MS);

  await runAndSync(() => recordAttackNow(services));

  expect(listSentMessages(device, 'status').at(-1)).toMatchObject({
    sentAt: '2026-01-18T12:00:00.000Z',
    attackCount: 1,
  });
});

test('retries a failed send after the next write', async () => {
  const { device, services } = await startSyncedPhone();
  device.watchLink.sendMessage.mockRejectedValueOnce(new Error('transfer failed'));
  await runAndSync(() => recordAttackNow(services));

  await runAndSync(() => services.database.write((sql) => updateSettings(sql, { unit: 'F' })));

  expect(listSentMessages(device, 'status').at(-1)).toMatchObject({ attackCount: 1 });
});

test('sends nothing once stopped', async () => {
  const { device, services, stopSync } = await startSyncedPhone();
  device.watchLink.sendMessage.mockClear();
  stopSync();

  await runAndSync(() => recordAttackNow(services));

  expect(device.watchLink.sendMessage).not.toHaveBeenCalled();
});
