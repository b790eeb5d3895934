import { listReports } from '../../src/data/reports';
import { ALL_PDF_SECTIONS } from '../../src/domain/reports/pdfOptions';
import { deleteAllData } from '../../src/services/deleteAllData';
import { createCsvReport } from '../../src/services/reports/createCsvReport';
import { createPdfReport } from '../../src/services/reports/createPdfReport';
import { deleteReport } from '../../src/services/reports/deleteReport';
import { startServices } from '../../src/services/startServices';
import { buildAttack, buildRange } from '../support/builders';
import { createTestServices, type TestDevice } from '../support/device';

const JANUARY = buildRange('2026-01-01', '2026-01-31');
const PDF_OPTIONS = { range: JANUARY, sections: ALL_PDF_SECTIONS };

const createDiary = () => createTestServices({ attacks: [buildAttack()] });

async function expectNoReport(device: TestDevice) {
  expect(await device.runSql(listReports)).toEqual([]);
  expect(device.listFilePaths()).toEqual([]);
}

test('gives 2 reports of the same range separate files', async () => {
  const { device, services } = await createDiary();

  await createCsvReport(services, JANUARY);
  await createCsvReport(services, JANUARY);

  expect(device.files.storedFiles.size).toBe(2);
});

test('keeps a report across a restart', async () => {
  const { device, services } = await createDiary();
  const report = await createPdfReport(services, PDF_OPTIONS);

  await startServices(device);

  expect(await device.runSql(listReports)).toEqual([report]);
  expect(await device.files.hasFile(report.filePath)).toBe(true);
});

test('rejects a range without attacks', async () => {
  const { services } = await createDiary();

  await expect(createCsvReport(services, buildRange('2026-02-01', '2026-02-02'))).rejects.toThrow(
    'range must contain an attack, received 2026-02-01 to 2026-02-02',
  );
});

test.each([/INTO unreferenced_files/, /FROM triggers/, /INSERT INTO reports/])(
  'leaves no file or row when the statement %s fails',
  async (pattern) => {
    const { device, services } = await createDiary();
    device.failStatements(pattern);

    await expect(createCsvReport(services, JANUARY)).rejects.toThrow('disk is full');

    await expectNoReport(device);
  },
);

test('leaves no file or row when the printer fails', async () => {
  const { device, services } = await createDiary();
  device.printer.printToPdf.mockRejectedValueOnce(new Error('printing failed'));

  await expect(createPdfReport(services, PDF_OPTIONS)).rejects.toThrow('printing failed');

  await expectNoReport(device);
});

test('leaves no file or row when all data is deleted during printing', async () => {
  const { device, services } = await createDiary();
  device.printer.printToPdf.mockImplementationOnce(async (html) => {
    await deleteAllData(services);
    return device.files.createTemporaryFile(Buffer.from(html));
  });

  await expect(createPdfReport(services, PDF_OPTIONS)).rejects.toThrow('diary was deleted');

  await expectNoReport(device);
});

test('completes a failed file deletion at the next launch', async () => {
  const { device, services } = await createDiary();
  const report = await createCsvReport(services, JANUARY);
  jest.spyOn(device.files, 'deleteFile').mockRejectedValueOnce(new Error('file is busy'));

  await deleteReport(services, report);
  await startServices(device);

  await expectNoReport(device);
});
