import { HOUR_MS } from '../../src/domain/time/calendar';
import { createAppLock, SYSTEM_UI_TIMEOUT_MS } from '../../src/stores/appLock';
import { startAppRuntime } from '../../src/stores/appRuntime';
import { createTestDevice } from '../support/device';
import { flushPromises } from '../support/flushPromises';

/** Each prompt stays open until `resolvePrompt` is called. */
async function startLock({ appLockOn = true, lifecycleState = 'active' } = {}) {
  const device = await createTestDevice({ settings: { appLockOn } });
  let resolveResult;
  device.authenticator.authenticate.mockImplementation(
    () => new Promise((resolve) => (resolveResult = resolve)),
  );
  device.lifecycle.setState(lifecycleState);
  const runtime = await startAppRuntime(device);
  const appLock = createAppLock(runtime);
  appLock.start();
  await flushPromises();

  return {
    device,
    runtime,
    appLock,
    isLocked: () => appLock.store.getState().isLocked,
    countPrompts: () => device.authenticator.authenticate.mock.calls.length,
    async resolvePrompt(result) {
      resolveResult(result);
      await flushPromises();
    },
    async setLifecycle(...states) {
      states.forEach(device.lifecycle.setState);
      await flushPromises();
    },
  };
}

async function startUnlockedApp() {
  const lock = await startLock();
  await lock.resolvePrompt('success');
  return lock;
}

/** The share sheet stays open for the rest of the test. */
function openShareSheet({ device, runtime }) {
  device.fileExchange.shareFile.mockReturnValue(new Promise(() => undefined));
  runtime.services.fileExchange.shareFile('reports/report.pdf', 'pdf');
}

describe('at launch', () => {
  test('is locked before it starts', async () => {
    const device = await createTestDevice({ settings: { appLockOn: true } });

    const appLock = createAppLock(await startAppRuntime(device));

    expect(appLock.store.getState().isLocked).toBe(true);
  });

  test('defers the prompt until the app is active', async () => {
    const lock = await startLock({ lifecycleState: 'background' });
    expect(lock.countPrompts()).toBe(0);

    await lock.setLifecycle('active');

    expect(lock.countPrompts()).toBe(1);
  });

  test.each([
    ['success', false],
    ['unavailable', false],
    ['cancelled', true],
    ['failed', true],
  ])('the result %s sets isLocked to %s', async (result, expectedIsLocked) => {
    const lock = await startLock();

    await lock.resolvePrompt(result);

    expect(lock.isLocked()).toBe(expectedIsLocked);
  });

  test('stays locked when the authenticator rejects', async () => {
    const lock = await startLock();

    await lock.resolvePrompt(Promise.reject(new Error('sensor error')));

    expect(lock.appLock.store.getState()).toMatchObject({
      isLocked: true,
      isAuthenticating: false,
      hasFailed: true,
    });
  });
});

describe('after leaving the app', () => {
  test('locks in the background', async () => {
    const lock = await startUnlockedApp();

    await lock.setLifecycle('inactive', 'background');

    expect(lock.isLocked()).toBe(true);
  });

  test('prompts once on the return', async () => {
    const lock = await startUnlockedApp();

    await lock.setLifecycle('background', 'active', 'inactive', 'active');

    expect(lock.countPrompts()).toBe(2);
  });

  test('does not lock for the inactive state alone', async () => {
    const lock = await startUnlockedApp();

    await lock.setLifecycle('inactive', 'active');

    expect(lock.isLocked()).toBe(false);
  });

  test('neither locks nor prompts when appLockOn is false', async () => {
    const lock = await startLock({ appLockOn: false });

    await lock.setLifecycle('background', 'active');

    expect([lock.isLocked(), lock.countPrompts()]).toEqual([false, 0]);
  });
});

describe('while system UI is open', () => {
  test.each([
    [SYSTEM_UI_TIMEOUT_MS, false],
    [SYSTEM_UI_TIMEOUT_MS + 1, true],
    [-HOUR_MS, true],
  ])('a clock change of %d ms sets isLocked to %s', async (absenceMs, expectedIsLocked) => {
    const lock = await startUnlockedApp();
    openShareSheet(lock);

    await lock.setLifecycle('background');
    lock.device.clock.advanceTime(absenceMs);
    await lock.setLifecycle('active');

    expect(lock.isLocked()).toBe(expectedIsLocked);
  });
});

// iOS reports the prompt as inactive, and Android reports its passcode screen as background.
describe.each(['inactive', 'background'])('when the prompt makes the app %s', (promptState) => {
  describe.each([
    ['success', false],
    ['cancelled', true],
  ])('the result %s causes no second prompt', (result, expectedIsLocked) => {
    test('if it precedes the active state', async () => {
      const lock = await startLock();

      await lock.setLifecycle(promptState);
      await lock.resolvePrompt(result);
      await lock.setLifecycle('active');

      expect([lock.isLocked(), lock.countPrompts()]).toEqual([expectedIsLocked, 1]);
    });

    test('if it follows the active state', async () => {
      const lock = await startLock();

      await lock.setLifecycle(promptState, 'active');
      await lock.resolvePrompt(result);

      expect([lock.isLocked(), lock.countPrompts()]).toEqual([expectedIsLocked, 1]);
    });
  });

  test('a prompt in the unlocked app does not lock it', async () => {
    const lock = await startUnlockedApp();

    lock.appLock.authenticate('Turn off app lock');
    await lock.setLifecycle(promptState, 'active');

    expect(lock.isLocked()).toBe(false);
  });
});

test('locks again when the app stays in the background after a success', async () => {
  const lock = await startLock();
  await lock.setLifecycle('background');
  await lock.resolvePrompt('success');

  lock.device.clock.advanceTime(HOUR_MS);
  await lock.setLifecycle('active');

  expect(lock.isLocked()).toBe(true);
});

test('ignores requestUnlock while a prompt is open', async () => {
  const lock = await startLock();

  lock.appLock.requestUnlock();
  await flushPromises();

  expect(lock.countPrompts()).toBe(1);
});

test('unlocks without a passcode even when the settings write fails', async () => {
  const lock = await startLock();
  lock.device.failStatements(/INSERT INTO settings/);

  await lock.resolvePrompt('unavailable');

  expect(lock.isLocked()).toBe(false);
});
