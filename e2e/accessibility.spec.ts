import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { defineSceneTests } from './harness/sceneTests';
import { VARIANTS } from './harness/variants';

const MIN_TARGET_SIZE = 48;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const INTERACTIVE_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link', 'menuitem'];
const INTERACTIVE_SELECTOR = [
  'button, a[href], input, textarea',
  ...INTERACTIVE_ROLES.map((role) => `[role="${role}"]`),
].join(', ');

function listSmallTargets(page: Page): Promise<string[]> {
  return page.locator(INTERACTIVE_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) return [];
        const bounds = element.getBoundingClientRect();
        const [width, height] = [Math.round(bounds.width), Math.round(bounds.height)];
        // The 7 days of a week share the window's width.
        const isWidthExempt = element.getAttribute('data-testid') === 'calendar-day';
        if (height >= minSize && (isWidthExempt || width >= minSize)) return [];
        return [`${element.ariaLabel ?? element.textContent}: ${width} by ${height}`];
      }),
    MIN_TARGET_SIZE,
  );
}

/** Lists text and controls that cross a side of the window outside a horizontal scroll view. */
function listOverflowingElements(page: Page): Promise<string[]> {
  return page
    .locator(`${INTERACTIVE_SELECTOR}, [dir="auto"], svg, svg text`)
    .evaluateAll((elements) =>
      elements.flatMap((element) => {
        if (!element.checkVisibility()) return [];
        const { left, right } = element.getBoundingClientRect();
        if (left >= -1 && right <= innerWidth + 1) return [];
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (/auto|scroll/.test(getComputedStyle(parent).overflowX)) return [];
        }
        const name = element.ariaLabel ?? element.textContent;
        return [`${name}: from ${Math.round(left)} to ${Math.round(right)}`];
      }),
    );
}

async function listAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself, which suffices without frames and is faster.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
}

defineSceneTests(
  VARIANTS.filter(({ name }) => name === 'dark-390' || name === 'light-320'),
  async (page) => {
    expect.soft(await listSmallTargets(page), 'targets below 48 by 48').toEqual([]);
    expect.soft(await listOverflowingElements(page), 'horizontal overflow').toEqual([]);
    expect.soft(await listAxeViolations(page), 'axe violations').toEqual([]);
  },
);
