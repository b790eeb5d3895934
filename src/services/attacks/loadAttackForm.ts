import { findAttack } from '../../data/attackQueries';
import type { Sql } from '../../data/database';
import { findLatestCompleteAttack } from '../../data/diaryQueries';
import { listDrafts } from '../../data/drafts';
import { listMedications } from '../../data/medications';
import { listTriggers } from '../../data/triggers';
import type { Attack, AttackFields } from '../../domain/attack';
import type { Draft } from '../../domain/logging/draft';
import type { Medication } from '../../domain/medication';
import type { Trigger } from '../../domain/trigger';

export interface AttackFormData {
  /** Null for a new attack. */
  storedAttack: Attack | null;
  storedDraft: Draft | null;
  /** The source of "Same as last time". Null for an edit. */
  previousAttack: AttackFields | null;
  triggers: Trigger[];
  medications: Medication[];
}

/** `attackId` is undefined for a new attack. Returns null when the attack to edit is missing. */
export async function loadAttackForm(
  sql: Sql,
  attackId: string | undefined,
): Promise<AttackFormData | null> {
  const isNew = attackId === undefined;
  const storedAttack = isNew ? null : await findAttack(sql, attackId);
  if (!isNew && !storedAttack) return null;
  const drafts = await listDrafts(sql);
  return {
    storedAttack,
    storedDraft:
      drafts.find((draft) => (isNew ? draft.isNew : draft.attackId === attackId)) ?? null,
    previousAttack: isNew ? await findLatestCompleteAttack(sql) : null,
    triggers: await listTriggers(sql),
    medications: await listMedications(sql),
  };
}
