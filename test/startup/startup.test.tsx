import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/data/settings';
import { launchApp, press, pressButton, renderApp, restartApp } from '../support/app';
import { createTestDevice } from '../support/device';

describe('first run', () => {
  test('stores the chosen condition type', async () => {
    const device = await renderApp({ isFirstRun: true });

    await pressButton('I understand');
    await press('radio', 'Secondary');
    await pressButton('Continue');

    expect(await device.runSql(getSettings)).toMatchObject({ conditionType: 'secondary' });
  });

  test('takes the unit and week start from the device', async () => {
    const device = await renderApp({
      isFirstRun: true,
      locale: { temperatureUnit: 'F', firstWeekday: 0 },
    });

    expect(await device.runSql(getSettings)).toMatchObject({ unit: 'F', weekStart: 0 });
  });

  test('is not repeated after a restart', async () => {
    const device = await renderApp({ isFirstRun: true });
    await pressButton('I understand');
    await pressButton('Skip for now');

    await restartApp(device);

    expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
  });
});

describe('while the database opens', () => {
  test.each([
    ['a returning user sees placeholders', true, 1],
    ['a new user keeps the splash screen', false, 0],
  ])('%s', async (_, isAccepted, expectedCount) => {
    const device = await createTestDevice();
    await device.disclaimerCache.setAccepted(isAccepted);
    device.openConnection.mockReturnValue(new Promise(() => undefined));

    await launchApp(device);

    expect(screen.queryAllByRole('progressbar')).toHaveLength(expectedCount);
    expect(device.hideSplashScreen).toHaveBeenCalledTimes(expectedCount);
  });
});

test('a database that fails to open gets an explanation and a retry', async () => {
  const device = await createTestDevice();
  device.openConnection.mockRejectedValueOnce(new Error('unable to open database file'));
  await launchApp(device);
  expect(screen.getByText("Couldn't open your diary")).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const device = await createTestDevice();
  device.sqlite.exec('PRAGMA user_version = 999');

  await launchApp(device);

  expect(screen.getByText('Update Mitten to open your diary')).toBeOnTheScreen();
});

test('a rendering error gets a screen that leads back to the diary', async () => {
  const device = await renderApp();
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  device.DatePicker.mockImplementation(() => {
    throw new Error('render failed');
  });
  await press('tab', 'Settings');
  await pressButton('Medications');
  await pressButton('Add medication');
  await pressButton(/^Start date/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Back to my diary');

  expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
});
