import {
  RELIEF_MEASURES,
  RELIEF_OUTCOMES,
  type ReliefMeasure,
  type ReliefOutcome,
} from '../../domain/attack';
import type { Insights, ReliefResult } from '../../domain/insights/insights';
import type { Distribution } from '../../domain/insights/statistics';
import { sumBy } from '../../domain/math';
import type { DayRange } from '../../domain/time/calendar';
import type { Sql } from '../database';
import { getRangeParameters, IN_RANGE } from './aggregates';

// Each query lists every value of its index's leading columns, so that SQLite reads only the index
// entries of the range. An attack has 1 row at position 0, so those rows count distinct attacks.
const COUNT_COLUMNS = 'count(*) AS count, count(*) FILTER (WHERE position = 0) AS first_row_count';
const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

interface CountRow {
  count: number;
  first_row_count: number;
}

const ID_COLUMNS = { attack_triggers: 'trigger_id', attack_medications: 'medication_id' };

/** Counts the attacks that `table` links to each of `items`. Unused items are omitted. */
export async function countLinkedItems<Item extends { id: string }>(
  sql: Sql,
  range: DayRange,
  table: keyof typeof ID_COLUMNS,
  items: readonly Item[],
): Promise<Distribution<Item>> {
  const idColumn = ID_COLUMNS[table];
  const rows = await sql.select<CountRow & { id: string }>(
    `SELECT ${idColumn} AS id, ${COUNT_COLUMNS} FROM ${table}
     WHERE ${idColumn} ${IN_JSON_ARRAY} AND ${IN_RANGE} GROUP BY ${idColumn}`,
    [JSON.stringify(items.map((item) => item.id)), ...getRangeParameters(range)],
  );
  const countsById = new Map(rows.map((row) => [row.id, row.count]));
  const counts = items
    .map((item) => ({ value: item, count: countsById.get(item.id) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  return { counts, sampleCount: sumBy(rows, (row) => row.first_row_count) };
}

export async function getReliefResults(sql: Sql, range: DayRange): Promise<Insights['relief']> {
  const rows = await sql.select<CountRow & { measure: ReliefMeasure; outcome: ReliefOutcome }>(
    `SELECT measure, outcome, ${COUNT_COLUMNS} FROM relief_entries
     WHERE measure ${IN_JSON_ARRAY} AND outcome ${IN_JSON_ARRAY} AND ${IN_RANGE}
     GROUP BY measure, outcome`,
    [
      JSON.stringify(RELIEF_MEASURES),
      JSON.stringify(RELIEF_OUTCOMES),
      ...getRangeParameters(range),
    ],
  );

  function createResult(measure: ReliefMeasure): ReliefResult {
    const countOutcome = (outcome: ReliefOutcome): number =>
      rows.find((row) => row.measure === measure && row.outcome === outcome)?.count ?? 0;
    const helpedCount = countOutcome('helped');
    const ratedCount = helpedCount + countOutcome('no_help');
    const successRate = ratedCount === 0 ? null : helpedCount / ratedCount;
    return { measure, helpedCount, ratedCount, unsureCount: countOutcome('unsure'), successRate };
  }

  const results = RELIEF_MEASURES.map(createResult)
    .filter(({ ratedCount, unsureCount }) => ratedCount + unsureCount > 0)
    .sort(
      (first, second) =>
        (second.successRate ?? 0) - (first.successRate ?? 0) ||
        second.ratedCount - first.ratedCount,
    );
  return { results, sampleCount: sumBy(rows, (row) => row.first_row_count) };
}
