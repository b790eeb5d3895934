import { z } from 'zod';

import { countCharacters } from './text';

export const MAX_TRIGGER_LABEL_LENGTH = 60;

export interface Trigger {
  id: string;
  label: string;
  builtIn: boolean;
  archived: boolean;
}

/** The ids are the same on every phone. */
export const BUILT_IN_TRIGGERS: readonly Trigger[] = [
  { id: '6f1c0b52-8f0e-4a43-9c57-0d6f3a1e7b01', label: 'Cold' },
  { id: '6f1c0b52-8f0e-4a43-9c57-0d6f3a1e7b02', label: 'Stress' },
  { id: '6f1c0b52-8f0e-4a43-9c57-0d6f3a1e7b03', label: 'Caffeine' },
  { id: '6f1c0b52-8f0e-4a43-9c57-0d6f3a1e7b04', label: 'Damp' },
  { id: '6f1c0b52-8f0e-4a43-9c57-0d6f3a1e7b05', label: 'Air conditioning' },
  { id: '6f1c0b52-8f0e-4a43-9c57-0d6f3a1e7b06', label: 'Handling cold objects' },
  { id: '6f1c0b52-8f0e-4a43-9c57-0d6f3a1e7b07', label: 'Smoking' },
  { id: '6f1c0b52-8f0e-4a43-9c57-0d6f3a1e7b08', label: 'Vibration' },
  { id: '6f1c0b52-8f0e-4a43-9c57-0d6f3a1e7b09', label: 'Other' },
].map((trigger) => ({ ...trigger, builtIn: true, archived: false }));

export const triggerLabelSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name for the trigger.')
  .refine(
    (label) => countCharacters(label) <= MAX_TRIGGER_LABEL_LENGTH,
    `Keep the name to ${MAX_TRIGGER_LABEL_LENGTH} characters or fewer.`,
  );

/** Labels with equal keys are the same trigger. SQLite's NOCASE would fold ASCII only. */
export function getTriggerKey(label: string): string {
  return label.trim().normalize('NFC').toLowerCase();
}

export function findTriggerByLabel(
  triggers: readonly Trigger[],
  label: string,
): Trigger | undefined {
  return triggers.find((trigger) => getTriggerKey(trigger.label) === getTriggerKey(label));
}

/** Returns the user's message for an invalid `label`, or one that `otherTriggers` already have. */
export function validateTriggerLabel(
  label: string,
  otherTriggers: readonly Trigger[],
): string | undefined {
  const duplicate = findTriggerByLabel(otherTriggers, label);
  if (duplicate) return `You already have a trigger called "${duplicate.label}".`;
  return triggerLabelSchema.safeParse(label).error?.issues[0]?.message;
}
