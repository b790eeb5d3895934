import type { Page } from '@playwright/test';

import { SIMULATED_ERROR_SUFFIX } from '../../dev/standIns/standInStates';

/** Injected faults, and what libraries print only under react-native-web. */
const IGNORED_TEXTS = [
  SIMULATED_ERROR_SUFFIX,
  'NewerSchemaError',
  'props.pointerEvents is deprecated',
  'style props are deprecated',
  '`useNativeDriver` is not supported',
  'BackHandler is not supported on web',
];

/** Returns a list that grows with each uncaught error, console error and console warning. */
export function collectPageErrors(page: Page, expectedError?: RegExp): string[] {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isIgnored = IGNORED_TEXTS.some((ignoredText) => text.includes(ignoredText));
    if (isProblem && !isIgnored && !expectedError?.test(text)) messages.push(text.slice(0, 1000));
  });
  return messages;
}
