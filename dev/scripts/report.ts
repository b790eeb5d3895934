// Writes report.pdf and attacks.csv from a backup, through the app's own services.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ALL_PDF_SECTIONS } from '../../src/domain/reports/pdfOptions';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { createCsvReport } from '../../src/services/reports/createCsvReport';
import { createPdfReport } from '../../src/services/reports/createPdfReport';
import { createMemoryReader, getFileBytes } from '../node/memoryFileStore';
import { createNodeServices } from '../node/nodeServices';
import { parseReportArguments } from './parseReportArguments';

async function writeReportFiles(): Promise<void> {
  const { inputPath, range, outputDirectory, locale } = parseReportArguments(process.argv.slice(2));
  const services = await createNodeServices(locale);
  const { missingPhotoCount, damagedPhotoCount } = await restoreBackup(
    services,
    createMemoryReader(await readFile(inputPath)),
  );
  if (missingPhotoCount + damagedPhotoCount > 0) {
    console.warn(`photos left out: ${missingPhotoCount} missing, ${damagedPhotoCount} damaged`);
  }

  const reportsByFileName = {
    'report.pdf': await createPdfReport(services, { range, sections: ALL_PDF_SECTIONS }),
    'attacks.csv': await createCsvReport(services, range),
  };
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, { filePath }] of Object.entries(reportsByFileName)) {
    const outputPath = path.join(outputDirectory, fileName);
    await writeFile(outputPath, getFileBytes(services.files.storedFiles, filePath));
    console.log(outputPath);
  }
}

writeReportFiles().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
