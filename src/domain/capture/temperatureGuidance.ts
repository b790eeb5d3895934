import type { AttackFields } from '../attack';
import {
  type AttackTemperature,
  type CaptureFailure,
  formatTemperature,
  type TemperatureStatus,
  type TemperatureUnit,
} from '../temperature';
import { isTooOldToCapture } from './capturePlan';

/** `unavailable` means no source, and `off` the setting. The last 3 are the location permission. */
export type CaptureAvailability =
  'unavailable' | 'off' | 'loading' | 'undetermined' | 'denied' | 'granted';

export type CaptureAction = 'request_permission' | 'open_settings' | 'retry';

/** The text of a temperature card, and the action that can obtain an automatic reading. */
export interface TemperatureGuidance {
  headline: string;
  explanation: string;
  action: CaptureAction | null;
}

export interface GuidanceContext {
  availability: CaptureAvailability;
  unit: TemperatureUnit;
  nowMs: number;
}

type GuidanceSubject = Pick<AttackFields, 'startedAt' | 'temperature'>;

export const PERMISSION_OFFER = 'Look it up for you?';

export const PERMISSION_RATIONALE =
  'With your approximate location, Mitten can look up the outdoor temperature for each attack. Nothing about your health is sent.';

export const PERMISSION_DENIED_MESSAGE =
  "Location access for Mitten is turned off in your phone's settings.";

const STATUS_EXPLANATIONS: Record<TemperatureStatus, string> = {
  captured: 'Captured for the hour this attack started.',
  manual: 'Set by you.',
  pending: "Mitten is looking it up. If you're offline, it keeps trying for 24 hours.",
  offline: "Mitten couldn't get online within 24 hours.",
  failed: "The lookup didn't work.",
  denied: "Mitten didn't have location access for this attack.",
  off: 'Automatic temperature was off for this attack.',
};

const FAILURE_EXPLANATIONS: Record<CaptureFailure, string> = {
  too_old: 'This attack is too old to capture. Mitten can only look back 6 hours.',
  timeout: 'The weather service took too long to answer.',
  no_location: "Your phone couldn't find its location.",
  source_error: "The weather service didn't give a temperature.",
};

function explainStatus({ status, failure }: AttackTemperature): string {
  return failure === null ? STATUS_EXPLANATIONS[status] : FAILURE_EXPLANATIONS[failure];
}

function explainMissingReading(
  { startedAt, temperature }: GuidanceSubject,
  { availability, nowMs }: GuidanceContext,
): Omit<TemperatureGuidance, 'headline'> {
  const isTooOld = isTooOldToCapture(startedAt, nowMs);
  if (availability === 'off') {
    return { explanation: 'Location capture is turned off in Settings.', action: null };
  }
  if (availability === 'denied' && (temperature.status === 'denied' || !isTooOld)) {
    return { explanation: PERMISSION_DENIED_MESSAGE, action: 'open_settings' };
  }
  if (isTooOld) {
    const suffix =
      temperature.failure === 'too_old' ? '' : ' The attack is now too old to capture.';
    return { explanation: explainStatus(temperature) + suffix, action: null };
  }
  if (availability === 'undetermined') {
    return { explanation: PERMISSION_RATIONALE, action: 'request_permission' };
  }
  return {
    explanation: explainStatus(temperature),
    action: availability === 'granted' ? 'retry' : null,
  };
}

export function describeTemperature(
  subject: GuidanceSubject,
  context: GuidanceContext,
): TemperatureGuidance {
  const { temperature } = subject;
  if (temperature.tempC !== null) {
    const headline = formatTemperature(temperature.tempC, context.unit);
    return { headline, explanation: explainStatus(temperature), action: null };
  }
  if (context.availability === 'unavailable') {
    return {
      headline: 'Not recorded',
      explanation: 'Add it if you know it, and Insights will chart it against severity.',
      action: null,
    };
  }
  if (temperature.status === 'pending') {
    return { headline: 'Pending', explanation: explainStatus(temperature), action: 'retry' };
  }
  return { headline: 'Not captured', ...explainMissingReading(subject, context) };
}

/** Describes a capture that starts when the form is saved. */
export function describePlannedCapture(availability: CaptureAvailability): TemperatureGuidance {
  if (availability === 'denied') {
    return {
      headline: 'Not captured',
      explanation: PERMISSION_DENIED_MESSAGE,
      action: 'open_settings',
    };
  }
  if (availability === 'undetermined') {
    return {
      headline: PERMISSION_OFFER,
      explanation: PERMISSION_RATIONALE,
      action: 'request_permission',
    };
  }
  return { headline: 'Automatic', explanation: 'Mitten looks it up when you save.', action: null };
}

/** `planned` is the temperature that replaces the captured `tempC`. */
export function formatReplacementWarning(
  tempC: number,
  planned: AttackTemperature,
  unit: TemperatureUnit,
): string {
  const consequence = planned.status === 'pending' ? 'replaces' : 'removes';
  return `You moved the start by more than an hour, so saving ${consequence} the ${formatTemperature(tempC, unit)} reading.`;
}
