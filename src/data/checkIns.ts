import type { CheckIn } from '../domain/checkIn';
import type { DayRange, EpochDay } from '../domain/time/calendar';
import type { Sql } from './database';
import { insertRows, selectValue } from './statements';

interface CheckInRow {
  day: number;
  score: number;
  has_sore: number;
  updated_at_ms: number;
}

export async function listCheckIns(sql: Sql, range: DayRange): Promise<CheckIn[]> {
  const rows = await sql.select<CheckInRow>(
    'SELECT * FROM check_ins WHERE day BETWEEN ? AND ? ORDER BY day',
    [range.startDay, range.endDay],
  );
  return rows.map((row) => ({
    day: row.day,
    score: row.score,
    hasSore: row.has_sore === 1,
    updatedAtMs: row.updated_at_ms,
  }));
}

export async function findCheckIn(sql: Sql, day: EpochDay): Promise<CheckIn | null> {
  const [checkIn] = await listCheckIns(sql, { startDay: day, endDay: day });
  return checkIn ?? null;
}

export async function countCheckIns(sql: Sql, range: DayRange): Promise<number> {
  const checkInCount = await selectValue<number>(
    sql,
    'SELECT count(*) FROM check_ins WHERE day BETWEEN ? AND ?',
    [range.startDay, range.endDay],
  );
  return checkInCount ?? 0;
}

export async function upsertCheckIns(sql: Sql, checkIns: readonly CheckIn[]): Promise<void> {
  const rows = checkIns.map((checkIn): CheckInRow => ({
    day: checkIn.day,
    score: checkIn.score,
    has_sore: Number(checkIn.hasSore),
    updated_at_ms: checkIn.updatedAtMs,
  }));
  await insertRows(sql, 'check_ins', rows, 'day');
}

export async function deleteCheckIn(sql: Sql, day: EpochDay): Promise<void> {
  await sql.run('DELETE FROM check_ins WHERE day = ?', [day]);
}
