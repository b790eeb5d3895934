import { findAttack } from '../../data/attackQueries';
import { upsertAttacks } from '../../data/attackWrites';
import { deleteDraft } from '../../data/drafts';
import { type Attack, createBlankAttack } from '../../domain/attack';
import { type CaptureContext, planTemperature } from '../../domain/capture/capturePlan';
import { type Draft, rebaseDraft } from '../../domain/logging/draft';
import { hasSpecificZone, normalizeZones } from '../../domain/zones';
import type { Services } from '../dependencies';
import { discardFiles, type StoredFileServices } from '../storedFiles';
import { getCaptureContext } from '../temperature/captureContext';
import { getPhotoPaths } from './drafts';

export type SaveServices = StoredFileServices & Pick<Services, 'clock' | 'temperatureSource'>;

/** `deleted` means that the edited attack no longer exists, and that nothing was written. */
export type SaveOutcome = 'saved' | 'deleted';

function applyDraft(draft: Draft, storedAttack: Attack | null, context: CaptureContext): Attack {
  const { answers } = storedAttack ? rebaseDraft(draft, storedAttack) : draft;
  const { manualTempC, ...fields } = answers;
  const attack = storedAttack ?? createBlankAttack(draft.attackId, fields.startedAt, context.nowMs);
  return {
    ...attack,
    ...fields,
    zones: normalizeZones(fields.zones),
    incomplete: attack.incomplete && !hasSpecificZone(fields.zones),
    temperature: planTemperature({ ...fields, manualTempC }, storedAttack, context),
    watchRevision: null,
    updatedAtMs: context.nowMs,
  };
}

/**
 * Writes a draft that has passed `validateDraft`, and deletes the stored draft in the same
 * transaction. An edit changes only the fields that the user changed.
 */
export async function saveAttack(services: SaveServices, draft: Draft): Promise<SaveOutcome> {
  const storedAttack = await services.database.write(async (sql) => {
    await deleteDraft(sql, draft.attackId);
    const attack = await findAttack(sql, draft.attackId);
    if (attack || draft.isNew) {
      await upsertAttacks(sql, [applyDraft(draft, attack, await getCaptureContext(services, sql))]);
    }
    return attack;
  });
  // Of these, discardFiles deletes only the ones that the write left without a row.
  const previousPaths = storedAttack?.photos.map((photo) => photo.filePath) ?? [];
  await discardFiles(services, [...previousPaths, ...getPhotoPaths(draft)]);
  return storedAttack || draft.isNew ? 'saved' : 'deleted';
}
