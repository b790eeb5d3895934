import type { Attack } from '../domain/attack';
import type { EpochDay } from '../domain/time/calendar';
import { getLocalDay, type ZonedTime } from '../domain/time/zonedTime';
import { defineStateEntry } from './appState';
import { selectAttacks } from './attackQueries';
import type { Sql } from './database';
import { selectValue } from './statements';

/** When the newest backup was made. The app cannot tell whether the user then saved it. */
export const lastBackupTimeState = defineStateEntry<ZonedTime>('last_backup_time');

export const backupReminderDismissedDayState = defineStateEntry<EpochDay>(
  'backup_reminder_dismissed_day',
);

export function listAttacksById(sql: Sql, attackIds: readonly string[]): Promise<Attack[]> {
  return selectAttacks(sql, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(attackIds),
  ]);
}

export async function listPhotoIds(sql: Sql): Promise<string[]> {
  const rows = await sql.select<{ id: string }>('SELECT id FROM photos');
  return rows.map((row) => row.id);
}

export async function countPhotos(sql: Sql): Promise<number> {
  return (await selectValue<number>(sql, 'SELECT count(*) FROM photos')) ?? 0;
}

export async function countCheckIns(sql: Sql): Promise<number> {
  return (await selectValue<number>(sql, 'SELECT count(*) FROM check_ins')) ?? 0;
}

export async function removeDeletedWatchEntries(
  sql: Sql,
  attackIds: readonly string[],
): Promise<void> {
  await sql.run('DELETE FROM deleted_watch_entries WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(attackIds),
  ]);
}

/** Returns the day of the first attack or check-in after `time`. Both searches use an index. */
export function findFirstEntryDayAfter(sql: Sql, time: ZonedTime): Promise<EpochDay | null> {
  const day = getLocalDay(time);
  return selectValue<number>(
    sql,
    `SELECT min(day) FROM (
       SELECT min(local_day) AS day FROM attacks WHERE local_day >= ? AND started_at_ms > ?
       UNION ALL
       SELECT min(day) FROM check_ins WHERE day >= ? AND updated_at_ms > ?)`,
    [day, time.epochMs, day, time.epochMs],
  );
}
