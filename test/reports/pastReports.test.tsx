import { screen } from '@testing-library/react-native';

import { openTab, pressButton, restartApp } from '../support/app';
import { listStoredReports, openCsvOptions, openReportsTab } from './steps';

async function openPastReport() {
  const device = await openCsvOptions();
  await pressButton('Create CSV');
  device.fileExchange.shareFile.mockClear();
  await pressButton('18 Jan 2026, CSV export · Today, 12:00');
  return device;
}

test('offers logging when the diary is empty', async () => {
  await openReportsTab({ attacks: [] });

  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log attack' })).toBeOnTheScreen();
});

test('shares a past report after the documents directory has moved', async () => {
  const device = await openPastReport();
  device.files.moveRoot('file:///updated');
  await restartApp(device);
  await openTab('Reports');

  await pressButton(/CSV export · /);
  await pressButton('Share again');

  const [filePath] = device.fileExchange.shareFile.mock.lastCall;
  expect(await device.files.hasFile(filePath)).toBe(true);
});

test('reports a failure to share again', async () => {
  const device = await openPastReport();
  device.fileExchange.shareFile.mockRejectedValueOnce(new Error('no activity found'));

  await pressButton('Share again');

  expect(screen.getByText(/^Couldn't share the report/)).toBeOnTheScreen();
});

test('deletes a report with its file', async () => {
  const device = await openPastReport();

  await pressButton('Delete');
  await pressButton('Delete report');

  expect(screen.queryByText(/CSV export · /)).not.toBeOnTheScreen();
  expect(device.files.storedFiles.size).toBe(0);
});

test('keeps a report when its deletion is cancelled', async () => {
  const device = await openPastReport();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(await listStoredReports(device)).toHaveLength(1);
});
