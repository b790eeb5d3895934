import { type Attack, MAX_PHOTO_COUNT, type Photo } from '../attack';
import type { CheckIn } from '../checkIn';
import type { Medication } from '../medication';
import { getTriggerKey, type Trigger } from '../trigger';
import type { BackupDiary, PortableSettings } from './backupDiary';

export interface StoredDiary {
  /** True when there is no attack and no check-in. */
  isEmpty: boolean;
  triggers: Trigger[];
  medications: Medication[];
  checkIns: CheckIn[];
  /** Only the attacks whose id is also in the backup. */
  attacksById: ReadonlyMap<string, Attack>;
  photoIds: ReadonlySet<string>;
}

interface PhotoChanges {
  addedPhotos: Photo[];
  /** Photos that the merge would add, had the backup a readable file for them. */
  unavailablePhotos: Photo[];
  /** Photos whose attack is full, or whose id belongs to another attack. */
  skippedPhotos: Photo[];
}

interface AttackChanges extends PhotoChanges {
  addedAttacks: Attack[];
  updatedAttacks: Attack[];
}

/** The rows to write. Applying a plan leaves nothing for a second plan to write. */
export interface MergePlan extends AttackChanges {
  settings: Partial<PortableSettings> | null;
  triggers: Trigger[];
  medications: Medication[];
  checkIns: CheckIn[];
}

/** Keyed by photo id. The merged attacks take their filePath from here. */
export type AvailablePhotos = ReadonlyMap<string, Photo>;

function selectNewerItems<Item extends { updatedAtMs: number }>(
  backupItems: readonly Item[],
  storedItems: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  const storedTimes = new Map(storedItems.map((item) => [getKey(item), item.updatedAtMs]));
  return backupItems.filter(
    (item) => item.updatedAtMs > (storedTimes.get(getKey(item)) ?? -Infinity),
  );
}

/** Triggers have no updatedAt, so a stored one stays as it is, unless the diary is empty. */
function mergeTriggers(
  backupTriggers: readonly Trigger[],
  stored: StoredDiary,
): { changedTriggers: Trigger[]; storedIds: Map<string, string> } {
  const triggersById = new Map(stored.triggers.map((trigger) => [trigger.id, trigger]));
  const triggersByKey = new Map(
    stored.triggers.map((trigger) => [getTriggerKey(trigger.label), trigger]),
  );
  const changedTriggers: Trigger[] = [];
  const storedIds = new Map<string, string>();

  for (const trigger of backupTriggers) {
    const key = getTriggerKey(trigger.label);
    const match = triggersById.get(trigger.id) ?? triggersByKey.get(key);
    storedIds.set(trigger.id, (match ?? trigger).id);
    if (match === undefined) {
      triggersByKey.set(key, trigger);
      changedTriggers.push(trigger);
    } else if (stored.isEmpty && match.archived !== trigger.archived) {
      changedTriggers.push({ ...match, archived: trigger.archived });
    }
  }
  return { changedTriggers, storedIds };
}

/** Keeps every stored photo, and fills the remaining positions from the backup, in its order. */
function mergePhotos(
  backupPhotos: readonly Photo[],
  storedPhotos: readonly Photo[],
  diary: { photoIds: ReadonlySet<string>; availablePhotos: AvailablePhotos },
): PhotoChanges & { photos: Photo[] } {
  const photos: Photo[] = [];
  const changes: PhotoChanges = { addedPhotos: [], unavailablePhotos: [], skippedPhotos: [] };

  for (const photo of backupPhotos) {
    const storedPhoto = storedPhotos.find(({ id }) => id === photo.id);
    const availablePhoto = diary.availablePhotos.get(photo.id);
    const isAttackFull = storedPhotos.length + changes.addedPhotos.length >= MAX_PHOTO_COUNT;
    if (storedPhoto) {
      photos.push(storedPhoto);
    } else if (isAttackFull || diary.photoIds.has(photo.id)) {
      changes.skippedPhotos.push(photo);
    } else if (availablePhoto) {
      photos.push(availablePhoto);
      changes.addedPhotos.push(availablePhoto);
    } else {
      changes.unavailablePhotos.push(photo);
    }
  }
  photos.push(...storedPhotos.filter((photo) => !photos.includes(photo)));
  return { ...changes, photos };
}

function mergeAttacks(
  backupAttacks: readonly Attack[],
  stored: StoredDiary,
  availablePhotos: AvailablePhotos,
  storedTriggerIds: ReadonlyMap<string, string>,
): AttackChanges {
  const changes: AttackChanges = {
    addedAttacks: [],
    updatedAttacks: [],
    addedPhotos: [],
    unavailablePhotos: [],
    skippedPhotos: [],
  };

  for (const attack of backupAttacks) {
    const storedAttack = stored.attacksById.get(attack.id);
    if (storedAttack && storedAttack.updatedAtMs > attack.updatedAtMs) continue;

    const { photos, addedPhotos, unavailablePhotos, skippedPhotos } = mergePhotos(
      attack.photos,
      storedAttack?.photos ?? [],
      { photoIds: stored.photoIds, availablePhotos },
    );
    changes.addedPhotos.push(...addedPhotos);
    changes.unavailablePhotos.push(...unavailablePhotos);
    changes.skippedPhotos.push(...skippedPhotos);

    const triggerIds = [...new Set(attack.triggerIds.map((id) => storedTriggerIds.get(id) ?? id))];
    if (!storedAttack) {
      changes.addedAttacks.push({ ...attack, triggerIds, photos });
    } else if (attack.updatedAtMs > storedAttack.updatedAtMs) {
      changes.updatedAttacks.push({ ...attack, triggerIds, photos });
    } else if (addedPhotos.length > 0) {
      // The same version was restored before, from a file that lacked these photos.
      changes.updatedAttacks.push({ ...storedAttack, photos });
    }
  }
  return changes;
}

export function planMerge(
  backup: BackupDiary,
  stored: StoredDiary,
  availablePhotos: AvailablePhotos,
): MergePlan {
  const { changedTriggers, storedIds } = mergeTriggers(backup.triggers, stored);
  return {
    settings: stored.isEmpty ? backup.settings : null,
    triggers: changedTriggers,
    medications: selectNewerItems(backup.medications, stored.medications, ({ id }) => id),
    checkIns: selectNewerItems(backup.checkIns, stored.checkIns, ({ day }) => day),
    ...mergeAttacks(backup.attacks, stored, availablePhotos, storedIds),
  };
}
