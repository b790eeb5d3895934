import { useEffect } from 'react';

import { startReminderSync } from '../services/reminders/startReminderSync';
import { startCaptureWorker } from '../services/temperature/startCaptureWorker';
import { startWatchSync } from '../services/watch/startWatchSync';
import { startEnvironmentRefresh } from '../stores/environmentStore';
import { useRuntime } from './useServices';
import { useSetting } from './useSettings';

/** Runs the workers that are independent of any screen, for the lifetime of the app. */
export function useBackgroundWork(): void {
  const { services, environmentStore } = useRuntime();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');

  useEffect(
    () => startEnvironmentRefresh(environmentStore, services),
    [environmentStore, services],
  );
  useEffect(() => startCaptureWorker(services), [services]);
  useEffect(() => startWatchSync(services), [services]);
  useEffect(() => startReminderSync(services), [services]);
  useEffect(() => {
    services.disclaimerCache.setAccepted(isDisclaimerAccepted).catch(services.logError);
  }, [isDisclaimerAccepted, services]);
}
