import type { Attack } from '../attack';
import type { CheckIn } from '../checkIn';
import type { Medication } from '../medication';
import type { Settings } from '../settings';
import type { Trigger } from '../trigger';

export const BACKUP_FORMAT = 'mitten-diary';
export const BACKUP_VERSION = 1;

export const DIARY_ENTRY_NAME = 'diary.json';
export const CSV_ENTRY_NAME = 'attacks.csv';

/** The app lock, the reminder switch and the disclaimer are bound to one device. */
export type PortableSettings = Omit<Settings, 'appLockOn' | 'reminderOn' | 'disclaimerAccepted'>;

/** The validated content of diary.json. A photo's filePath is relative to that file. */
export interface BackupDiary {
  exportedAtMs: number;
  settings: Partial<PortableSettings>;
  triggers: Trigger[];
  medications: Medication[];
  checkIns: CheckIn[];
  attacks: Attack[];
}
