import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { createRequiredContext, useServices } from '../../services';
import { useHabitStore, useStoreState } from '../../store';
import { ReminderScheduler } from './reminder-scheduler';

const [ReminderSchedulerContext, useReminderScheduler] = createRequiredContext<ReminderScheduler>(
  'ReminderSchedulerContext',
);

export { useReminderScheduler };

function showBoard() {
  if (router.canDismiss()) router.dismissTo('/');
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
    void scheduler.synchronize({ canAskPermission: true });
  }, [scheduler, reminderOn, reminderTime]);

  // The permission or the time zone may have changed. Android also reports a foreground when its
  // permission dialog closes, so asking here would reopen a dismissed dialog.
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (isForeground) void scheduler.synchronize({ canAskPermission: false });
      }),
    [lifecycle, scheduler],
  );

  useEffect(() => reminders.subscribeToTaps(showBoard), [reminders]);

  return <ReminderSchedulerContext value={scheduler}>{children}</ReminderSchedulerContext>;
}
