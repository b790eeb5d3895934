import type { Page } from '@playwright/test';

import { NOW_MS, TODAY } from '../harness/environment';
import { setStandIns } from '../harness/preview';
import type { Scene } from '../harness/scene';
import { openTab, pressButtons } from '../harness/steps';

const TODAY_CHECK_IN = { day: TODAY, score: 4, hasSore: true, updatedAtMs: NOW_MS };

async function selectScore(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Daily score 4' }).click();
}

async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Evening reminder' }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'check-in-question', setup: { attackCount: 20 }, fullHeight: false },
  { name: 'check-in-empty-diary' },
  {
    name: 'check-in-sore-first',
    async open(page) {
      await page.getByRole('checkbox', { name: 'Sore on a finger or toe' }).click();
      await page.getByText('Now pick a score').waitFor();
    },
  },
  {
    name: 'check-in-saved',
    async open(page) {
      await selectScore(page);
      await page.getByRole('button', { name: 'Done' }).waitFor();
    },
  },
  {
    name: 'check-in-answered',
    setup: { rows: { checkIns: [TODAY_CHECK_IN] } },
  },
  {
    name: 'check-in-save-error',
    setup: { attackCount: 20 },
    fullHeight: false,
    isTransient: true,
    async open(page) {
      await setStandIns(page, { database: 'disk_full' });
      await selectScore(page);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'check-in-day',
    setup: { attackCount: 20, rows: { checkIns: [TODAY_CHECK_IN] } },
    async open(page) {
      await openTab(page, 'Insights');
      await pressButtons(page, /^Today, Sunday/);
      await page.getByRole('button', { name: 'Clear answer' }).waitFor();
    },
  },
  {
    name: 'check-in-reminder-denied',
    setup: { settings: { reminderOn: true }, standIns: { notificationPermission: 'denied' } },
    open: openSettings,
  },
  {
    name: 'check-in-reminder-needs-permission',
    setup: { settings: { reminderOn: true } },
    open: openSettings,
  },
  {
    name: 'check-in-reminder-time',
    fullHeight: false,
    async open(page) {
      await openSettings(page);
      await page.getByRole('switch', { name: 'Evening reminder' }).click();
      await pressButtons(page, /^Reminder time/);
      await page.getByRole('button', { name: 'Save time' }).waitFor();
    },
  },
];
