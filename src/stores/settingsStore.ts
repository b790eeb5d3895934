import { createStore, type StoreApi } from 'zustand';

import { getSettings } from '../data/settings';
import type { Settings } from '../domain/settings';
import type { Services } from '../services/dependencies';

export type SettingsStore = StoreApi<Settings>;

/** The store mirrors the settings row, which a restore and "Delete all data" also write. */
export async function createSettingsStore({
  database,
  logError,
}: Pick<Services, 'database' | 'logError'>): Promise<SettingsStore> {
  const initialSettings = await database.read(getSettings);
  const store = createStore<Settings>(() => initialSettings);
  database.subscribe(() => {
    database.read(getSettings).then((settings) => store.setState(settings), logError);
  });
  return store;
}
