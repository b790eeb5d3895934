import { DAY_MS, type EpochDay, HOUR_MS, MINUTE_MS } from '../time/calendar';
import { createZonedTime, resolveWallClock } from '../time/timeZone';
import { getLocalDay, getMinuteOfDay, type ZonedTime } from '../time/zonedTime';

export const PRESET_AGES_MS = { now: 0, '30_min_ago': 30 * MINUTE_MS, '1_h_ago': HOUR_MS };
export type StartPreset = keyof typeof PRESET_AGES_MS;

const PRESET_TOLERANCE_MS = 10 * MINUTE_MS;

/** False once enough time has passed that the label of `preset` would misstate `startedAt`. */
export function isPresetAccurate(
  preset: StartPreset,
  startedAt: ZonedTime,
  nowMs: number,
): boolean {
  return Math.abs(nowMs - PRESET_AGES_MS[preset] - startedAt.epochMs) <= PRESET_TOLERANCE_MS;
}

/** True when clocks in `timeZone` had another offset than `time` at that instant. */
export function isFromOtherTimeZone(time: ZonedTime, timeZone: string): boolean {
  return createZonedTime(time.epochMs, timeZone).utcOffsetMinutes !== time.utcOffsetMinutes;
}

/**
 * Returns `startedAt` moved to `wallClock`. A time from another time zone than the device's
 * `timeZone` keeps its offset, because `wallClock` refers to the clocks where it was logged.
 */
export function moveStartTime(
  startedAt: ZonedTime,
  wallClock: { day: EpochDay; minuteOfDay: number },
  timeZone: string,
): ZonedTime {
  const { day, minuteOfDay } = wallClock;
  if (day === getLocalDay(startedAt) && minuteOfDay === getMinuteOfDay(startedAt)) return startedAt;
  if (!isFromOtherTimeZone(startedAt, timeZone)) {
    return resolveWallClock(day, minuteOfDay, timeZone);
  }
  const { utcOffsetMinutes } = startedAt;
  return { epochMs: day * DAY_MS + (minuteOfDay - utcOffsetMinutes) * MINUTE_MS, utcOffsetMinutes };
}
