import type { Attack } from '../domain/attack';
import type { DayRange } from '../domain/time/calendar';
import { NEWEST_FIRST, selectAttacks } from './attackQueries';
import type { Sql } from './database';
import { selectValue } from './statements';

export async function countPhotos(sql: Sql, range: DayRange): Promise<number> {
  const photoCount = await selectValue<number>(
    sql,
    `SELECT count(*) FROM photos JOIN attacks ON attacks.id = photos.attack_id
     WHERE local_day BETWEEN ? AND ?`,
    [range.startDay, range.endDay],
  );
  return photoCount ?? 0;
}

/** Newest first. */
export function listAttacksWithPhotos(sql: Sql, range: DayRange, limit: number): Promise<Attack[]> {
  return selectAttacks(
    sql,
    `WHERE local_day BETWEEN ? AND ?
     AND EXISTS (SELECT 1 FROM photos WHERE attack_id = attacks.id) ${NEWEST_FIRST} LIMIT ?`,
    [range.startDay, range.endDay, limit],
  );
}

export async function listPhotoIds(sql: Sql): Promise<string[]> {
  const rows = await sql.select<{ id: string }>('SELECT id FROM photos');
  return rows.map((row) => row.id);
}
