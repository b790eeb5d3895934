import { countAttacks } from '../../data/attackQueries';
import type { DatabaseReader } from '../../data/database';
import { formatCsvHeader, formatCsvRows } from '../../domain/reports/attacksCsv';
import type { DayRange } from '../../domain/time/calendar';
import { visitLabeledAttackBatches } from './labeledAttackBatches';

/**
 * Passes the CSV of `range` to `writeText` in chunks of bounded size, starting with the byte order
 * mark and the header. `onProgress` receives a fraction from 0 to 1.
 */
export async function writeAttacksCsv(
  { database }: { database: DatabaseReader },
  range: DayRange,
  writeText: (text: string) => Promise<void>,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const attackCount = await database.read((sql) => countAttacks(sql, range));
  let writtenCount = 0;

  await writeText(formatCsvHeader());
  await visitLabeledAttackBatches(database, range, async (attacks) => {
    await writeText(formatCsvRows(attacks));
    writtenCount += attacks.length;
    onProgress?.(Math.min(writtenCount / attackCount, 1));
  });
}
