import { useStore } from 'zustand';

import type { EpochDay } from '../domain/time/calendar';
import type { DateFormatter } from '../domain/time/dateFormatter';
import { getLocalDay, type ZonedTime } from '../domain/time/zonedTime';
import { useRuntime } from './useServices';

/** For display only: it lags by up to 15 s. Stored times come from `services.clock`. */
export function useNow(): ZonedTime {
  return useStore(useRuntime().environmentStore, (environment) => environment.now);
}

export function useToday(): EpochDay {
  return useStore(useRuntime().environmentStore, (environment) => getLocalDay(environment.now));
}

export function useDateFormatter(): DateFormatter {
  return useStore(useRuntime().environmentStore, (environment) => environment.dateFormatter);
}
