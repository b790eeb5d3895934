import { findFirstEntryDay, listAttacksById } from '../../data/attackQueries';
import { listCheckIns } from '../../data/checkIns';
import type { Sql } from '../../data/database';
import { listMedications } from '../../data/medications';
import { listPhotoIds } from '../../data/photoQueries';
import { listTriggers } from '../../data/triggers';
import type { Attack } from '../../domain/attack';
import type { BackupDiary } from '../../domain/backup/backupDiary';
import type { StoredDiary } from '../../domain/backup/mergePlan';
import { ALL_DAYS } from '../../domain/time/calendar';
import { visitBatches } from '../scheduling';

/** Loads the rows that a merge of `backup` is compared with. */
export async function loadStoredDiary(sql: Sql, backup: BackupDiary): Promise<StoredDiary> {
  const attacksById = new Map<string, Attack>();
  const attackIds = backup.attacks.map((attack) => attack.id);
  await visitBatches(attackIds, async (batch) => {
    for (const attack of await listAttacksById(sql, batch)) attacksById.set(attack.id, attack);
  });
  return {
    isEmpty: (await findFirstEntryDay(sql)) === null,
    triggers: await listTriggers(sql),
    medications: await listMedications(sql),
    checkIns: await listCheckIns(sql, ALL_DAYS),
    attacksById,
    photoIds: new Set(await listPhotoIds(sql)),
  };
}
