import type { StandInStates } from '../standIns/standInStates';

/** What browser tests can reach through `window.mittenPreview`, once the app has started. */
export interface PreviewControls {
  getStandIns: () => StandInStates;
  setStandIns: (states: Partial<StandInStates>) => void;
  /** The SQL statements of this launch. The database is idle while the counts are equal. */
  statementCounts: { started: number; finished: number };
}

declare global {
  interface Window {
    mittenPreview: PreviewControls;
  }
}
