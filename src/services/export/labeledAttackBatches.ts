import type { DatabaseReader, Sql } from '../../data/database';
import { listMedications } from '../../data/medications';
import { listTriggers } from '../../data/triggers';
import type { Attack } from '../../domain/attack';
import { formatMedication } from '../../domain/medication';
import type { LabeledAttack } from '../../domain/reports/labeledAttack';
import type { DayRange } from '../../domain/time/calendar';
import { visitAttackBatches } from '../attackBatches';

async function labelAttacks(sql: Sql, attacks: readonly Attack[]): Promise<LabeledAttack[]> {
  const triggers = await listTriggers(sql);
  const medications = await listMedications(sql);
  const triggerLabels = new Map(triggers.map((trigger) => [trigger.id, trigger.label]));
  const medicationLabels = new Map(
    medications.map((medication) => [medication.id, formatMedication(medication)]),
  );
  return attacks.map((attack) => ({
    ...attack,
    triggerLabels: attack.triggerIds.flatMap((id) => triggerLabels.get(id) ?? []),
    medicationLabels: attack.medicationIds.flatMap((id) => medicationLabels.get(id) ?? []),
  }));
}

/** Labels are read after each batch, because the user can add a trigger during a long export. */
export function visitLabeledAttackBatches(
  database: DatabaseReader,
  range: DayRange,
  visitBatch: (attacks: LabeledAttack[]) => Promise<void> | void,
): Promise<void> {
  return visitAttackBatches(database, range, async (attacks) =>
    visitBatch(await database.read((sql) => labelAttacks(sql, attacks))),
  );
}
