import { launchApp, restartApp } from '../harness/preview';
import { pressButtons } from '../harness/steps';
import { expect, test } from '../harness/test';

test('logs an attack with a photo, finds it after a restart, edits and deletes it', async ({
  page,
}) => {
  const attackRow = page.getByRole('button', { name: /^Left index, Today/ });

  await test.step('first run', async () => {
    await launchApp(page, { firstRun: true });
    await pressButtons(page, 'I understand', 'Skip for now');
    await expect(page.getByText('No attacks logged yet')).toBeVisible();
  });

  await test.step('log', async () => {
    await pressButtons(page, 'Log attack');
    await page.getByRole('checkbox', { name: 'Left index finger' }).click();
    await page.getByRole('radio', { name: 'Severity 6' }).click();
    await pressButtons(page, 'Camera');
    await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
    await pressButtons(page, 'Save attack');
    await expect(attackRow).toHaveAccessibleName(/severity 6/);
  });

  await test.step('find after a restart', async () => {
    await restartApp(page);
    await attackRow.click();
    await pressButtons(page, 'View photo 1');
    await expect(page.locator('img[alt="Photo 1 of 1"]')).not.toHaveJSProperty('naturalWidth', 0);
    await pressButtons(page, 'Close');
  });

  await test.step('edit', async () => {
    await pressButtons(page, 'Edit');
    await page.getByRole('radio', { name: 'Severity 8' }).click();
    await pressButtons(page, 'Save attack');
    await expect(page.getByText('severity 8 of 10')).toBeVisible();
  });

  await test.step('delete', async () => {
    await pressButtons(page, 'Delete attack', 'Delete');
    await expect(page.getByText('No attacks logged yet')).toBeVisible();
  });
});

test('scrolls the hint into view when a save is refused', async ({ page }) => {
  await launchApp(page);
  await pressButtons(page, 'Log attack');
  await page.getByRole('textbox', { name: 'Notes' }).fill('At the bus stop');

  await pressButtons(page, 'Save attack');

  await expect(page.getByText('Choose at least one area or color.')).toBeInViewport();
});
