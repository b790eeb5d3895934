import type { Page } from '@playwright/test';

export function openTab(
  page: Page,
  name: 'Diary' | 'Insights' | 'Reports' | 'Settings',
): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses each button in turn. A string must equal the accessible name. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}
