import type { Sql } from '../../data/database';
import { getSettings } from '../../data/settings';
import type { CaptureContext } from '../../domain/capture/capturePlan';
import type { Services } from '../dependencies';

export async function getCaptureContext(
  services: Pick<Services, 'clock' | 'temperatureSource'>,
  sql: Sql,
): Promise<CaptureContext> {
  const { locationOn } = await getSettings(sql);
  return {
    nowMs: services.clock.getNowMs(),
    isCaptureEnabled: services.temperatureSource !== null && locationOn,
  };
}
