import { createDatabase, type Database, type SqlConnection } from './database';
import { migrateSchema } from './migrations';

/** Migrates and configures `connection`. On failure it is closed, with its file unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await migrateSchema(connection);
    // journal_mode is stored in the file, so it is set only after the version check.
    await connection.execute(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = ON;
    `);
    return createDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
