import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { insertDemoDiary } from '../../dev/demo/insertDemoDiary';
import { getFileBytes } from '../../dev/node/memoryFileStore';
import { createNodeServices } from '../../dev/node/nodeServices';
import { ALL_PDF_SECTIONS } from '../../src/domain/reports/pdfOptions';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { createPdfReport } from '../../src/services/reports/createPdfReport';
import { buildNumberedAttacks, buildWorstCaseDiary } from '../../test/reports/reportDiaries';
import { buildAttack, buildRange } from '../../test/support/builders';
import { launchApp, restartApp } from '../harness/preview';
import { openTab, pressButtons } from '../harness/steps';
import { expect, test } from '../harness/test';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

/** Returns the text of each page. Requires pdftotext, from Poppler. */
function readPdfPages(bytes: Uint8Array) {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes, encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}

async function createDiaryServices(diary, regionCode = 'GB') {
  const services = await createNodeServices({
    languageTag: `en-${regionCode}`,
    regionCode,
    uses24HourClock: false,
    temperatureUnit: 'C',
    firstWeekday: 1,
  });
  await insertDemoDiary(services.database, diary);
  return services;
}

async function printDiary(diary, regionCode: string) {
  const services = await createDiaryServices(diary, regionCode);
  const { filePath } = await createPdfReport(services, {
    range: buildRange('2025-12-01', '2026-01-18'),
    sections: ALL_PDF_SECTIONS,
  });
  return readPdfPages(getFileBytes(services.files.storedFiles, filePath));
}

/** A page that overflows pushes its footer onto an extra page, which shifts the numbers. */
function expectNoOverflow(pages: string[]) {
  expect(pages.map((page) => /Page \d+ of \d+/.exec(page)?.[0])).toEqual(
    pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
  );
}

async function downloadFile(page: Page, ...buttonNames: (string | RegExp)[]) {
  const downloadEvent = page.waitForEvent('download', { timeout: 90_000 });
  await pressButtons(page, ...buttonNames);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

test('creates a PDF and shares it again after a restart', async ({ page }) => {
  await launchApp(page, { attackCount: 30 });
  await openTab(page, 'Reports');
  const createdFile = await downloadFile(page, 'New PDF report', 'Create PDF');

  await restartApp(page);
  await openTab(page, 'Reports');
  const sharedFile = await downloadFile(page, /PDF report · Today/, 'Share again');

  expect(createdFile.name).toBe('Raynauds-report-2026-10-11-to-2027-01-10.pdf');
  expect(readPdfPages(createdFile.bytes)[0]).toContain('30 attacks in');
  expect(sharedFile.bytes.equals(createdFile.bytes)).toBe(true);
});

for (const [paperName, regionCode] of [
  ['A4', 'GB'],
  ['Letter', 'US'],
]) {
  test.describe(`200 attacks with the longest names on ${paperName}`, () => {
    test.describe.configure({ mode: 'default' });
    const diary = buildWorstCaseDiary();
    let pages: string[];

    test.beforeAll(async () => {
      pages = await printDiary(diary, regionCode);
    });

    test('no page overflows', () => {
      expectNoOverflow(pages);
    });

    test('each attack appears once', () => {
      expect(pages.join().match(/entry\d+/g)).toEqual(
        diary.attacks.map((_, index) => `entry${1000 + index}`),
      );
    });

    test('each row has its time, first note line and last note line on one page', () => {
      const tablePages = pages.filter((page) => page.includes('entry1'));
      const countMatches = (pattern: RegExp) =>
        tablePages.map((page) => page.match(pattern)?.length);

      expect(countMatches(/\d:\d\d [AP]M/g)).toEqual(countMatches(/entry\d+/g));
      expect(countMatches(/end\d+/g)).toEqual(countMatches(/entry\d+/g));
    });

    test('each table page has the header', () => {
      const tablePages = pages.filter((page) => page.includes('entry1'));

      expect(tablePages.filter((page) => !page.includes('Rewarming'))).toEqual([]);
    });
  });
}

test('prints all of a 10,000-character note without overflow', async () => {
  const words = Array.from({ length: 1000 }, (_, index) => `WORD${10_000 + index}`);

  const pages = await printDiary({ attacks: [buildAttack({ notes: words.join(' ') })] }, 'US');

  expect(pages.join().match(/WORD\d+/g)).toEqual(words);
  expectNoOverflow(pages);
});

test.describe('report script', () => {
  function runReportScript(inputBytes: Uint8Array) {
    const inputPath = test.info().outputPath('backup.zip');
    writeFileSync(inputPath, inputBytes);
    const args = ['--input', inputPath, '--from', '2025-12-01', '--to', '2025-12-31'];
    return spawnSync(
      'npm',
      ['run', 'report', '--', ...args, '--output-directory', test.info().outputPath('report')],
      { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
    );
  }

  test('writes report.pdf and attacks.csv from a backup', async () => {
    const services = await createDiaryServices({ attacks: buildNumberedAttacks(3) });
    const writer = await services.files.openWriter('backup.zip');
    await writeBackup(services, writer, services.clock.getNowMs());
    await writer.close();

    const { status } = runReportScript(getFileBytes(services.files.storedFiles, 'backup.zip'));

    const readOutput = (fileName: string) =>
      readFileSync(test.info().outputPath('report', fileName));
    const expectedNotes = ['entry1000', 'entry1001', 'entry1002'];
    expect(status).toBe(0);
    expect(
      readPdfPages(readOutput('report.pdf'))
        .join()
        .match(/entry\d+/g),
    ).toEqual(expectedNotes);
    expect(String(readOutput('attacks.csv')).match(/entry\d+/g)).toEqual(expectedNotes);
  });

  test('exits with 1 and names the cause for an empty file', () => {
    const { status, stderr } = runReportScript(new Uint8Array());

    expect(status).toBe(1);
    expect(stderr).toContain('This file is empty');
  });
});
