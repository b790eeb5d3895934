import { CELL_PADDING, TABLE_HEADER_HEIGHT } from './attackTable';
import { type Markup, markup } from './markup';
import {
  FOOTER_HEIGHT,
  getContentBox,
  getPageBox,
  HEADER_HEIGHT,
  type Paper,
} from './pageGeometry';
import { getPanelWidth } from './panels';
import { PHOTO_FIGURE_HEIGHT } from './photoPages';
import { PDF_COLORS } from './svgDrawing';
import { FONT_SIZE, HEADING_LINE_HEIGHT, LINE_HEIGHT, TAB_SIZE } from './textWrap';
import { BAR_LABEL_WIDTH, LIST_ROW_PADDING, LIST_TITLE_HEIGHT } from './userLists';

const { textPrimary, textSecondary, background, surfaceRaised, figureFill, chartMark, positive } =
  PDF_COLORS;

/**
 * Every line height is in pixels, so that the height of page 1 does not depend on the font. The
 * body has a fixed width, which WebKit scales to the paper and Chromium prints at 96 pixels an inch.
 */
export function renderStyleSheet(paper: Paper): Markup {
  const page = getPageBox(paper);
  const panelWidth = getPanelWidth(paper);
  return markup`
@page { size: ${paper.width}pt ${paper.height}pt; margin: ${paper.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  width: ${page.width}px; color: ${textPrimary}; overflow-wrap: break-word; text-rendering: geometricPrecision;
  font: ${FONT_SIZE}px/${LINE_HEIGHT}px -apple-system, Roboto, Arial, sans-serif;
}
b, strong, h2 { font-weight: 600; }
h1 { font-size: 23px; line-height: 30px; }
h2 { font-size: 12.5px; line-height: ${HEADING_LINE_HEIGHT}px; }
small { margin-left: 3px; font-size: 10px; line-height: 1; font-weight: 500; color: ${textSecondary}; }
svg { display: block; overflow: visible; stroke-linejoin: round; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th { font-weight: 400; text-align: left; }
.line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.muted, .caption, .subtitle, .value, .details { color: ${textSecondary}; }
.caption { font-size: 9px; line-height: 13px; font-weight: 400; }
.value, .running { flex: none; text-align: right; white-space: nowrap; }

.page { position: relative; min-height: ${page.height}px; padding-bottom: ${FOOTER_HEIGHT}px; }
.page + .page { page-break-before: always; }
header, footer { display: flex; justify-content: space-between; }
header { height: ${HEADER_HEIGHT - 10}px; margin-bottom: 10px; border-bottom: 2px solid ${textPrimary}; }
header div { flex: 1; min-width: 0; }
header .running { position: absolute; top: 2px; right: 0; }
h1.section { font-size: 18px; line-height: 32px; }
.subtitle { font-size: 12px; line-height: 18px; }
.logo { width: 46px; height: 46px; border-radius: 50%; background: ${PDF_COLORS.accentTint}; }
footer { position: absolute; bottom: 0; width: 100%; font-size: 9px; line-height: 12px; color: ${textSecondary}; }

.figures { display: flex; white-space: nowrap; }
.figures strong { display: block; font-weight: 700; }
.main div { flex: 1; padding: 7px 12px 8px; border-radius: 9px; background: ${background}; }
.main div + div { margin-left: 8px; }
.main strong { font-size: 22px; line-height: 27px; }
.minor { padding: 7px 0; border-bottom: 1px solid ${figureFill}; }
.minor div { flex: auto; padding-left: 12px; }
.minor div + div { border-left: 1px solid ${figureFill}; }
.minor strong { font-size: 13px; line-height: 16px; }
.minor p { font-size: 9px; line-height: 12px; }

.panels, .legend, .photos { display: flex; flex-wrap: wrap; justify-content: space-between; }
.panel, .legend p { width: ${panelWidth}px; }
.panels { align-content: flex-start; }
.panel { padding-top: 14px; }
.panel:only-child, .stacked .panel, .legend { width: 100%; }
.full { display: flex; flex-direction: column; min-height: ${getContentBox(paper).height}px; }
.full .panels { flex: 1 0 auto; }
.full .panel { padding-top: 7px; }
.legend p { color: ${textPrimary}; }
.no-chart { border-radius: 9px; background: ${background}; text-align: center; color: ${textSecondary}; }
.limbs { display: flex; justify-content: space-around; padding-bottom: 2px; }
.row { display: flex; align-items: center; justify-content: space-between; height: 15px; }
.label { flex: none; width: 100px; }
.triggers .label { width: ${BAR_LABEL_WIDTH}px; }
.track { flex: 1; height: 6px; border-radius: 3px; background: ${surfaceRaised}; }
.track span { display: block; height: 6px; border-radius: 3px; background: ${chartMark}; }
.counts .value, .triggers .value { width: 38px; }
.relief .label { width: 82px; }
.relief .track { flex: none; width: 78px; }
.relief .value { flex: 1; }
.relief .track span { background: ${positive}; }

.comparison { margin-bottom: 12px; padding: 12px 16px; border: 1px solid ${figureFill}; border-radius: 9px; }
.comparison table { margin: 4px 0 8px; font-size: 11px; }
.comparison th, .comparison td { padding: 5px 0; border-bottom: 1px solid ${figureFill}; }
.comparison th { font-weight: 600; }
.comparison strong { display: inline-block; min-width: 54px; font-size: 13px; }
.list-title { height: ${LIST_TITLE_HEIGHT}px; padding-top: 12px; }
.list-row { display: flex; justify-content: space-between; padding: ${LIST_ROW_PADDING}px 0; border-top: 1px solid ${figureFill}; }
.list-row p { min-width: 0; }

.attacks tbody { page-break-inside: avoid; border-bottom: 1px solid ${figureFill}; }
.attacks td, .attacks th { padding-right: ${CELL_PADDING}px; vertical-align: top; }
.attacks th:first-child { padding-left: ${CELL_PADDING}px; padding-right: 0; }
.attacks thead th { height: ${TABLE_HEADER_HEIGHT}px; vertical-align: middle; white-space: nowrap; font-size: 9px; font-weight: 600; background: ${surfaceRaised}; }
.attacks tbody th { padding-top: ${CELL_PADDING}px; padding-bottom: ${CELL_PADDING}px; white-space: nowrap; }
.attacks tr:first-child td { padding-top: ${CELL_PADDING}px; }
.attacks tr:last-child td { padding-bottom: ${CELL_PADDING}px; }
.number { text-align: center; }
.strong { font-weight: 700; }
.details span + span { margin-left: 6px; }
.note { white-space: pre-wrap; tab-size: ${TAB_SIZE}; }

figure { width: ${panelWidth + 8}px; height: ${PHOTO_FIGURE_HEIGHT}px; }
.frame { display: flex; align-items: center; justify-content: center; height: 232px; margin-bottom: 5px; border-radius: 9px; background: ${background}; }
.frame img { max-width: 100%; max-height: 232px; }
`;
}
