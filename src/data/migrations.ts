import { runTransaction, type Sql } from './database';
import { SCHEMA_V1 } from './schema';
import { selectValue } from './statements';

/** The script at index n upgrades schema version n to n + 1. Append only. */
const MIGRATIONS: readonly string[] = [SCHEMA_V1];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`schema version must be at most ${supportedVersion}, received ${storedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies all outstanding migrations in one transaction, so a failure changes nothing. */
export async function migrateSchema(sql: Sql, migrations = MIGRATIONS): Promise<void> {
  const storedVersion = (await selectValue<number>(sql, 'PRAGMA user_version')) ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) return;

  await runTransaction(sql, async () => {
    for (const script of migrations.slice(storedVersion)) await sql.execute(script);
    await sql.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
