import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminders } from '../../src/platform/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REMINDER = { fireAtMs: Date.parse('2027-01-10T20:00:00Z'), title: 'Mitten', body: 'Hello' };
let scheduledRequests;

beforeEach(() => {
  scheduledRequests = [];
  Notifications.setNotificationChannelAsync.mockClear();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduledRequests.splice(0),
  );
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await reminders.getPermission()).toBe(expected);
});

test('reports a rejected request as denied even if Android would ask again', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await reminders.requestPermission()).toBe('denied');
});

test('uses a channel that is private on the lock screen, on Android only', async () => {
  await reminders.replaceReminders([REMINDER]);
  const expectedCall = [
    scheduledRequests[0].trigger.channelId,
    expect.objectContaining({
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    }),
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [expectedCall] : [],
  );
});

test('replaces the earlier reminders', async () => {
  await reminders.replaceReminders([{ ...REMINDER, fireAtMs: 1 }]);
  await reminders.replaceReminders([REMINDER]);
  expect(scheduledRequests).toMatchObject([
    {
      content: { title: 'Mitten', body: 'Hello' },
      trigger: { type: 'date', date: REMINDER.fireAtMs },
    },
  ]);
});

test('cancels every reminder for an empty list', async () => {
  await reminders.replaceReminders([REMINDER]);
  await reminders.replaceReminders([]);
  expect(scheduledRequests).toEqual([]);
});

test('rejects when scheduling fails', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('failed to schedule'));
  await expect(reminders.replaceReminders([REMINDER])).rejects.toThrow('failed to schedule');
});
