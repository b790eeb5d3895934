import { launchApp, restartApp } from '../harness/preview';
import { expect, test } from '../harness/test';

const PANEL_SETUP = { standIns: { isPanelEnabled: true } };

test.use({ viewport: { width: 1200, height: 900 } });

test('the dev panel loads a demo diary that survives a restart', async ({ page }) => {
  await launchApp(page, PANEL_SETUP);
  await page.getByRole('button', { name: '10', exact: true }).click();
  await expect(page.getByText('This week')).toBeVisible({ timeout: 60_000 });
  await restartApp(page);
  await expect(page.getByText('This week')).toBeVisible();
});

test('a stand-in state survives a restart', async ({ page }) => {
  const offlineOption = page
    .getByRole('group', { name: 'Network' })
    .getByRole('radio', { name: 'Offline' });
  await launchApp(page, PANEL_SETUP);
  await offlineOption.click();
  await restartApp(page);
  await expect(offlineOption).toBeChecked();
});
