import { ALL_PDF_SECTIONS } from '../../src/domain/reports/pdfOptions';
import { getToday } from '../../src/services/currentTime';
import { createCsvReport } from '../../src/services/reports/createCsvReport';
import { createPdfReport } from '../../src/services/reports/createPdfReport';
import { loadRangePreview } from '../../src/services/reports/loadRangePreview';
import { buildAttack, buildPhoto, buildRange } from '../support/builders';
import { createTestServices } from '../support/device';

const ATTACKS = [buildAttack({ startedAt: '2026-01-05T09:00:00Z' })];

function loadPreview({ database, clock }, choice) {
  const context = { today: getToday(clock), timeZone: clock.getTimeZone() };
  return database.read((sql) => loadRangePreview(sql, { choice }, context));
}

test('does not offer since_last_report after a CSV alone', async () => {
  const { services } = await createTestServices({ attacks: ATTACKS });
  await createCsvReport(services, buildRange('2026-01-01', '2026-01-10'));

  expect((await loadPreview(services, 'all')).choices).not.toContain('since_last_report');
});

test.each([
  ['the day after a PDF of past days', '2026-01-10', '2026-01-11'],
  ['the last day of a PDF that was created on that day', '2026-01-18', '2026-01-18'],
])('since_last_report starts on %s', async (_, reportEndDate, expectedStartDate) => {
  const { device, services } = await createTestServices({ attacks: ATTACKS });
  const range = buildRange('2026-01-01', reportEndDate);
  await createPdfReport(services, { range, sections: ALL_PDF_SECTIONS });
  device.clock.setTime('2026-02-01T12:00:00Z');

  const preview = await loadPreview(services, 'since_last_report');

  expect(preview.range).toEqual(buildRange(expectedStartDate, '2026-02-01'));
});

test('all includes an attack whose own date is later than today', async () => {
  const { services } = await createTestServices({
    now: '2026-01-18T12:00:00Z',
    attacks: [buildAttack({ startedAt: '2026-01-19T00:30:00+13:00' })],
  });

  expect((await loadPreview(services, 'all')).attackCount).toBe(1);
});

test('counts only the photos in the range', async () => {
  const { services } = await createTestServices({
    attacks: [
      buildAttack({ photos: [buildPhoto(), buildPhoto()] }),
      buildAttack({ startedAt: '2025-01-01T09:00:00Z', photos: [buildPhoto()] }),
    ],
  });

  expect((await loadPreview(services, '4_weeks')).photoCount).toBe(2);
});
