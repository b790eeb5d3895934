import type { Attack } from '../../domain/attack';

export function TemperatureDetailCard(_props: { attack: Attack }): null {
  return null;
}
