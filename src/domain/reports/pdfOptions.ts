import type { DayRange } from '../time/calendar';

export const PDF_SECTIONS = ['summary', 'charts', 'attackTable', 'photos'] as const;
export type PdfSection = (typeof PDF_SECTIONS)[number];
export type PdfSections = Record<PdfSection, boolean>;

export const ALL_PDF_SECTIONS: PdfSections = {
  summary: true,
  charts: true,
  attackTable: true,
  photos: true,
};

export interface PdfOptions {
  range: DayRange;
  sections: PdfSections;
}

// The printer's web view holds the whole document in memory, and is killed without an error when
// it uses too much. Beyond these limits, the PDF holds the most recent attacks and photos.
export const MAX_TABLE_ATTACK_COUNT = 2000;
export const MAX_PDF_PHOTO_COUNT = 48;
export const PDF_PHOTO_EDGE_PIXELS = 800;

export function hasPdfContent(
  sections: PdfSections,
  counts: { attackCount: number; photoCount: number },
): boolean {
  const { summary, charts, attackTable, photos } = sections;
  return (
    summary ||
    charts ||
    (attackTable && counts.attackCount > 0) ||
    (photos && counts.photoCount > 0)
  );
}
