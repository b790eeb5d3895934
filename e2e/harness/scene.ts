import type { Page } from '@playwright/test';

import type { AppSetup } from './preview';

/** One state of one screen, which the screenshot and accessibility projects both visit. */
export interface Scene {
  /** The screenshot's file name, starting with the feature: `insights-empty`. */
  name: string;
  setup?: AppSetup;
  /** Drives the app from its first screen to this state, by role and label. */
  open?: (page: Page) => Promise<void>;
  /** False keeps the phone's height. By default the window grows to fit the scrolled content. */
  fullHeight?: boolean;
  /** Opens the scene anew for each variant, for a state that expires or that resizing changes. */
  isTransient?: boolean;
  /** Matches console output that the scene causes on purpose. Injected faults need no entry. */
  expectedError?: RegExp;
}
