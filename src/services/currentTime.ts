import type { EpochDay } from '../domain/time/calendar';
import { createZonedTime } from '../domain/time/timeZone';
import { getLocalDay, type ZonedTime } from '../domain/time/zonedTime';
import type { Clock } from './ports/device';

export function getCurrentTime(clock: Clock): ZonedTime {
  return createZonedTime(clock.getNowMs(), clock.getTimeZone());
}

export function getToday(clock: Clock): EpochDay {
  return getLocalDay(getCurrentTime(clock));
}
