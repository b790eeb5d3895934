import type { EpochDay } from '../domain/time/calendar';
import type { EntryHistory } from '../domain/watch/entryMerge';
import { defineStateEntry } from './appState';
import { findAttack } from './attackQueries';
import type { Sql } from './database';
import { wipedAtMsState } from './diaryReset';
import { selectValue } from './statements';

/** When the diary last stored an entry or a revision from the watch. */
export const watchSyncedAtMsState = defineStateEntry<number>('watch_synced_at_ms');

export async function getEntryHistory(sql: Sql, entryId: string): Promise<EntryHistory> {
  const deletedId = await selectValue<string>(
    sql,
    'SELECT id FROM deleted_watch_entries WHERE id = ?',
    [entryId],
  );
  return {
    storedAttack: await findAttack(sql, entryId),
    isDeleted: deletedId !== null,
    wipedAtMs: await wipedAtMsState.getValue(sql),
  };
}

/** Returns the sorted ids of the stored and the deleted watch entries from `startDay` on. */
export async function listWatchEntryIds(sql: Sql, startDay: EpochDay): Promise<string[]> {
  const rows = await sql.select<{ id: string }>(
    `SELECT id FROM attacks WHERE local_day >= ? AND source = 'watch'
     UNION ALL SELECT id FROM deleted_watch_entries WHERE local_day >= ?`,
    [startDay, startDay],
  );
  // Sorting in SQL would make SQLite scan the whole primary key instead of attacks_by_time.
  return rows.map((row) => row.id).sort();
}

export async function removeDeletedWatchEntries(
  sql: Sql,
  attackIds: readonly string[],
): Promise<void> {
  await sql.run('DELETE FROM deleted_watch_entries WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(attackIds),
  ]);
}
