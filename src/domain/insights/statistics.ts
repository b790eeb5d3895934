import { sumBy } from '../math';
import { countDays, type DayRange, DAYS_PER_WEEK } from '../time/calendar';

export interface Mean {
  /** Null when sampleCount is 0. */
  value: number | null;
  sampleCount: number;
}

export interface AttackRate {
  range: DayRange;
  attackCount: number;
  attacksPerWeek: number;
}

export interface ValueCount<Value> {
  value: Value;
  count: number;
}

/** One attack can add to several counts, so they may sum to more than sampleCount. */
export interface Distribution<Value> {
  counts: ValueCount<Value>[];
  /** The number of attacks that answered the question. */
  sampleCount: number;
}

export function createMean(sum: number, sampleCount: number): Mean {
  return { value: sampleCount === 0 ? null : sum / sampleCount, sampleCount };
}

export function combineMeans(means: readonly Mean[]): Mean {
  return createMean(
    sumBy(means, (mean) => (mean.value ?? 0) * mean.sampleCount),
    sumBy(means, (mean) => mean.sampleCount),
  );
}

export function createAttackRate(attackCount: number, range: DayRange): AttackRate {
  return { range, attackCount, attacksPerWeek: (attackCount * DAYS_PER_WEEK) / countDays(range) };
}

export function getCount<Value>(distribution: Distribution<Value>, value: Value): number {
  return distribution.counts.find((entry) => entry.value === value)?.count ?? 0;
}

export function getMaxCount(counts: readonly ValueCount<unknown>[]): number {
  return Math.max(0, ...counts.map(({ count }) => count));
}

/** Returns every value that ties for the highest count, and none when all counts are 0. */
export function listModes<Value>(counts: readonly ValueCount<Value>[]): Value[] {
  const maxCount = getMaxCount(counts);
  return counts.filter(({ count }) => count > 0 && count === maxCount).map(({ value }) => value);
}

/** `counts` must be in ascending order of value. Of 2 middle values, the lower is returned. */
export function findMedian<Value>({ counts, sampleCount }: Distribution<Value>): Value | null {
  let cumulativeCount = 0;
  for (const { value, count } of counts) {
    cumulativeCount += count;
    if (count > 0 && cumulativeCount >= sampleCount / 2) return value;
  }
  return null;
}
