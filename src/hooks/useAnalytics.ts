import { useCallback } from 'react';

import type { AnalyticsEvent } from '../domain/analyticsEvents';
import { useRuntime } from './useServices';

export function useTrackEvent(): (name: AnalyticsEvent) => void {
  const { services, settingsStore } = useRuntime();
  return useCallback(
    (name) => {
      if (settingsStore.getState().analyticsOn) services.analytics.track(name);
    },
    [services, settingsStore],
  );
}
