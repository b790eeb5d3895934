import { getSettings } from '../../data/settings';
import { renderDocument } from '../../domain/reports/pdf/document';
import { selectPaper } from '../../domain/reports/pdf/pageGeometry';
import type { PdfContext } from '../../domain/reports/pdf/pdfContext';
import type { PdfOptions } from '../../domain/reports/pdfOptions';
import { createDateFormatter } from '../../domain/time/dateFormatter';
import { getToday } from '../currentTime';
import type { Services } from '../dependencies';
import { loadInsights } from '../insights/loadInsights';
import type { PageLayout } from '../ports/files';
import { loadAttackTable } from './loadAttackTable';
import { loadPhotoSelection, type PhotoSelectionServices } from './loadPhotoSelection';
import type { ReportProgressListener } from './storeReport';

export type ReportHtmlServices = PhotoSelectionServices & Pick<Services, 'clock' | 'getLocale'>;

/** The fraction of the job at which each stage ends. Printing takes the rest. */
export const STAGE_END_FRACTIONS = { attacks: 0.3, photos: 0.8 };

export async function buildReportHtml(
  services: ReportHtmlServices,
  { range, sections }: PdfOptions,
  onProgress?: ReportProgressListener,
): Promise<{ html: string; page: PageLayout }> {
  const { database } = services;
  const locale = services.getLocale();
  const context: PdfContext = {
    range,
    today: getToday(services.clock),
    paper: selectPaper(locale.regionCode),
    settings: await database.read(getSettings),
    dateFormatter: createDateFormatter(locale),
  };

  function reportTableProgress(fraction: number): void {
    onProgress?.({ stage: 'attacks', fraction: fraction * STAGE_END_FRACTIONS.attacks });
  }

  function reportPhotoProgress(fraction: number): void {
    const { attacks, photos } = STAGE_END_FRACTIONS;
    onProgress?.({ stage: 'photos', fraction: attacks + fraction * (photos - attacks) });
  }

  const insights = await database.read((sql) =>
    loadInsights(sql, { range, today: context.today, weekStart: context.settings.weekStart }),
  );
  const attackTable = sections.attackTable
    ? await loadAttackTable(database, context, reportTableProgress)
    : null;
  const photoSelection = sections.photos
    ? await loadPhotoSelection(services, range, reportPhotoProgress)
    : null;

  return {
    html: renderDocument({ sections, insights, attackTable, photoSelection }, context),
    page: context.paper,
  };
}
