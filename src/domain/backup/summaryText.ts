import { MAX_PHOTO_COUNT } from '../attack';
import { formatCount } from '../text';
import type { RestoreSummary } from './restoreSummary';

/** Returns one phrase for each kind of change, and none when the diary has it all already. */
export function listRestoreChanges(summary: RestoreSummary): string[] {
  const countedChanges: [number, string][] = [
    [summary.addedAttackCount, 'new attack'],
    [summary.updatedAttackCount, 'updated attack'],
    [summary.addedPhotoCount, 'photo'],
    [summary.changedCheckInCount, 'daily score'],
    [summary.changedMedicationCount, 'medication'],
    [summary.changedTriggerCount, 'trigger'],
  ];
  const changes = countedChanges
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  return summary.appliesSettings ? [...changes, 'Your settings'] : changes;
}

/** Returns one sentence for each cause of an omitted photo. */
export function listPhotoProblems(summary: RestoreSummary): string[] {
  const causes: [number, string][] = [
    [summary.missingPhotoCount, 'missing from this file'],
    [summary.damagedPhotoCount, 'damaged'],
    [
      summary.skippedPhotoCount,
      `already on another attack, or over the limit of ${MAX_PHOTO_COUNT} for one attack`,
    ],
  ];
  return causes
    .filter(([count]) => count > 0)
    .map(([count, cause]) => `${formatCount(count, 'photo is', 'photos are')} ${cause}.`);
}
