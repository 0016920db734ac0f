import type { RemoteFile } from '@habit/core';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Button, Notice } from '../../../ui';

/** Opens the conflict sheet once for `conflict`, and stays on the screen if the user puts it off. */
export function ConflictNotice({ conflict }: { conflict: RemoteFile }) {
  const router = useRouter();
  const presentedConflictRef = useRef<RemoteFile | null>(null);
  const openSheet = useCallback(() => router.navigate('/sheets/backup-conflict'), [router]);

  useFocusEffect(
    useCallback(() => {
      if (presentedConflictRef.current === conflict) return;
      presentedConflictRef.current = conflict;
      openSheet();
    }, [conflict, openSheet]),
  );

  return (
    <Notice
      title="Backups are paused"
      message="This folder already holds a backup. It stays as it is until you decide."
    >
      <Button label="Decide now" size="small" onPress={openSheet} />
    </Notice>
  );
}
