import type { EpochDay } from '../domain/time/calendar';
import { defineStateEntry } from './appState';

/** The day for which the Diary's check-in card was last dismissed. */
export const dismissedCheckInDayState = defineStateEntry<EpochDay>('dismissed_check_in_day');

/** Days that have a sore but no score yet. A check_ins row requires a score. */
export const unscoredSoreDaysState = defineStateEntry<EpochDay[]>('unscored_sore_days');
