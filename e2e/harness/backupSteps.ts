import type { Page } from '@playwright/test';

import { openTab, pressButtons } from './steps';

export async function openBackupScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButtons(page, /^Backup and restore/);
}

/** Starts on the Restore screen. */
export async function chooseBackupFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButtons(page, 'Choose backup file');
  await (await chooserPromise).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
