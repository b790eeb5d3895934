import type { Settings } from './settings';
import type { EpochDay } from './time/calendar';
import { getLocalDay, getMinuteOfDay, type ZonedTime } from './time/zonedTime';

const EVENING_START_MINUTE = 17 * 60;
const NIGHT_END_MINUTE = 4 * 60;

/**
 * Returns the day that the Diary asks about at `now`, or null when it does not ask. After midnight
 * it is still the previous day, so a late answer is stored under the day that it rates.
 */
export function getCheckInDay(
  now: ZonedTime,
  settings: Pick<Settings, 'dailyScoreOn' | 'reminderOn' | 'reminderMinuteOfDay'>,
): EpochDay | null {
  if (!settings.dailyScoreOn) return null;
  const minuteOfDay = getMinuteOfDay(now);
  const isReminderDue = settings.reminderOn && minuteOfDay >= settings.reminderMinuteOfDay;
  if (isReminderDue || minuteOfDay >= EVENING_START_MINUTE) return getLocalDay(now);
  return minuteOfDay < NIGHT_END_MINUTE ? getLocalDay(now) - 1 : null;
}
