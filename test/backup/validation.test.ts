import { strFromU8, strToU8 } from 'fflate';

import { encodeAttack } from '../../src/domain/backup/attackFormat';
import { BackupError } from '../../src/domain/backup/backupError';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { buildAttack, buildPhoto, buildTrigger } from '../support/builders';
import { createTestServices } from '../support/device';
import { dumpTables } from '../support/dumpTables';
import { JPEG_BYTES } from '../support/fakes';
import { buildDiaryJson, restoreBytes } from './support';

const ID = '0b9f4a70-6d1e-4c55-8a3b-52f7c1d9e801';
const FIRST_ATTACK = encodeAttack(buildAttack({ id: ID, photos: [buildPhoto({ id: ID })] }));
const PHOTO = FIRST_ATTACK.photos[0];
const RELIEF_ENTRY = { id: ID, measure: 'gloves', outcome: 'helped' };
const MEDICATION = { id: ID, name: 'Losartan', dose: '', active: true };
const CHECK_IN = { date: '2026-01-10', score: 3, hasSore: false, updatedAt: PHOTO.createdAt };

/** Asserts that the rejection leaves every table as it was, and returns its message. */
async function getRejectionMessage(bytes: Uint8Array) {
  const diary = await createTestServices({ attacks: [buildAttack()] });
  const expectedTables = await diary.device.runSql(dumpTables);
  const error = await restoreBytes(diary, bytes).catch((reason) => reason);
  expect(error).toBeInstanceOf(BackupError);
  expect(await diary.device.runSql(dumpTables)).toEqual(expectedTables);
  return error.message;
}

function buildJsonWithSecondAttack(fields: object) {
  const attacks = [FIRST_ATTACK, { ...encodeAttack(buildAttack()), ...fields }];
  return buildDiaryJson([], { attacks });
}

test('names the entry, field, rule and value', async () => {
  expect(await getRejectionMessage(buildJsonWithSecondAttack({ severity: 11 }))).toBe(
    'In attack 2 (2026-01-18), severity must be a whole number from 0 to 10, but it is 11.',
  );
});

test.each([
  [{ id: '../x' }, 'id must be a UUID'],
  [{ id: ID.toUpperCase() }, 'repeats that of attack 1'],
  [{ startedAt: '2026-02-30T08:00:00Z' }, 'startedAt must be a date and time'],
  [{ startedAt: '2026-01-10T08:00:00' }, 'startedAt must be a date and time'],
  [{ startedAt: '2026-01-10T08:00:00+19:00' }, 'startedAt must be within 18 hours of UTC'],
  [{ zones: ['nose', 'elbow'] }, 'zones[1] must be a body area'],
  [{ colors: ['white', 'none_noticed'] }, 'colors must not combine none_noticed'],
  [{ durationBand: 'still_cold' }, 'durationBand must be one of under_5_min'],
  [{ numbness: 2.5 }, 'numbness must be a whole number from 0 to 10, but it is 2.5'],
  [{ notes: undefined }, 'notes must be text, but it is missing'],
  [{ notes: 'x'.repeat(10_001) }, 'notes must have at most 10,000 characters'],
  [{ tempStatus: 'captured', tempC: 61 }, 'tempC must be a number from -60 to 60'],
  [{ tempStatus: 'captured' }, 'tempC must be a number when tempStatus is captured'],
  [{ tempC: 3 }, 'tempC must be a number when tempStatus is captured'],
  [{ lat: 51 }, 'lon must be a number when lat is'],
  [{ lat: 91, lon: 0 }, 'lat must be a number from -90 to 90'],
  [{ reliefEntries: [RELIEF_ENTRY, RELIEF_ENTRY] }, 'reliefEntries must not repeat a measure'],
  [{ reliefEntries: [null] }, 'reliefEntries[0] must be an object'],
  [{ triggerIds: [ID] }, "triggerIds[0] must be the id of one of the backup's triggers"],
  [{ medicationIds: [ID] }, "medicationIds[0] must be the id of one of the backup's medications"],
  [{ photos: [PHOTO] }, 'the photo id'],
  [{ photos: [{ ...PHOTO, id: buildPhoto().id }] }, 'the photo filePath'],
  [{ photos: [{ ...PHOTO, width: 0 }] }, 'photos[0].width must be a whole number above 0'],
  [{ photos: Array(7).fill(PHOTO) }, 'photos must have at most 6 items'],
])('rejects invalid attack fields (%#)', async (fields, expectedMessage) => {
  expect(await getRejectionMessage(buildJsonWithSecondAttack(fields))).toContain(expectedMessage);
});

test.each([
  [{ format: 'other' }, "isn't a Mitten backup"],
  [{ version: 2, attacks: 'changed' }, 'newer version of Mitten (format 2)'],
  [{ attacks: {} }, 'In diary.json, attacks must be a list'],
  [{ attacks: [null] }, 'In attack 1, the entry must be an object, but it is null'],
  [{ attacks: Array(100_001).fill(0) }, 'a backup can hold up to 100,000'],
  [{ settings: { unit: 'K' } }, 'settings.unit must be one of C, F, but it is "K"'],
  [{ triggers: [buildTrigger({ label: ' \0' })] }, 'In trigger 1, label must have at least 1'],
  [{ medications: [MEDICATION, MEDICATION] }, 'repeats that of medication 1'],
  [
    { medications: [{ ...MEDICATION, startDate: '2026-01-02', stopDate: '2026-01-01' }] },
    'In medication 1, stopDate must not be before startDate',
  ],
  [{ checkIns: [{ ...CHECK_IN, date: '2026-02-29' }] }, 'In check-in 1, date must be a date'],
  [{ checkIns: [CHECK_IN, CHECK_IN] }, 'date "2026-01-10" repeats that of check-in 1'],
])('rejects invalid top-level fields (%#)', async (fields, expectedMessage) => {
  expect(await getRejectionMessage(buildDiaryJson([], fields))).toContain(expectedMessage);
});

test.each([
  ['an empty file', new Uint8Array(), 'This file is empty'],
  ['a CSV', strToU8('id,started_at\r\n'), "isn't a Mitten backup"],
  ['a JPEG', JPEG_BYTES, "isn't a Mitten backup"],
  ['truncated JSON', buildDiaryJson([]).slice(0, 60), 'damaged or cut short'],
  ['Latin-1 text', Buffer.from('{"notes":"Kälte"}', 'latin1'), 'encoding other than UTF-8'],
])('rejects %s', async (_, bytes, expectedMessage) => {
  expect(await getRejectionMessage(bytes)).toContain(expectedMessage);
});

test('rejects a file above 100 MB after reading only its signature', async () => {
  const { services } = await createTestServices();
  const read = jest.fn(async () => strToU8('{   '));

  await expect(
    restoreBackup(services, { byteCount: 100 * 1024 * 1024 + 1, read, close: jest.fn() }),
  ).rejects.toThrow('The limit is 100 MB');

  expect(read.mock.calls).toEqual([[0, 4]]);
});

test.each([
  ['a byte order mark', (json: string) => `\uFEFF${json}`],
  [
    'indentation and CRLF',
    (json: string) => JSON.stringify(JSON.parse(json), null, 2).replaceAll('\n', '\r\n'),
  ],
  ['unknown fields', (json: string) => json.replaceAll('{', '{"extra":1,')],
])('restores a diary.json with %s', async (_, reformatJson) => {
  const attack = buildAttack({ notes: 'Kälte 手 🧤\nsecond line' });
  const diary = await createTestServices();

  await restoreBytes(diary, strToU8(reformatJson(strFromU8(buildDiaryJson([attack])))));

  expect(await diary.device.listAttacks()).toEqual([attack]);
});

test('decodes characters that span read chunks, and counts each emoji once', async () => {
  const attacks = Array.from({ length: 30 }, () => buildAttack({ notes: '🧤'.repeat(10_000) }));
  const diary = await createTestServices();

  await restoreBytes(diary, buildDiaryJson(attacks));

  const notes = (await diary.device.listAttacks()).map((attack) => attack.notes);
  expect(notes).toEqual(attacks.map((attack) => attack.notes));
});

test('restores a medication without its optional fields', async () => {
  const diary = await createTestServices();

  await restoreBytes(diary, buildDiaryJson([], { medications: [MEDICATION] }));

  expect((await diary.device.runSql(dumpTables)).medications).toMatchObject([
    { name: 'Losartan', start_day: null, stop_day: null, updated_at_ms: 0 },
  ]);
});
