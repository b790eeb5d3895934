import { randomUUID } from 'node:crypto';

import type { DeviceLocale } from '../../../src/domain/settings';
import { openDiary } from '../../../src/services/openDiary';
import type { PdfReportServices } from '../../../src/services/reports/createPdfReport';
import { printPdf } from '../../chromium/printPdf';
import {
  createMemoryFileStore,
  getFileBytes,
  type MemoryFileStore,
} from '../../node/memoryFileStore';
import { createSqlJsConnection, createSqlJsDatabase } from '../../node/sqlJsConnection';

/** An empty in-memory diary, with Chromium as its printer. */
export async function createReportServices(
  locale: DeviceLocale,
): Promise<PdfReportServices & { files: MemoryFileStore }> {
  const files = createMemoryFileStore();
  return {
    database: await openDiary(createSqlJsConnection(await createSqlJsDatabase()), locale),
    files,
    createId: randomUUID,
    getLocale: () => locale,
    logError: console.error,
    clock: {
      getNowMs: Date.now,
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    printer: {
      printToPdf: async (html, page) => files.createTemporaryFile(await printPdf(html, page)),
    },
    // Node has no image encoder, so photos keep their stored size.
    photoSource: {
      createThumbnailBase64: async (filePath) =>
        Buffer.from(getFileBytes(files.storedFiles, filePath)).toString('base64'),
    },
  };
}
