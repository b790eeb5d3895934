import { test as base, expect } from '@playwright/test';

import { collectPageErrors } from './pageErrors';

/** Playwright's `test`, which also fails on a page error or a console error or warning. */
export const test = base.extend<{ expectedError: RegExp | undefined; pageErrors: string[] }>({
  expectedError: [undefined, { option: true }],
  pageErrors: [
    async ({ page, expectedError }, runTest) => {
      const pageErrors = collectPageErrors(page, expectedError);
      await runTest(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
