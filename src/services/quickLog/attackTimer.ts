import { upsertAttackFields } from '../../data/attackWrites';
import type { Sql } from '../../data/database';
import { findAttackTimer, updateQuickLog } from '../../data/quickLog';
import type { AttackFields, DurationBand, RewarmBand } from '../../domain/attack';
import {
  type AttackTimer,
  getDurationBand,
  getElapsedMs,
  getRewarmBand,
  isTimerExpired,
} from '../../domain/quickLog';
import { getCurrentTime } from '../currentTime';
import type { Services } from '../dependencies';

type TimerServices = Pick<Services, 'database' | 'clock'>;

export type BandChange = { durationBand: DurationBand } | { rewarmBand: RewarmBand };

/** Returns the stored timer, unless it has left the attack or the phase of `shownTimer`. */
async function findMatchingTimer(sql: Sql, shownTimer: AttackTimer): Promise<AttackTimer | null> {
  const timer = await findAttackTimer(sql);
  const isMatch = timer?.attack.id === shownTimer.attack.id && timer.phase === shownTimer.phase;
  return isMatch ? timer : null;
}

function updateBand(
  sql: Sql,
  attack: AttackFields,
  change: BandChange,
  nowMs: number,
): Promise<void> {
  return upsertAttackFields(sql, [{ ...attack, ...change, updatedAtMs: nowMs }]);
}

/**
 * Sets the band of the timer's phase from the elapsed time, and returns whether it did. The end of
 * the attack starts the rewarming timer. An expired timer sets nothing.
 */
export function stopTimer(services: TimerServices, shownTimer: AttackTimer): Promise<boolean> {
  const now = getCurrentTime(services.clock);
  return services.database.write(async (sql) => {
    const timer = await findMatchingTimer(sql, shownTimer);
    if (timer === null || isTimerExpired(timer, now.epochMs)) return false;

    const elapsedMs = getElapsedMs(timer, now.epochMs);
    if (timer.phase === 'attack') {
      await updateBand(
        sql,
        timer.attack,
        { durationBand: getDurationBand(elapsedMs) },
        now.epochMs,
      );
      await updateQuickLog(sql, { endedAt: now });
    } else {
      await updateBand(sql, timer.attack, { rewarmBand: getRewarmBand(elapsedMs) }, now.epochMs);
    }
    return true;
  });
}

/** Sets a band that the user chose instead of the timer's value, and returns whether it did. */
export function chooseBand(
  { database, clock }: TimerServices,
  shownTimer: AttackTimer,
  change: BandChange,
): Promise<boolean> {
  return database.write(async (sql) => {
    const timer = await findMatchingTimer(sql, shownTimer);
    if (timer === null) return false;
    await updateBand(sql, timer.attack, change, clock.getNowMs());
    return true;
  });
}

/** Ends the timer and keeps its attack as it is. */
export function dismissTimer({ database }: Pick<Services, 'database'>): Promise<void> {
  return database.write((sql) => updateQuickLog(sql, { isDismissed: true }));
}
