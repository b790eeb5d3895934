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
