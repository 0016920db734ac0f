import { usePathname, useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { createRequiredContext, useServices } from '../../services';
import { useHabitStore, useStoreState } from '../../store';
import { ReminderScheduler } from './reminder-scheduler';

/** The Board opens the prompts sheet by itself, on the same foreground that a tap causes. */
const BOARD_PATHNAMES = ['/', '/sheets/prompts'];

const [ReminderSchedulerContext, useReminderScheduler] = createRequiredContext<ReminderScheduler>(
  'ReminderSchedulerContext',
);

export { useReminderScheduler };

function useBoardOnReminderTap(): void {
  const { reminders } = useServices();
  const router = useRouter();
  const isBoardShown = BOARD_PATHNAMES.includes(usePathname());
  useEffect(() => {
    if (!isBoardShown) return reminders.subscribeToTaps(() => router.dismissTo('/'));
  }, [isBoardShown, reminders, router]);
}

/** Keeps the reminder in step with the settings, whether a switch, a restore or an undo set them. */
export function ReminderProvider({ children }: { children: ReactNode }) {
  const { reminders, lifecycle } = useServices();
  const store = useHabitStore();
  const reminderOn = useStoreState((state) => state.data.settings.reminderOn);
  const reminderTime = useStoreState((state) => state.data.settings.reminderTime);
  const [scheduler] = useState(
    () => new ReminderScheduler(reminders, () => store.getState().data.settings),
  );

  useEffect(() => {
    void scheduler.synchronize();
  }, [scheduler, reminderOn, reminderTime]);

  // The permission or the time zone can change in the background, and Android's alarm is an instant.
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (isForeground) void scheduler.synchronize();
      }),
    [lifecycle, scheduler],
  );

  useBoardOnReminderTap();

  return <ReminderSchedulerContext value={scheduler}>{children}</ReminderSchedulerContext>;
}
