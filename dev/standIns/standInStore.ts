import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { Unsubscribe } from '../../src/services/ports/device';
import { DEFAULT_STAND_IN_STATES, STAND_IN_STORAGE_KEY, type StandInStates } from './standInStates';

export const standInStore = createStore<StandInStates>(() => DEFAULT_STAND_IN_STATES);

/** Loads the states of the previous launch, and saves each later change. */
export async function restoreStandInStates(): Promise<void> {
  const json = await AsyncStorage.getItem(STAND_IN_STORAGE_KEY);
  if (json !== null) standInStore.setState(JSON.parse(json) as Partial<StandInStates>);
  standInStore.subscribe((states) => {
    AsyncStorage.setItem(STAND_IN_STORAGE_KEY, JSON.stringify(states)).catch(console.error);
  });
}

export function subscribeToStandIn<Name extends keyof StandInStates>(
  name: Name,
  listener: (value: StandInStates[Name]) => void,
): Unsubscribe {
  return standInStore.subscribe((states, previousStates) => {
    if (states[name] !== previousStates[name]) listener(states[name]);
  });
}

export function waitWhileStalled(name: 'database' | 'printer'): Promise<void> {
  if (standInStore.getState()[name] !== 'stalled') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = subscribeToStandIn(name, () => {
      unsubscribe();
      resolve();
    });
  });
}
