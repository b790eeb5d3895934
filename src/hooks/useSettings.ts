import { useCallback } from 'react';
import { useStore } from 'zustand';

import { updateSettings } from '../data/settings';
import type { Settings } from '../domain/settings';
import { useRuntime, useServices } from './useServices';
import { useErrorToast } from './useToast';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, (settings) => settings[key]);
}

/** The returned function shows a toast when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { database } = useServices();
  const showErrorToast = useErrorToast();
  return useCallback(
    (changes) => {
      database
        .write((sql) => updateSettings(sql, changes))
        .catch((error: unknown) => showErrorToast(error, "Couldn't save that setting."));
    },
    [database, showErrorToast],
  );
}
