import type { ReminderPermission, Reminders } from '@habit/mobile/src/services/reminders';

export interface FakeReminders extends Reminders {
  permission: ReminderPermission;
  scheduledTime: string | null;
  tapReminder(): void;
}

/** @param requestResult - What the user answers when asked for permission. */
export function createFakeReminders(requestResult: ReminderPermission = 'granted'): FakeReminders {
  const listeners = new Set<() => void>();
  const reminders: FakeReminders = {
    permission: requestResult,
    scheduledTime: null,
    getPermission: async () => reminders.permission,
    requestPermission: async () => reminders.permission,
    async scheduleDaily(time) {
      reminders.scheduledTime = time;
    },
    async cancel() {
      reminders.scheduledTime = null;
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tapReminder: () => listeners.forEach((listener) => listener()),
  };
  return reminders;
}
