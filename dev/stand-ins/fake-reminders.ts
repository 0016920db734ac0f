import type { ReminderPermission, Reminders } from '@habit/mobile/src/services/reminders';

export interface FakeReminders extends Reminders {
  permission: ReminderPermission;
  /** The user's answer when the permission dialog opens. */
  requestResult: ReminderPermission;
  requestCount: number;
  scheduledTime: string | null;
  tapReminder(): void;
}

/** Starts as a fresh install does: the permission is undetermined until it is requested. */
export function createFakeReminders(requestResult: ReminderPermission = 'granted'): FakeReminders {
  const listeners = new Set<() => void>();
  const reminders: FakeReminders = {
    permission: 'undetermined',
    requestResult,
    requestCount: 0,
    scheduledTime: null,
    getPermission: async () => reminders.permission,
    async requestPermission() {
      reminders.requestCount += 1;
      if (reminders.permission === 'undetermined') reminders.permission = reminders.requestResult;
      return reminders.permission;
    },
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
