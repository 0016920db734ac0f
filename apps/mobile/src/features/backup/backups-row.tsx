import { useRouter } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { ListRow } from '../../ui';
import { useBackupState } from './backup-context';
import { PROVIDER_NAMES } from './backup-labels';
import { isAttentionNeeded, type BackupState } from './backup-state';
import { useLastBackupAge } from './use-last-backup-age';

function formatSummary(state: BackupState, lastBackupAge: string | null): string {
  if (state.location === null) return 'Off';
  if (state.isQueued) return 'Will retry when online';
  if (isAttentionNeeded(state)) return 'Needs attention';
  const providerName = PROVIDER_NAMES[state.location.provider];
  return lastBackupAge === null ? providerName : `${providerName} · ${lastBackupAge}`;
}

export function BackupsRow() {
  const router = useRouter();
  const lastBackupAge = useLastBackupAge();
  const summary = useBackupState((state) => formatSummary(state, lastBackupAge));
  return (
    <ListRow
      label="Backups"
      icon={CloudUpload}
      value={summary}
      onPress={() => router.navigate('/backups')}
    />
  );
}
