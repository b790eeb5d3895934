import { findAttack } from '../../data/attackQueries';
import type { Sql } from '../../data/database';
import { updateTemperature } from '../../data/temperatures';
import type { AttackFields } from '../../domain/attack';
import { planCancellation } from '../../domain/capture/capturePlan';
import type { AttackTemperature } from '../../domain/temperature';
import type { Services } from '../dependencies';
import { getCaptureContext } from './captureContext';

export type TemperatureServices = Pick<Services, 'database' | 'clock' | 'temperatureSource'>;

/** Identifies one request. An edit of the start time or a new capture changes the key. */
export function getCaptureKey({ id, startedAt, temperature }: AttackFields): string {
  return [id, startedAt.epochMs, temperature.requestedAtMs].join('/');
}

async function isRequestCurrent(sql: Sql, attack: AttackFields): Promise<boolean> {
  const stored = await findAttack(sql, attack.id);
  return (
    stored?.temperature.status === 'pending' && getCaptureKey(stored) === getCaptureKey(attack)
  );
}

/** True when the pending `attack` is unchanged in the database, and capture is still enabled. */
export async function isCaptureActive(
  services: TemperatureServices,
  sql: Sql,
  attack: AttackFields,
): Promise<boolean> {
  const { isCaptureEnabled } = await getCaptureContext(services, sql);
  return isCaptureEnabled && isRequestCurrent(sql, attack);
}

/** Stores `temperature` unless the capture of `attack` has been superseded or disabled. */
export function storeCaptureResult(
  services: TemperatureServices,
  attack: AttackFields,
  temperature: AttackTemperature,
): Promise<void> {
  return services.database.write(async (sql) => {
    if (!(await isCaptureActive(services, sql, attack))) return;
    await updateTemperature(sql, attack.id, temperature, services.clock.getNowMs());
  });
}

/** Ends the capture of `attack` if it is disabled or has expired. Returns true in that case. */
export async function cancelCaptureIfDue(
  services: TemperatureServices,
  attack: AttackFields,
): Promise<boolean> {
  const context = await services.database.read((sql) => getCaptureContext(services, sql));
  const temperature = planCancellation(attack, context);
  if (temperature === null) return false;
  await services.database.write(async (sql) => {
    if (!(await isRequestCurrent(sql, attack))) return;
    await updateTemperature(sql, attack.id, temperature, context.nowMs);
  });
  return true;
}
