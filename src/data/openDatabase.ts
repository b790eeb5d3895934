import { createDatabase, type Database, type SqlConnection } from './database';
import { migrateSchema } from './migrations';

/**
 * Ids are random, so an export or restore visits pages in no order, and would evict most of them
 * from the default 2 MB. SQLite allocates the cache only as it reads pages.
 */
const MAX_CACHE_SIZE_KIB = 48 * 1024;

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
      PRAGMA cache_size = -${MAX_CACHE_SIZE_KIB};
    `);
    return createDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
