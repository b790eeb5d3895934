import type { AuthenticationResult } from '../../src/services/ports/device';
import { type AppSetup, setStandIns } from '../harness/preview';
import type { Scene } from '../harness/scene';
import { openTab, pressButtons } from '../harness/steps';

function createLockSetup(authentication: AuthenticationResult): AppSetup {
  return { attackCount: 20, settings: { appLockOn: true }, standIns: { authentication } };
}

export const scenes: Scene[] = [
  { name: 'lock-locked', setup: createLockSetup('cancelled') },
  { name: 'lock-failed', setup: createLockSetup('failed') },
  {
    name: 'lock-attack-saved',
    setup: createLockSetup('cancelled'),
    async open(page) {
      await setStandIns(page, { hasPendingQuickAction: true });
      await page.getByRole('heading', { name: 'Attack saved' }).waitFor();
    },
  },
  {
    name: 'lock-cover',
    setup: createLockSetup('success'),
    async open(page) {
      await setStandIns(page, { lifecycle: 'inactive' });
      await page.getByRole('heading', { name: 'Mitten' }).waitFor();
    },
  },
  {
    name: 'lock-passcode-removed',
    setup: createLockSetup('cancelled'),
    fullHeight: false,
    isTransient: true,
    async open(page) {
      await setStandIns(page, { authentication: 'unavailable' });
      await pressButtons(page, 'Unlock');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'lock-needs-passcode',
    setup: { standIns: { authentication: 'unavailable' } },
    fullHeight: false,
    async open(page) {
      await openTab(page, 'Settings');
      await page.getByRole('switch', { name: 'App lock' }).click();
      await page.getByRole('dialog', { name: 'Set a passcode first' }).waitFor();
    },
  },
];
