import type { Attack, ReliefEntry } from '../attack';
import { RELIEF_MEASURE_LABELS, RELIEF_OUTCOME_LABELS } from '../labels';

/** An attack whose trigger and medication ids are resolved to the words on screen. */
export interface LabeledAttack extends Attack {
  triggerLabels: string[];
  medicationLabels: string[];
}

/** "Warm water (helped)" */
export function formatReliefEntry({ measure, outcome }: ReliefEntry): string {
  return `${RELIEF_MEASURE_LABELS[measure]} (${RELIEF_OUTCOME_LABELS[outcome].toLowerCase()})`;
}
