import type { UserData } from '@habit/core';
import { useRestorePreview } from '../../data-transfer/use-restore-preview';
import { useBackupController } from '../backup-context';
import type { RestoreCandidate } from '../backup-controller';

/** Returns when a backup was written, in milliseconds since the epoch, if the file says so. */
export function getSavedTimestamp({ settings }: UserData): number | undefined {
  return settings.lastBackupAt === null ? undefined : Date.parse(settings.lastBackupAt);
}

/** `useRestorePreview` for a remote backup, whose version this phone may replace once restored. */
export function useRemoteRestore(method?: 'replace'): (candidate: RestoreCandidate) => void {
  const controller = useBackupController();
  const openRestorePreview = useRestorePreview(method);
  return (candidate) =>
    openRestorePreview({
      data: candidate.data,
      savedAt: getSavedTimestamp(candidate.data),
      onRestored: () => controller.recordRestore(candidate),
    });
}
