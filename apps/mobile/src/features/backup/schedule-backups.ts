import { MILLISECONDS_PER_DAY } from '@habit/core';
import type { Services } from '../../services/services-context';
import type { HabitStore } from '../../store/habit-store';
import type { BackupController } from './backup-controller';
import { isAttentionNeeded, type BackupState } from './backup-state';

/** Lets a launch finish, and a burst of taps end, before the data is serialised. */
const IDLE_DELAY_MS = 5000;
const FAILURE_BACKOFF_MS = 60 * 60 * 1000;

interface ScheduleOptions {
  controller: BackupController;
  habitStore: HabitStore;
  services: Pick<Services, 'clock' | 'lifecycle' | 'network'>;
  /** Called when a backup that ran unattended stops on something that only the user can resolve. */
  onAttentionNeeded: () => void;
}

function isAutomaticBackupDue(state: BackupState, timestamp: number): boolean {
  const { isAutomatic, hasChanges, lastBackupAt } = state;
  if (!isAutomatic || !hasChanges) return false;
  // The absolute value keeps a clock that was set back from postponing backups indefinitely.
  return (
    lastBackupAt === null || Math.abs(timestamp - Date.parse(lastBackupAt)) >= MILLISECONDS_PER_DAY
  );
}

/** Runs queued and automatic backups while the app is open. Returns a function that stops that. */
export function scheduleBackups(options: ScheduleOptions): () => void {
  const { controller, habitStore, services, onAttentionNeeded } = options;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let backoffEndTimestamp = 0;

  function isBackupDue(): boolean {
    const state = controller.state.getState();
    const isBlocked = state.activity !== null || state.conflict !== null || !state.isOnline;
    if (state.location === null || isBlocked || isRunning) return false;
    if (state.isQueued) return true;
    const timestamp = services.clock.getTimestamp();
    return (
      habitStore.getState().data.records.length > 0 &&
      timestamp >= backoffEndTimestamp &&
      isAutomaticBackupDue(state, timestamp)
    );
  }

  async function runDueBackup(): Promise<void> {
    if (!isBackupDue()) return;
    isRunning = true;
    await controller.backUp();
    isRunning = false;
    if (isAttentionNeeded(controller.state.getState())) onAttentionNeeded();
  }

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => void runDueBackup(), IDLE_DELAY_MS);
  }

  const subscriptions = [
    habitStore.state.subscribe(restartTimer),
    services.lifecycle.subscribe((isForeground) => {
      if (isForeground) restartTimer();
    }),
    services.network.subscribe((isOnline) => {
      controller.setOnline(isOnline);
      if (controller.state.getState().isQueued) void runDueBackup();
      restartTimer();
    }),
    controller.state.subscribe((current, previous) => {
      if (current.isAutomatic && !previous.isAutomatic) restartTimer();
      if (current.failure === previous.failure) return;
      const backoffMs = current.failure === null ? 0 : FAILURE_BACKOFF_MS;
      backoffEndTimestamp = services.clock.getTimestamp() + backoffMs;
    }),
  ];

  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
