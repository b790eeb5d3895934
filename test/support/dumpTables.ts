import type { Sql } from '../../src/data/database';

/** Returns every row of every table, keyed by table name. */
export async function dumpTables(sql: Sql) {
  const tables = await sql.select<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables)
    rowsByTable[name] = await sql.select(`SELECT * FROM ${name} ORDER BY 1`);
  return rowsByTable;
}
