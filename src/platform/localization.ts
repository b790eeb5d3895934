import { getCalendars, getLocales, Weekday as ExpoWeekday } from 'expo-localization';

import type { DeviceLocale } from '../domain/settings';
import type { Weekday } from '../domain/time/calendar';
import type { Clock } from '../services/ports/device';

export const clock: Clock = {
  getNowMs: () => Date.now(),
  // Date under Hermes can keep the previous time zone until the app restarts.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export function getLocale(): DeviceLocale {
  const [{ languageTag, regionCode, temperatureUnit }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    regionCode,
    uses24HourClock: uses24hourClock ?? true,
    temperatureUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    firstWeekday: ((firstWeekday ?? ExpoWeekday.MONDAY) - ExpoWeekday.SUNDAY) as Weekday,
  };
}
