import type { Sql } from './database';

export async function addUnreferencedFiles(sql: Sql, filePaths: readonly string[]): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO unreferenced_files SELECT value FROM json_each(?)', [
    JSON.stringify(filePaths),
  ]);
}

export async function listUnreferencedFiles(sql: Sql): Promise<string[]> {
  const rows = await sql.select<{ file_path: string }>('SELECT file_path FROM unreferenced_files');
  return rows.map((row) => row.file_path);
}

export async function removeUnreferencedFiles(
  sql: Sql,
  filePaths: readonly string[],
): Promise<void> {
  await sql.run(
    'DELETE FROM unreferenced_files WHERE file_path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(filePaths)],
  );
}
