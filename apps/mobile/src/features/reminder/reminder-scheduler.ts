import type { Settings } from '@habit/core';
import { createStore } from 'zustand/vanilla';
import { createOperationQueue } from '../../services/operation-queue';
import type { ReminderPermission, Reminders } from '../../services/reminders';

type ReminderSettings = Pick<Settings, 'reminderOn' | 'reminderTime'>;

interface ReminderStatus {
  /** The reminder is on, but the system will not show it. */
  isBlocked: boolean;
  hasFailed: boolean;
}

/**
 * Makes the system's scheduled reminder match the settings. Updates run one at a time and each
 * reads the settings when it runs, so the last change wins however slow the system is.
 */
export class ReminderScheduler {
  readonly status = createStore<ReminderStatus>(() => ({ isBlocked: false, hasFailed: false }));
  private readonly enqueueOperation = createOperationQueue();
  private hasRequestedPermission = false;

  constructor(
    private readonly reminders: Reminders,
    private readonly getSettings: () => ReminderSettings,
  ) {}

  /** Never rejects: a failure sets `status.hasFailed`. */
  synchronize(): Promise<void> {
    return this.enqueueOperation(() => this.applySettings()).then(
      () => this.status.setState({ hasFailed: false }),
      () => this.status.setState({ hasFailed: true }),
    );
  }

  private async applySettings(): Promise<void> {
    const { reminderOn, reminderTime } = this.getSettings();
    if (!reminderOn) {
      this.hasRequestedPermission = false;
      this.status.setState({ isBlocked: false });
      return this.reminders.cancel();
    }
    const permission = await this.resolvePermission();
    this.status.setState({ isBlocked: permission !== 'granted' });
    // Scheduled without permission too: the user can grant it in system settings and not come back.
    await this.reminders.scheduleDaily(reminderTime);
  }

  /**
   * Requests the permission at most once while the reminder stays on. Android reports a foreground
   * when its dialog closes, and the update that follows would otherwise reopen it.
   */
  private async resolvePermission(): Promise<ReminderPermission> {
    const permission = await this.reminders.getPermission();
    if (permission !== 'undetermined' || this.hasRequestedPermission) return permission;
    this.hasRequestedPermission = true;
    return this.reminders.requestPermission();
  }
}
