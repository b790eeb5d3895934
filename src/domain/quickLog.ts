import type { AttackFields, DurationBand, RewarmBand } from './attack';
import { HOUR_MS, MINUTE_MS } from './time/calendar';
import type { ZonedTime } from './time/zonedTime';

const DUPLICATE_TAP_INTERVAL_MS = MINUTE_MS;
/** Beyond this, the user has probably forgotten the timer, so its value is not trusted. */
const MAX_TIMED_DURATION_MS = 2 * HOUR_MS;

/** The latest "Attack now" on the phone. */
export interface QuickLog {
  attackId: string;
  /** When the user tapped "It's over". */
  endedAt: ZonedTime | null;
  isDismissed: boolean;
}

/** The timer of the band that `attack` still lacks. */
export interface AttackTimer {
  attack: AttackFields;
  phase: 'attack' | 'rewarming';
  startedAt: ZonedTime;
}

export function isDuplicateTap(previousAttack: AttackFields, nowMs: number): boolean {
  return Math.abs(nowMs - previousAttack.createdAtMs) < DUPLICATE_TAP_INTERVAL_MS;
}

/** The timer derives from the stored attack, so it follows every edit in the form. */
export function getAttackTimer(quickLog: QuickLog, attack: AttackFields): AttackTimer | null {
  if (quickLog.isDismissed) return null;
  if (attack.durationBand === null) return { attack, phase: 'attack', startedAt: attack.startedAt };
  // A duration that the user chose gives no end time to measure the rewarming from.
  if (attack.rewarmBand !== null || quickLog.endedAt === null) return null;
  return { attack, phase: 'rewarming', startedAt: quickLog.endedAt };
}

/** Returns 0 for a start in the future. */
export function getElapsedMs(timer: AttackTimer, nowMs: number): number {
  return Math.max(0, nowMs - timer.startedAt.epochMs);
}

export function isTimerExpired(timer: AttackTimer, nowMs: number): boolean {
  return getElapsedMs(timer, nowMs) > MAX_TIMED_DURATION_MS;
}

function findBandUnderOneHour(elapsedMs: number): (DurationBand & RewarmBand) | null {
  if (elapsedMs < 5 * MINUTE_MS) return 'under_5_min';
  if (elapsedMs < 15 * MINUTE_MS) return '5_to_15_min';
  if (elapsedMs < 30 * MINUTE_MS) return '15_to_30_min';
  return elapsedMs < HOUR_MS ? '30_to_60_min' : null;
}

export function getDurationBand(elapsedMs: number): DurationBand {
  return findBandUnderOneHour(elapsedMs) ?? (elapsedMs > 2 * HOUR_MS ? 'over_2_h' : '1_to_2_h');
}

export function getRewarmBand(elapsedMs: number): RewarmBand {
  return findBandUnderOneHour(elapsedMs) ?? 'over_60_min';
}

/** "Just now", "9 min", "1 h", "1 h 12 min". A no-break space keeps each unit with its number. */
export function formatElapsedTime(elapsedMs: number): string {
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutes = Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS);
  const parts = [hours > 0 && `${hours}\u00a0h`, minutes > 0 && `${minutes}\u00a0min`];
  return parts.filter(Boolean).join(' ') || 'Just now';
}
