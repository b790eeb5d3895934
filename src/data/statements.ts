import type { Sql, SqlValue } from './database';

const MAX_ROWS_PER_STATEMENT = 200;

/**
 * Inserts `rows`, whose keys are column names. With `conflictColumn`, an existing row is updated
 * in place, which unlike REPLACE does not cascade to its child rows.
 */
export async function insertRows<Row extends Record<keyof Row, SqlValue>>(
  sql: Sql,
  table: string,
  rows: readonly Row[],
  conflictColumn?: keyof Row & string,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter((column) => column !== conflictColumn)
    .map((column) => `${column} = excluded.${column}`);
  const conflictClause =
    conflictColumn === undefined
      ? ''
      : `ON CONFLICT (${conflictColumn}) DO UPDATE SET ${assignments.join(', ')}`;

  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

/** Returns the first column of the first row, or null when there is no row. */
export async function selectValue<Value extends SqlValue>(
  sql: Sql,
  statement: string,
  parameters?: readonly SqlValue[],
): Promise<Value | null> {
  const [row] = await sql.select<Record<string, Value>>(statement, parameters);
  return Object.values(row ?? {})[0] ?? null;
}
