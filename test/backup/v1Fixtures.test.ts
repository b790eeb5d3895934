import { readFileSync } from 'node:fs';
import path from 'node:path';

import { lastBackupTimeState } from '../../src/data/backupState';
import { listReports } from '../../src/data/reports';
import { getSettings } from '../../src/data/settings';
import { createTestDevice, createTestServices, type TestDevice } from '../support/device';
import { dumpTables } from '../support/dumpTables';
import { JPEG_BYTES } from '../support/fakes';
import { readDiary, restoreBytes } from './support';
import { V1_BACKUP_TIME, V1_DELETED_WATCH_ATTACK, V1_DIARY, V1_REPORT } from './v1Diary';

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '..', 'fixtures', 'v1', fileName)));
}

async function openV1Database() {
  const diary = await createTestServices({ databaseBytes: readFixture('diary.sqlite') });
  for (const photo of V1_DIARY.attacks.flatMap((attack) => attack.photos)) {
    diary.device.files.storedFiles.set(photo.filePath, JPEG_BYTES);
  }
  return diary;
}

async function readExpectedDiary() {
  return readDiary(await createTestServices(V1_DIARY));
}

function readSchema(device: TestDevice) {
  return device.runSql((sql) => sql.select('SELECT name, sql FROM sqlite_schema ORDER BY name'));
}

test('restores the version 1 backup in full', async () => {
  const diary = await createTestServices();

  await restoreBytes(diary, readFixture('backup.zip'));

  expect(await readDiary(diary)).toEqual(await readExpectedDiary());
});

test('reads the diary of the version 1 database in full', async () => {
  expect(await readDiary(await openV1Database())).toEqual(await readExpectedDiary());
});

test('keeps the rows of the version 1 database that a backup omits', async () => {
  const { device } = await openV1Database();

  expect(await device.runSql(listReports)).toEqual([V1_REPORT]);
  expect(await device.runSql(lastBackupTimeState.getValue)).toEqual(V1_BACKUP_TIME);
  expect(await device.runSql(getSettings)).toMatchObject({ appLockOn: true, reminderOn: true });
  expect(await device.runSql(dumpTables)).toMatchObject({
    deleted_watch_entries: [{ id: V1_DELETED_WATCH_ATTACK.id }],
  });
});

test('migrates the version 1 database to the schema of a new install', async () => {
  const { device } = await openV1Database();

  expect(await readSchema(device)).toEqual(await readSchema(await createTestDevice()));
});

test('has a row in every table of the version 1 database', async () => {
  const device = await createTestDevice({ databaseBytes: readFixture('diary.sqlite') });

  const tables = Object.entries(await device.runSql(dumpTables));

  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
});
