import type { UserData } from '@habit/core';
import { useRouter } from 'expo-router';
import { Button, Notice } from '../../ui';
import { useRestorePreview } from '../data-transfer/use-restore-preview';

/** Offers a restore for a backup that was chosen in the import flow. */
export function BackupNotice({ data }: { data: UserData }) {
  const router = useRouter();
  const openRestorePreview = useRestorePreview();
  return (
    <Notice
      title="This is a Habit Board backup"
      message="Importing adds to what is here. Restoring replaces everything, settings included."
    >
      <Button
        label="Restore instead"
        variant="secondary"
        size="small"
        onPress={() => openRestorePreview({ data, onRestored: () => router.dismissTo('/') })}
      />
    </Notice>
  );
}
