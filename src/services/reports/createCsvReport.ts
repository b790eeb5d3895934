import type { Report } from '../../domain/reports/report';
import type { DayRange } from '../../domain/time/calendar';
import { writeAttacksCsv } from '../export/writeAttacksCsv';
import { type ProgressListener, type ReportServices, storeReport } from './storeReport';

export function createCsvReport(
  services: ReportServices,
  range: DayRange,
  onProgress?: ProgressListener,
): Promise<Report> {
  return storeReport(services, 'csv', range, async (filePath) => {
    const encoder = new TextEncoder();
    const writer = await services.files.openWriter(filePath);
    try {
      await writeAttacksCsv(
        services,
        range,
        (text) => writer.write(encoder.encode(text)),
        (fraction) => onProgress?.({ stage: 'attacks', fraction }),
      );
    } finally {
      await writer.close();
    }
  });
}
