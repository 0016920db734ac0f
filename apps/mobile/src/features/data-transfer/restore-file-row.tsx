import { useRouter } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ListRow, spacing } from '../../ui';
import { BackupFileErrorNotice, useBackupFilePicker } from './use-backup-file-picker';
import { useRestorePreview } from './use-restore-preview';

interface RestoreFileRowProps {
  description?: string;
  isInSheet?: boolean;
}

/** Picks a backup file, previews it, and shows the Board once it is restored. */
export function RestoreFileRow({ description, isInSheet }: RestoreFileRowProps) {
  const router = useRouter();
  const openRestorePreview = useRestorePreview(isInSheet ? 'replace' : 'navigate');
  const { pickBackupFile, isPending, error } = useBackupFilePicker((data) =>
    openRestorePreview({ data, onRestored: () => router.dismissTo('/') }),
  );
  return (
    <View>
      <ListRow
        icon={FileClock}
        label="Restore from a file"
        description={description}
        accessory={isPending ? <ActivityIndicator aria-label="Reading the file" /> : undefined}
        isDisabled={isPending}
        onPress={pickBackupFile}
      />
      {error !== null && (
        <View style={styles.error}>
          <BackupFileErrorNotice error={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: spacing.md } });
