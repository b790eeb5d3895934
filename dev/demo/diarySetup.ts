import type { SqlValue } from '../../src/data/database';
import type { Settings } from '../../src/domain/settings';
import type { DemoDiary } from './generateDemoDiary';

/** Holds the JSON of a DiarySetup, which the next launch applies before the app starts. */
export const DIARY_SETUP_STORAGE_KEY = 'dev.diarySetup';

export interface ExtraRows extends Partial<DemoDiary> {
  /** Values of the app_state table, by name. */
  appState?: Record<string, unknown>;
  statements?: { sql: string; parameters?: SqlValue[] }[];
}

/** Changes to the stored diary, applied in the order of these fields. */
export interface DiarySetup {
  /** Deletes every row and resets the settings, as on a first run. */
  shouldClear?: boolean;
  /** The size of the demo diary to add. 0 adds nothing. */
  attackCount?: number;
  settings?: Partial<Settings>;
  rows?: ExtraRows;
}
