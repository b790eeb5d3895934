import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, renderApp, renderTab, runAndSettle } from '../support/app';
import { createTestDevice, type DeviceOptions } from '../support/device';

async function launchByQuickAction(options?: DeviceOptions) {
  const device = await createTestDevice(options);
  device.quickActions.setLaunchAction();
  await launchApp(device);
  return device;
}

describe('the button', () => {
  test('adds an incomplete attack to the Diary', async () => {
    await renderApp();

    await pressButton('Attack now');

    expect(screen.getByRole('button', { name: /Today, 12:00.*Incomplete$/ })).toBeOnTheScreen();
  });

  test('tracks action:quick_log', async () => {
    const device = await renderApp({ settings: { analyticsOn: true } });

    await pressButton('Attack now');

    expect(device.analytics.track).toHaveBeenCalledWith('action:quick_log');
  });

  test('offers an undo that removes the attack', async () => {
    await renderApp();
    await pressButton('Attack now');

    await pressButton('Undo');

    expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
  });

  test('reports a duplicate tap', async () => {
    await renderApp();
    await pressButton('Attack now');

    await pressButton('Attack now');

    expect(screen.getByText('Already logged at 12:00')).toBeOnTheScreen();
  });

  test('can be undone after a duplicate tap', async () => {
    const device = await renderApp();
    await pressButton('Attack now');
    await pressButton('Attack now');

    await pressButton('Undo');

    expect(await device.listAttacks()).toEqual([]);
  });

  test('withdraws the undo when the user opens the attack', async () => {
    await renderApp();
    await pressButton('Attack now');

    await pressButton(/^Attack, Today/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('reports a failed write', async () => {
    const device = await renderApp();
    device.failStatements(/INSERT INTO attacks/);

    await pressButton('Attack now');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't log the attack/);
  });
});

describe('the quick action', () => {
  test('logs an attack on a cold start', async () => {
    await launchByQuickAction();

    expect(screen.getByText('Attack started at 12:00')).toBeOnTheScreen();
  });

  test('logs an attack before the first run is finished, and keeps the disclaimer', async () => {
    const device = await launchByQuickAction({ isFirstRun: true });

    expect(await device.listAttacks()).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  test('logs an attack while the app is locked, and shows only the confirmation', async () => {
    const authenticator = { isAvailable: async () => true, authenticate: async () => 'cancelled' };

    await launchByQuickAction({ settings: { appLockOn: true }, dependencies: { authenticator } });

    expect(screen.getByText('Attack saved')).toBeOnTheScreen();
    expect(screen.queryByText(/12:00/)).not.toBeOnTheScreen();
  });

  test('navigates to the Diary', async () => {
    const device = await renderTab('Settings');
    await pressButton('Medications');

    await runAndSettle(device.quickActions.triggerAction);

    expect(screen.getByRole('button', { name: "It's over" })).toBeOnTheScreen();
  });

  test('leaves the log form open', async () => {
    const device = await renderApp();
    await pressButton('Log attack');

    await runAndSettle(device.quickActions.triggerAction);

    expect(await device.listAttacks()).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Save attack' })).toBeOnTheScreen();
  });

  test('leaves a sheet open', async () => {
    const device = await renderTab('Settings');
    await pressButton('Medications');
    await pressButton('Add medication');

    await runAndSettle(device.quickActions.triggerAction);

    expect(screen.getByRole('button', { name: 'Save medication' })).toBeOnTheScreen();
  });
});
