import type { UserData } from '@habit/core';
import { useRestorePreview, type RestoreRequest } from '../../data-transfer/use-restore-preview';
import { useBackupController } from '../backup-context';
import type { BackupController, RestoreCandidate } from '../backup-controller';

/** Returns when a backup was written, in milliseconds since the epoch, if the file says so. */
export function getSavedTimestamp({ settings }: UserData): number | undefined {
  return settings.lastBackupAt === null ? undefined : Date.parse(settings.lastBackupAt);
}

/** Once the request is restored, this phone may replace that version of the remote backup. */
export function createRestoreRequest(
  controller: BackupController,
  candidate: RestoreCandidate,
): RestoreRequest {
  return {
    data: candidate.data,
    savedAt: getSavedTimestamp(candidate.data),
    onRestored: () => controller.recordRestore(candidate),
  };
}

/** `useRestorePreview` for a remote backup. */
export function useRemoteRestore(method?: 'replace'): (candidate: RestoreCandidate) => void {
  const controller = useBackupController();
  const openRestorePreview = useRestorePreview(method);
  return (candidate) => openRestorePreview(createRestoreRequest(controller, candidate));
}
