import { launchApp, waitUntilSettled } from '../harness/preview';
import { openTab, pressButtons } from '../harness/steps';
import { tapTwice } from '../harness/tapPacing';
import { expect, test } from '../harness/test';

test('a double tap on "I understand" does not skip the next screen', async ({ page }) => {
  await launchApp(page, { firstRun: true });

  await tapTwice(page.getByRole('button', { name: 'I understand' }));
  await waitUntilSettled(page);

  await expect(page.getByRole('button', { name: 'Skip for now' })).toBeVisible();
});

test('a double tap on an archive button archives one trigger', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButtons(page, 'Triggers');

  await tapTwice(page.getByRole('button', { name: 'Archive Cold' }));
  await waitUntilSettled(page);

  await expect(page.getByRole('button', { name: /^Unarchive/ })).toHaveCount(1);
});
