import type { EpochDay } from '../time/calendar';

const REMINDER_INTERVAL_DAYS = 30;

export interface BackupReminderInput {
  today: EpochDay;
  /** The day of the oldest entry that no backup holds. */
  firstUncoveredDay: EpochDay | null;
  dismissedDay: EpochDay | null;
}

export function isBackupReminderDue(input: BackupReminderInput): boolean {
  const hasIntervalPassed = (day: EpochDay): boolean => input.today - day >= REMINDER_INTERVAL_DAYS;
  return (
    input.firstUncoveredDay !== null &&
    hasIntervalPassed(input.firstUncoveredDay) &&
    (input.dismissedDay === null || hasIntervalPassed(input.dismissedDay))
  );
}
