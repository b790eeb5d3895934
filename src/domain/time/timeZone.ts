import { DAY_MS, type EpochDay, MINUTE_MS } from './calendar';
import { parseUtcOffsetMatch, type ZonedTime } from './zonedTime';

// Offsets come from Intl and a named time zone, because Date under Hermes can keep the previous
// time zone until the app restarts. Constructing a DateTimeFormat is slow, hence the cache.
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

/** A device can name a zone by its offset, such as GMT+01:00, which Intl rejects on Android. */
const FIXED_OFFSET_ZONE_PATTERN = /^GMT([+-])(\d\d):?(\d\d)$/;

function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const fixedOffsetMatch = FIXED_OFFSET_ZONE_PATTERN.exec(timeZone);
  if (fixedOffsetMatch) return parseUtcOffsetMatch(fixedOffsetMatch);

  const parts = getWallClockFormat(timeZone).formatToParts(epochMs);
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    readPart('year'),
    readPart('month') - 1,
    readPart('day'),
    // Hermes on Android treats h23 as h24, so the hour after midnight can read 24.
    readPart('hour') % 24,
    readPart('minute'),
  );
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

export function createZonedTime(epochMs: number, timeZone: string): ZonedTime {
  return { epochMs, utcOffsetMinutes: getUtcOffsetMinutes(epochMs, timeZone) };
}

/**
 * Returns the instant at which clocks in `timeZone` show `minuteOfDay` on `day`. A time that
 * daylight saving repeats resolves to its first occurrence, and a skipped time moves forward.
 */
export function resolveWallClock(day: EpochDay, minuteOfDay: number, timeZone: string): ZonedTime {
  const wallClockMs = day * DAY_MS + minuteOfDay * MINUTE_MS;
  const offsetBefore = getUtcOffsetMinutes(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMinutes(wallClockMs + DAY_MS, timeZone);
  const timeBefore = createZonedTime(wallClockMs - offsetBefore * MINUTE_MS, timeZone);
  const timeAfter = createZonedTime(wallClockMs - offsetAfter * MINUTE_MS, timeZone);
  const isAfterTransition =
    timeBefore.utcOffsetMinutes !== offsetBefore && timeAfter.utcOffsetMinutes === offsetAfter;
  return isAfterTransition ? timeAfter : timeBefore;
}
