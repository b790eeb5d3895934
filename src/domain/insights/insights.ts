import type { AttackColor, DurationBand, ReliefMeasure, RewarmBand } from '../attack';
import type { Medication } from '../medication';
import type { DayRange, EpochDay } from '../time/calendar';
import type { Trigger } from '../trigger';
import type { Zone } from '../zones';
import type { Correlation } from './correlation';
import type { Period, Timeline } from './periods';
import type { AttackRate, Distribution, Mean } from './statistics';

/** Charts need at least this many attacks in the range. */
export const MIN_CHART_ATTACK_COUNT = 3;

export const TIME_BLOCK_MINUTES = 180;

export interface AttackPeriod extends Period {
  attackCount: number;
  /** The mean of the period's weekly counts, which equals attackCount for a period of 1 week. */
  attacksPerWeek: number;
  severity: Mean;
}

/** The attacks of one severity within a narrow temperature interval. */
export interface ScatterPoint {
  /** The mean temperature of these attacks. */
  tempC: number;
  severity: number;
  attackCount: number;
}

/** Includes minTempC and excludes maxTempC. A null bound is open. */
export interface TemperatureBand {
  minTempC: number | null;
  maxTempC: number | null;
  severity: Mean;
}

export interface TemperatureInsights {
  /** The number of attacks that have both a temperature and a severity. */
  sampleCount: number;
  /** Null is displayed as "not enough data". */
  correlation: Correlation | null;
  points: ScatterPoint[];
  /** The bands that have attacks, coldest first. */
  bands: TemperatureBand[];
}

export interface ReliefResult {
  measure: ReliefMeasure;
  helpedCount: number;
  /** The uses that were marked `helped` or `no_help`. */
  ratedCount: number;
  unsureCount: number;
  /** helpedCount ÷ ratedCount, or null when ratedCount is 0. */
  successRate: number | null;
}

export interface ScorePeriod extends Period {
  score: Mean;
}

export interface DailyScoreInsights {
  /** The requested range, cut to the diary's first entry and to today. */
  range: DayRange;
  /** Its sampleCount is the number of days answered. */
  mean: Mean;
  /** The last 14 days of `range`, or all of a shorter one. */
  recentRange: DayRange;
  recentMean: Mean;
  attackFreeDayCount: number;
  soreDayCount: number;
  timeline: Timeline<ScorePeriod>;
}

export interface MedicationMark {
  medication: Medication;
  kind: 'start' | 'stop';
  day: EpochDay;
}

export interface ComparisonWindow extends AttackRate {
  severity: Mean;
  dailyScore: Mean;
  /** The outdoor temperature at the window's attacks. */
  tempC: Mean;
}

export interface MedicationComparison {
  medication: Medication;
  before: ComparisonWindow;
  /** Begins on the medication's start day. */
  after: ComparisonWindow;
}

export interface UnavailableComparison {
  medication: Medication;
  reason: 'too_few_days_before' | 'stopped_early' | 'too_few_days_after';
}

/** Every statistic of one range. Each sampleCount is a number of attacks unless noted. */
export interface Insights {
  /** The range as requested. */
  range: DayRange;
  attackCount: number;
  /** Covers `range` from the diary's first attack up to today. Null when that leaves no day. */
  rate: AttackRate | null;
  /** The same number of days before `rate`. Null unless the diary covers all of them. */
  previousRate: AttackRate | null;
  timeline: Timeline<AttackPeriod>;
  severity: Mean;
  numbness: Mean;
  functionLoss: Mean;
  duration: Distribution<DurationBand> & { medianBand: DurationBand | null };
  rewarming: Distribution<RewarmBand>;
  colors: Distribution<AttackColor> & { allThreeCount: number };
  zones: Distribution<Zone>;
  /** Each value is the first minute of a block of TIME_BLOCK_MINUTES. */
  timeOfDay: Distribution<number>;
  temperature: TemperatureInsights;
  /** The triggers that were noted, most frequent first. */
  triggers: Distribution<Trigger>;
  /** The medications that were noted on attacks, most frequent first. */
  medications: Distribution<Medication>;
  /** The measures that were used, highest success rate first. */
  relief: { results: ReliefResult[]; sampleCount: number };
  /** Null when no day of the range has a daily score. */
  dailyScore: DailyScoreInsights | null;
  /** The starts and stops within the range, oldest first. */
  medicationMarks: MedicationMark[];
  /** For the medications with a start date that were taken during the range, newest first. */
  medicationComparisons: MedicationComparison[];
  unavailableComparisons: UnavailableComparison[];
}
