import { countAttacks } from '../../data/attackQueries';
import { countCheckIns } from '../../data/checkIns';
import { wipedAtMsState } from '../../data/diaryReset';
import { insertReport } from '../../data/reports';
import { addUnreferencedFiles } from '../../data/unreferencedFiles';
import {
  formatReportFileName,
  hasReportData,
  type Report,
  type ReportKind,
} from '../../domain/reports/report';
import { type DayRange, formatIsoDate } from '../../domain/time/calendar';
import type { Services } from '../dependencies';
import { REPORT_DIRECTORY } from '../ports/files';
import { type StoredFileServices, writeStagedFile } from '../storedFiles';

export type ReportServices = StoredFileServices & Pick<Services, 'createId' | 'clock'>;

export interface ReportProgress {
  stage: 'attacks' | 'photos' | 'printing';
  /** Of the whole job, from 0 to 1. */
  fraction: number;
}

export type ReportProgressListener = (progress: ReportProgress) => void;

export class DiaryDeletedError extends Error {
  constructor(reportId: string) {
    super(`diary was deleted while report ${reportId} was being written`);
    this.name = 'DiaryDeletedError';
  }
}

/** Calls `writeFile` and records its file as a report. A failure leaves neither file nor row. */
export async function storeReport(
  services: ReportServices,
  kind: ReportKind,
  range: DayRange,
  writeFile: (filePath: string) => Promise<void>,
): Promise<Report> {
  const { database } = services;
  const counts = await database.read(async (sql) => ({
    attackCount: await countAttacks(sql, range),
    checkInCount: await countCheckIns(sql, range),
  }));
  if (!hasReportData(kind, counts)) {
    throw new RangeError(
      `range must contain an attack, received ${formatIsoDate(range.startDay)} to ${formatIsoDate(range.endDay)}`,
    );
  }

  const id = services.createId();
  const filePath = `${REPORT_DIRECTORY}/${id}/${formatReportFileName(kind, range)}`;
  const report: Report = { id, kind, range, filePath, createdAtMs: services.clock.getNowMs() };
  const initialWipedAtMs = await database.read(wipedAtMsState.getValue);

  return writeStagedFile(services, filePath, async () => {
    await writeFile(filePath);
    const isStored = await database.write(async (sql) => {
      // "Delete all data" can run during writeFile, and also removes the staging row.
      const isWiped = (await wipedAtMsState.getValue(sql)) !== initialWipedAtMs;
      await (isWiped ? addUnreferencedFiles(sql, [filePath]) : insertReport(sql, report));
      return !isWiped;
    });
    if (!isStored) throw new DiaryDeletedError(id);
    return report;
  });
}
