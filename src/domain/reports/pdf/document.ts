import { LOGO_SHAPE } from '../../../constants/logo';
import type { Insights } from '../../insights/insights';
import { CONDITION_TYPE_LABELS, DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../../labels';
import { formatCount } from '../../text';
import { countDays } from '../../time/calendar';
import type { PdfSections } from '../pdfOptions';
import { type AttackTable, renderTablePages } from './attackTable';
import { createMarkList, renderChartPanels } from './chartPanels';
import { renderKeyFigures } from './keyFigures';
import { type Markup, markup } from './markup';
import { renderComparison } from './medicationComparison';
import { getContentBox } from './pageGeometry';
import { type Page, paginateBlocks } from './pagination';
import type { PdfContext } from './pdfContext';
import { type PhotoSelection, renderPhotoPages } from './photoPages';
import { renderStyleSheet } from './styleSheet';
import { renderSummaryPanels } from './summaryPanels';
import { PDF_COLORS } from './svgDrawing';
import { createMedicationList, createTriggerList, isTruncated, renderFullList } from './userLists';

const REPORT_TITLE = "Raynaud's attack report";

const { transform, handPath, cuff } = LOGO_SHAPE;
const LOGO = markup`<svg class="logo" viewBox="0 0 100 100"><g transform="${transform}">
  <path d="${handPath}" fill="${PDF_COLORS.selectedFill}"></path>
  <rect x="${cuff.x}" y="${cuff.y}" width="${cuff.width}" height="${cuff.height}" rx="${cuff.rx}" fill="${PDF_COLORS.logoCuff}"></rect>
</g></svg>`;

export interface PdfContent {
  sections: Pick<PdfSections, 'summary' | 'charts'>;
  insights: Insights;
  /** Null when the section is off. */
  attackTable: AttackTable | null;
  photoSelection: PhotoSelection | null;
}

function renderOverviewPages({ sections, insights }: PdfContent, context: PdfContext): Page[] {
  const { summary, charts } = sections;
  if (!summary && !charts) return [];
  const content = markup`<div class="${summary && charts && 'full'}">
    ${summary && renderKeyFigures(insights)}
    ${charts && renderChartPanels(insights, context, summary)}
    ${summary && renderSummaryPanels(insights)}
  </div>`;
  return [{ content }];
}

/** The medication comparisons, and each list that is truncated on page 1. */
function renderDetailPages({ sections, insights }: PdfContent, context: PdfContext): Page[] {
  const { width, height } = getContentBox(context.paper);
  const comparisons = sections.summary ? insights.medicationComparisons : [];
  const lists = [
    ...(sections.charts ? [createMarkList(insights, context)] : []),
    ...(sections.summary ? [createMedicationList(insights), createTriggerList(insights)] : []),
  ];
  const comparisonBlocks = comparisons.map((comparison) => renderComparison(comparison, context));
  const listBlocks = lists.filter(isTruncated).flatMap((list) => renderFullList(list, width));

  return paginateBlocks([...comparisonBlocks, ...listBlocks], height).map((blocks) => ({
    heading: {
      title: listBlocks.length > 0 ? 'In more detail' : 'Medications, before and after',
      subtitle:
        comparisons.length > 0
          ? 'Each comparison covers the days around a start date, also outside the dates of this report'
          : 'The lists that page 1 shortens',
    },
    content: markup`${blocks}`,
  }));
}

function describeReport({ range, settings, dateFormatter }: PdfContext): string {
  const { conditionType } = settings;
  const hasKnownType = conditionType === 'primary' || conditionType === 'secondary';
  return [
    dateFormatter.formatRange(range),
    formatCount(countDays(range), 'day'),
    ...(hasKnownType ? [`${CONDITION_TYPE_LABELS[conditionType]} Raynaud's (self-reported)`] : []),
  ].join(' · ');
}

function renderHeader({ heading }: Page, context: PdfContext): Markup {
  if (heading) {
    return markup`<header>
      <div><h1 class="section">${heading.title}</h1><p class="line muted">${heading.subtitle}</p></div>
      <p class="caption running">${REPORT_TITLE}<br>${context.dateFormatter.formatRange(context.range)}</p>
    </header>`;
  }
  return markup`<header>
    <div><h1>${REPORT_TITLE}</h1><p class="line subtitle">${describeReport(context)}</p></div>
    ${LOGO}
  </header>`;
}

/** Returns a self-contained HTML document, in which each `.page` element is one printed page. */
export function renderDocument(content: PdfContent, context: PdfContext): string {
  const { attackTable, photoSelection } = content;
  const pages = [
    ...renderOverviewPages(content, context),
    ...renderDetailPages(content, context),
    ...(attackTable ? renderTablePages(attackTable, context) : []),
    ...(photoSelection ? renderPhotoPages(photoSelection, context) : []),
  ];
  const createdText = context.dateFormatter.formatDay(context.today, 'dayMonthYear');
  const pageElements = pages.map(
    (page, index) => markup`<section class="page">
      ${renderHeader(page, context)}
      ${page.content}
      <footer>
        <p><b>${DISCLAIMER_TITLE}. All entries are self-reported; n is the number of attacks with an answer.</b><br>${DISCLAIMER_TEXT}</p>
        <p class="running">Created ${createdText}<br>Page ${index + 1} of ${pages.length}</p>
      </footer>
    </section>`,
  );

  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="format-detection" content="telephone=no">
<title>${REPORT_TITLE}</title>
<style>${renderStyleSheet(context.paper)}</style>
</head>
<body>${pageElements}</body>
</html>`.source;
}
