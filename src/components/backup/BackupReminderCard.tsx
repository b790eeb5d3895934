export function BackupReminderCard(): null {
  return null;
}
