import { screen } from '@testing-library/react-native';

import { leaveAndResumeApp, press, pressButton, renderTab } from '../support/app';

const DENIED_MESSAGE = /^Notifications are off for Mitten/;

function toggleReminder() {
  return press('switch', 'Evening reminder');
}

function changePermissionOutsideApp(device, permission) {
  return leaveAndResumeApp(device, () => device.reminders.setPermission(permission));
}

function getFirstFireTimeMs(device) {
  return device.reminders.listScheduledReminders()[0]?.fireAtMs;
}

test('is off by default, and requests no permission', async () => {
  const device = await renderTab('Settings');

  expect(screen.getByRole('switch', { name: 'Evening reminder' })).not.toBeChecked();
  expect(device.reminders.requestPermission).not.toHaveBeenCalled();
});

test('schedules 20:00 when it is turned on', async () => {
  const device = await renderTab('Settings');

  await toggleReminder();

  expect(getFirstFireTimeMs(device)).toBe(Date.parse('2026-01-18T20:00:00Z'));
});

test('schedules the time that is saved in the sheet', async () => {
  const device = await renderTab('Settings');
  await toggleReminder();

  await pressButton('Reminder time, 20:00');
  await pressButton('1 hour later');
  await pressButton('5 minutes earlier');
  await pressButton('Save time');

  expect(getFirstFireTimeMs(device)).toBe(Date.parse('2026-01-18T20:55:00Z'));
});

test('keeps the time when the sheet is closed without saving', async () => {
  await renderTab('Settings', { settings: { reminderOn: true } });

  await pressButton('Reminder time, 20:00');
  await pressButton('1 hour later');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Reminder time, 20:00' })).toBeOnTheScreen();
});

test('explains a denied permission and links to the system settings', async () => {
  const device = await renderTab('Settings');
  device.reminders.setDialogAnswer('denied');

  await toggleReminder();
  await pressButton('Open phone settings');

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('schedules when a denied permission is granted later', async () => {
  const device = await renderTab('Settings');
  device.reminders.setDialogAnswer('denied');
  await toggleReminder();

  await changePermissionOutsideApp(device, 'granted');

  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  expect(getFirstFireTimeMs(device)).toBe(Date.parse('2026-01-18T20:00:00Z'));
});

test('explains a permission that is revoked later', async () => {
  const device = await renderTab('Settings');
  await toggleReminder();

  await changePermissionOutsideApp(device, 'denied');

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

test('offers the permission request when reminderOn is true without one', async () => {
  const device = await renderTab('Settings', { settings: { reminderOn: true } });

  await pressButton('Allow notifications');

  expect(getFirstFireTimeMs(device)).toBe(Date.parse('2026-01-18T20:00:00Z'));
});

test('hides the reminder when dailyScoreOn is false', async () => {
  await renderTab('Settings', { settings: { dailyScoreOn: false } });

  expect(screen.queryByRole('switch', { name: 'Evening reminder' })).toBeNull();
});
