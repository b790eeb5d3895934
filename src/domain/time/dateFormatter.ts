import type { DeviceLocale } from '../settings';
import { DAY_MS, type DayRange, type EpochDay, getYear, type Weekday } from './calendar';
import { formatHoursAndMinutes, getLocalDay, getMinuteOfDay, type ZonedTime } from './zonedTime';

// The examples are for en-GB.
const DATE_STYLES = {
  /** 10 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 10 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sun 10 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Sun, 10 Jan 2027 */
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Sunday 10 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Sunday, 10 January 2027 */
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Sunday */
  weekday: { weekday: 'long' },
  /** S */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDay: (day: EpochDay, style: DateStyle) => string;
  /** "Today", "Yesterday" or a date, which has its year when that is not the year of `today`. */
  formatRelativeDay: (day: EpochDay, today: EpochDay) => string;
  formatRange: (range: DayRange) => string;
  formatWeekday: (weekday: Weekday) => string;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  formatTime: (time: ZonedTime) => string;
  /** "Today, 08:10" */
  formatRelativeTime: (time: ZonedTime, today: EpochDay) => string;
}

const FIRST_SUNDAY: EpochDay = 3;

function formatTwelveHourClock(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

/**
 * Week and month arithmetic is Gregorian, whatever the locale's default calendar is. The calendar
 * is in the tag, because Hermes on iOS does not translate the `calendar` option for Foundation.
 * It replaces the device's own extensions, such as -u-fw-mon, since a tag has only one -u-.
 */
function createGregorianLanguageTag(languageTag: string): string {
  return `${languageTag.replace(/-[a-z]-.*/i, '')}-u-ca-gregory`;
}

export function createDateFormatter(
  locale: Pick<DeviceLocale, 'languageTag' | 'uses24HourClock'>,
): DateFormatter {
  const languageTag = createGregorianLanguageTag(locale.languageTag);
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDay(day: EpochDay, style: DateStyle): string {
    formats[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return formats[style].format(day * DAY_MS);
  }

  function formatRelativeDay(day: EpochDay, today: EpochDay): string {
    if (day === today) return 'Today';
    if (day === today - 1) return 'Yesterday';
    const isCurrentYear = getYear(day) === getYear(today);
    return formatDay(day, isCurrentYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
  }

  const formatMinuteOfDay = locale.uses24HourClock ? formatHoursAndMinutes : formatTwelveHourClock;
  const formatTime = (time: ZonedTime): string => formatMinuteOfDay(getMinuteOfDay(time));

  return {
    formatDay,
    formatRelativeDay,
    formatMinuteOfDay,
    formatTime,
    formatRange: ({ startDay, endDay }) =>
      startDay === endDay
        ? formatDay(endDay, 'dayMonthYear')
        : `${formatDay(startDay, 'dayMonthYear')} to ${formatDay(endDay, 'dayMonthYear')}`,
    formatWeekday: (weekday) => formatDay(FIRST_SUNDAY + weekday, 'weekday'),
    formatRelativeTime: (time, today) =>
      `${formatRelativeDay(getLocalDay(time), today)}, ${formatTime(time)}`,
  };
}
