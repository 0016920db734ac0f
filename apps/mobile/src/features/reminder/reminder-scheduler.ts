import type { Settings } from '@habit/core';
import { createStore } from 'zustand/vanilla';
import type { ReminderPermission, Reminders } from '../../services/reminders';

export type ReminderSettings = Pick<Settings, 'reminderOn' | 'reminderTime'>;

export interface ReminderStatus {
  /** Null while the reminder is off, and until the system has answered. */
  permission: ReminderPermission | null;
  hasFailed: boolean;
}

/**
 * Makes the system's scheduled reminder match the settings. Updates run one at a time and each
 * reads the settings when it runs, so the last change wins however slow the system is.
 */
export class ReminderScheduler {
  readonly status = createStore<ReminderStatus>(() => ({ permission: null, hasFailed: false }));
  private lastUpdate = Promise.resolve();

  constructor(
    private readonly reminders: Reminders,
    private readonly getSettings: () => ReminderSettings,
  ) {}

  /**
   * Never rejects: a failure sets `status.hasFailed`.
   *
   * @param canAskPermission - Whether the system's permission dialog may open.
   */
  synchronize({ canAskPermission }: { canAskPermission: boolean }): Promise<void> {
    this.lastUpdate = this.lastUpdate
      .then(() => this.applySettings(canAskPermission))
      .then(
        () => this.status.setState({ hasFailed: false }),
        () => this.status.setState({ hasFailed: true }),
      );
    return this.lastUpdate;
  }

  private async applySettings(canAskPermission: boolean): Promise<void> {
    const { reminderOn, reminderTime } = this.getSettings();
    if (!reminderOn) {
      this.status.setState({ permission: null });
      return this.reminders.cancel();
    }
    let permission = await this.reminders.getPermission();
    if (permission === 'undetermined' && canAskPermission) {
      permission = await this.reminders.requestPermission();
    }
    this.status.setState({ permission });
    // Scheduled without permission too: the user can grant it in system settings and not come back.
    await this.reminders.scheduleDaily(reminderTime);
  }
}
