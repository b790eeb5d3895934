import { formatInteger } from '../../text';
import { type Markup, markup, type MarkupValue } from './markup';
import { getContentBox, type Paper } from './pageGeometry';

const PANEL_GAP = 32;

export interface BarRow {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  valueText: string;
}

/** The CSS class that sets the widths of label and value. */
export type BarStyle = 'counts' | 'triggers' | 'relief';

/** Panels are laid out in 2 columns. */
export function getPanelWidth(paper: Paper): number {
  return Math.floor((getContentBox(paper).width - PANEL_GAP) / 2);
}

export function formatSampleCount(sampleCount: number): string {
  return `n = ${formatInteger(sampleCount)}`;
}

export function renderPanel(title: string, detail: string, content: MarkupValue): Markup {
  return markup`<div class="panel"><h2 class="line">${title} <small>${detail}</small></h2>${content}</div>`;
}

/** One line that never wraps. */
export function renderCaption(text: string): Markup {
  return markup`<p class="line caption">${text}</p>`;
}

export function renderBars(rows: readonly BarRow[], className: BarStyle): Markup {
  const lines = rows.map(
    ({ label, fraction, valueText }) => markup`<div class="row">
      <span class="line label">${label}</span>
      <span class="track"><span style="width:${fraction * 100}%"></span></span>
      <span class="value">${valueText}</span>
    </div>`,
  );
  return markup`<div class="${className}">${lines}</div>`;
}
