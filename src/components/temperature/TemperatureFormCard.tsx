import type { Attack } from '../../domain/attack';
import type { ZonedTime } from '../../domain/time/zonedTime';

export function TemperatureFormCard(_props: {
  startedAt: ZonedTime;
  storedAttack: Attack | null;
  manualTempC: number | null;
  onChange: (manualTempC: number | null) => void;
}): null {
  return null;
}
