import type { BackupProvider } from '@habit/core';
import { useCallback } from 'react';
import { useBackupController } from './backup-context';
import type { ReportResult } from './backup-controller';

/** Returns a function that writes today's report to `target`. Its promise never rejects. */
export function useWriteReport(): (target: BackupProvider) => Promise<ReportResult> {
  const controller = useBackupController();
  return useCallback((target) => controller.writeReport(target), [controller]);
}
