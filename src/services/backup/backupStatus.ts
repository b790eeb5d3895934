import { countAttacks, findFirstEntryDay } from '../../data/attackQueries';
import {
  backupReminderDismissedDayState,
  countCheckIns,
  countPhotos,
  findFirstEntryDayAfter,
  lastBackupTimeState,
} from '../../data/backupQueries';
import type { Sql } from '../../data/database';
import { ALL_DAYS } from '../../domain/backup/backupDiary';
import { isBackupReminderDue } from '../../domain/backup/reminder';
import type { EpochDay } from '../../domain/time/calendar';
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
    photoCount: await countPhotos(sql),
    checkInCount: await countCheckIns(sql),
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
