import { createMemoryReader } from '../../dev/node/memoryFileStore';
import { upsertAttacks } from '../../src/data/attackWrites';
import { inspectBackup } from '../../src/services/backup/inspectBackup';
import { mergeBackup } from '../../src/services/backup/restoreBackup';
import { startServices } from '../../src/services/startServices';
import {
  buildAttack,
  buildCheckIn,
  buildMedication,
  buildPhoto,
  buildTrigger,
} from '../support/builders';
import { createTestServices } from '../support/device';
import { dumpTables } from '../support/dumpTables';
import { buildZip, listPhotoFiles, readDiary, restoreBytes, type TestDiary } from './support';

const ATTACK = buildAttack({ photos: [buildPhoto(), buildPhoto()] });

let zipBytes: Uint8Array;
let diary: TestDiary;
let initialTables: object;

beforeEach(async () => {
  zipBytes = await buildZip({
    settings: { unit: 'F' },
    attacks: [ATTACK],
    triggers: [buildTrigger()],
    medications: [buildMedication()],
    checkIns: [buildCheckIn('2026-01-10')],
  });
  diary = await createTestServices();
  initialTables = await diary.device.runSql(dumpTables);
});

async function expectUnchangedAfterRestart() {
  diary.device.failStatements(null);
  await startServices(diary.device);
  expect(await diary.device.runSql(dumpTables)).toEqual(initialTables);
  expect(listPhotoFiles(diary)).toEqual([]);
}

test.each([
  /INTO unreferenced_files/,
  /INTO settings/,
  /INTO triggers/,
  /INTO medications/,
  /INTO check_ins/,
  /INTO attacks/,
  /INTO photos/,
  /DELETE FROM deleted_watch_entries/,
  /INTO app_state/,
  /COMMIT/,
])('changes nothing when the statement %s fails', async (pattern) => {
  diary.device.failStatements(pattern);

  await expect(restoreBytes(diary, zipBytes)).rejects.toThrow('disk is full');

  await expectUnchangedAfterRestart();
});

test('changes nothing when the second photo cannot be written', async () => {
  const { files } = diary.device;
  const { openWriter } = files;
  jest
    .spyOn(files, 'openWriter')
    .mockImplementationOnce(openWriter)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(restoreBytes(diary, zipBytes)).rejects.toThrow('ENOSPC');

  await expectUnchangedAfterRestart();
});

test('deletes the copied photos at the next launch when the clean-up fails too', async () => {
  diary.device.failStatements(/INTO attacks|FROM unreferenced_files/);

  await expect(restoreBytes(diary, zipBytes)).rejects.toThrow('disk is full');

  expect(listPhotoFiles(diary)).toHaveLength(2);
  await expectUnchangedAfterRestart();
});

test('writes nothing during the inspection', async () => {
  await inspectBackup(diary.services, createMemoryReader(zipBytes));

  expect(await diary.device.runSql(dumpTables)).toEqual(initialTables);
  expect(listPhotoFiles(diary)).toEqual([]);
});

test('keeps an edit that was saved between the inspection and the merge', async () => {
  const backup = await inspectBackup(diary.services, createMemoryReader(zipBytes));
  const editedAttack = { ...ATTACK, updatedAtMs: ATTACK.updatedAtMs + 1, photos: [] };
  await diary.device.runSql((sql) => upsertAttacks(sql, [editedAttack]));

  await mergeBackup(diary.services, backup);

  expect(await diary.device.listAttacks()).toEqual([editedAttack]);
  expect(listPhotoFiles(diary)).toEqual([]);
});

test('keeps the photos when one inspection is merged twice', async () => {
  const backup = await inspectBackup(diary.services, createMemoryReader(zipBytes));
  await mergeBackup(diary.services, backup);
  const expectedDiary = await readDiary(diary);

  await mergeBackup(diary.services, backup);

  expect(await readDiary(diary)).toEqual(expectedDiary);
  expect(listPhotoFiles(diary)).toHaveLength(2);
});
