import { useRouter } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import { View } from 'react-native';
import { ListRow, Separator, Sheet } from '../../ui';
import { RestoreFileRow } from './restore-file-row';

export function BringHistorySheet() {
  const router = useRouter();
  return (
    <Sheet title="Bring your history">
      <View>
        <RestoreFileRow isInSheet description="A JSON file exported from Habit Board" />
        <Separator />
        <ListRow
          icon={CloudDownload}
          label="Restore from GitHub or Google Drive"
          description="Link the place that holds your backup"
          onPress={() => router.replace('/backups')}
        />
        <Separator />
        <ListRow
          icon={Download}
          label="Import from another app"
          description="An export file from your previous tracker"
          onPress={() => router.replace('/import')}
        />
      </View>
    </Sheet>
  );
}
