import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { deleteAllData } from '../../src/services/deleteAllData';
import { startWatchSync } from '../../src/services/watch/startWatchSync';
import { createTestServices } from '../support/device';
import { dumpTables } from '../support/dumpTables';
import { editAttack } from '../support/editAttack';
import {
  buildEntryMessage,
  ENTRY_ID,
  listSentMessages,
  OTHER_ENTRY_ID,
  receiveEntry,
  runAndSync,
  startSyncedPhone,
} from './support';

const CAPTURE_ENABLED = {
  settings: { locationOn: true },
  dependencies: { temperatureSource: { getHourlyTemp: jest.fn() } },
};

describe('a new entry', () => {
  test('becomes an incomplete watch attack', async () => {
    const { device } = await startSyncedPhone();

    await receiveEntry(device, { zones: ['hands'], severity: 6 });

    expect(await device.listAttacks()).toMatchObject([
      { id: ENTRY_ID, source: 'watch', incomplete: true, zones: ['hands'], severity: 6 },
    ]);
  });

  test('is acknowledged and leaves the inbox', async () => {
    const { device } = await startSyncedPhone();

    await receiveEntry(device, { revision: 2 });

    expect(listSentMessages(device, 'ack')).toMatchObject([{ id: ENTRY_ID, revision: 2 }]);
    expect(await device.watchLink.readInbox()).toEqual([]);
  });

  test('is stored at start, before the session has activated', async () => {
    const { device, services } = await createTestServices();
    device.watchLink.setStatus('not_paired');
    device.watchLink.receiveMessage(buildEntryMessage());

    await runAndSync(() => startWatchSync(services));

    expect(await device.listAttacks()).toHaveLength(1);
  });

  test('is kept when the watch clock runs ahead', async () => {
    const { device } = await startSyncedPhone();

    await receiveEntry(device, { startedAt: '2026-01-19T12:00:00Z' });

    expect(await device.listAttacks()).toMatchObject([
      { startedAt: { epochMs: Date.parse('2026-01-19T12:00:00Z') } },
    ]);
  });

  test.each([
    ['2026-01-18T06:00:00Z', { status: 'pending' }],
    ['2026-01-18T05:59:59Z', { status: 'failed', failure: 'too_old' }],
  ])('that started at %s gets the temperature %j', async (startedAt, temperature) => {
    const { device } = await startSyncedPhone(CAPTURE_ENABLED);

    await receiveEntry(device, { startedAt });

    expect(await device.listAttacks()).toMatchObject([{ temperature }]);
  });
});

describe('a known entry', () => {
  test('takes zones and severity from a higher revision', async () => {
    const { device } = await startSyncedPhone();
    await receiveEntry(device, { revision: 2, zones: ['hands'], severity: 4 });

    await receiveEntry(device, { revision: 3, zones: ['feet'], severity: null });

    expect(await device.listAttacks()).toMatchObject([{ zones: ['feet'], severity: null }]);
  });

  test.each([1, 2])('at revision 2 ignores revision %i and acknowledges it', async (revision) => {
    const { device } = await startSyncedPhone();
    await receiveEntry(device, { revision: 2, severity: 4 });

    await receiveEntry(device, { revision, severity: 10 });

    expect(await device.listAttacks()).toMatchObject([{ severity: 4 }]);
    expect(listSentMessages(device, 'ack')).toMatchObject([{ revision: 2 }, { revision }]);
  });

  test('keeps an edit made on the phone', async () => {
    const { device, services } = await startSyncedPhone();
    await receiveEntry(device);
    await editAttack(services, ENTRY_ID, { severity: 3 });

    await receiveEntry(device, { revision: 2, severity: 10 });

    expect(await device.listAttacks()).toMatchObject([{ severity: 3 }]);
  });

  test('stays deleted, and its resend is acknowledged', async () => {
    const { device, services } = await startSyncedPhone();
    await receiveEntry(device);
    await deleteAttack(services, ENTRY_ID);

    await receiveEntry(device, { revision: 2 });

    expect(await device.listAttacks()).toEqual([]);
    expect(listSentMessages(device, 'ack').at(-1)).toMatchObject({ revision: 2 });
  });
});

describe('after Delete all data', () => {
  test('an entry that started at wipedAt is acknowledged and changes no row', async () => {
    const { device, services } = await startSyncedPhone();
    await deleteAllData(services);
    const expectedTables = await device.runSql(dumpTables);

    await receiveEntry(device, { startedAt: '2026-01-18T12:00:00Z' });

    expect(await device.runSql(dumpTables)).toEqual(expectedTables);
    expect(listSentMessages(device, 'ack')).toHaveLength(1);
  });

  test('a later entry is kept', async () => {
    const { device, services } = await startSyncedPhone();
    await deleteAllData(services);

    await receiveEntry(device, { startedAt: '2026-01-18T12:00:01Z' });

    expect(await device.listAttacks()).toHaveLength(1);
  });

  test('a message that was waiting leaves the inbox', async () => {
    const { device, services } = await startSyncedPhone();
    device.failStatements(/INSERT INTO attacks/);
    await receiveEntry(device);

    await runAndSync(() => deleteAllData(services));

    expect(await device.watchLink.readInbox()).toEqual([]);
  });
});

describe('faults', () => {
  test('a malformed message is discarded and blocks no other', async () => {
    const { device } = await startSyncedPhone();

    device.watchLink.receiveMessage('{"severity":8');
    await receiveEntry(device);

    expect(await device.listAttacks()).toHaveLength(1);
    expect(await device.watchLink.readInbox()).toEqual([]);
    expect(device.logError.mock.calls).toEqual([
      [new Error('discarded watch message: body is not JSON')],
    ]);
  });

  test('a failed commit keeps the message and sends no acknowledgement', async () => {
    const { device } = await startSyncedPhone();
    device.failStatements(/COMMIT/);

    await receiveEntry(device);

    expect(await device.watchLink.readInbox()).toHaveLength(1);
    expect(listSentMessages(device, 'ack')).toEqual([]);
  });

  test('a kept message is stored at the next return to the foreground', async () => {
    const { device } = await startSyncedPhone();
    device.failStatements(/COMMIT/);
    await receiveEntry(device);
    device.failStatements(null);

    await runAndSync(() => device.lifecycle.setState('active'));

    expect(await device.listAttacks()).toHaveLength(1);
  });

  test('messages that cannot be removed are each stored with one write', async () => {
    const { device, services } = await startSyncedPhone();
    const writeListener = jest.fn();
    services.database.subscribe(writeListener);
    device.watchLink.removeInboxMessage.mockRejectedValue(new Error('permission denied'));

    await receiveEntry(device);
    await receiveEntry(device, { id: OTHER_ENTRY_ID });

    expect(await device.listAttacks()).toHaveLength(2);
    expect(writeListener).toHaveBeenCalledTimes(2);
  });
});
