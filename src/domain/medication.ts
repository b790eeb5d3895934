import { z } from 'zod';

import { countCharacters } from './text';
import type { EpochDay } from './time/calendar';

export const MAX_MEDICATION_TEXT_LENGTH = 60;

export interface Medication {
  id: string;
  name: string;
  dose: string;
  active: boolean;
  startDay: EpochDay | null;
  stopDay: EpochDay | null;
  updatedAtMs: number;
}

function createMedicationTextSchema(fieldLabel: string): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= MAX_MEDICATION_TEXT_LENGTH,
      `Keep the ${fieldLabel} to ${MAX_MEDICATION_TEXT_LENGTH} characters or fewer.`,
    );
}

const medicationNameSchema = createMedicationTextSchema('name').min(
  1,
  "Enter the medication's name.",
);
const medicationDoseSchema = createMedicationTextSchema('dose');

export const medicationInputSchema = z
  .object({
    name: medicationNameSchema,
    dose: medicationDoseSchema,
    startDay: z.int().nullable(),
    stopDay: z.int().nullable(),
  })
  .refine(({ startDay, stopDay }) => startDay === null || stopDay === null || startDay <= stopDay, {
    path: ['stopDay'],
    message: "The stop date can't be before the start date.",
  });

export type MedicationInput = z.infer<typeof medicationInputSchema>;

/** "Nifedipine 30 mg" */
export function formatMedication({ name, dose }: Pick<Medication, 'name' | 'dose'>): string {
  return dose === '' ? name : `${name} ${dose}`;
}

/** Without a stop date, the comparison would count the days after archiving as days on it. */
export function archiveMedication(medication: Medication, lastDay: EpochDay): Medication {
  const { startDay, stopDay } = medication;
  if (startDay === null) return { ...medication, active: false };
  return {
    ...medication,
    active: false,
    stopDay: Math.max(startDay, Math.min(stopDay ?? lastDay, lastDay)),
  };
}

/** A stop date of `today` is taken to be from an archiving that the user is undoing. */
export function unarchiveMedication(medication: Medication, today: EpochDay): Medication {
  return {
    ...medication,
    active: true,
    stopDay: medication.stopDay === today ? null : medication.stopDay,
  };
}

/** True when saving `dose` would also change what past attacks show. */
export function isDoseChange(medication: Medication, dose: string): boolean {
  return medication.active && medication.dose !== '' && medication.dose !== dose.trim();
}
