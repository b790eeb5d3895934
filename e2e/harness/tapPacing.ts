import type { Locator, Page } from '@playwright/test';

const PAUSE_BEFORE_TAP_MS = 1000;
const DOUBLE_TAP_GAP_MS = 200;

/**
 * Tests tap faster than people, so the app would ignore some steps as the second half of a double
 * tap. This adds a pause to the timestamp of each single click, without waiting for it.
 */
export async function installTapPacing(page: Page): Promise<void> {
  await page.addInitScript((pauseMs) => {
    let offsetMs = 0;
    for (const type of ['mousedown', 'mouseup'] as const) {
      const shiftTimestamp = (event: MouseEvent): void => {
        if (type === 'mousedown' && event.detail === 1) offsetMs += pauseMs;
        Object.defineProperty(event, 'timeStamp', { value: offsetMs });
      };
      window.addEventListener(type, shiftTimestamp, { capture: true });
    }
  }, PAUSE_BEFORE_TAP_MS);
}

/** Taps twice at one position. The second tap lands on whatever is there by then. */
export async function tapTwice(control: Locator): Promise<void> {
  const page = control.page();
  await control.click();
  await page.waitForTimeout(DOUBLE_TAP_GAP_MS);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}
