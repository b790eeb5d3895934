import type { Timeline } from '../../domain/insights/periods';
import type { DayRange } from '../../domain/time/calendar';
import type { Sql } from '../database';

/** Its parameters are those of `getRangeParameters`. */
export const IN_RANGE = 'local_day BETWEEN ? AND ?';

export function getRangeParameters(range: DayRange): number[] {
  return [range.startDay, range.endDay];
}

/** Returns the SQL for the index of the period of `timeline` that contains `dayColumn`. */
export function formatPeriodIndex(dayColumn: string, timeline: Timeline): string {
  return `(${dayColumn} - (${timeline.originDay})) / ${timeline.periodDayCount}`;
}

/** Runs an aggregate `statement` that has no GROUP BY, and so returns exactly 1 row. */
export async function selectTotals<Row>(
  sql: Sql,
  statement: string,
  range: DayRange,
): Promise<Row> {
  const [row] = await sql.select<Row>(statement, getRangeParameters(range));
  if (row === undefined) throw new Error(`statement must return 1 row, received 0: ${statement}`);
  return row;
}
