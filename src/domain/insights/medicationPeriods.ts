import type { Medication } from '../medication';
import { type DayRange, type EpochDay, isDayInRange } from '../time/calendar';
import type { MedicationMark, UnavailableComparison } from './insights';

export const MIN_COMPARISON_DAY_COUNT = 14;
const MAX_COMPARISON_DAY_COUNT = 28;

export type DatedMedication = Medication & { startDay: EpochDay };

export type ComparisonPlan =
  { before: DayRange; after: DayRange } | Pick<UnavailableComparison, 'reason'>;

export function listMedicationMarks(
  medications: readonly Medication[],
  range: DayRange,
): MedicationMark[] {
  return medications
    .flatMap((medication) => [
      { medication, kind: 'start' as const, day: medication.startDay },
      { medication, kind: 'stop' as const, day: medication.stopDay },
    ])
    .filter((mark): mark is MedicationMark => mark.day !== null && isDayInRange(mark.day, range))
    .sort((first, second) => first.day - second.day);
}

/** Returns the medications that have a start date and were taken during `range`, newest first. */
export function listTakenMedications(
  medications: readonly Medication[],
  range: DayRange,
): DatedMedication[] {
  return medications
    .filter((medication): medication is DatedMedication => medication.startDay !== null)
    .filter(
      ({ startDay, stopDay }) =>
        startDay <= range.endDay && (stopDay ?? Infinity) >= range.startDay,
    )
    .sort((first, second) => second.startDay - first.startDay);
}

/**
 * Returns 2 windows of equal length that meet at the start day. Both lie within `diaryRange`, and
 * the second has only days on which the medication was taken.
 */
export function planComparison(
  { startDay, stopDay }: DatedMedication,
  diaryRange: DayRange,
): ComparisonPlan {
  const beforeDayCount = startDay - diaryRange.startDay;
  const takenDayCount = (stopDay ?? Infinity) - startDay + 1;
  const afterDayCount = diaryRange.endDay - startDay + 1;
  if (beforeDayCount < MIN_COMPARISON_DAY_COUNT) return { reason: 'too_few_days_before' };
  if (takenDayCount < MIN_COMPARISON_DAY_COUNT) return { reason: 'stopped_early' };
  if (afterDayCount < MIN_COMPARISON_DAY_COUNT) return { reason: 'too_few_days_after' };

  const dayCount = Math.min(MAX_COMPARISON_DAY_COUNT, beforeDayCount, takenDayCount, afterDayCount);
  return {
    before: { startDay: startDay - dayCount, endDay: startDay - 1 },
    after: { startDay, endDay: startDay + dayCount - 1 },
  };
}
