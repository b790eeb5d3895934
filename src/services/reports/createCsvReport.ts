import type { Report } from '../../domain/reports/report';
import type { DayRange } from '../../domain/time/calendar';
import { writeAttacksCsv } from '../export/writeAttacksCsv';
import { runAndClose } from '../runAndClose';
import { type ReportProgressListener, type ReportServices, storeReport } from './storeReport';

export function createCsvReport(
  services: ReportServices,
  range: DayRange,
  onProgress?: ReportProgressListener,
): Promise<Report> {
  return storeReport(services, 'csv', range, async (filePath) => {
    const encoder = new TextEncoder();
    await runAndClose(await services.files.openWriter(filePath), (writer) =>
      writeAttacksCsv(
        services,
        range,
        (text) => writer.write(encoder.encode(text)),
        (fraction) => onProgress?.({ stage: 'attacks', fraction }),
      ),
    );
  });
}
