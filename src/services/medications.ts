import { upsertMedications } from '../data/medications';
import { type Medication, type MedicationInput, medicationInputSchema } from '../domain/medication';
import type { Services } from './dependencies';

/** Adds a medication, or updates the one whose id is given. */
export async function saveMedication(
  services: Pick<Services, 'database' | 'createId' | 'clock'>,
  input: MedicationInput & Partial<Pick<Medication, 'id' | 'active'>>,
): Promise<Medication> {
  const medication: Medication = {
    ...medicationInputSchema.parse(input),
    id: input.id ?? services.createId(),
    active: input.active ?? true,
    updatedAtMs: services.clock.getNowMs(),
  };
  await services.database.write((sql) => upsertMedications(sql, [medication]));
  return medication;
}
