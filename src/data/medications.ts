import type { Medication } from '../domain/medication';
import type { Sql } from './database';
import { insertRows } from './statements';

interface MedicationRow {
  id: string;
  name: string;
  dose: string;
  active: number;
  start_day: number | null;
  stop_day: number | null;
  updated_at_ms: number;
}

/** Includes archived medications. */
export async function listMedications(sql: Sql): Promise<Medication[]> {
  const rows = await sql.select<MedicationRow>(
    'SELECT * FROM medications ORDER BY name COLLATE NOCASE, dose, id',
  );
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    dose: row.dose,
    active: row.active === 1,
    startDay: row.start_day,
    stopDay: row.stop_day,
    updatedAtMs: row.updated_at_ms,
  }));
}

export async function upsertMedications(
  sql: Sql,
  medications: readonly Medication[],
): Promise<void> {
  const rows = medications.map((medication): MedicationRow => ({
    id: medication.id,
    name: medication.name,
    dose: medication.dose,
    active: Number(medication.active),
    start_day: medication.startDay,
    stop_day: medication.stopDay,
    updated_at_ms: medication.updatedAtMs,
  }));
  await insertRows(sql, 'medications', rows, 'id');
}
