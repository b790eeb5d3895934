import { countAttacks, findFirstAttackDay } from '../../data/attackQueries';
import type { Sql } from '../../data/database';
import { listAttackTotalsByPeriod } from '../../data/insights/attackStatistics';
import type { Insights } from '../../domain/insights/insights';
import { countCalendarWeeks, createWeeklyTimeline } from '../../domain/insights/periods';
import { combineMeans, createAttackRate } from '../../domain/insights/statistics';
import { sumBy } from '../../domain/math';
import {
  countDays,
  type DayRange,
  intersectRanges,
  isEmptyRange,
  type Weekday,
} from '../../domain/time/calendar';

type AttackTrend = Pick<
  Insights,
  'attackCount' | 'rate' | 'previousRate' | 'timeline' | 'severity' | 'numbness' | 'functionLoss'
>;

/** `elapsedRange` must not end after today. */
export async function loadAttackTrend(
  sql: Sql,
  elapsedRange: DayRange,
  weekStart: Weekday,
): Promise<AttackTrend> {
  const firstAttackDay = (await findFirstAttackDay(sql)) ?? elapsedRange.endDay + 1;
  const range = intersectRanges(elapsedRange, { ...elapsedRange, startDay: firstAttackDay });
  const timeline = createWeeklyTimeline(range, weekStart);
  const totals = await listAttackTotalsByPeriod(sql, range, timeline);
  const attackCount = sumBy(totals, (period) => period.attackCount);

  const previousRange = { startDay: range.startDay - countDays(range), endDay: range.startDay - 1 };
  const isPreviousRangeCovered = !isEmptyRange(range) && firstAttackDay <= previousRange.startDay;

  return {
    attackCount,
    rate: isEmptyRange(range) ? null : createAttackRate(attackCount, range),
    previousRate: isPreviousRangeCovered
      ? createAttackRate(await countAttacks(sql, previousRange), previousRange)
      : null,
    timeline: {
      ...timeline,
      periods: totals.map((period) => ({
        range: period.range,
        isPartial: period.isPartial,
        attackCount: period.attackCount,
        attacksPerWeek: period.attackCount / countCalendarWeeks(period.range, weekStart),
        severity: period.severity,
      })),
    },
    severity: combineMeans(totals.map((period) => period.severity)),
    numbness: combineMeans(totals.map((period) => period.numbness)),
    functionLoss: combineMeans(totals.map((period) => period.functionLoss)),
  };
}
