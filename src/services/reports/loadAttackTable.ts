import { countAttacks, findNewestAttacksStartDay } from '../../data/attackQueries';
import type { Database } from '../../data/database';
import { type AttackTable, renderAttackRows } from '../../domain/reports/pdf/attackTable';
import type { Block } from '../../domain/reports/pdf/pagination';
import type { PdfContext } from '../../domain/reports/pdf/pdfContext';
import { MAX_TABLE_ATTACK_COUNT } from '../../domain/reports/pdfOptions';
import { visitLabeledAttackBatches } from '../export/labeledAttackBatches';

/** Renders the newest MAX_TABLE_ATTACK_COUNT attacks. `onProgress` receives a fraction from 0 to 1. */
export async function loadAttackTable(
  database: Database,
  context: PdfContext,
  onProgress: (fraction: number) => void,
): Promise<AttackTable> {
  const { range } = context;
  const { attackCount, startDay } = await database.read(async (sql) => ({
    attackCount: await countAttacks(sql, range),
    startDay: await findNewestAttacksStartDay(sql, range, MAX_TABLE_ATTACK_COUNT),
  }));
  const tableRange = { ...range, startDay: startDay ?? range.startDay };

  const rowsByAttack: Block[][] = [];
  await visitLabeledAttackBatches(database, tableRange, (attacks) => {
    rowsByAttack.push(...attacks.map((attack) => renderAttackRows(attack, context)));
    onProgress(Math.min(rowsByAttack.length / Math.min(attackCount, MAX_TABLE_ATTACK_COUNT), 1));
  });

  // The first day of tableRange can hold attacks beyond the limit.
  const listedRows = rowsByAttack.slice(-MAX_TABLE_ATTACK_COUNT);
  return {
    rows: listedRows.flat(),
    listedCount: listedRows.length,
    omittedCount: Math.max(attackCount - MAX_TABLE_ATTACK_COUNT, 0),
  };
}
