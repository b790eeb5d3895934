import type { EpochDay } from '../domain/time/calendar';
import type { ZonedTime } from '../domain/time/zonedTime';
import { defineStateEntry } from './appState';

/** When the newest backup was made. The app cannot tell whether the user then saved it. */
export const lastBackupTimeState = defineStateEntry<ZonedTime>('last_backup_time');

export const backupReminderDismissedDayState = defineStateEntry<EpochDay>(
  'backup_reminder_dismissed_day',
);
