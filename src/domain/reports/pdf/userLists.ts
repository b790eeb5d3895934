import type { Insights } from '../../insights/insights';
import { getCount } from '../../insights/statistics';
import { formatMedication } from '../../medication';
import { formatCount } from '../../text';
import { type Markup, markup } from './markup';
import type { Block } from './pagination';
import { renderCaption } from './panels';
import { LINE_HEIGHT, wrapText } from './textWrap';

export const LIST_TITLE_HEIGHT = 36;
export const LIST_ROW_PADDING = 3;
const LIST_VALUE_WIDTH = 150;

/** User-entered labels, whose count is unbounded. Page 1 shows what fits, and a later page shows all. */
export interface UserList {
  title: string;
  items: { label: string; count?: number }[];
  /** The number of lines that page 1 has for the list. */
  maxLineCount: number;
  labelWidth: number;
}

export const BAR_LABEL_WIDTH = 140;

export function createTriggerList({ triggers }: Insights): UserList {
  return {
    title: 'All triggers',
    items: triggers.counts.map(({ value, count }) => ({ label: value.label, count })),
    maxLineCount: 7,
    labelWidth: BAR_LABEL_WIDTH,
  };
}

/** Includes a medication that was taken by its dates and noted on no attack. */
export function createMedicationList(insights: Insights): UserList {
  const { medications, medicationComparisons, unavailableComparisons } = insights;
  const allMedications = new Set([
    ...medications.counts.map(({ value }) => value),
    ...[...medicationComparisons, ...unavailableComparisons].map(({ medication }) => medication),
  ]);
  return {
    title: 'All medications',
    items: [...allMedications].map((medication) => ({
      label: formatMedication(medication),
      count: getCount(medications, medication),
    })),
    maxLineCount: 5,
    labelWidth: 215,
  };
}

export function isTruncated({ items, maxLineCount, labelWidth }: UserList): boolean {
  return (
    items.length > maxLineCount || items.some(({ label }) => wrapText(label, labelWidth).length > 1)
  );
}

/** Returns the items for page 1. In a truncated list, `caption` replaces the last line. */
export function truncateList(list: UserList): { items: UserList['items']; caption: Markup | null } {
  if (!isTruncated(list)) return { items: list.items, caption: null };
  const items = list.items.slice(0, list.maxLineCount - 1);
  const hiddenCount = list.items.length - items.length;
  const prefix = hiddenCount > 0 ? `And ${hiddenCount} more. ` : '';
  return { items, caption: renderCaption(`${prefix}The full list follows this page.`) };
}

export function formatNotedCount(count: number): string {
  return `noted on ${formatCount(count, 'attack')}`;
}

export function renderFullList({ title, items }: UserList, width: number): Block[] {
  return items.map(({ label, count }, index) => {
    const textHeight = wrapText(label, width - LIST_VALUE_WIDTH).length * LINE_HEIGHT;
    // The title shares the block of the first item, so that it never ends a page.
    const isFirst = index === 0;
    return {
      content: markup`${isFirst && markup`<h2 class="list-title">${title}</h2>`}
        <div class="list-row">
          <p>${label}</p>
          <p class="value" style="width:${LIST_VALUE_WIDTH}px">${count !== undefined && formatNotedCount(count)}</p>
        </div>`,
      height: (isFirst ? LIST_TITLE_HEIGHT : 0) + textHeight + 2 * LIST_ROW_PADDING + 1,
    };
  });
}
