import { countAttacks, findFirstEntryDay, findFirstEntryDayAfter } from '../../data/attackQueries';
import { backupReminderDismissedDayState, lastBackupTimeState } from '../../data/backupState';
import { countCheckIns } from '../../data/checkIns';
import type { Sql } from '../../data/database';
import { countPhotos } from '../../data/photoQueries';
import { isBackupReminderDue } from '../../domain/backup/reminder';
import { ALL_DAYS, type EpochDay } from '../../domain/time/calendar';
import type { ZonedTime } from '../../domain/time/zonedTime';
import { getToday } from '../currentTime';
import type { Services } from '../dependencies';

export interface BackupStatus {
  lastBackupTime: ZonedTime | null;
  attackCount: number;
  photoCount: number;
  checkInCount: number;
}

export async function loadBackupStatus(sql: Sql): Promise<BackupStatus> {
  return {
    lastBackupTime: await lastBackupTimeState.getValue(sql),
    attackCount: await countAttacks(sql, ALL_DAYS),
    photoCount: await countPhotos(sql, ALL_DAYS),
    checkInCount: await countCheckIns(sql, ALL_DAYS),
  };
}

/** Returns null unless the reminder is due. The Diary runs it after each write, so it counts nothing. */
export async function loadBackupReminder(
  sql: Sql,
  today: EpochDay,
): Promise<Pick<BackupStatus, 'lastBackupTime'> | null> {
  const lastBackupTime = await lastBackupTimeState.getValue(sql);
  const isDue = isBackupReminderDue({
    today,
    firstUncoveredDay: lastBackupTime
      ? await findFirstEntryDayAfter(sql, lastBackupTime)
      : await findFirstEntryDay(sql),
    dismissedDay: await backupReminderDismissedDayState.getValue(sql),
  });
  return isDue ? { lastBackupTime } : null;
}

export function dismissBackupReminder({
  database,
  clock,
}: Pick<Services, 'database' | 'clock'>): Promise<void> {
  return database.write((sql) => backupReminderDismissedDayState.setValue(sql, getToday(clock)));
}
