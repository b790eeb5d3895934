import type { TemperatureSource } from '../src/services/ports/temperature';

export interface FakeTemperatureBehavior {
  reply: 'fixed' | 'offline' | 'refused';
  /** The value of a `fixed` reply. */
  tempC: number;
  delayMs: number;
}

/** `getBehavior` is read at each request. Omitted fields give an immediate reply of 3 °C. */
export function createFakeTemperatureSource(
  getBehavior: () => Partial<FakeTemperatureBehavior> = () => ({}),
): TemperatureSource {
  return {
    async getHourlyTemp() {
      const { reply = 'fixed', tempC = 3, delayMs = 0 } = getBehavior();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      return reply === 'fixed' ? { tempC } : { error: reply };
    },
  };
}
