import { MILLISECONDS_PER_MINUTE } from '@habit/core';
import { useTimestamp } from '../../services';
import { useBackupState } from './backup-context';
import { formatElapsedTime } from './backup-labels';

/** Returns, for example, "2 h ago", refreshed each minute. Null before the first backup. */
export function useLastBackupAge(): string | null {
  const lastBackupAt = useBackupState((state) => state.lastBackupAt);
  const timestamp = useTimestamp(MILLISECONDS_PER_MINUTE);

  return lastBackupAt === null ? null : formatElapsedTime(timestamp - Date.parse(lastBackupAt));
}
