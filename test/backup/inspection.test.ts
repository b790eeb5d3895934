import { createMemoryReader } from '../../dev/node/memoryFileStore';
import { upsertAttacks } from '../../src/data/attackWrites';
import { inspectBackup } from '../../src/services/backup/inspectBackup';
import { mergeBackup } from '../../src/services/backup/restoreBackup';
import { buildAttack, buildPhoto } from '../support/builders';
import { createTestServices } from '../support/device';
import { dumpTables } from '../support/dumpTables';
import { buildFullZip, listPhotoPaths, readDiary, type TestDiary } from './support';

const ATTACK = buildAttack({ photos: [buildPhoto(), buildPhoto()] });

let zipBytes: Uint8Array;
let diary: TestDiary;

beforeEach(async () => {
  zipBytes = await buildFullZip(ATTACK);
  diary = await createTestServices();
});

test('writes nothing during the inspection', async () => {
  const initialTables = await diary.device.runSql(dumpTables);

  await inspectBackup(diary.services, createMemoryReader(zipBytes));

  expect(await diary.device.runSql(dumpTables)).toEqual(initialTables);
  expect(listPhotoPaths(diary)).toEqual([]);
});

test('keeps an edit that was saved between the inspection and the merge', async () => {
  const backup = await inspectBackup(diary.services, createMemoryReader(zipBytes));
  const editedAttack = { ...ATTACK, updatedAtMs: ATTACK.updatedAtMs + 1, photos: [] };
  await diary.device.runSql((sql) => upsertAttacks(sql, [editedAttack]));

  await mergeBackup(diary.services, backup);

  expect(await diary.device.listAttacks()).toEqual([editedAttack]);
  expect(listPhotoPaths(diary)).toEqual([]);
});

test('keeps the photos when one inspection is merged twice', async () => {
  const backup = await inspectBackup(diary.services, createMemoryReader(zipBytes));
  await mergeBackup(diary.services, backup);
  const expectedDiary = await readDiary(diary);

  await mergeBackup(diary.services, backup);

  expect(await readDiary(diary)).toEqual(expectedDiary);
  expect(listPhotoPaths(diary)).toHaveLength(2);
});
