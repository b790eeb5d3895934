import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/data/settings';
import { openTab, press, pressButton, renderTab } from '../support/app';
import { buildAttack } from '../support/builders';

test.each([
  ['Appearance', 'Dark', { appearance: 'dark' }],
  ['Temperature unit', '°F', { unit: 'F' }],
  ['Week starts on', 'Saturday', { weekStart: 6 }],
  ['Condition type', 'Primary', { conditionType: 'primary' }],
])('stores the choice for "%s"', async (title, choice, expectedSettings) => {
  const device = await renderTab('Settings');

  await pressButton(new RegExp(`^${title}`));
  await press('radio', choice);

  expect(await device.runSql(getSettings)).toMatchObject(expectedSettings);
});

test('passes the chosen appearance to the system', async () => {
  const device = await renderTab('Settings');

  await pressButton(/^Appearance/);
  await press('radio', 'Dark');

  expect(device.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});

test('a failed write shows an error and keeps the stored value', async () => {
  const device = await renderTab('Settings');
  device.failStatements(/INSERT INTO settings/);

  await press('switch', 'Usage data');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save that setting/);
  expect(screen.getByRole('switch', { name: 'Usage data' })).toBeChecked();
});

test('an open sheet hides the screen from screen readers', async () => {
  await renderTab('Settings');

  await pressButton(/^Appearance/);

  expect(screen.queryByRole('tab', { name: 'Diary' })).toBeNull();
});

describe('analytics', () => {
  test('records screen names only', async () => {
    const device = await renderTab('Settings');

    expect(device.analytics.track.mock.calls).toEqual([['screen:Diary'], ['screen:Settings']]);
  });

  test('records nothing after the opt-out', async () => {
    const device = await renderTab('Settings');
    await press('switch', 'Usage data');
    device.analytics.track.mockClear();

    await openTab('Diary');

    expect(device.analytics.track).not.toHaveBeenCalled();
  });
});

describe('Delete all data', () => {
  test('keeps the diary when the second confirmation is declined', async () => {
    const device = await renderTab('Settings', { attacks: [buildAttack()] });

    await pressButton('Delete all data');
    await pressButton('Continue');
    await pressButton('Keep my data');

    expect(await device.listAttacks()).toHaveLength(1);
  });

  test('returns to the first run after both confirmations', async () => {
    const device = await renderTab('Settings', { attacks: [buildAttack()] });

    await pressButton('Delete all data');
    await pressButton('Continue');
    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect(await device.listAttacks()).toEqual([]);
  });
});
