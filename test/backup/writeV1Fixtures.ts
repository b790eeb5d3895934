import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryFileStore, getFileBytes } from '../../dev/node/memoryFileStore';
import { createSqlJsConnection, createSqlJsDatabase } from '../../dev/node/sqlJsConnection';
import { deleteAttackRow, upsertAttacks } from '../../src/data/attackWrites';
import { lastBackupTimeState } from '../../src/data/backupState';
import { upsertCheckIns } from '../../src/data/checkIns';
import { upsertMedications } from '../../src/data/medications';
import { openDatabase } from '../../src/data/openDatabase';
import { insertReport } from '../../src/data/reports';
import { upsertSettings } from '../../src/data/settings';
import { upsertTriggers } from '../../src/data/triggers';
import { createBackup } from '../../src/services/backup/createBackup';
import { JPEG_BYTES } from '../support/fakes';
import { V1_BACKUP_TIME, V1_DELETED_WATCH_ATTACK, V1_DIARY, V1_REPORT } from './v1Diary';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'fixtures', 'v1');

async function writeFixtures() {
  const sqlite = await createSqlJsDatabase();
  const database = await openDatabase(createSqlJsConnection(sqlite));
  const [{ user_version: version }] = await database.read((sql) =>
    sql.select('PRAGMA user_version'),
  );
  if (version !== 1) throw new Error(`schema version must be 1, received ${version}`);

  await database.write(async (sql) => {
    const deviceSettings = { disclaimerAccepted: true, appLockOn: true, reminderOn: true };
    await upsertSettings(sql, { ...V1_DIARY.settings, ...deviceSettings });
    await upsertTriggers(sql, V1_DIARY.triggers);
    await upsertMedications(sql, V1_DIARY.medications);
    await upsertCheckIns(sql, V1_DIARY.checkIns);
    await upsertAttacks(sql, [...V1_DIARY.attacks, V1_DELETED_WATCH_ATTACK]);
    await deleteAttackRow(sql, V1_DELETED_WATCH_ATTACK.id);
    await insertReport(sql, V1_REPORT);
    await lastBackupTimeState.setValue(sql, V1_BACKUP_TIME);
  });

  const files = createMemoryFileStore();
  for (const photo of V1_DIARY.attacks.flatMap((attack) => attack.photos)) {
    files.storedFiles.set(photo.filePath, JPEG_BYTES);
  }
  const clock = { getNowMs: () => V1_BACKUP_TIME.epochMs, getTimeZone: () => 'UTC' };
  const { filePath } = await createBackup({ database, files, clock, logError: console.error });

  await database.compact();
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'backup.zip'),
    getFileBytes(files.storedFiles, filePath),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'diary.sqlite'), sqlite.export());
}

writeFixtures();
