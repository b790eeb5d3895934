import { type AttackTemperature, createTemperature } from './temperature';
import type { ZonedTime } from './time/zonedTime';
import type { Zone } from './zones';

export const ATTACK_SOURCES = ['phone', 'watch'] as const;
export type AttackSource = (typeof ATTACK_SOURCES)[number];

/** The index of a color is its bit in the database's color_mask. Append only; never reorder. */
export const ATTACK_COLORS = ['white', 'blue', 'red', 'none_noticed'] as const;
export type AttackColor = (typeof ATTACK_COLORS)[number];

const SHARED_BANDS = ['under_5_min', '5_to_15_min', '15_to_30_min', '30_to_60_min'] as const;

export const DURATION_BANDS = [...SHARED_BANDS, '1_to_2_h', 'over_2_h'] as const;
export type DurationBand = (typeof DURATION_BANDS)[number];

export const REWARM_BANDS = [...SHARED_BANDS, 'over_60_min', 'still_cold'] as const;
export type RewarmBand = (typeof REWARM_BANDS)[number];

export const RELIEF_MEASURES = [
  'warm_water',
  'gloves',
  'moving_indoors',
  'arm_swinging',
  'massage',
  'medication',
  'other',
] as const;
export type ReliefMeasure = (typeof RELIEF_MEASURES)[number];

export const RELIEF_OUTCOMES = ['helped', 'no_help', 'unsure'] as const;
export type ReliefOutcome = (typeof RELIEF_OUTCOMES)[number];

export const MAX_RATING = 10;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_PHOTO_COUNT = 6;

export interface ReliefEntry {
  id: string;
  measure: ReliefMeasure;
  outcome: ReliefOutcome;
}

export interface Photo {
  id: string;
  /** Relative to the file store's root, which moves when iOS updates the app. */
  filePath: string;
  width: number;
  height: number;
  createdAtMs: number;
}

/** An attack without its child rows. A null field is unanswered; 0 is an answer. */
export interface AttackFields {
  id: string;
  startedAt: ZonedTime;
  createdAtMs: number;
  updatedAtMs: number;
  source: AttackSource;
  incomplete: boolean;
  /** The last applied watch revision. Null means that the watch may not update this attack. */
  watchRevision: number | null;
  zones: Zone[];
  colors: AttackColor[];
  durationBand: DurationBand | null;
  rewarmBand: RewarmBand | null;
  severity: number | null;
  numbness: number | null;
  functionLoss: number | null;
  notes: string;
  temperature: AttackTemperature;
}

export interface Attack extends AttackFields {
  reliefEntries: ReliefEntry[];
  triggerIds: string[];
  medicationIds: string[];
  photos: Photo[];
}

/** Returns a phone attack with every optional field unanswered. */
export function createBlankAttack(id: string, startedAt: ZonedTime, nowMs: number): Attack {
  return {
    id,
    startedAt,
    createdAtMs: nowMs,
    updatedAtMs: nowMs,
    source: 'phone',
    incomplete: false,
    watchRevision: null,
    zones: [],
    colors: [],
    durationBand: null,
    rewarmBand: null,
    severity: null,
    numbness: null,
    functionLoss: null,
    notes: '',
    temperature: createTemperature('off'),
    reliefEntries: [],
    triggerIds: [],
    medicationIds: [],
    photos: [],
  };
}
