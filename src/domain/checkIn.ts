import type { EpochDay } from './time/calendar';

/** One day's answer to how much Raynaud's got in the way. */
export interface CheckIn {
  day: EpochDay;
  /** The daily score, 0 to 10. */
  score: number;
  hasSore: boolean;
  updatedAtMs: number;
}
