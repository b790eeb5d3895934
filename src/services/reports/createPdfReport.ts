import type { PdfOptions } from '../../domain/reports/pdfOptions';
import type { Report } from '../../domain/reports/report';
import type { Services } from '../dependencies';
import { applyTimeout } from '../scheduling';
import { buildReportHtml, type ReportHtmlServices, STAGE_END_FRACTIONS } from './buildReportHtml';
import { type ReportProgressListener, type ReportServices, storeReport } from './storeReport';

export const PRINT_TIMEOUT_MS = 90_000;

export type PdfReportServices = ReportServices & ReportHtmlServices & Pick<Services, 'printer'>;

export function createPdfReport(
  services: PdfReportServices,
  options: PdfOptions,
  onProgress?: ReportProgressListener,
): Promise<Report> {
  return storeReport(services, 'pdf', options.range, async (filePath) => {
    const { html, page } = await buildReportHtml(services, options, onProgress);
    onProgress?.({ stage: 'printing', fraction: STAGE_END_FRACTIONS.photos });
    const pdfUri = await applyTimeout(services.printer.printToPdf(html, page), PRINT_TIMEOUT_MS);
    await services.files.importFile(pdfUri, filePath);
  });
}
