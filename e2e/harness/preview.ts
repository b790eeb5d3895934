import type { Page } from '@playwright/test';

import {
  DIARY_SETUP_STORAGE_KEY,
  type DiarySetup,
  type ExtraRows,
} from '../../dev/demo/diarySetup';
import type {} from '../../dev/preview/previewControls';
import { STAND_IN_STORAGE_KEY, type StandInStates } from '../../dev/standIns/standInStates';
import type { Settings } from '../../src/domain/settings';
import { NOW_MS } from './environment';
import { installTapPacing } from './tapPacing';

/** The first request waits for Metro to build the bundle. */
const LAUNCH_TIMEOUT_MS = 150_000;
const QUIET_PERIOD_MS = 250;
const MAX_ANIMATED_PERIOD_COUNT = 12;

export interface AppSetup {
  /** Starts at the disclaimer, which is otherwise accepted. */
  firstRun?: boolean;
  /** The size of the demo diary. The default is an empty diary. */
  attackCount?: number;
  settings?: Partial<Settings>;
  standIns?: Partial<StandInStates>;
  rows?: ExtraRows;
  nowMs?: number;
}

/** Waits until the database and the DOM are idle. An endless animation is waited for briefly. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, maxAnimatedPeriodCount }) => {
      const { statementCounts } = window.mittenPreview;
      let hasMutated = false;
      const observer = new MutationObserver(() => (hasMutated = true));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });

      for (let periodCount = 0; periodCount < maxAnimatedPeriodCount;) {
        const finishedCount = statementCounts.finished;
        hasMutated = false;
        await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
        await new Promise(requestAnimationFrame);
        if (statementCounts.started > finishedCount || document.fonts.status === 'loading')
          continue;
        if (!hasMutated) break;
        periodCount += 1;
      }
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, maxAnimatedPeriodCount: MAX_ANIMATED_PERIOD_COUNT },
  );
}

async function waitUntilLaunched(page: Page): Promise<void> {
  // A launch that throws renders nothing, so its error has to end the wait.
  const launchFailure = page.waitForEvent('pageerror', { timeout: 0 }).then((error) => {
    throw error;
  });
  await Promise.race([
    page.getByTestId('dev-frame').waitFor({ timeout: LAUNCH_TIMEOUT_MS }),
    launchFailure,
  ]);
  await waitUntilSettled(page);
}

/** Starts the app in `page`, whose browser context must be new. */
export async function launchApp(page: Page, setup: AppSetup = {}): Promise<void> {
  const { firstRun = false, attackCount, settings, rows, nowMs = NOW_MS } = setup;
  const diarySetup: DiarySetup = {
    attackCount,
    rows,
    settings: { disclaimerAccepted: !firstRun, ...settings },
  };
  const standIns: Partial<StandInStates> = {
    isPanelEnabled: false,
    photoPicker: 'samples',
    locationPermission: firstRun ? 'undetermined' : 'granted',
    ...setup.standIns,
  };

  await page.clock.install({ time: nowMs });
  await installTapPacing(page);
  // Unconnected sockets keep an edit to the source from reloading a running test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  await page.addInitScript(
    (entries) => {
      // The script also runs after a restart, which must keep what the test has changed.
      if (location.protocol !== 'http:' || localStorage.length > 0) return;
      for (const [key, value] of Object.entries(entries)) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    },
    { [DIARY_SETUP_STORAGE_KEY]: diarySetup, [STAND_IN_STORAGE_KEY]: standIns },
  );
  const bundleResponse = page.waitForResponse(/\.bundle\?/, { timeout: LAUNCH_TIMEOUT_MS });
  await page.goto('/', { waitUntil: 'commit', timeout: LAUNCH_TIMEOUT_MS });
  const response = await bundleResponse;
  if (!response.ok()) {
    throw new Error(`Metro failed to build the bundle: ${(await response.text()).slice(0, 2000)}`);
  }
  await waitUntilLaunched(page);
}

/** Simulates the process being killed and started again. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload({ waitUntil: 'commit', timeout: LAUNCH_TIMEOUT_MS });
  await waitUntilLaunched(page);
}

export function setStandIns(page: Page, states: Partial<StandInStates>): Promise<void> {
  return page.evaluate((changes) => window.mittenPreview.setStandIns(changes), states);
}

export function getStandIns(page: Page): Promise<StandInStates> {
  return page.evaluate(() => window.mittenPreview.getStandIns());
}
