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
