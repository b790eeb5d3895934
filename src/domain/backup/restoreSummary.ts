import type { DayRange } from '../time/calendar';
import { getLocalDay } from '../time/zonedTime';
import type { BackupDiary } from './backupDiary';
import type { MergePlan } from './mergePlan';

/** What a backup holds, whatever the phone already has. */
export interface BackupContents {
  exportedAtMs: number;
  /** The days of its attacks and check-ins. Null when it has neither. */
  range: DayRange | null;
  attackCount: number;
  photoCount: number;
  checkInCount: number;
}

/** What a restore will change, or has changed. */
export interface RestoreSummary {
  addedAttackCount: number;
  updatedAttackCount: number;
  addedPhotoCount: number;
  changedCheckInCount: number;
  changedMedicationCount: number;
  changedTriggerCount: number;
  appliesSettings: boolean;
  missingPhotoCount: number;
  damagedPhotoCount: number;
  skippedPhotoCount: number;
}

export function summarizeContents(diary: BackupDiary, photoCount: number): BackupContents {
  const days = [
    ...diary.attacks.map((attack) => getLocalDay(attack.startedAt)),
    ...diary.checkIns.map((checkIn) => checkIn.day),
  ];
  const range = {
    startDay: days.reduce((firstDay, day) => Math.min(firstDay, day), Infinity),
    endDay: days.reduce((lastDay, day) => Math.max(lastDay, day), -Infinity),
  };
  return {
    exportedAtMs: diary.exportedAtMs,
    range: days.length === 0 ? null : range,
    attackCount: diary.attacks.length,
    photoCount,
    checkInCount: diary.checkIns.length,
  };
}

export function summarizePlan(
  plan: MergePlan,
  damagedPhotoIds: ReadonlySet<string>,
): RestoreSummary {
  const damagedPhotos = plan.unavailablePhotos.filter((photo) => damagedPhotoIds.has(photo.id));
  return {
    addedAttackCount: plan.addedAttacks.length,
    updatedAttackCount: plan.updatedAttacks.length,
    addedPhotoCount: plan.addedPhotos.length,
    changedCheckInCount: plan.checkIns.length,
    changedMedicationCount: plan.medications.length,
    changedTriggerCount: plan.triggers.length,
    appliesSettings: plan.settings !== null,
    missingPhotoCount: plan.unavailablePhotos.length - damagedPhotos.length,
    damagedPhotoCount: damagedPhotos.length,
    skippedPhotoCount: plan.skippedPhotos.length,
  };
}
