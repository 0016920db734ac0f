import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createRequiredContext } from '../../services';
import type { BackupController } from './backup-controller';
import type { BackupState } from './backup-state';

export const [BackupContext, useBackupController] =
  createRequiredContext<BackupController>('BackupContext');

/** Re-renders when the result of `selector` changes. Objects are compared shallowly. */
export function useBackupState<Selection>(selector: (state: BackupState) => Selection): Selection {
  return useStore(useBackupController().state, useShallow(selector));
}
