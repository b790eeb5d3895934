import {
  countDays,
  type DayRange,
  DAYS_PER_WEEK,
  type EpochDay,
  getWeekStartDay,
  intersectRanges,
  isEmptyRange,
  type Weekday,
} from '../time/calendar';

/** The most calendar weeks that 12 months can touch. */
export const MAX_PERIOD_COUNT = 54;

const WEEKS_PER_YEAR = 52;
const PERIOD_WEEK_COUNTS = [1, 2, 4, 8, 13, 26];

export interface Period {
  /** The days of the period that are inside the timeline's range. */
  range: DayRange;
  /** True when either end of the timeline's range cuts the period short. */
  isPartial: boolean;
}

/** Consecutive periods of equal length. */
export interface Timeline<Item extends Period = Period> {
  /** The first day of the first period, before it is cut to the range. */
  originDay: EpochDay;
  periodDayCount: number;
  periods: Item[];
}

/** Counts the calendar weeks that have a day in `range`. */
export function countCalendarWeeks(range: DayRange, weekStart: Weekday): number {
  const startDay = getWeekStartDay(range.startDay, weekStart);
  return Math.ceil(countDays({ ...range, startDay }) / DAYS_PER_WEEK);
}

function createTimeline(range: DayRange, originDay: EpochDay, periodDayCount: number): Timeline {
  const periodCount = isEmptyRange(range)
    ? 0
    : Math.ceil(countDays({ ...range, startDay: originDay }) / periodDayCount);
  const periods = Array.from({ length: periodCount }, (_, index): Period => {
    const startDay = originDay + index * periodDayCount;
    const periodRange = intersectRanges(range, { startDay, endDay: startDay + periodDayCount - 1 });
    return { range: periodRange, isPartial: countDays(periodRange) < periodDayCount };
  });
  return { originDay, periodDayCount, periods };
}

/**
 * Splits `range` into calendar weeks, or into runs of weeks where there would be more than
 * MAX_PERIOD_COUNT. The last period ends with the last week of `range`.
 */
export function createWeeklyTimeline(range: DayRange, weekStart: Weekday): Timeline {
  const weekCount = countCalendarWeeks(range, weekStart);
  const minPeriodWeekCount = weekCount / MAX_PERIOD_COUNT;
  const periodWeekCount =
    PERIOD_WEEK_COUNTS.find((count) => count >= minPeriodWeekCount) ??
    Math.ceil(minPeriodWeekCount / WEEKS_PER_YEAR) * WEEKS_PER_YEAR;
  const periodDayCount = periodWeekCount * DAYS_PER_WEEK;
  const nextWeekStartDay = getWeekStartDay(range.endDay, weekStart) + DAYS_PER_WEEK;
  const originDay = nextWeekStartDay - Math.ceil(weekCount / periodWeekCount) * periodDayCount;
  return createTimeline(range, originDay, periodDayCount);
}

/** Has one period a day, or weekly periods where there would be more than MAX_PERIOD_COUNT. */
export function createDailyTimeline(range: DayRange, weekStart: Weekday): Timeline {
  return countDays(range) <= MAX_PERIOD_COUNT
    ? createTimeline(range, range.startDay, 1)
    : createWeeklyTimeline(range, weekStart);
}
