import BellOff from 'lucide-react-native/icons/bell-off';
import { useStore } from 'zustand';
import { Button, Notice, useOpenAppSettings } from '../../ui';
import { useReminderScheduler } from './reminder-provider';

/** Explains why the system does not do what the reminder switch says, and offers the remedy. */
export function ReminderNotice() {
  const openAppSettings = useOpenAppSettings();
  const scheduler = useReminderScheduler();
  const { isBlocked, hasFailed } = useStore(scheduler.status);

  if (isBlocked) {
    return (
      <Notice
        icon={BellOff}
        title="Notifications off in system settings"
        message="Turn them on for Habit Board to get your reminder."
      >
        <Button size="small" label="Open settings" onPress={openAppSettings} />
      </Notice>
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice
      tone="error"
      title="The reminder couldn’t be updated"
      message="Your choice is saved, but your phone didn’t accept it."
    >
      <Button size="small" label="Try again" onPress={() => void scheduler.synchronize()} />
    </Notice>
  );
}
