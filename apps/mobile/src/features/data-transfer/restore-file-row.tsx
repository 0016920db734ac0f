import { useRouter } from 'expo-router';
import { BackupFileRow } from './backup-file-row';
import { useRestorePreview } from './use-restore-preview';

interface RestoreFileRowProps {
  description?: string;
  isInSheet?: boolean;
}

/** Picks a backup file, previews it, and shows the Board once it is restored. */
export function RestoreFileRow({ description, isInSheet }: RestoreFileRowProps) {
  const router = useRouter();
  const openRestorePreview = useRestorePreview(isInSheet ? 'replace' : 'navigate');
  return (
    <BackupFileRow
      description={description}
      onParsed={(data) => openRestorePreview({ data, onRestored: () => router.dismissTo('/') })}
    />
  );
}
