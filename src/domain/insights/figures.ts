import { formatTemperature, type TemperatureUnit } from '../temperature';
import { formatCount, formatDecimal, formatInteger } from '../text';
import { countDays, MINUTES_PER_DAY } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import {
  type ComparisonWindow,
  type MedicationComparison,
  type ReliefResult,
  type TemperatureBand,
  type TemperatureInsights,
  TIME_BLOCK_MINUTES,
} from './insights';
import type { AttackRate, Mean } from './statistics';

// The Insights tab and the PDF both format their figures here.

export const NO_VALUE = '–';
export const DAILY_SCORE_LABEL = 'Daily score';

/** "5.4", or a dash without samples. */
export function formatMean({ value }: Mean): string {
  return value === null ? NO_VALUE : formatDecimal(value, 1);
}

/** "112 attacks in 92 days" */
export function formatRateBasis({ attackCount, range }: AttackRate): string {
  return `${formatCount(attackCount, 'attack')} in ${formatCount(countDays(range), 'day')}`;
}

/** "r = −0.58 · 60 attacks" */
export function formatCorrelation({ correlation, sampleCount }: TemperatureInsights): string {
  const figure = correlation
    ? `r = ${formatDecimal(correlation.r, 2)}`
    : 'Correlation: not enough data';
  return `${figure} · ${formatCount(sampleCount, 'attack')}`;
}

/** "helped 6 of 8, 2 unsure" */
export function formatReliefResult({ helpedCount, ratedCount, unsureCount }: ReliefResult): string {
  const parts = [
    ratedCount > 0 && `helped ${formatInteger(helpedCount)} of ${formatInteger(ratedCount)}`,
    unsureCount > 0 && `${formatInteger(unsureCount)} unsure`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** "06:00 to 09:00" */
export function formatTimeBlock(startMinute: number, { formatMinuteOfDay }: DateFormatter): string {
  const endMinute = (startMinute + TIME_BLOCK_MINUTES) % MINUTES_PER_DAY;
  return `${formatMinuteOfDay(startMinute)} to ${formatMinuteOfDay(endMinute)}`;
}

/** "Below −10°C", "0°C to 5°C" or "20°C and above" */
export function formatTemperatureBand(band: TemperatureBand, unit: TemperatureUnit): string {
  const [min, max] = [band.minTempC, band.maxTempC].map((tempC) =>
    tempC === null ? null : formatTemperature(tempC, unit),
  );
  if (min === null) return `Below ${max}`;
  return max === null ? `${min} and above` : `${min} to ${max}`;
}

export interface ComparisonCell {
  value: string;
  /** The count behind `value`, such as "24 attacks". */
  basis: string;
}

export interface ComparisonRow {
  label: string;
  before: ComparisonCell;
  after: ComparisonCell;
}

export function listComparisonRows(
  { before, after }: MedicationComparison,
  unit: TemperatureUnit,
): ComparisonRow[] {
  const createRow = (
    label: string,
    formatCell: (window: ComparisonWindow) => ComparisonCell,
  ): ComparisonRow => ({ label, before: formatCell(before), after: formatCell(after) });

  return [
    createRow('Attacks per week', ({ attacksPerWeek, attackCount }) => ({
      value: formatDecimal(attacksPerWeek, 1),
      basis: formatCount(attackCount, 'attack'),
    })),
    createRow('Severity', ({ severity }) => ({
      value: formatMean(severity),
      basis: formatCount(severity.sampleCount, 'attack'),
    })),
    createRow(DAILY_SCORE_LABEL, ({ dailyScore }) => ({
      value: formatMean(dailyScore),
      basis: formatCount(dailyScore.sampleCount, 'day'),
    })),
    createRow('Outdoor temperature', ({ tempC }) => ({
      value: tempC.value === null ? NO_VALUE : formatTemperature(tempC.value, unit, 1),
      basis: formatCount(tempC.sampleCount, 'attack'),
    })),
  ];
}
