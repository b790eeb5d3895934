import type { AttackTemperature } from '../../domain/temperature';

export function TemperatureChip(_props: { temperature: AttackTemperature }): null {
  return null;
}
