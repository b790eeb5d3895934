import type { Attack } from '../domain/attack';
import type { Report, ReportKind } from '../domain/reports/report';
import type { DayRange, EpochDay } from '../domain/time/calendar';
import { selectAttacks } from './attackQueries';
import type { Sql } from './database';
import { NEWEST_FIRST } from './diaryQueries';
import { insertRows, selectValue } from './statements';

interface ReportRow {
  id: string;
  kind: ReportKind;
  start_day: number;
  end_day: number;
  file_path: string;
  created_at_ms: number;
}

/** Newest first. */
export async function listReports(sql: Sql): Promise<Report[]> {
  const rows = await sql.select<ReportRow>(
    'SELECT * FROM reports ORDER BY created_at_ms DESC, rowid DESC',
  );
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    range: { startDay: row.start_day, endDay: row.end_day },
    filePath: row.file_path,
    createdAtMs: row.created_at_ms,
  }));
}

export function insertReport(sql: Sql, report: Report): Promise<void> {
  const row: ReportRow = {
    id: report.id,
    kind: report.kind,
    start_day: report.range.startDay,
    end_day: report.range.endDay,
    file_path: report.filePath,
    created_at_ms: report.createdAtMs,
  };
  return insertRows(sql, 'reports', [row]);
}

export async function deleteReportRow(sql: Sql, reportId: string): Promise<void> {
  await sql.run('DELETE FROM reports WHERE id = ?', [reportId]);
}

export function findLastAttackDay(sql: Sql): Promise<EpochDay | null> {
  return selectValue<number>(sql, 'SELECT max(local_day) FROM attacks');
}

/** Returns the first day of the `limit` newest attacks in `range`, or null when it has none. */
export function findNewestAttacksStartDay(
  sql: Sql,
  range: DayRange,
  limit: number,
): Promise<EpochDay | null> {
  return selectValue<number>(
    sql,
    `SELECT min(local_day) FROM
       (SELECT local_day FROM attacks WHERE local_day BETWEEN ? AND ? ${NEWEST_FIRST} LIMIT ?)`,
    [range.startDay, range.endDay, limit],
  );
}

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
