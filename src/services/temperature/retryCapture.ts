import { findAttack } from '../../data/attackQueries';
import { listDeniedAttacks, updateTemperature } from '../../data/temperatures';
import { MAX_CAPTURE_AGE_MS, planCapture } from '../../domain/capture/capturePlan';
import { attemptCapture, type CaptureServices } from './attemptCapture';
import { getCaptureContext } from './captureContext';
import { cancelCaptureIfDue, type TemperatureServices } from './pendingCapture';

/**
 * A `pending` attack is attempted at once, with its stored position and retry period. Any other
 * attack without a reading starts a new capture, which the worker completes.
 */
export async function retryCapture(
  services: CaptureServices,
  attackId: string,
): Promise<{ isDeferred: boolean }> {
  const pendingAttack = await services.database.write(async (sql) => {
    const attack = await findAttack(sql, attackId);
    if (attack === null || attack.temperature.tempC !== null) return null;
    if (attack.temperature.status === 'pending') return attack;
    const context = await getCaptureContext(services, sql);
    await updateTemperature(sql, attackId, planCapture(attack.startedAt, context), context.nowMs);
    return null;
  });
  if (pendingAttack === null || (await cancelCaptureIfDue(services, pendingAttack))) {
    return { isDeferred: false };
  }
  return { isDeferred: (await attemptCapture(services, pendingAttack)) === 'deferred' };
}

/** Starts a new capture for each attack that lacked the permission and is not yet too old. */
export function retryDeniedCaptures(services: TemperatureServices): Promise<void> {
  return services.database.write(async (sql) => {
    const context = await getCaptureContext(services, sql);
    for (const attack of await listDeniedAttacks(sql, context.nowMs - MAX_CAPTURE_AGE_MS)) {
      await updateTemperature(
        sql,
        attack.id,
        planCapture(attack.startedAt, context),
        context.nowMs,
      );
    }
  });
}
