import * as Notifications from 'expo-notifications';
import type { ReminderPermission, Reminders } from '../services';

const REMINDER_ID = 'dailyReminder';
const CHANNEL_ID = 'dailyReminder';

/** Android 13 shows the permission dialog only once a channel exists. A no-op on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toPermission(result: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (result.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return result.canAskAgain ? 'undetermined' : 'denied';
}

export function createReminders(): Reminders {
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async scheduleDaily(time) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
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
