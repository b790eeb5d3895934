import type { Scene } from '../harness/scene';

export const scenes: Scene[] = [
  { name: 'first-run-welcome', setup: { firstRun: true } },
  {
    name: 'first-run-condition-type',
    setup: { firstRun: true },
    async open(page) {
      await page.getByRole('button', { name: 'I understand' }).click();
      await page.getByRole('radio', { name: 'Secondary' }).click();
      await page.getByRole('button', { name: 'Continue' }).waitFor();
    },
  },
];
