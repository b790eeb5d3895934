import type { AppDependencies } from '../../src/services/dependencies';
import { createFakeTemperatureSource, type FakeTemperatureBehavior } from '../fakeTemperature';
import { openFaultyConnection } from './faultyConnection';
import { standInStore } from './standInStore';

function getTemperatureBehavior(): FakeTemperatureBehavior {
  const { temperatureSource, isOnline, tempC, temperatureDelayMs } = standInStore.getState();
  const onlineReply = temperatureSource === 'none' ? 'refused' : temperatureSource;
  return { reply: isOnline ? onlineReply : 'offline', tempC, delayMs: temperatureDelayMs };
}

/** Adds the stand-ins that a phone and the browser share: temperature and database faults. */
export function applyStandIns(dependencies: AppDependencies): AppDependencies {
  return {
    ...dependencies,
    openConnection: () => openFaultyConnection(dependencies.openConnection),
    temperatureSource:
      standInStore.getState().temperatureSource === 'none'
        ? null
        : createFakeTemperatureSource(getTemperatureBehavior),
  };
}
