import { type ComparisonCell, listComparisonRows } from '../../insights/figures';
import type { ComparisonWindow, MedicationComparison } from '../../insights/insights';
import { formatMedication } from '../../medication';
import { formatCount } from '../../text';
import { countDays } from '../../time/calendar';
import { type Markup, markup } from './markup';
import { getContentBox } from './pageGeometry';
import type { Block } from './pagination';
import type { PdfContext } from './pdfContext';
import { HEADING_LINE_HEIGHT, wrapText } from './textWrap';

const HEIGHT_WITHOUT_TITLE = 228;
/** The title is larger and bolder than the text that wrapText measures, and has padding. */
const TITLE_WIDTH_FRACTION = 0.7;

export function renderComparison(comparison: MedicationComparison, context: PdfContext): Block {
  const { medication, before, after } = comparison;
  const { formatDay, formatRange } = context.dateFormatter;
  const renderHeading = (side: string, { range }: ComparisonWindow): Markup =>
    markup`<th>${formatCount(countDays(range), 'day')} ${side}<p class="caption">${formatRange(range)}</p></th>`;
  const renderCell = ({ value, basis }: ComparisonCell): Markup =>
    markup`<td><strong>${value}</strong> <span class="caption">${basis}</span></td>`;
  const rows = listComparisonRows(comparison, context.settings.unit).map(
    (row) =>
      markup`<tr><td>${row.label}</td>${renderCell(row.before)}${renderCell(row.after)}</tr>`,
  );
  const stopText =
    medication.stopDay !== null && `, stopped ${formatDay(medication.stopDay, 'dayMonthYear')}`;

  const title = formatMedication(medication);
  const titleLines = wrapText(title, getContentBox(context.paper).width * TITLE_WIDTH_FRACTION);

  return {
    height: HEIGHT_WITHOUT_TITLE + titleLines.length * HEADING_LINE_HEIGHT,
    content: markup`<div class="comparison">
      <h2>${title}</h2>
      <p class="muted">Started ${formatDay(after.range.startDay, 'dayMonthYear')}${stopText}</p>
      <table>
        <tr><th></th>${renderHeading('before', before)}${renderHeading('after', after)}</tr>
        ${rows}
      </table>
      <p class="caption">Ratings and temperatures are means. The figures don't show what caused a difference.</p>
    </div>`,
  };
}
