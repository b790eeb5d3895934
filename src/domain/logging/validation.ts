import { MAX_NOTES_LENGTH } from '../attack';
import { countCharacters, formatCount, formatInteger } from '../text';
import { MINUTE_MS } from '../time/calendar';
import type { ZonedTime } from '../time/zonedTime';
import type { Draft } from './draft';

const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

/** In the order of the form. */
const VALIDATED_FIELDS = ['startedAt', 'zones', 'notes'] as const;
export type ValidatedField = (typeof VALIDATED_FIELDS)[number];

/** The hint for each invalid field. */
export type DraftErrors = Partial<Record<ValidatedField, string>>;

export interface ValidationContext {
  nowMs: number;
  /** An incomplete entry can be saved without a zone or color. */
  isIncomplete: boolean;
}

export function validateStartTime(startedAt: ZonedTime, nowMs: number): string | undefined {
  if (startedAt.epochMs - nowMs <= FUTURE_TOLERANCE_MS) return undefined;
  return 'That time is in the future. Choose an earlier one.';
}

export function validateNotes(notes: string): string | undefined {
  const excessCount = countCharacters(notes) - MAX_NOTES_LENGTH;
  if (excessCount <= 0) return undefined;
  return `Notes can hold ${formatInteger(MAX_NOTES_LENGTH)} characters. Remove ${formatCount(excessCount, 'character')} to save.`;
}

export function validateDraft(draft: Draft, context: ValidationContext): DraftErrors {
  const { startedAt, zones, colors, notes } = draft.answers;
  // A stored time can be in the future, when it came from a watch whose clock ran ahead.
  const isStoredTime = !draft.isNew && startedAt.epochMs === draft.initialAnswers.startedAt.epochMs;
  const isSymptomMissing = !context.isIncomplete && zones.length === 0 && colors.length === 0;
  return {
    startedAt: isStoredTime ? undefined : validateStartTime(startedAt, context.nowMs),
    zones: isSymptomMissing ? 'Choose at least one area or color.' : undefined,
    notes: validateNotes(notes),
  };
}

export function findFirstInvalidField(errors: DraftErrors): ValidatedField | undefined {
  return VALIDATED_FIELDS.find((field) => errors[field] !== undefined);
}
