import type { Attack } from '../../domain/attack';
import { planTemperature } from '../../domain/capture/capturePlan';
import type { AttackTemperature } from '../../domain/temperature';
import type { ZonedTime } from '../../domain/time/zonedTime';
import { useNow } from '../useEnvironment';
import { useIsCaptureEnabled } from './useCaptureAvailability';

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
