import { roundToHundredths } from '../math';
import type { Coordinates } from '../temperature';
import { HOUR_MS } from '../time/calendar';
import { formatUtcTime, type ZonedTime } from '../time/zonedTime';

/** Rounds to 2 decimal places, which is about 1 km. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundToHundredths(lat), lon: roundToHundredths(lon) };
}

/** Returns the nearest whole UTC hour, as in 2026-01-10T09:00:00Z. */
export function formatNearestHour(time: ZonedTime): string {
  const hourMs = Math.round(time.epochMs / HOUR_MS) * HOUR_MS;
  return formatUtcTime(hourMs).replace('.000Z', 'Z');
}
