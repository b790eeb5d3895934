import type { Coordinates } from '../temperature';
import { HOUR_MS } from '../time/calendar';
import type { ZonedTime } from '../time/zonedTime';

/** Rounds to 2 decimal places, which is about 1 km. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

/** Returns the nearest whole UTC hour, as in 2026-01-10T09:00:00Z. */
export function formatNearestHour(time: ZonedTime): string {
  const hourMs = Math.round(time.epochMs / HOUR_MS) * HOUR_MS;
  return new Date(hourMs).toISOString().replace('.000Z', 'Z');
}
