import { type DayRange, formatIsoDate } from '../time/calendar';

export type ReportKind = 'pdf' | 'csv';

export interface Report {
  id: string;
  kind: ReportKind;
  range: DayRange;
  /** Relative to the file store's root. */
  filePath: string;
  createdAtMs: number;
}

export const REPORT_KIND_LABELS: Record<ReportKind, string> = {
  pdf: 'PDF report',
  csv: 'CSV export',
};

const FILE_NAME_PREFIXES: Record<ReportKind, string> = {
  pdf: 'Raynauds-report',
  csv: 'Raynauds-attacks',
};

/** "Raynauds-report-2026-01-01-to-2026-01-31.pdf" */
export function formatReportFileName(kind: ReportKind, { startDay, endDay }: DayRange): string {
  return `${FILE_NAME_PREFIXES[kind]}-${formatIsoDate(startDay)}-to-${formatIsoDate(endDay)}.${kind}`;
}

/** A PDF also reports an attack-free period, which only daily scores can show. */
export function hasReportData(
  kind: ReportKind,
  counts: { attackCount: number; checkInCount: number },
): boolean {
  return counts.attackCount > 0 || (kind === 'pdf' && counts.checkInCount > 0);
}
