import type { Scene } from '../harness/scene';
import { openTab, pressButtons } from '../harness/steps';

function createScene(
  name: string,
  buttonNames: (string | RegExp)[],
  options: Partial<Scene> = {},
): Scene {
  return {
    name: `settings-${name}`,
    setup: { attackCount: 10 },
    async open(page) {
      await openTab(page, 'Settings');
      await pressButtons(page, ...buttonNames);
    },
    ...options,
  };
}

const SHEET = { fullHeight: false };

export const scenes: Scene[] = [
  createScene('overview', []),
  createScene('condition-type', [/^Condition type/], SHEET),
  createScene('appearance', [/^Appearance/], SHEET),
  createScene('unit', [/^Temperature unit/], SHEET),
  createScene('week-start', [/^Week starts on/], SHEET),
  createScene('delete-all-first', ['Delete all data'], SHEET),
  createScene('delete-all-final', ['Delete all data', 'Continue'], SHEET),
  createScene('triggers', ['Triggers', 'Archive Smoking']),
  createScene('trigger-invalid', ['Triggers', 'Add trigger', 'Save trigger'], SHEET),
  createScene('medications', ['Medications']),
  createScene('medications-empty', ['Medications'], { setup: {} }),
  createScene('medication-new-dose', [], {
    ...SHEET,
    async open(page) {
      await openTab(page, 'Settings');
      await pressButtons(page, 'Medications', /^Nifedipine/);
      await page.getByLabel('Dose (optional)').fill('60 mg');
    },
  }),
  createScene('medication-edit', ['Medications', /^Nifedipine/], SHEET),
];
