import type { Database, SqlConnection } from '../data/database';
import { insertInitialRows } from '../data/diaryReset';
import { openDatabase } from '../data/openDatabase';
import { hasSettings } from '../data/settings';
import { createDefaultSettings, type DeviceLocale } from '../domain/settings';

/** Opens and migrates the database, and gives a new one its settings and built-in triggers. */
export async function openDiary(
  connection: SqlConnection,
  locale: DeviceLocale,
): Promise<Database> {
  const database = await openDatabase(connection);
  try {
    if (!(await database.read(hasSettings))) {
      await database.write((sql) => insertInitialRows(sql, createDefaultSettings(locale)));
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
