import { MAX_RATING } from '../../domain/attack';
import type { TemperatureGroup } from '../../domain/insights/correlation';
import type { Period, Timeline } from '../../domain/insights/periods';
import { createMean, type Mean } from '../../domain/insights/statistics';
import { MIN_TEMP_C } from '../../domain/temperature';
import type { DayRange } from '../../domain/time/calendar';
import type { Sql } from '../database';
import { formatPeriodIndex, getRangeParameters, IN_RANGE, selectTotals } from './aggregates';

export interface AttackTotals {
  attackCount: number;
  severity: Mean;
  numbness: Mean;
  functionLoss: Mean;
  tempC: Mean;
}

const MEAN_COLUMNS = ['severity', 'numbness', 'function_loss', 'temp_c'] as const;
type MeanColumn = (typeof MEAN_COLUMNS)[number];
type TotalsRow = Record<'attack_count' | `${MeanColumn}_${'sum' | 'count'}`, number>;

const TOTALS_COLUMNS = [
  'count(*) AS attack_count',
  ...MEAN_COLUMNS.map((name) => `total(${name}) AS ${name}_sum, count(${name}) AS ${name}_count`),
].join(', ');

function decodeTotals(row: TotalsRow | undefined): AttackTotals {
  const decodeMean = (column: MeanColumn): Mean =>
    createMean(row?.[`${column}_sum`] ?? 0, row?.[`${column}_count`] ?? 0);
  return {
    attackCount: row?.attack_count ?? 0,
    severity: decodeMean('severity'),
    numbness: decodeMean('numbness'),
    functionLoss: decodeMean('function_loss'),
    tempC: decodeMean('temp_c'),
  };
}

export async function getAttackTotals(sql: Sql, range: DayRange): Promise<AttackTotals> {
  const statement = `SELECT ${TOTALS_COLUMNS} FROM attacks WHERE ${IN_RANGE}`;
  return decodeTotals(await selectTotals<TotalsRow>(sql, statement, range));
}

export async function listAttackTotalsByPeriod(
  sql: Sql,
  range: DayRange,
  timeline: Timeline,
): Promise<(Period & AttackTotals)[]> {
  const rows = await sql.select<TotalsRow & { period_index: number }>(
    `SELECT ${formatPeriodIndex('local_day', timeline)} AS period_index, ${TOTALS_COLUMNS}
     FROM attacks WHERE ${IN_RANGE} GROUP BY period_index`,
    getRangeParameters(range),
  );
  const rowsByIndex = new Map(rows.map((row) => [row.period_index, row]));
  return timeline.periods.map((period, index) => ({
    ...period,
    ...decodeTotals(rowsByIndex.get(index)),
  }));
}

/** Groups the attacks that have a temperature and a severity by whole °C and by severity. */
export function listTemperatureGroups(sql: Sql, range: DayRange): Promise<TemperatureGroup[]> {
  // One integer key sorts faster than two. The shift makes CAST, which truncates, round down.
  const groupKey = `CAST(temp_c - (${MIN_TEMP_C}) AS INTEGER) * ${MAX_RATING + 1} + severity`;
  return sql.select<TemperatureGroup>(
    `SELECT severity, count(*) AS attackCount, min(temp_c) AS minTemp, max(temp_c) AS maxTemp,
       total(temp_c) AS tempSum, total(temp_c * temp_c) AS tempSquareSum
     FROM attacks WHERE ${IN_RANGE} AND temp_c IS NOT NULL AND severity IS NOT NULL
     GROUP BY ${groupKey}`,
    getRangeParameters(range),
  );
}
