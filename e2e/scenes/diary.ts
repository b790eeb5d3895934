import { NOW_MS } from '../harness/environment';
import { setStandIns } from '../harness/preview';
import type { Scene } from '../harness/scene';
import { openTab } from '../harness/steps';

/** Before the evening, so that the daily score card stays out of these scenes. */
const AFTERNOON_MS = NOW_MS - 4 * 60 * 60 * 1000;

export const scenes: Scene[] = [
  { name: 'diary-empty', setup: { nowMs: AFTERNOON_MS } },
  { name: 'diary-few', setup: { attackCount: 3, nowMs: AFTERNOON_MS } },
  { name: 'diary-full', setup: { attackCount: 900, nowMs: AFTERNOON_MS }, fullHeight: false },
  {
    name: 'diary-incomplete-filter',
    setup: { attackCount: 900, nowMs: AFTERNOON_MS },
    open: (page) => page.getByRole('tab', { name: /^Incomplete/ }).click(),
  },
  {
    name: 'diary-error',
    async open(page) {
      await openTab(page, 'Settings');
      await setStandIns(page, { database: 'read_error' });
      await openTab(page, 'Diary');
      await page.getByText("Couldn't load your diary").waitFor();
    },
  },
];
