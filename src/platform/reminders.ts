import {
  AndroidImportance,
  AndroidNotificationVisibility,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler } from '../services/ports/device';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Evening reminder',
    importance: AndroidImportance.DEFAULT,
    lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
    showBadge: false,
  });
}

/** expo-notifications contacts a server only after a push token is requested, which never happens. */
export const reminders: ReminderScheduler = {
  async getPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    // From Android 13 on, `status` is already `denied` before the first request.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    // Android shows its permission dialog only once a channel exists.
    await createChannel();
    const { granted } = await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted ? 'granted' : 'denied';
  },
  async replaceReminders(nextReminders) {
    await cancelAllScheduledNotificationsAsync();
    if (nextReminders.length > 0) await createChannel();
    for (const { fireAtMs, title, body } of nextReminders) {
      await scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId: CHANNEL_ID },
      });
    }
  },
};
