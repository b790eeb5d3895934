import { formatDecimal } from './text';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const TEMPERATURE_STATUSES = [
  'captured',
  'manual',
  'pending',
  'offline',
  'failed',
  'denied',
  'off',
] as const;
export type TemperatureStatus = (typeof TEMPERATURE_STATUSES)[number];

export const CAPTURE_FAILURES = ['too_old', 'timeout', 'no_location', 'source_error'] as const;
export type CaptureFailure = (typeof CAPTURE_FAILURES)[number];

export const MIN_TEMP_C = -60;
export const MAX_TEMP_C = 60;

/** Rounded to 2 decimal places. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface AttackTemperature {
  status: TemperatureStatus;
  /** Set exactly when status is `captured` or `manual`. */
  tempC: number | null;
  /** The cause of status `failed`, where it is known. */
  failure: CaptureFailure | null;
  coordinates: Coordinates | null;
  /** Start of the retry period. Set only while status is `pending`. */
  requestedAtMs: number | null;
}

export function createTemperature(
  status: TemperatureStatus,
  fields: Partial<Omit<AttackTemperature, 'status'>> = {},
): AttackTemperature {
  return { status, tempC: null, failure: null, coordinates: null, requestedAtMs: null, ...fields };
}

export function convertFromCelsius(tempC: number, unit: TemperatureUnit): number {
  return unit === 'C' ? tempC : (tempC * 9) / 5 + 32;
}

export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return unit === 'C' ? value : ((value - 32) * 5) / 9;
}

/** "−2°C" */
export function formatTemperature(
  tempC: number,
  unit: TemperatureUnit,
  fractionDigitCount = 0,
): string {
  return `${formatDecimal(convertFromCelsius(tempC, unit), fractionDigitCount)}°${unit}`;
}
