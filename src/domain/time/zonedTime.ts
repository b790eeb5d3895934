import { calculateModulo } from '../math';
import { DAY_MS, type EpochDay, MINUTE_MS, MINUTES_PER_DAY } from './calendar';

/**
 * An instant with the UTC offset that applied where it was recorded. Its date and clock time
 * derive from that offset alone, so travel and daylight saving never change them.
 */
export interface ZonedTime {
  epochMs: number;
  utcOffsetMinutes: number;
}

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** The database rejects an attack for which this is false. */
export function hasValidUtcOffset(time: ZonedTime): boolean {
  return Math.abs(time.utcOffsetMinutes) <= MAX_UTC_OFFSET_MINUTES;
}

function getWallClockMs(time: ZonedTime): number {
  return time.epochMs + time.utcOffsetMinutes * MINUTE_MS;
}

export function getLocalDay(time: ZonedTime): EpochDay {
  return Math.floor(getWallClockMs(time) / DAY_MS);
}

export function getMinuteOfDay(time: ZonedTime): number {
  return calculateModulo(Math.floor(getWallClockMs(time) / MINUTE_MS), MINUTES_PER_DAY);
}

/** Formats a number of minutes as HH:mm. */
export function formatHoursAndMinutes(minuteCount: number): string {
  const hours = String(Math.floor(minuteCount / 60)).padStart(2, '0');
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** Returns ISO 8601 with the offset. Milliseconds appear only when they are not 0. */
export function formatIsoTime(time: ZonedTime): string {
  const wallClock = new Date(getWallClockMs(time)).toISOString().replace(/(\.000)?Z$/, '');
  const sign = time.utcOffsetMinutes < 0 ? '-' : '+';
  return `${wallClock}${sign}${formatHoursAndMinutes(Math.abs(time.utcOffsetMinutes))}`;
}

export function formatUtcTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Returns the offset in minutes, from a match whose groups are the sign, hours and minutes. */
export function parseUtcOffsetMatch([, sign, hours = '0', minutes = '0']: RegExpExecArray): number {
  const offsetSize = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - offsetSize : offsetSize;
}

const UTC_OFFSET_PATTERN = /(?:Z|([+-])(\d\d):(\d\d))$/;

/** Throws a RangeError unless `text` is an ISO 8601 date-time that ends in Z or an offset. */
export function parseIsoTime(text: string): ZonedTime {
  const epochMs = Date.parse(text);
  const offsetMatch = UTC_OFFSET_PATTERN.exec(text);
  if (Number.isNaN(epochMs) || offsetMatch === null) {
    throw new RangeError(`time must be ISO 8601 with a UTC offset, received "${text}"`);
  }
  return { epochMs, utcOffsetMinutes: parseUtcOffsetMatch(offsetMatch) };
}
