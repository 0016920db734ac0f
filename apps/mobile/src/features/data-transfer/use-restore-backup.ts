import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useServices } from '../../services';
import { useHabitStore } from '../../store';
import { useGoBack, useToast } from '../../ui';
import type { RestoreRequest } from './use-restore-preview';
import { useUndoToast } from './use-undo-toast';

const RESTORED_MESSAGE = 'Backup restored';

/**
 * Restores a backup from a sheet, and closes it. A phone without habits has nothing to lose, so it
 * gets no Undo and goes straight to the Board.
 */
export function useRestoreBackup() {
  const router = useRouter();
  const store = useHabitStore();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();
  const goBack = useGoBack();
  // Read once, so that the sheet keeps its content while it closes.
  const [hasHabits] = useState(() => store.getState().data.records.length > 0);
  const isRestoredRef = useRef(false);

  function restoreBackup({ data, onRestored }: RestoreRequest) {
    // A second replacement would overwrite the undo copy with the backup itself.
    if (isRestoredRef.current || !store.replaceData(data, 'restore')) return;
    isRestoredRef.current = true;
    haptics.play('success');
    if (hasHabits) {
      showUndoToast(RESTORED_MESSAGE);
      goBack();
    } else {
      showToast({ message: RESTORED_MESSAGE });
      router.dismissTo('/');
    }
    onRestored?.();
  }

  return { hasHabits, restoreBackup };
}
