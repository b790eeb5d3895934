import { calculateModulo } from '../math';
import {
  type DayRange,
  DAYS_PER_WEEK,
  type EpochDay,
  getWeekday,
  type Weekday,
} from '../time/calendar';

/** A day is attack-free only when it has a daily score, which shows that the diary was kept. */
export type DayStatus = 'has_attacks' | 'attack_free' | 'not_logged';

export interface CalendarDay {
  day: EpochDay;
  attackCount: number;
  status: DayStatus;
}

export interface CalendarMonth {
  range: DayRange;
  days: CalendarDay[];
}

export function getDayStatus(attackCount: number, hasCheckIn: boolean): DayStatus {
  if (attackCount > 0) return 'has_attacks';
  return hasCheckIn ? 'attack_free' : 'not_logged';
}

/** Returns rows of 7 cells. A cell outside the month is null. */
export function splitIntoWeeks(month: CalendarMonth, weekStart: Weekday): (CalendarDay | null)[][] {
  const offset = calculateModulo(getWeekday(month.range.startDay) - weekStart, DAYS_PER_WEEK);
  const weekCount = Math.ceil((offset + month.days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, cellIndex) => month.days[weekIndex * DAYS_PER_WEEK + cellIndex - offset] ?? null,
    ),
  );
}
