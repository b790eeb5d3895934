import { createStore, type StoreApi } from 'zustand';

import type { DeviceLocale } from '../domain/settings';
import { createDateFormatter, type DateFormatter } from '../domain/time/dateFormatter';
import type { ZonedTime } from '../domain/time/zonedTime';
import { getCurrentTime } from '../services/currentTime';
import type { Services } from '../services/dependencies';
import { subscribeToForeground } from '../services/lifecycle';
import type { Unsubscribe } from '../services/ports/device';

const REFRESH_INTERVAL_MS = 15_000;

type EnvironmentServices = Pick<Services, 'clock' | 'getLocale' | 'lifecycle'>;

/** What the device can change while the app runs. */
export interface Environment {
  now: ZonedTime;
  locale: DeviceLocale;
  dateFormatter: DateFormatter;
}

export type EnvironmentStore = StoreApi<Environment>;

function readEnvironment(services: EnvironmentServices, previous?: Environment): Environment {
  const now = getCurrentTime(services.clock);
  const locale = services.getLocale();
  // An unchanged formatter keeps its identity, so that a refresh re-renders no list row.
  return previous && JSON.stringify(previous.locale) === JSON.stringify(locale)
    ? { ...previous, now }
    : { now, locale, dateFormatter: createDateFormatter(locale) };
}

export function createEnvironmentStore(services: EnvironmentServices): EnvironmentStore {
  return createStore(() => readEnvironment(services));
}

/** Refreshes `store` periodically and on each return to the foreground. */
export function startEnvironmentRefresh(
  store: EnvironmentStore,
  services: EnvironmentServices,
): Unsubscribe {
  const refreshStore = (): void =>
    store.setState((previous) => readEnvironment(services, previous));
  const timer = setInterval(refreshStore, REFRESH_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(services.lifecycle, refreshStore);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
