import type { Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/calendar';
import { setStandIns } from '../harness/preview';
import type { Scene } from '../harness/scene';
import { openTab, pressButtons } from '../harness/steps';

const DIARY = { setup: { attackCount: 10 }, fullHeight: false };

async function startAttack(page: Page, elapsedMs: number): Promise<void> {
  await pressButtons(page, 'Attack now');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await page.clock.fastForward(elapsedMs);
}

async function startRewarming(page: Page, elapsedMs: number): Promise<void> {
  await startAttack(page, 9 * MINUTE_MS);
  await pressButtons(page, "It's over");
  await page.getByText('Duration saved').waitFor();
  await page.clock.fastForward(elapsedMs);
}

async function runInDevPanel(page: Page, action: () => Promise<void>): Promise<void> {
  await setStandIns(page, { isPanelEnabled: true });
  await pressButtons(page, 'Dev panel');
  await action();
  await pressButtons(page, 'Dev panel');
  await setStandIns(page, { isPanelEnabled: false });
}

function logOnWatch(page: Page): Promise<void> {
  const watch = page.getByRole('group', { name: 'Simulated watch' });
  return runInDevPanel(page, async () => {
    await watch.getByRole('button', { name: 'Attack now' }).click();
    await watch.getByRole('checkbox', { name: 'Hands' }).click();
    await watch.getByRole('checkbox', { name: '3' }).click();
  });
}

async function showStatusRow(page: Page, text: string | RegExp): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByText(text).waitFor();
}

function createPairingScene(name: string, status: string): Scene {
  return {
    name,
    async open(page) {
      await runInDevPanel(page, () => page.getByRole('radio', { name: status }).click());
      await showStatusRow(page, status);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'watch-quick-log-undo',
    fullHeight: false,
    isTransient: true,
    open: (page) => startAttack(page, 0),
  },
  {
    name: 'watch-timer-attack',
    ...DIARY,
    async open(page) {
      await startAttack(page, 9 * MINUTE_MS + 30_000);
      await page.getByText('9 min', { exact: true }).waitFor();
    },
  },
  {
    name: 'watch-timer-rewarming',
    ...DIARY,
    async open(page) {
      await startRewarming(page, 72 * MINUTE_MS + 30_000);
      await page.getByText('1 h 12 min').waitFor();
    },
  },
  {
    name: 'watch-timer-duration-question',
    ...DIARY,
    async open(page) {
      await startAttack(page, 14 * HOUR_MS);
      await page.getByText('How long did it last?').waitFor();
    },
  },
  {
    name: 'watch-timer-rewarming-question',
    ...DIARY,
    async open(page) {
      await startRewarming(page, 3 * HOUR_MS);
      await page.getByText('How long to warm up?').waitFor();
    },
  },
  {
    name: 'watch-entry-in-diary',
    fullHeight: false,
    async open(page) {
      await logOnWatch(page);
      await page.getByRole('button', { name: /^Hands, .*severity 6/ }).waitFor();
    },
  },
  { name: 'watch-status-ready', open: (page) => showStatusRow(page, 'Apple Watch') },
  {
    name: 'watch-status-synced',
    async open(page) {
      await logOnWatch(page);
      await showStatusRow(page, /^Last sync/);
    },
  },
  createPairingScene('watch-status-not-paired', 'Not paired'),
  createPairingScene('watch-status-not-installed', 'Not installed'),
];
