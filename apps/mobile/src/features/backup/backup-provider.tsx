import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import { useHabitStore } from '../../store';
import { useToast } from '../../ui';
import { BackupContext } from './backup-context';
import { BackupController } from './backup-controller';
import { connectHabitStore } from './data-changes';
import { scheduleBackups } from './schedule-backups';

/** Provides the backup controller, and runs automatic and queued backups. */
export function BackupProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const habitStore = useHabitStore();
  const { showToast } = useToast();
  const [controller] = useState(() => new BackupController(services, habitStore));

  useEffect(() => {
    void controller.removeUnlinkedTokens();
    return connectHabitStore(controller.state, habitStore);
  }, [controller, habitStore]);

  useEffect(() => {
    const onAttentionNeeded = () =>
      showToast({
        message: 'Your backup needs attention',
        action: { label: 'View', onPress: () => router.navigate('/backups') },
      });
    return scheduleBackups({ controller, habitStore, services, onAttentionNeeded });
  }, [controller, habitStore, services, showToast]);

  return <BackupContext value={controller}>{children}</BackupContext>;
}
