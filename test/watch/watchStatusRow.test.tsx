import { screen } from '@testing-library/react-native';

import { renderTab, runAndSettle } from '../support/app';
import { buildEntryMessage } from './support';

test('is absent without watch support', async () => {
  await renderTab('Settings');

  expect(screen.queryByText('Apple Watch')).not.toBeOnTheScreen();
});

test.each([
  ['not_paired', 'Not paired'],
  ['not_installed', 'Not installed'],
  ['ready', 'Ready'],
])('follows the status %s', async (status, expectedText) => {
  const device = await renderTab('Settings');

  await runAndSettle(() => device.watchLink.setStatus(status));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows when the last entry arrived', async () => {
  const device = await renderTab('Settings');
  await runAndSettle(() => device.watchLink.setStatus('ready'));

  await runAndSettle(() => device.watchLink.receiveMessage(buildEntryMessage()));

  expect(screen.getByText('Last sync: Today, 12:00')).toBeOnTheScreen();
});
