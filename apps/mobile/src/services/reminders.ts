import type { Unsubscribe } from './device-services';

/** `undetermined` means that the system may still show its permission dialog. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Replaces the scheduled reminder with a daily one at `time` (`HH:mm`) in the current zone. */
  scheduleDaily(time: string): Promise<void>;
  cancel(): Promise<void>;
  subscribeToTaps(listener: () => void): Unsubscribe;
}
