import { addMonths, type DayRange, type EpochDay } from './calendar';

export const RANGE_PRESETS = ['4_weeks', '3_months', '12_months', 'all'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export const RANGE_PRESET_LABELS: Record<RangePreset, string> = {
  '4_weeks': '4 weeks',
  '3_months': '3 months',
  '12_months': '12 months',
  all: 'All',
};

/** `firstEntryDay` is the start of the `all` preset, and is null for an empty diary. */
export function resolveRangePreset(
  preset: RangePreset,
  today: EpochDay,
  firstEntryDay: EpochDay | null,
): DayRange {
  switch (preset) {
    case '4_weeks':
      return { startDay: today - 27, endDay: today };
    case '3_months':
      return { startDay: addMonths(today, -3) + 1, endDay: today };
    case '12_months':
      return { startDay: addMonths(today, -12) + 1, endDay: today };
    case 'all':
      return { startDay: Math.min(firstEntryDay ?? today, today), endDay: today };
  }
}
