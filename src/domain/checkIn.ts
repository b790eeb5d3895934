import type { EpochDay } from './time/calendar';

/** One day's rating of the impact of Raynaud's. */
export interface CheckIn {
  day: EpochDay;
  /** The daily score, 0 to 10. */
  score: number;
  hasSore: boolean;
  updatedAtMs: number;
}
