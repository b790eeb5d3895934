import { upsertAttackFields } from '../../data/attackWrites';
import { findQuickLog, quickLogState } from '../../data/quickLog';
import type { AttackFields } from '../../domain/attack';
import { createIncompleteAttack } from '../../domain/incompleteAttack';
import { isDuplicateTap, type QuickLog } from '../../domain/quickLog';
import { deleteAttack } from '../attacks/deleteAttack';
import { getCurrentTime } from '../currentTime';
import type { Services } from '../dependencies';
import type { StoredFileServices } from '../storedFiles';
import { getCaptureContext } from '../temperature/captureContext';

export interface RecordedAttack {
  isDuplicate: false;
  attack: AttackFields;
  /** The quick log that this one replaced, which an undo restores. */
  previousQuickLog: QuickLog | null;
}

export type AttackNowResult = RecordedAttack | { isDuplicate: true; attack: AttackFields };

/** Saves an incomplete attack and starts its timer. A duplicate tap returns the earlier attack. */
export function recordAttackNow(
  services: Pick<Services, 'database' | 'clock' | 'createId' | 'temperatureSource'>,
): Promise<AttackNowResult> {
  const startedAt = getCurrentTime(services.clock);
  return services.database.write(async (sql): Promise<AttackNowResult> => {
    const previous = await findQuickLog(sql);
    if (previous && isDuplicateTap(previous.attack, startedAt.epochMs)) {
      return { isDuplicate: true, attack: previous.attack };
    }
    const context = await getCaptureContext(services, sql);
    const attack = createIncompleteAttack(services.createId(), startedAt, context);
    await upsertAttackFields(sql, [attack]);
    await quickLogState.setValue(sql, { attackId: attack.id, endedAt: null, isDismissed: false });
    return { isDuplicate: false, attack, previousQuickLog: previous?.quickLog ?? null };
  });
}

export async function undoAttackNow(
  services: StoredFileServices,
  { attack, previousQuickLog }: RecordedAttack,
): Promise<void> {
  await deleteAttack(services, attack.id);
  if (previousQuickLog === null) return;
  await services.database.write((sql) => quickLogState.setValue(sql, previousQuickLog));
}
