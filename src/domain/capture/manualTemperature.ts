import { clampValue } from '../math';
import {
  convertFromCelsius,
  convertToCelsius,
  MAX_TEMP_C,
  MIN_TEMP_C,
  type TemperatureUnit,
} from '../temperature';

const DEFAULT_TEMP_C = 10;

/** Adds `degreeCount` degrees of `unit`. The result is in °C, and is a whole number in `unit`. */
export function stepTemperature(tempC: number, degreeCount: number, unit: TemperatureUnit): number {
  // Rounds as formatTemperature does, so that a step starts from the displayed value.
  const displayedValue = Number(convertFromCelsius(tempC, unit).toFixed(0));
  const nextTempC = convertToCelsius(displayedValue + degreeCount, unit);
  return clampValue(nextTempC, MIN_TEMP_C, MAX_TEMP_C);
}

/** Returns the stepper's first value, in °C. */
export function getInitialTempC(knownTempC: number | null, unit: TemperatureUnit): number {
  return stepTemperature(knownTempC ?? DEFAULT_TEMP_C, 0, unit);
}
