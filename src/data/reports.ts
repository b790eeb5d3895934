import type { Report, ReportKind } from '../domain/reports/report';
import type { Sql } from './database';
import { insertRows } from './statements';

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
