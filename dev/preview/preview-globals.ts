import type { Services } from '@habit/mobile/src/services';
import type { ReminderPermission } from '@habit/mobile/src/services/reminders';

/** Set by browser tests before the page loads. */
export interface PreviewOptions {
  serverUrl?: string;
  /** A backup file's text, loaded when storage is empty. */
  backup?: string;
  /** What the user answers when the app asks to send notifications. */
  reminderPermission?: ReminderPermission;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** The services handed to the app, for browser tests and the console. */
    previewServices?: Services;
  }
}
