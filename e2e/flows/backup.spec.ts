import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';

import { chooseBackupFile, openBackupScreen } from '../harness/backupSteps';
import { launchApp } from '../harness/preview';
import { pressButtons } from '../harness/steps';
import { expect, test } from '../harness/test';

test('restores a downloaded backup on first run after "Delete all data"', async ({ page }) => {
  await launchApp(page, { attackCount: 120 });
  await openBackupScreen(page);
  const downloadPromise = page.waitForEvent('download');
  await pressButtons(page, 'Create backup');
  const download = await downloadPromise;
  const zipBytes = await readFile(await download.path());
  const photoCount = Object.keys(unzipSync(zipBytes)).filter((name) => /^photos/.test(name)).length;
  await pressButtons(page, "I've saved it", 'Delete all data', 'Continue', /^Delete everything/);

  await pressButtons(page, 'I understand', 'Restore from a backup');
  await chooseBackupFile(page, download.suggestedFilename(), zipBytes);
  await pressButtons(page, 'Restore');

  await expect(page.getByText('Your diary is restored')).toBeVisible();
  await expect(page.getByText('120 new attacks')).toBeVisible();
  await expect(page.getByText(`${photoCount} photos`, { exact: true })).toBeVisible();
  await pressButtons(page, 'Open diary');
  await expect(page.getByText('This week')).toBeVisible();
});
