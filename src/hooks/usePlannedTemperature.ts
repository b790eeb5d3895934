import type { Attack } from '../domain/attack';
import { planTemperature } from '../domain/capturePlan';
import type { AttackTemperature } from '../domain/temperature';
import type { ZonedTime } from '../domain/time/zonedTime';
import { useIsCaptureEnabled } from './useCaptureAvailability';
import { useNow } from './useEnvironment';

export interface TemperatureFormValues {
  startedAt: ZonedTime;
  storedAttack: Attack | null;
  manualTempC: number | null;
}

/** Returns what a save would store. A retained temperature keeps its object identity. */
export function usePlannedTemperature(values: TemperatureFormValues): AttackTemperature {
  return planTemperature(values, values.storedAttack, {
    nowMs: useNow().epochMs,
    isCaptureEnabled: useIsCaptureEnabled(),
  });
}
