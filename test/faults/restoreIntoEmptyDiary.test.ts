import { startServices } from '../../src/services/startServices';
import { buildFullZip, listPhotoPaths, restoreBytes, type TestDiary } from '../backup/support';
import { buildAttack, buildPhoto } from '../support/builders';
import { createTestServices } from '../support/device';
import { dumpTables } from '../support/dumpTables';

const ATTACK = buildAttack({ photos: [buildPhoto(), buildPhoto()] });

let zipBytes: Uint8Array;
let diary: TestDiary;
let initialTables: object;

beforeEach(async () => {
  zipBytes = await buildFullZip(ATTACK);
  diary = await createTestServices();
  initialTables = await diary.device.runSql(dumpTables);
});

async function expectUnchangedAfterRestart() {
  diary.device.failStatements(null);
  await startServices(diary.device);
  expect(await diary.device.runSql(dumpTables)).toEqual(initialTables);
  expect(listPhotoPaths(diary)).toEqual([]);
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

  expect(listPhotoPaths(diary)).toHaveLength(2);
  await expectUnchangedAfterRestart();
});
