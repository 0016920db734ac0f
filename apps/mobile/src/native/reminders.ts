import * as Notifications from 'expo-notifications';
import type { ReminderPermission, Reminders } from '../services';

/** Both systems replace a scheduled notification that has the same identifier. */
const REMINDER_ID = 'dailyReminder';
const CHANNEL_ID = 'dailyReminder';

/** Android 13 shows the permission dialog only once a channel exists. A no-op on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android lets the user block one channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<ReminderPermission> {
  // Android 13 reports `denied` before the first request, so only `canAskAgain` shows a refusal.
  // Its `granted` field ignores the app's notification switch, which `status` includes.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) {
    return canAskAgain ? 'undetermined' : 'denied';
  }
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

export function createReminders(): Reminders {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission,
    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
      return getPermission();
    },
    async scheduleDaily(time) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        // A lock screen is public, so the text names no habit.
        content: { title: 'How did today go?', body: 'Take a moment to fill in your board.' },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour: Number(time.slice(0, 2)),
          minute: Number(time.slice(3)),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
