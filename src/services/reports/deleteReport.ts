import { deleteReportRow } from '../../data/reports';
import type { Report } from '../../domain/reports/report';
import { discardFiles, type StoredFileServices } from '../storedFiles';

/** Deletes the row first, so that a failure never leaves a row whose file is missing. */
export async function deleteReport(services: StoredFileServices, report: Report): Promise<void> {
  await services.database.write((sql) => deleteReportRow(sql, report.id));
  await discardFiles(services, [report.filePath]);
}
