import type { Attack } from './attack';
import { type AttackTemperature, createTemperature } from './temperature';
import { HOUR_MS } from './time/calendar';
import type { ZonedTime } from './time/zonedTime';

export const MAX_CAPTURE_AGE_MS = 6 * HOUR_MS;
const RECAPTURE_THRESHOLD_MS = HOUR_MS;

export interface CaptureContext {
  nowMs: number;
  /** True when a temperature source exists and the location setting is on. */
  isCaptureEnabled: boolean;
}

/** Returns the initial state of a capture. The capture worker completes a `pending` one. */
export function planCapture(startedAt: ZonedTime, context: CaptureContext): AttackTemperature {
  if (!context.isCaptureEnabled) return createTemperature('off');
  if (context.nowMs - startedAt.epochMs > MAX_CAPTURE_AGE_MS) {
    return createTemperature('failed', { failure: 'too_old' });
  }
  return createTemperature('pending', { requestedAtMs: context.nowMs });
}

/** True when moving `attack` to `startedAt` invalidates its captured reading. */
export function isRecaptureRequired(attack: Attack, startedAt: ZonedTime): boolean {
  const shiftMs = Math.abs(startedAt.epochMs - attack.startedAt.epochMs);
  return attack.temperature.status === 'captured' && shiftMs > RECAPTURE_THRESHOLD_MS;
}

/** Returns the temperature to save from the form. `storedAttack` is null for a new attack. */
export function planTemperature(
  input: { startedAt: ZonedTime; manualTempC: number | null },
  storedAttack: Attack | null,
  context: CaptureContext,
): AttackTemperature {
  if (input.manualTempC !== null) return createTemperature('manual', { tempC: input.manualTempC });
  const needsCapture =
    storedAttack === null ||
    storedAttack.temperature.status === 'manual' ||
    isRecaptureRequired(storedAttack, input.startedAt);
  return needsCapture ? planCapture(input.startedAt, context) : storedAttack.temperature;
}
