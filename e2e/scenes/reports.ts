import type { Page } from '@playwright/test';

import type { ExtraRows } from '../../dev/demo/diarySetup';
import { DAY_MS } from '../../src/domain/time/calendar';
import { buildAttack, buildPhoto } from '../../test/support/builders';
import { NOW_MS, TODAY } from '../harness/environment';
import { setStandIns } from '../harness/preview';
import type { Scene } from '../harness/scene';
import { openTab, pressButtons } from '../harness/steps';

function buildReportStatement(kind: string, ageInDays: number, dayCount: number) {
  const endDay = TODAY - ageInDays;
  const id = `report-${ageInDays}`;
  return {
    sql: 'INSERT INTO reports VALUES (?, ?, ?, ?, ?, ?)',
    parameters: [
      id,
      kind,
      endDay - dayCount + 1,
      endDay,
      `reports/${id}/report.${kind}`,
      NOW_MS - ageInDays * DAY_MS,
    ],
  };
}

const PAST_REPORT_ROWS: ExtraRows = {
  statements: [
    buildReportStatement('csv', 1, 365),
    buildReportStatement('pdf', 6, 92),
    buildReportStatement('pdf', 98, 28),
  ],
};
const WITH_PAST_REPORTS = { attackCount: 900, rows: PAST_REPORT_ROWS };
const OLD_ATTACK = buildAttack({ startedAt: '2026-02-01T09:00:00Z' });

async function openReports(page: Page, ...buttonNames: (string | RegExp)[]) {
  await openTab(page, 'Reports');
  await pressButtons(page, ...buttonNames);
}

async function openPdfOptions(page: Page, rangeLabel = '3 months') {
  await openReports(page, 'New PDF report');
  await page.getByRole('radio', { name: rangeLabel }).click();
}

export const scenes: Scene[] = [
  { name: 'reports-empty', open: (page) => openReports(page) },
  { name: 'reports-first', setup: { attackCount: 10 }, open: (page) => openReports(page) },
  { name: 'reports-list', setup: WITH_PAST_REPORTS, open: (page) => openReports(page) },
  ...(['stalled', 'read_error'] as const).map((database) => ({
    name: database === 'stalled' ? 'reports-loading' : 'reports-error',
    async open(page: Page) {
      await setStandIns(page, { database });
      await openReports(page);
    },
  })),
  {
    name: 'reports-actions-sheet',
    setup: WITH_PAST_REPORTS,
    fullHeight: false,
    open: (page) => openReports(page, /CSV export · /),
  },
  {
    name: 'reports-delete-sheet',
    setup: WITH_PAST_REPORTS,
    fullHeight: false,
    open: (page) => openReports(page, /CSV export · /, 'Delete'),
  },
  { name: 'reports-pdf-options', setup: WITH_PAST_REPORTS, open: (page) => openPdfOptions(page) },
  {
    name: 'reports-pdf-custom',
    setup: { attackCount: 30 },
    open: (page) => openPdfOptions(page, 'Custom'),
  },
  {
    name: 'reports-pdf-empty-range',
    setup: { rows: { attacks: [OLD_ATTACK] } },
    open: (page) => openPdfOptions(page),
  },
  {
    name: 'reports-pdf-no-sections',
    setup: { attackCount: 10 },
    async open(page) {
      await openPdfOptions(page);
      for (const name of ['Summary', 'Charts', 'Attack table', 'Photos']) {
        await page.getByRole('switch', { name }).click();
      }
    },
  },
  {
    name: 'reports-pdf-limits',
    setup: {
      attackCount: 2100,
      rows: {
        attacks: Array.from({ length: 8 }, () =>
          buildAttack({ photos: Array.from({ length: 6 }, () => buildPhoto()) }),
        ),
      },
    },
    open: (page) => openPdfOptions(page, 'All'),
  },
  {
    name: 'reports-pdf-progress',
    setup: { attackCount: 10, standIns: { printer: 'stalled' } },
    async open(page) {
      await openReports(page, 'New PDF report', 'Create PDF');
      await page.getByRole('progressbar', { name: 'Laying out the pages…' }).waitFor();
    },
  },
  {
    name: 'reports-pdf-failed',
    setup: { attackCount: 10, standIns: { printer: 'error' } },
    async open(page) {
      await openReports(page, 'New PDF report', 'Create PDF');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  {
    name: 'reports-csv-options',
    setup: { attackCount: 900 },
    open: (page) => openReports(page, /^Export CSV/),
  },
];
