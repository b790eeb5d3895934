import type { DayRange, EpochDay } from '../time/calendar';
import { RANGE_PRESET_LABELS, RANGE_PRESETS, resolveRangePreset } from '../time/ranges';
import { createZonedTime } from '../time/timeZone';
import { getLocalDay } from '../time/zonedTime';
import type { Report } from './report';

const RANGE_CHOICES = [...RANGE_PRESETS, 'since_last_report', 'custom'] as const;
export type RangeChoice = (typeof RANGE_CHOICES)[number];

export const RANGE_CHOICE_LABELS: Record<RangeChoice, string> = {
  ...RANGE_PRESET_LABELS,
  since_last_report: 'Since last report',
  custom: 'Custom',
};

export type RangeSelection =
  { choice: Exclude<RangeChoice, 'custom'> } | { choice: 'custom'; range: DayRange };

export interface RangeContext {
  today: EpochDay;
  firstEntryDay: EpochDay | null;
  lastAttackDay: EpochDay | null;
  /** The start of `since_last_report`. Null when no PDF exists. */
  firstUnreportedDay: EpochDay | null;
}

/** A report that ends on the day of its creation lacks that day's later attacks. */
export function getFirstUnreportedDay(report: Report, timeZone: string): EpochDay {
  const createdDay = getLocalDay(createZonedTime(report.createdAtMs, timeZone));
  return Math.min(report.range.endDay + 1, createdDay);
}

export function listRangeChoices({ firstUnreportedDay }: RangeContext): RangeChoice[] {
  return RANGE_CHOICES.filter(
    (choice) => choice !== 'since_last_report' || firstUnreportedDay !== null,
  );
}

export function resolveRangeSelection(selection: RangeSelection, context: RangeContext): DayRange {
  const { today, firstEntryDay, lastAttackDay, firstUnreportedDay } = context;
  if (selection.choice === 'custom') return selection.range;
  if (selection.choice === 'since_last_report') {
    return { startDay: Math.min(firstUnreportedDay ?? today, today), endDay: today };
  }
  const range = resolveRangePreset(selection.choice, today, firstEntryDay);
  // After westward travel across the date line, the last attack's day can be later than today.
  return selection.choice === 'all'
    ? { ...range, endDay: Math.max(today, lastAttackDay ?? today) }
    : range;
}
