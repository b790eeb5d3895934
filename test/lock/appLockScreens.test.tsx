import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { getSettings } from '../../src/data/settings';
import { openTab, press, pressButton, renderApp, runAndSettle, typeText } from '../support/app';
import { openMedicationForm, relockApp, renderWithLock } from './steps';

const LOCK_TITLE = 'Mitten is locked';

async function isAppLockOn(device) {
  return (await device.runSql(getSettings)).appLockOn;
}

describe('lock screen', () => {
  test('hides the diary visually and from screen readers', async () => {
    await renderWithLock('cancelled');

    expect(screen.getByText('No attacks logged yet', { hidden: true })).not.toBeVisible();
    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  });

  test('"Unlock" opens the diary after a cancelled prompt', async () => {
    const device = await renderWithLock('cancelled');
    device.authenticator.authenticate.mockResolvedValue('success');

    await pressButton('Unlock');

    expect(screen.getByText('No attacks logged yet')).toBeVisible();
  });

  test('suggests the passcode after a failure', async () => {
    await renderWithLock('failed');

    expect(screen.getByRole('alert')).toHaveTextContent(/use your passcode/);
  });

  test('keeps the input of an open form', async () => {
    const device = await renderWithLock();
    await openMedicationForm();
    await typeText('Name', 'Losartan');
    await relockApp(device);
    expect(screen.queryByDisplayValue('Losartan')).toBeNull();

    await pressButton('Unlock');

    expect(screen.getByDisplayValue('Losartan')).toBeVisible();
  });

  test('dismisses the keyboard', async () => {
    const device = await renderWithLock();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await relockApp(device);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('turns the lock off with a message when the passcode was removed', async () => {
    const device = await renderWithLock('unavailable');

    expect(screen.getByText('No attacks logged yet')).toBeVisible();
    expect(screen.getByRole('alert')).toHaveTextContent(/^App lock is off/);
    expect(await isAppLockOn(device)).toBe(false);
  });
});

describe('app switcher cover', () => {
  test('hides the diary for as long as the app is inactive', async () => {
    const device = await renderWithLock();

    await runAndSettle(() => device.lifecycle.setState('inactive'));
    expect(screen.queryByText('No attacks logged yet')).toBeNull();

    await runAndSettle(() => device.lifecycle.setState('active'));
    expect(screen.getByText('No attacks logged yet')).toBeVisible();
  });

  test('hides the app without locking it while system UI is open', async () => {
    const device = await renderWithLock();
    device.reminders.requestPermission.mockReturnValue(new Promise(() => undefined));
    await openTab('Settings');
    await press('switch', 'Evening reminder');

    await runAndSettle(() => device.lifecycle.setState('background'));

    expect(screen.queryByText('Evening reminder')).toBeNull();
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('is absent by default', async () => {
    const device = await renderApp();

    await runAndSettle(() => device.lifecycle.setState('background'));

    expect(screen.getByText('No attacks logged yet')).toBeVisible();
  });
});

describe('quick action while locked', () => {
  test('records an attack and shows only a confirmation', async () => {
    const device = await renderWithLock('cancelled');

    await runAndSettle(device.quickActions.triggerAction);

    expect(await device.listAttacks()).toHaveLength(1);
    expect(screen.getAllByText(/[a-z]/).map((text) => text.props.children)).toEqual([
      'Attack saved',
      'You can add the details later.',
      'Unlock',
    ]);
  });

  test('drops the confirmation when the app is left', async () => {
    const device = await renderWithLock('cancelled');
    await runAndSettle(device.quickActions.triggerAction);

    await relockApp(device);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  test('shows a failed save', async () => {
    const device = await renderWithLock('cancelled');
    device.failStatements(/INSERT INTO attacks/);

    await runAndSettle(device.quickActions.triggerAction);

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });
});

describe('settings switch', () => {
  test.each([
    ['success', true],
    ['cancelled', false],
    ['failed', false],
  ])('turning it on with the result %s stores %s', async (result, expectedIsOn) => {
    const device = await renderApp();
    device.authenticator.authenticate.mockResolvedValue(result);
    await openTab('Settings');

    await press('switch', 'App lock');

    expect(await isAppLockOn(device)).toBe(expectedIsOn);
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test.each([
    ['success', false],
    ['unavailable', false],
    ['cancelled', true],
    ['failed', true],
  ])('turning it off with the result %s stores %s', async (result, expectedIsOn) => {
    const device = await renderWithLock();
    device.authenticator.authenticate.mockResolvedValue(result);
    await openTab('Settings');

    await press('switch', 'App lock');

    expect(await isAppLockOn(device)).toBe(expectedIsOn);
  });

  test('rejects to turn on without a passcode', async () => {
    const device = await renderApp();
    device.authenticator.isAvailable.mockResolvedValue(false);
    await openTab('Settings');

    await press('switch', 'App lock');

    expect(screen.getByRole('heading', { name: 'Set a passcode first' })).toBeOnTheScreen();
    expect(await isAppLockOn(device)).toBe(false);
  });
});
