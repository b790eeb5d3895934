import type { StandInStates } from '../standIns/standInStates';

/** What browser tests can reach through `window.mittenPreview`, once the app has started. */
export interface PreviewControls {
  getStandIns: () => StandInStates;
  setStandIns: (states: Partial<StandInStates>) => void;
  /** The number of SQL statements that are running. */
  getRunningStatementCount: () => number;
}

declare global {
  interface Window {
    mittenPreview: PreviewControls;
  }
}
