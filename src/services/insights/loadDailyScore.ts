import type { Sql } from '../../data/database';
import {
  countCheckInDays,
  getMeanScore,
  listScoresByPeriod,
} from '../../data/insights/checkInStatistics';
import type { DailyScoreInsights } from '../../domain/insights/insights';
import { createDailyTimeline } from '../../domain/insights/periods';
import type { DayRange, Weekday } from '../../domain/time/calendar';

const RECENT_DAY_COUNT = 14;

/** Returns null when no day of `range` has a daily score. */
export async function loadDailyScore(
  sql: Sql,
  range: DayRange,
  weekStart: Weekday,
): Promise<DailyScoreInsights | null> {
  const mean = await getMeanScore(sql, range);
  if (mean.sampleCount === 0) return null;

  const timeline = createDailyTimeline(range, weekStart);
  const recentRange = {
    ...range,
    startDay: Math.max(range.startDay, range.endDay - RECENT_DAY_COUNT + 1),
  };
  return {
    range,
    mean,
    recentRange,
    recentMean: await getMeanScore(sql, recentRange),
    ...(await countCheckInDays(sql, range)),
    timeline: { ...timeline, periods: await listScoresByPeriod(sql, range, timeline) },
  };
}
