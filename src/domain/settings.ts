import type { TemperatureUnit } from './temperature';
import type { Weekday } from './time/calendar';

export const CONDITION_TYPES = ['primary', 'secondary', 'unsure'] as const;
export type ConditionType = (typeof CONDITION_TYPES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  unit: TemperatureUnit;
  weekStart: Weekday;
  locationOn: boolean;
  conditionType: ConditionType | null;
  analyticsOn: boolean;
  disclaimerAccepted: boolean;
  appearance: Appearance;
  dailyScoreOn: boolean;
  reminderOn: boolean;
  reminderMinuteOfDay: number;
  appLockOn: boolean;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  uses24HourClock: boolean;
  temperatureUnit: TemperatureUnit;
  firstWeekday: Weekday;
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    unit: locale.temperatureUnit,
    weekStart: locale.firstWeekday,
    locationOn: true,
    conditionType: null,
    analyticsOn: true,
    disclaimerAccepted: false,
    appearance: 'system',
    dailyScoreOn: true,
    reminderOn: false,
    reminderMinuteOfDay: 20 * 60,
    appLockOn: false,
  };
}
