import {
  ALL_PDF_SECTIONS,
  MAX_PDF_PHOTO_COUNT,
  MAX_TABLE_ATTACK_COUNT,
} from '../../src/domain/reports/pdfOptions';
import { createTemperature } from '../../src/domain/temperature';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { buildReportHtml } from '../../src/services/reports/buildReportHtml';
import {
  buildAttack,
  buildAttackOn,
  buildCheckIn,
  buildMedication,
  buildPhoto,
  buildRange,
  buildTrigger,
} from '../support/builders';
import { createTestServices, type DeviceOptions } from '../support/device';
import { buildNumberedAttacks } from './reportDiaries';

const RANGE = buildRange('2025-12-01', '2026-01-18');
const NO_SECTIONS = { summary: false, charts: false, attackTable: false, photos: false };

async function buildReport(options: DeviceOptions, sections = ALL_PDF_SECTIONS) {
  const { services } = await createTestServices(options);
  return buildReportHtml(services, { range: RANGE, sections });
}

function extractText(html: string) {
  return html
    .replace(/<[^>]+>/g, ' ')
    .replaceAll('&nbsp;', ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
}

/** Returns the visible text of each page. */
async function buildPages(options: DeviceOptions, sections = ALL_PDF_SECTIONS) {
  const { html } = await buildReport(options, sections);
  return html.split('<section class="page">').slice(1).map(extractText);
}

describe('page 1', () => {
  test('shows 5.0 attacks per week for 10 attacks in 14 days', async () => {
    const days = ['05', '06', '07', '08', '09', '12', '13', '14', '15', '18'];

    const [page] = await buildPages({
      attacks: days.map((day) => buildAttackOn(`2026-01-${day}`)),
    });

    expect(page).toContain('5.0 attacks per week 10 attacks in 14 days');
  });

  test('shows each mean with the number of answers', async () => {
    const attacks = [
      buildAttack({ severity: 0, numbness: 4, functionLoss: 1 }),
      buildAttack({ severity: 7, functionLoss: 2 }),
      buildAttack({ severity: 8 }),
      buildAttack(),
    ];

    const [page] = await buildPages({ attacks });

    expect(page).toContain('5.0 mean severity, 0–10 n = 3');
    expect(page).toContain('4.0 mean numbness n = 1');
    expect(page).toContain('1.5 mean function loss n = 2');
  });

  // By hand: Sxy = −8 and Sxx = Syy = 10, so r = −0.8.
  const CORRELATED_ATTACKS = [5, 3, 4, 1, 2].map((severity, index) =>
    buildAttack({ severity, tempC: index }),
  );

  test('shows r with 2 decimals and its sample count', async () => {
    const [page] = await buildPages({ attacks: CORRELATED_ATTACKS });

    expect(page).toContain('r = −0.80, n = 5');
  });

  test('shows "not enough data" for 4 temperatures', async () => {
    const [page] = await buildPages({ attacks: CORRELATED_ATTACKS.slice(1) });

    expect(page).toContain('not enough data, n = 4');
  });

  test.each([
    [1, '29 Dec 5 Jan 12 Jan'],
    [0, '4 Jan 11 Jan 18 Jan'],
  ])('labels the weeks of weekStart %i', async (weekStart, expectedLabels) => {
    const attacks = ['2026-01-04', '2026-01-11', '2026-01-12'].map((day) => buildAttackOn(day));

    const [page] = await buildPages({ attacks, settings: { weekStart } });

    expect(page).toContain(expectedLabels);
  });

  test('shows relief with its counts', async () => {
    const attacks = ['helped', 'helped', 'no_help', 'unsure'].map((outcome) =>
      buildAttack({ reliefEntries: [{ id: outcome, measure: 'warm_water', outcome }] }),
    );

    const [page] = await buildPages({ attacks });

    expect(page).toContain('Warm water helped 2 of 3, 1 unsure');
  });

  test('shows the daily score figures', async () => {
    const [page] = await buildPages({
      attacks: [buildAttackOn('2026-01-18')],
      checkIns: [
        buildCheckIn('2025-12-30', { score: 9 }),
        buildCheckIn('2026-01-10', { score: 2, hasSore: true }),
        buildCheckIn('2026-01-18', { score: 4 }),
      ],
    });

    expect(page).toContain('5.0 mean daily score, 0–10 3 of 20 days answered');
    expect(page).toContain('3.0 daily score, last 14 days 2 of 14 days answered');
    expect(page).toContain('2 days attack-free');
    expect(page).toContain('1 day with a sore');
  });

  test('lists a medication mark once for all charts', async () => {
    const [page] = await buildPages({
      attacks: ['2026-01-01', '2026-01-09', '2026-01-18'].map((day) =>
        buildAttackOn(day, { severity: 4 }),
      ),
      medications: [buildMedication({ startDay: parseIsoDate('2026-01-10') })],
    });

    expect(page.match(/Nifedipine 30 mg started 10 Jan 2026/g)).toHaveLength(1);
  });

  test('moves the triggers that do not fit to page 2', async () => {
    const triggers = Array.from({ length: 10 }, (_, index) => buildTrigger({ label: `T${index}` }));
    const attacks = [buildAttack({ triggerIds: triggers.map((trigger) => trigger.id) })];

    const [firstPage, secondPage] = await buildPages({ attacks, triggers });

    expect(firstPage).toContain('And 4 more');
    expect(secondPage.match(/T\d noted on 1 attack/g)).toHaveLength(10);
  });
});

test('puts the medication comparison on page 2', async () => {
  const [, page] = await buildPages({
    attacks: ['2025-12-22', '2025-12-23', '2026-01-06'].map((day) => buildAttackOn(day)),
    medications: [buildMedication({ startDay: parseIsoDate('2026-01-05') })],
  });

  expect(page).toContain('14 days before 22 Dec 2025 to 4 Jan 2026');
  expect(page).toContain('Attacks per week 1.0 2 attacks 0.5 1 attack');
});

describe.each([
  ['summary', 'mean severity'],
  ['charts', 'Attacks per week'],
  ['attackTable', 'Note: Bus stop'],
  ['photos', '1 photo'],
])('the section %s', (section, marker) => {
  const options = { attacks: [buildAttack({ notes: 'Bus stop', photos: [buildPhoto()] })] };

  test('fills one page alone, with the disclaimer', async () => {
    const pages = await buildPages(options, { ...NO_SECTIONS, [section]: true });

    expect(pages).toEqual([expect.stringContaining(marker)]);
    expect(pages[0]).toContain('Not a medical device');
  });

  test('is absent when switched off', async () => {
    const pages = await buildPages(options, { ...ALL_PDF_SECTIONS, [section]: false });

    expect(pages.join()).not.toContain(marker);
  });
});

describe('attack table', () => {
  const TABLE_ONLY = { ...NO_SECTIONS, attackTable: true };

  test("shows a row in the attack's own time and the chosen unit", async () => {
    const attack = buildAttack({
      startedAt: '2026-01-18T23:59:00+09:00',
      zones: ['hands'],
      incomplete: true,
      severity: 0,
      tempC: -5,
    });

    const [page] = await buildPages({ attacks: [attack], settings: { unit: 'F' } }, TABLE_ONLY);

    expect(page).toContain('18 Jan 2026 23:59 Hands (incomplete entry) White – – 0 – – 23°F');
  });

  test('has its header on every page', async () => {
    const pages = await buildPages({ attacks: buildNumberedAttacks(100) }, TABLE_ONLY);

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.filter((page) => !page.includes('Started Areas Colors'))).toEqual([]);
  });

  test('keeps all of a 10,000-character note', async () => {
    const words = Array.from({ length: 1000 }, (_, index) => `word${10_000 + index}`);

    const pages = await buildPages({ attacks: [buildAttack({ notes: words.join(' ') })] });

    expect(pages.join().match(/word\d+/g)).toEqual(words);
  });

  test('lists the newest attacks and counts the rest beyond the limit', async () => {
    const attacks = buildNumberedAttacks(MAX_TABLE_ATTACK_COUNT + 3);

    const text = (await buildPages({ attacks }, TABLE_ONLY)).join();

    expect(text.match(/entry\d+/g)).toEqual(attacks.slice(3).map((attack) => attack.notes));
    expect(text).toContain('3 earlier attacks left out');
  });
});

describe('photos', () => {
  test('embeds the newest photos and counts the rest beyond the limit', async () => {
    const attacks = buildNumberedAttacks(MAX_PDF_PHOTO_COUNT + 2).map((attack) => ({
      ...attack,
      photos: [buildPhoto()],
    }));
    const { device, services } = await createTestServices({ attacks });

    const { html } = await buildReportHtml(services, { range: RANGE, sections: ALL_PDF_SECTIONS });

    const readPaths = device.photoSource.createThumbnailBase64.mock.calls.map(([path]) => path);
    expect(readPaths).toEqual(attacks.slice(2).map((attack) => attack.photos[0].filePath));
    expect(html).toContain('2 earlier photos left out');
  });

  test('marks a photo that cannot be read', async () => {
    const { device, services } = await createTestServices({
      attacks: [buildAttack({ photos: [buildPhoto()] })],
    });
    device.files.storedFiles.clear();

    const { html } = await buildReportHtml(services, { range: RANGE, sections: ALL_PDF_SECTIONS });

    expect(html).toContain("This photo couldn't be read");
  });
});

test("escapes the user's text in every section", async () => {
  const tag = '<i>x</i> & "y"';
  const trigger = buildTrigger({ label: tag, archived: true });
  const medication = buildMedication({ name: tag, startDay: parseIsoDate('2026-01-01') });
  const fields = { notes: tag, triggerIds: [trigger.id], medicationIds: [medication.id] };
  const attacks = ['2025-12-01', '2026-01-02', '2026-01-18'].map((day) =>
    buildAttackOn(day, fields),
  );

  const { html } = await buildReport({ attacks, triggers: [trigger], medications: [medication] });

  expect(html).not.toContain('<i>');
  expect(extractText(html)).toContain(`Triggers: ${tag} Medications: ${tag} 30 mg Note: ${tag}`);
});

test('holds no coordinates', async () => {
  const coordinates = { lat: 51.48, lon: -3.18 };
  const temperature = createTemperature('captured', { tempC: 2, coordinates });

  const pages = await buildPages({ attacks: [buildAttack({ temperature })] });

  expect(pages.join()).not.toMatch(/51\.48|3\.18/);
});

test('refers to no resource outside the document', async () => {
  const { html } = await buildReport({ attacks: [buildAttack({ photos: [buildPhoto()] })] });

  expect(html).not.toMatch(/https?:|file:|url\(|href=|src="(?!data:)/);
});

test.each([
  ['US', 612],
  ['GB', 595],
  [null, 595],
])('uses the paper of region %s', async (regionCode, expectedWidth) => {
  const { page } = await buildReport({ attacks: [buildAttack()], locale: { regionCode } });

  expect(page.width).toBe(expectedWidth);
});
