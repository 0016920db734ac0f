import { MILLISECONDS_PER_MINUTE } from '@habit/core';
import { useEffect, useState } from 'react';
import { useServices } from '../../services';
import { useBackupState } from './backup-context';
import { formatElapsedTime } from './backup-labels';

/** Returns, for example, "2 h ago", refreshed each minute. Null before the first backup. */
export function useLastBackupAge(): string | null {
  const { clock } = useServices();
  const lastBackupAt = useBackupState((state) => state.lastBackupAt);
  const [timestamp, setTimestamp] = useState(() => clock.getTimestamp());

  useEffect(() => {
    const timer = setInterval(() => setTimestamp(clock.getTimestamp()), MILLISECONDS_PER_MINUTE);
    return () => clearInterval(timer);
  }, [clock]);

  return lastBackupAt === null ? null : formatElapsedTime(timestamp - Date.parse(lastBackupAt));
}
