import { findAttack } from '../../data/attackQueries';
import type { Sql } from '../../data/database';
import { listMedications } from '../../data/medications';
import { listTriggers } from '../../data/triggers';
import type { Attack } from '../../domain/attack';
import type { Medication } from '../../domain/medication';
import type { Trigger } from '../../domain/trigger';

export interface AttackDetail {
  attack: Attack;
  /** Those of the attack, archived or not. */
  triggers: Trigger[];
  medications: Medication[];
}

export async function loadAttackDetail(sql: Sql, attackId: string): Promise<AttackDetail | null> {
  const attack = await findAttack(sql, attackId);
  if (!attack) return null;
  return {
    attack,
    triggers: (await listTriggers(sql)).filter(({ id }) => attack.triggerIds.includes(id)),
    medications: (await listMedications(sql)).filter(({ id }) => attack.medicationIds.includes(id)),
  };
}
