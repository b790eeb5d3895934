import { formatColorSummary } from '../../colorSummary';
import { NO_VALUE } from '../../insights/figures';
import { BAND_LABELS } from '../../labels';
import { sumBy } from '../../math';
import { formatTemperature, type TemperatureUnit } from '../../temperature';
import { capitalizeText, formatCount, formatInteger } from '../../text';
import { getLocalDay } from '../../time/zonedTime';
import { formatZoneSummary } from '../../zoneSummary';
import { formatReliefEntry, type LabeledAttack } from '../labeledAttack';
import { type Markup, markup } from './markup';
import { getContentBox } from './pageGeometry';
import { type Block, type Page, paginateBlocks } from './pagination';
import type { PdfContext } from './pdfContext';
import { LINE_HEIGHT, wrapText } from './textWrap';

export const TABLE_HEADER_HEIGHT = 24;
export const CELL_PADDING = 5;
const ROW_BORDER_WIDTH = 1;
const DATE_COLUMN_WIDTH = 82;
const DATE_LINE_COUNT = 2;
/** A longer note continues in further rows. The rest of the page is left for the attack's fields. */
const MAX_NOTE_LINE_COUNT = 44;

interface Column {
  heading: string;
  /** The lower bound for Areas, which also takes the remaining width of the paper. */
  width: number;
  className?: 'number' | 'number strong';
  getText: (attack: LabeledAttack, unit: TemperatureUnit) => string | null;
}

function formatRating(rating: number | null): string | null {
  return rating === null ? null : String(rating);
}

const COLUMNS: readonly Column[] = [
  {
    heading: 'Areas',
    width: 148,
    getText: ({ zones, incomplete }) =>
      `${formatZoneSummary(zones)} ${incomplete ? '(incomplete entry)' : ''}`.trim(),
  },
  {
    heading: 'Colors',
    width: 100,
    getText: ({ colors }) => capitalizeText(formatColorSummary(colors)),
  },
  {
    heading: 'Duration',
    width: 68,
    getText: ({ durationBand }) => durationBand && BAND_LABELS[durationBand],
  },
  {
    heading: 'Rewarming',
    width: 68,
    getText: ({ rewarmBand }) => rewarmBand && BAND_LABELS[rewarmBand],
  },
  {
    heading: 'Severity',
    width: 50,
    className: 'number strong',
    getText: ({ severity }) => formatRating(severity),
  },
  {
    heading: 'Numbness',
    width: 58,
    className: 'number',
    getText: ({ numbness }) => formatRating(numbness),
  },
  {
    heading: 'Function loss',
    width: 70,
    className: 'number',
    getText: ({ functionLoss }) => formatRating(functionLoss),
  },
  {
    heading: 'Outdoors',
    width: 53,
    className: 'number',
    getText: ({ temperature: { tempC } }, unit) =>
      tempC === null ? null : formatTemperature(tempC, unit),
  },
];

interface Detail {
  label: string;
  text: string;
}

function listDetails(attack: LabeledAttack): Detail[] {
  return [
    { label: 'Triggers', text: attack.triggerLabels.join(', ') },
    { label: 'Relief', text: attack.reliefEntries.map(formatReliefEntry).join(', ') },
    { label: 'Medications', text: attack.medicationLabels.join(', ') },
  ].filter(({ text }) => text !== '');
}

function renderDetails(details: readonly Detail[], width: number): Block {
  const plainText = details.map(({ label, text }) => `${label}:\u00A0${text}`).join('   ');
  const spans = details.map(
    ({ label, text }) => markup`<span><b>${label}:</b>&nbsp;${text}</span> `,
  );
  return {
    content: markup`<p class="details">${spans}</p>`,
    height: wrapText(plainText, width).length * LINE_HEIGHT,
  };
}

/** Returns one block per MAX_NOTE_LINE_COUNT lines, and none for an empty note. */
function renderNote(notes: string, width: number): Block[] {
  if (notes.trim() === '') return [];
  const lines = wrapText(`Note: ${notes.trim().replace(/\r\n?/g, '\n')}`, width);
  const blocks: Block[] = [];
  for (let offset = 0; offset < lines.length; offset += MAX_NOTE_LINE_COUNT) {
    const blockLines = lines.slice(offset, offset + MAX_NOTE_LINE_COUNT);
    blocks.push({
      content: markup`<p class="note">${blockLines.join('')}</p>`,
      height: blockLines.length * LINE_HEIGHT,
    });
  }
  return blocks;
}

function renderCells(attack: LabeledAttack, unit: TemperatureUnit): Block {
  const cells = COLUMNS.map(({ width, className = '', getText }) => {
    const text = getText(attack, unit) || NO_VALUE;
    return {
      content: markup`<td class="${className}">${text}</td>`,
      lineCount: wrapText(text, width - CELL_PADDING).length,
    };
  });
  return {
    content: markup`${cells.map((cell) => cell.content)}`,
    height: Math.max(...cells.map((cell) => cell.lineCount)) * LINE_HEIGHT,
  };
}

/** `cells` is the first line of the row, and `paragraphs` span all columns below it. */
function renderRow(date: Markup, cells: Block, paragraphs: readonly Block[]): Block {
  const contentHeight = cells.height + sumBy(paragraphs, (block) => block.height);
  return {
    content: markup`<tbody>
      <tr><th rowspan="2">${date}</th>${cells.content}</tr>
      <tr><td colspan="${COLUMNS.length}">${paragraphs.map((block) => block.content)}</td></tr>
    </tbody>`,
    height:
      Math.max(contentHeight, DATE_LINE_COUNT * LINE_HEIGHT) + 2 * CELL_PADDING + ROW_BORDER_WIDTH,
  };
}

const CONTINUATION_CELLS: Block = {
  content: markup`<td colspan="${COLUMNS.length}" class="muted">Note, continued</td>`,
  height: LINE_HEIGHT,
};

/** Returns the attack's row, followed by the continuation rows of a long note. */
export function renderAttackRows(attack: LabeledAttack, context: PdfContext): Block[] {
  const { formatDay, formatTime } = context.dateFormatter;
  const width = getContentBox(context.paper).width - DATE_COLUMN_WIDTH - CELL_PADDING;
  const dayText = formatDay(getLocalDay(attack.startedAt), 'dayMonthYear');
  const date = markup`<b>${dayText}</b><br>${formatTime(attack.startedAt)}`;
  const noteBlocks = renderNote(attack.notes, width);
  return [
    renderRow(date, renderCells(attack, context.settings.unit), [
      renderDetails(listDetails(attack), width),
      ...noteBlocks.slice(0, 1),
    ]),
    ...noteBlocks.slice(1).map((block) => renderRow(date, CONTINUATION_CELLS, [block])),
  ];
}

export interface AttackTable {
  rows: Block[];
  listedCount: number;
  omittedCount: number;
}

function describeTable({ listedCount, omittedCount }: AttackTable): string {
  const legend = 'Ratings are 0–10 · A dash means not recorded';
  return omittedCount === 0
    ? `${formatCount(listedCount, 'attack')}, oldest first · ${legend}`
    : `The latest ${formatInteger(listedCount)}, with ${formatCount(omittedCount, 'earlier attack')} left out (a CSV export has all) · ${legend}`;
}

export function renderTablePages(table: AttackTable, { paper }: PdfContext): Page[] {
  const headings = COLUMNS.map(({ heading, width, className = '' }, index) => {
    const cssWidth = index === 0 ? 'auto' : `${width}px`;
    return markup`<th class="${className}" style="width:${cssWidth}">${heading}</th>`;
  });
  const header = markup`<thead><tr><th style="width:${DATE_COLUMN_WIDTH}px">Started</th>${headings}</tr></thead>`;
  const pageHeight = getContentBox(paper).height - TABLE_HEADER_HEIGHT;
  return paginateBlocks(table.rows, pageHeight).map((rows) => ({
    heading: { title: 'Attacks', subtitle: describeTable(table) },
    content: markup`<table class="attacks">${header}${rows}</table>`,
  }));
}
