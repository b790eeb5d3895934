import { addListener, setItems } from 'expo-quick-actions';

import { logError } from '../../src/platform/logError';
import { createQuickActions } from '../../src/platform/quickActions';

let mockLaunchAction;

jest.mock('expo-quick-actions', () => ({
  get initial() {
    return mockLaunchAction;
  },
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  setItems: jest.fn(async () => undefined),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../../src/platform/logError');

async function launchApp(launchAction?) {
  mockLaunchAction = launchAction;
  const quickActions = createQuickActions();
  const listener = jest.fn();
  quickActions.subscribe(listener);
  await jest.runAllTimersAsync();
  return { quickActions, listener, installedAction: setItems.mock.lastCall[0][0] };
}

test('installs the action and delivers nothing on an ordinary launch', async () => {
  const { listener, installedAction } = await launchApp();
  expect(installedAction.title).toBe('Attack now');
  expect(listener).not.toHaveBeenCalled();
});

test('delivers a use while the app runs', async () => {
  const { listener, installedAction } = await launchApp();
  addListener.mock.lastCall[0](installedAction);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers the launching use to the first subscription only', async () => {
  const { installedAction } = await launchApp();
  const { quickActions, listener } = await launchApp(installedAction);
  quickActions.subscribe(listener);
  await jest.runAllTimersAsync();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers the launching use of consecutive cold starts', async () => {
  const firstLaunch = await launchApp();
  const secondLaunch = await launchApp(firstLaunch.installedAction);
  const { listener } = await launchApp(secondLaunch.installedAction);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores the launching intent that Android repeats from Recents', async () => {
  const { installedAction } = await launchApp();
  await launchApp(installedAction);
  const { listener } = await launchApp(installedAction);
  expect(listener).not.toHaveBeenCalled();
});

test('delivers the launching use when installing fails', async () => {
  const { installedAction } = await launchApp();
  const error = new Error('no current activity');
  setItems.mockRejectedValueOnce(error);
  const { listener } = await launchApp(installedAction);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(logError).toHaveBeenCalledWith(error);
});
