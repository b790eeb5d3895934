import type { Markup } from './markup';

/** Content that stays on one page. `height` is an upper bound. */
export interface Block {
  content: Markup;
  height: number;
}

export interface Page {
  /** Without it, the page carries the report's own title. */
  heading?: { title: string; subtitle: string };
  content: Markup;
}

/**
 * Distributes `blocks` over pages of `pageHeight`. The report sets its own page breaks, because
 * WebKit repeats neither a table header nor a footer on printed pages. A block that is taller than
 * `pageHeight` gets a page of its own, which the printer then breaks.
 */
export function paginateBlocks(blocks: readonly Block[], pageHeight: number): Markup[][] {
  const pages: Markup[][] = [];
  let usedHeight = Infinity;
  for (const block of blocks) {
    if (usedHeight + block.height > pageHeight) {
      pages.push([]);
      usedHeight = 0;
    }
    pages.at(-1)?.push(block.content);
    usedHeight += block.height;
  }
  return pages;
}
