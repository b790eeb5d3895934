import { randomUUID } from 'node:crypto';

import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection } from '../../src/data/database';
import type { DeviceLocale } from '../../src/domain/settings';
import { openDiary } from '../../src/services/openDiary';
import type { PdfReportServices } from '../../src/services/reports/createPdfReport';
import { printPdf } from '../chromium/printPdf';
import { createMemoryFileStore, getFileBytes, type MemoryFileStore } from './memoryFileStore';
import { createSqlJsConnection, createSqlJsDatabase } from './sqlJsConnection';

export type NodeServices = PdfReportServices & {
  files: MemoryFileStore;
  sqlite: SqlJsDatabase;
  connection: SqlConnection;
};

/** An empty in-memory diary, with Chromium as its printer. */
export async function createNodeServices(locale: DeviceLocale): Promise<NodeServices> {
  const sqlite = await createSqlJsDatabase();
  const connection = createSqlJsConnection(sqlite);
  const files = createMemoryFileStore();
  return {
    sqlite,
    connection,
    database: await openDiary(connection, locale),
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
