import { type Attack, createBlankAttack } from '../attack';
import type { ZonedTime } from '../time/zonedTime';

/** What the user can set in the log form. */
export interface Answers extends Omit<
  Attack,
  'id' | 'createdAtMs' | 'updatedAtMs' | 'source' | 'incomplete' | 'watchRevision' | 'temperature'
> {
  manualTempC: number | null;
}

/** Unsaved input. It is stored as JSON, so its shape is part of the database format. */
export interface Draft {
  /** Assigned when the form opens, so that a repeated save writes the same row. */
  attackId: string;
  isNew: boolean;
  /** The answers before any input, against which changes are detected. */
  initialAnswers: Answers;
  answers: Answers;
}

function readAnswers(attack: Attack): Answers {
  return {
    startedAt: attack.startedAt,
    zones: attack.zones,
    colors: attack.colors,
    durationBand: attack.durationBand,
    rewarmBand: attack.rewarmBand,
    severity: attack.severity,
    numbness: attack.numbness,
    functionLoss: attack.functionLoss,
    reliefEntries: attack.reliefEntries,
    triggerIds: attack.triggerIds,
    medicationIds: attack.medicationIds,
    photos: attack.photos,
    notes: attack.notes,
    manualTempC: attack.temperature.status === 'manual' ? attack.temperature.tempC : null,
  };
}

export function createEditDraft(attack: Attack): Draft {
  const answers = readAnswers(attack);
  return { attackId: attack.id, isNew: false, initialAnswers: answers, answers };
}

export function createNewDraft(attackId: string, now: ZonedTime): Draft {
  return { ...createEditDraft(createBlankAttack(attackId, now, now.epochMs)), isNew: true };
}

export function updateDraft(draft: Draft, changes: Partial<Answers>): Draft {
  return { ...draft, answers: { ...draft.answers, ...changes } };
}

function getChanges({ answers, initialAnswers }: Draft): Partial<Answers> {
  const changedEntries = Object.entries(answers).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialAnswers[field as keyof Answers]),
  );
  return Object.fromEntries(changedEntries);
}

export function hasChanges(draft: Draft): boolean {
  return Object.keys(getChanges(draft)).length > 0;
}

/** Applies the changed fields of `draft` to `attack`, which may be newer than the draft. */
export function rebaseDraft(draft: Draft, attack: Attack): Draft {
  return updateDraft(createEditDraft(attack), getChanges(draft));
}
