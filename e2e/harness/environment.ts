import path from 'node:path';

import type { BrowserContextOptions } from '@playwright/test';

import { parseIsoDate } from '../../src/domain/time/calendar';

export const PREVIEW_URL = 'http://localhost:8081';
export const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'output');

/** The browser's clock starts here and then runs, so timers and animations work. */
export const NOW_MS = Date.parse('2027-01-10T19:41:00Z');
export const TODAY = parseIsoDate('2027-01-10');

export const VIEWPORTS = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
};

export const CONTEXT_OPTIONS: BrowserContextOptions = {
  baseURL: PREVIEW_URL,
  viewport: VIEWPORTS[390],
  colorScheme: 'dark',
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
