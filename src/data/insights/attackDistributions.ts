import { ATTACK_COLORS, DURATION_BANDS, REWARM_BANDS } from '../../domain/attack';
import { type Insights, TIME_BLOCK_MINUTES } from '../../domain/insights/insights';
import { type Distribution, findMedian } from '../../domain/insights/statistics';
import { sumBy } from '../../domain/math';
import { DAY_MS, type DayRange, MINUTE_MS, MINUTES_PER_DAY } from '../../domain/time/calendar';
import { ZONES } from '../../domain/zones';
import { encodeMask } from '../attackRows';
import type { Sql, SqlValue } from '../database';
import { getRangeParameters, IN_RANGE, selectTotals } from './aggregates';

const ALL_THREE_COLORS_MASK = encodeMask(['white', 'blue', 'red'], ATTACK_COLORS);

const TIME_BLOCK_STARTS = Array.from(
  { length: MINUTES_PER_DAY / TIME_BLOCK_MINUTES },
  (_, index) => index * TIME_BLOCK_MINUTES,
);
const TIME_BLOCK_START = `(started_at_ms + utc_offset_minutes * ${MINUTE_MS} - local_day * ${DAY_MS})
  / ${TIME_BLOCK_MINUTES * MINUTE_MS} * ${TIME_BLOCK_MINUTES}`;

/** Counts the attacks for which the SQL `expression` equals each of `values`. */
async function countValues<Value extends SqlValue>(
  sql: Sql,
  range: DayRange,
  expression: string,
  values: readonly Value[],
): Promise<Distribution<Value>> {
  // For a few values, a filter per value is faster than GROUP BY, which sorts every attack.
  const columns = values.map((_, index) => `count(*) FILTER (WHERE value = ?) AS count_${index}`);
  const [row] = await sql.select<Record<string, number>>(
    `SELECT ${columns.join(', ')} FROM (SELECT ${expression} AS value FROM attacks WHERE ${IN_RANGE})`,
    [...values, ...getRangeParameters(range)],
  );
  const counts = values.map((value, index) => ({ value, count: row?.[`count_${index}`] ?? 0 }));
  return { counts, sampleCount: sumBy(counts, ({ count }) => count) };
}

/** Counts the attacks that have each of `values`, whose indexes are the bits of `maskColumn`. */
async function countMaskBits<Value extends string>(
  sql: Sql,
  range: DayRange,
  maskColumn: string,
  values: readonly Value[],
): Promise<Distribution<Value>> {
  // Grouping first tests the bits of each distinct mask once, and not those of each attack.
  const bitColumns = values.map(
    (value, index) => `total(count * (value >> ${index} & 1)) AS ${value}`,
  );
  const row = await selectTotals<Record<Value | 'sample_count', number>>(
    sql,
    `SELECT total(count) AS sample_count, ${bitColumns.join(', ')}
     FROM (SELECT ${maskColumn} AS value, count(*) AS count FROM attacks WHERE ${IN_RANGE} GROUP BY 1)
     WHERE value != 0`,
    range,
  );
  return {
    counts: values.map((value) => ({ value, count: row[value] })),
    sampleCount: row.sample_count,
  };
}

async function countAllThreeColors(sql: Sql, range: DayRange): Promise<number> {
  const row = await selectTotals<{ count: number }>(
    sql,
    `SELECT count(*) AS count FROM attacks WHERE ${IN_RANGE} AND color_mask = ${ALL_THREE_COLORS_MASK}`,
    range,
  );
  return row.count;
}

export async function getAttackDistributions(
  sql: Sql,
  range: DayRange,
): Promise<Pick<Insights, 'duration' | 'rewarming' | 'timeOfDay' | 'zones' | 'colors'>> {
  const duration = await countValues(sql, range, 'duration_band', DURATION_BANDS);
  const colors = await countMaskBits(sql, range, 'color_mask', ATTACK_COLORS);
  return {
    duration: { ...duration, medianBand: findMedian(duration) },
    rewarming: await countValues(sql, range, 'rewarm_band', REWARM_BANDS),
    timeOfDay: await countValues(sql, range, TIME_BLOCK_START, TIME_BLOCK_STARTS),
    zones: await countMaskBits(sql, range, 'zone_mask', ZONES),
    colors: { ...colors, allThreeCount: await countAllThreeColors(sql, range) },
  };
}
