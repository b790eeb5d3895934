import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { calculateModulo } from '../math';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;

/** A calendar date as the number of days since 1970-01-01. It has no time zone. */
export type EpochDay = number;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** 0 is Sunday. */
export type Weekday = (typeof WEEKDAYS)[number];

/** Whole calendar days, both ends included. */
export interface DayRange {
  startDay: EpochDay;
  endDay: EpochDay;
}

/** Every day that a Date can represent, so that an entry dated in the future is included. */
export const ALL_DAYS: DayRange = { startDay: -100_000_000, endDay: 100_000_000 };

const EPOCH_WEEKDAY: Weekday = 4;

// Week arithmetic uses integers, because dayjs is about 50 times slower per call under Hermes.
export function getWeekday(day: EpochDay): Weekday {
  return calculateModulo(day + EPOCH_WEEKDAY, DAYS_PER_WEEK) as Weekday;
}

export function getWeekStartDay(day: EpochDay, weekStart: Weekday): EpochDay {
  return day - calculateModulo(getWeekday(day) - weekStart, DAYS_PER_WEEK);
}

export function countDays(range: DayRange): number {
  return range.endDay - range.startDay + 1;
}

/** True when `endDay` is before `startDay`. */
export function isEmptyRange(range: DayRange): boolean {
  return range.endDay < range.startDay;
}

export function isDayInRange(day: EpochDay, range: DayRange): boolean {
  return range.startDay <= day && day <= range.endDay;
}

/** The result is empty when the ranges do not overlap. */
export function intersectRanges(first: DayRange, second: DayRange): DayRange {
  return {
    startDay: Math.max(first.startDay, second.startDay),
    endDay: Math.min(first.endDay, second.endDay),
  };
}

export function listDays(range: DayRange): EpochDay[] {
  return Array.from({ length: countDays(range) }, (_, index) => range.startDay + index);
}

/** Clamps to the last day of a shorter month: 31 May minus 3 months is 28 February. */
export function addMonths(day: EpochDay, monthCount: number): EpochDay {
  const date = dayjs.utc(day * DAY_MS).add(monthCount, 'month');
  return date.valueOf() / DAY_MS;
}

export function getMonthRange(day: EpochDay): DayRange {
  const date = dayjs.utc(day * DAY_MS);
  const startDay = day - date.date() + 1;
  return { startDay, endDay: startDay + date.daysInMonth() - 1 };
}

export function getYear(day: EpochDay): number {
  return new Date(day * DAY_MS).getUTCFullYear();
}

export function formatIsoDate(day: EpochDay): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Throws a RangeError unless `text` is an existing date written as YYYY-MM-DD. */
export function parseIsoDate(text: string): EpochDay {
  const day = Date.parse(`${text}T00:00:00Z`) / DAY_MS;
  if (Number.isNaN(day) || formatIsoDate(day) !== text) {
    throw new RangeError(`date must exist and have the form YYYY-MM-DD, received "${text}"`);
  }
  return day;
}
