import type { Page } from '@playwright/test';

import { type Attack, createBlankAttack } from '../../src/domain/attack';
import type { Medication } from '../../src/domain/medication';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/calendar';
import { TODAY } from '../harness/environment';
import { setStandIns } from '../harness/preview';
import type { Scene } from '../harness/scene';
import { openTab, pressButtons } from '../harness/steps';

function buildBareAttack(daysAgo: number): Attack {
  const epochMs = (TODAY - daysAgo) * DAY_MS + 9 * HOUR_MS;
  return createBlankAttack(`attack-${daysAgo}`, { epochMs, utcOffsetMinutes: 0 }, epochMs);
}

function buildMedication(name: string, startDaysAgo: number, stopDaysAgo?: number): Medication {
  return {
    id: name,
    name,
    dose: '',
    active: true,
    startDay: TODAY - startDaysAgo,
    stopDay: stopDaysAgo === undefined ? null : TODAY - stopDaysAgo,
    updatedAtMs: 0,
  };
}

async function openRange(page: Page, range = '4 weeks'): Promise<void> {
  await openTab(page, 'Insights');
  await page.getByRole('radio', { name: range }).click();
  await page.getByRole('button', { name: 'Previous month' }).waitFor();
}

async function openDay(page: Page, label: RegExp): Promise<void> {
  await openRange(page);
  await page.getByRole('button', { name: label }).first().click();
  await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
}

const SPARSE_ROWS = {
  attacks: [2, 60, 61, 62].map(buildBareAttack),
  checkIns: [1, 3, 4, 7].map((daysAgo) => ({
    day: TODAY - daysAgo,
    score: daysAgo,
    hasSore: false,
    updatedAtMs: 0,
  })),
};

export const scenes: Scene[] = [
  { name: 'insights-empty', open: openRange },
  { name: 'insights-few-in-range', setup: { rows: SPARSE_ROWS }, open: openRange },
  {
    name: 'insights-unanswered',
    setup: { rows: { attacks: [0, 2, 9].map(buildBareAttack) } },
    open: openRange,
  },
  { name: 'insights-3', setup: { attackCount: 3 }, open: openRange },
  { name: 'insights-10', setup: { attackCount: 10 }, open: openRange },
  {
    name: 'insights-900',
    setup: { attackCount: 900 },
    open: (page) => openRange(page, '3 months'),
  },
  {
    name: 'insights-20000',
    setup: { attackCount: 20_000 },
    async open(page) {
      await openRange(page, 'All');
      await page.getByText(/^20,000 attacks in/).waitFor();
    },
  },
  {
    name: 'insights-selected',
    setup: {
      attackCount: 900,
      settings: { unit: 'F' },
      rows: {
        medications: [buildMedication('Losartan', 200, 195), buildMedication('Sildenafil', 4)],
      },
    },
    async open(page) {
      await openRange(page, '12 months');
      await page.getByText(/attacks in 365 days/).waitFor();
      await pressButtons(page, 'Previous month', 'Previous month');
      await page.getByRole('tab', { name: 'Feet' }).click();
      await page.getByRole('tab', { name: 'Averages' }).click();
      for (const chart of await page.getByRole('img', { name: /chart|Heat map/ }).all()) {
        await chart.click({ position: { x: 100, y: 30 } });
      }
      await page.getByText(/^Left big toe: /).waitFor();
      await page.getByRole('heading', { name: 'Insights' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'insights-medication',
    setup: { attackCount: 900 },
    fullHeight: false,
    async open(page) {
      await openRange(page);
      await page.getByText(/^These are averages/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'insights-loading',
    async open(page) {
      await setStandIns(page, { database: 'stalled' });
      await openTab(page, 'Insights');
    },
  },
  {
    name: 'insights-error',
    async open(page) {
      await setStandIns(page, { database: 'read_error' });
      await openTab(page, 'Insights');
      await page.getByText("Couldn't load your insights").waitFor();
    },
  },
  {
    name: 'insights-day-attacks',
    setup: { attackCount: 900 },
    open: (page) => openDay(page, /January, \d+ attacks/),
  },
  {
    name: 'insights-day-attack-free',
    setup: { rows: SPARSE_ROWS },
    open: (page) => openDay(page, /attack-free/),
  },
  { name: 'insights-day-not-logged', open: (page) => openDay(page, /not logged/) },
];
