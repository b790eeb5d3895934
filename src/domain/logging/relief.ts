import type { ReliefEntry, ReliefMeasure, ReliefOutcome } from '../attack';

const INITIAL_OUTCOME: ReliefOutcome = 'unsure';

export function hasMeasure(entries: readonly ReliefEntry[], measure: ReliefMeasure): boolean {
  return entries.some((entry) => entry.measure === measure);
}

export function toggleMeasure(
  entries: readonly ReliefEntry[],
  measure: ReliefMeasure,
  createId: () => string,
): ReliefEntry[] {
  return hasMeasure(entries, measure)
    ? entries.filter((entry) => entry.measure !== measure)
    : [...entries, { id: createId(), measure, outcome: INITIAL_OUTCOME }];
}

/** Choosing the current outcome again resets it. */
export function toggleOutcome(
  entries: readonly ReliefEntry[],
  measure: ReliefMeasure,
  outcome: ReliefOutcome,
): ReliefEntry[] {
  return entries.map((entry) =>
    entry.measure === measure
      ? { ...entry, outcome: entry.outcome === outcome ? INITIAL_OUTCOME : outcome }
      : entry,
  );
}
