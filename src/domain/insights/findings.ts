import type { DurationBand, RewarmBand } from '../attack';
import { BAND_LABELS, RELIEF_MEASURE_LABELS } from '../labels';
import { capitalizeText, formatCount, formatDecimal } from '../text';
import { countDays } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { formatZone } from '../zoneSummary';
import { MIN_CORRELATION_SAMPLE_COUNT } from './correlation';
import { formatTimeBlock } from './figures';
import type {
  Insights,
  MedicationComparison,
  TemperatureInsights,
  UnavailableComparison,
} from './insights';
import { MIN_COMPARISON_DAY_COUNT } from './medicationPeriods';
import {
  type AttackRate,
  type Distribution,
  getMaxCount,
  listModes,
  type ValueCount,
} from './statistics';

// A finding describes the diary. It never advises, and never names a cause.

const MAX_NAMED_TIE_COUNT = 3;
const NO_BREAK_SPACE = '\u00A0';

/** "a", "a and b", "a, b and c" */
function joinNames(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

interface ModeTemplate<Value> {
  /** What a value is, as in "area". */
  noun: string;
  getName: (value: Value) => string;
  formatSentence: (names: string) => string;
}

function describeModes<Value>(
  counts: readonly ValueCount<Value>[],
  { noun, getName, formatSentence }: ModeTemplate<Value>,
): string {
  const modes = listModes(counts);
  const maxCount = getMaxCount(counts);
  const isTie = modes.length > 1;
  if (isTie && maxCount === 1) return `No ${noun} stands out yet.`;

  const sentence =
    modes.length > MAX_NAMED_TIE_COUNT
      ? `${formatCount(modes.length, noun)} came up equally often`
      : formatSentence(joinNames(modes.map(getName)));
  const basis = `${formatCount(maxCount, 'attack')}${isTie ? ' each' : ''}`;
  return `${capitalizeText(sentence)} (${basis.replaceAll(' ', NO_BREAK_SPACE)}).`;
}

/** Compares the figures as they are displayed, so that 5.0 is never "up from 5.0". */
export function describeRateChange(rate: AttackRate, previousRate: AttackRate): string {
  const current = formatDecimal(rate.attacksPerWeek, 1);
  const previous = formatDecimal(previousRate.attacksPerWeek, 1);
  const period = `the ${formatCount(countDays(previousRate.range), 'day')} before`;
  if (current === previous) return `The same as in ${period}`;
  return `${Number(current) > Number(previous) ? 'Up' : 'Down'} from ${previous} in ${period}`;
}

export function describeBands({ counts }: Distribution<DurationBand | RewarmBand>): string {
  return describeModes(counts, {
    noun: 'answer',
    getName: (band) => BAND_LABELS[band].toLowerCase(),
    formatSentence: (names) => `Most often ${names}`,
  });
}

export function describeZones({ counts }: Insights['zones']): string {
  return describeModes(counts, {
    noun: 'area',
    getName: (zone) => formatZone(zone).toLowerCase(),
    formatSentence: (names) => `Most often your ${names}`,
  });
}

export function describeTimeOfDay(
  { counts }: Insights['timeOfDay'],
  formatter: DateFormatter,
): string {
  return describeModes(counts, {
    noun: 'time',
    getName: (startMinute) => formatTimeBlock(startMinute, formatter),
    formatSentence: (names) => `Most often ${names}`,
  });
}

export function describeTriggers({ counts }: Insights['triggers']): string {
  return describeModes(counts, {
    noun: 'trigger',
    getName: ({ label }) => `“${label}”`,
    formatSentence: (names) => `${names} came up most`,
  });
}

/** Ranks by the times a measure helped, since 1 success in 1 use would lead by rate. */
export function describeRelief({ results }: Insights['relief']): string {
  const counts = results.map(({ measure, helpedCount }) => ({
    value: measure,
    count: helpedCount,
  }));
  if (getMaxCount(counts) === 0) return 'Nothing has been marked as helping yet.';
  return describeModes(counts, {
    noun: 'method',
    getName: (measure) => RELIEF_MEASURE_LABELS[measure].toLowerCase(),
    formatSentence: (names) => `${names} helped most often`,
  });
}

export function describeCorrelation({ correlation, sampleCount }: TemperatureInsights): string {
  if (sampleCount < MIN_CORRELATION_SAMPLE_COUNT) {
    return `Looking for a link takes ${MIN_CORRELATION_SAMPLE_COUNT} attacks that have both a temperature and a severity.`;
  }
  if (!correlation) return 'Looking for a link takes different temperatures and severities.';
  if (!correlation.isSignificant) return 'These attacks show no clear link with temperature.';
  return `Your attacks tended to be worse when it was ${correlation.r < 0 ? 'colder' : 'warmer'}.`;
}

export function describeComparison({ before, after }: MedicationComparison): string {
  const days = formatCount(countDays(before.range), 'day');
  const [beforeRate, afterRate] = [before, after].map((window) =>
    formatDecimal(window.attacksPerWeek, 1),
  );
  return `${beforeRate} attacks a week in the ${days} before, and ${afterRate} in the ${days} after.`;
}

export const UNAVAILABLE_COMPARISON_MESSAGES: Record<UnavailableComparison['reason'], string> = {
  too_few_days_before: `A comparison needs ${MIN_COMPARISON_DAY_COUNT} days of diary before the start date.`,
  stopped_early: `A comparison needs ${MIN_COMPARISON_DAY_COUNT} days between the start and stop dates.`,
  too_few_days_after: `A comparison will appear once you have taken it for ${MIN_COMPARISON_DAY_COUNT} days.`,
};
