import { findAttack } from '../../data/attackQueries';
import { updateTemperature } from '../../data/temperatures';
import { planTemperature } from '../../domain/capture/capturePlan';
import { getCaptureContext } from './captureContext';
import type { TemperatureServices } from './pendingCapture';

/** A null `manualTempC` removes the manual value, and returns the attack to automatic capture. */
export function setManualTemperature(
  services: TemperatureServices,
  attackId: string,
  manualTempC: number | null,
): Promise<void> {
  return services.database.write(async (sql) => {
    const attack = await findAttack(sql, attackId);
    if (attack === null) return;
    const context = await getCaptureContext(services, sql);
    const input = { startedAt: attack.startedAt, manualTempC };
    await updateTemperature(sql, attackId, planTemperature(input, attack, context), context.nowMs);
  });
}
