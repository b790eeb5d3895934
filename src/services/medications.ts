import { upsertMedications } from '../data/medications';
import {
  archiveMedication,
  unarchiveMedication,
  type Medication,
  type MedicationInput,
  medicationInputSchema,
} from '../domain/medication';
import { getToday } from './currentTime';
import type { Services } from './dependencies';

type MedicationServices = Pick<Services, 'database' | 'createId' | 'clock'>;
type MedicationChange = MedicationInput & Partial<Pick<Medication, 'id' | 'active'>>;

function createMedication(services: MedicationServices, change: MedicationChange): Medication {
  return {
    ...medicationInputSchema.parse(change),
    id: change.id ?? services.createId(),
    active: change.active ?? true,
    updatedAtMs: services.clock.getNowMs(),
  };
}

/** Adds a medication, or updates the one whose id is given. */
export async function saveMedication(
  services: MedicationServices,
  change: MedicationChange,
): Promise<Medication> {
  const medication = createMedication(services, change);
  await services.database.write((sql) => upsertMedications(sql, [medication]));
  return medication;
}

export function toggleMedicationArchived(
  services: MedicationServices,
  medication: Medication,
): Promise<Medication> {
  const applyToggle = medication.active ? archiveMedication : unarchiveMedication;
  return saveMedication(services, applyToggle(medication, getToday(services.clock)));
}

/** Archives `previous` and adds a medication that starts today, so past attacks keep their dose. */
export async function startNewDose(
  services: MedicationServices,
  previous: Medication,
  input: MedicationInput,
): Promise<Medication> {
  const today = getToday(services.clock);
  const stopDay = input.stopDay !== null && input.stopDay >= today ? input.stopDay : null;
  const archived = createMedication(services, archiveMedication(previous, today - 1));
  const medication = createMedication(services, {
    name: input.name,
    dose: input.dose,
    startDay: today,
    stopDay,
  });
  await services.database.write((sql) => upsertMedications(sql, [archived, medication]));
  return medication;
}
