import type { Attack, AttackFields } from '../attack';
import { type AttackTemperature, createTemperature } from '../temperature';
import { HOUR_MS } from '../time/calendar';
import type { ZonedTime } from '../time/zonedTime';

export const MAX_CAPTURE_AGE_MS = 6 * HOUR_MS;
const RETRY_PERIOD_MS = 24 * HOUR_MS;
const RECAPTURE_THRESHOLD_MS = HOUR_MS;

export interface CaptureContext {
  nowMs: number;
  /** True when a temperature source exists and the location setting is on. */
  isCaptureEnabled: boolean;
}

export function isTooOldToCapture(startedAt: ZonedTime, nowMs: number): boolean {
  return nowMs - startedAt.epochMs > MAX_CAPTURE_AGE_MS;
}

/** Returns the initial state of a capture. The capture worker completes a `pending` one. */
export function planCapture(startedAt: ZonedTime, context: CaptureContext): AttackTemperature {
  if (!context.isCaptureEnabled) return createTemperature('off');
  if (isTooOldToCapture(startedAt, context.nowMs)) {
    return createTemperature('failed', { failure: 'too_old' });
  }
  return createTemperature('pending', { requestedAtMs: context.nowMs });
}

/** Returns the final state of a `pending` attack that may not be attempted again, or else null. */
export function planCancellation(
  attack: AttackFields,
  context: CaptureContext,
): AttackTemperature | null {
  const { coordinates, requestedAtMs } = attack.temperature;
  if (!context.isCaptureEnabled) return createTemperature('off');
  if (context.nowMs - (requestedAtMs ?? attack.createdAtMs) > RETRY_PERIOD_MS) {
    return createTemperature('offline');
  }
  // A position obtained this late may be far from where the attack happened.
  if (coordinates === null && isTooOldToCapture(attack.startedAt, context.nowMs)) {
    return createTemperature('failed', { failure: 'too_old' });
  }
  return null;
}

/** True when moving `attack` to `startedAt` invalidates the result of its capture. */
function isRecaptureRequired(attack: Attack, startedAt: ZonedTime): boolean {
  return Math.abs(startedAt.epochMs - attack.startedAt.epochMs) > RECAPTURE_THRESHOLD_MS;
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
