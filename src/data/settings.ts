import type { Appearance, ConditionType, Settings } from '../domain/settings';
import type { TemperatureUnit } from '../domain/temperature';
import type { Weekday } from '../domain/time/calendar';
import type { Sql } from './database';
import { insertRows, selectValue } from './statements';

interface SettingsRow {
  id: 1;
  unit: TemperatureUnit;
  week_start: Weekday;
  location_on: number;
  condition_type: ConditionType | null;
  analytics_on: number;
  disclaimer_accepted: number;
  appearance: Appearance;
  daily_score_on: number;
  reminder_on: number;
  reminder_minute_of_day: number;
  app_lock_on: number;
}

export async function hasSettings(sql: Sql): Promise<boolean> {
  return (await selectValue(sql, 'SELECT id FROM settings')) !== null;
}

export async function getSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.select<SettingsRow>('SELECT * FROM settings');
  if (!row) throw new Error('settings table must have 1 row, received 0');
  return {
    unit: row.unit,
    weekStart: row.week_start,
    locationOn: row.location_on === 1,
    conditionType: row.condition_type,
    analyticsOn: row.analytics_on === 1,
    disclaimerAccepted: row.disclaimer_accepted === 1,
    appearance: row.appearance,
    dailyScoreOn: row.daily_score_on === 1,
    reminderOn: row.reminder_on === 1,
    reminderMinuteOfDay: row.reminder_minute_of_day,
    appLockOn: row.app_lock_on === 1,
  };
}

export async function upsertSettings(sql: Sql, settings: Settings): Promise<void> {
  const row: SettingsRow = {
    id: 1,
    unit: settings.unit,
    week_start: settings.weekStart,
    location_on: Number(settings.locationOn),
    condition_type: settings.conditionType,
    analytics_on: Number(settings.analyticsOn),
    disclaimer_accepted: Number(settings.disclaimerAccepted),
    appearance: settings.appearance,
    daily_score_on: Number(settings.dailyScoreOn),
    reminder_on: Number(settings.reminderOn),
    reminder_minute_of_day: settings.reminderMinuteOfDay,
    app_lock_on: Number(settings.appLockOn),
  };
  await insertRows(sql, 'settings', [row], 'id');
}

export async function updateSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  await upsertSettings(sql, { ...(await getSettings(sql)), ...changes });
}
