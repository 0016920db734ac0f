import { useQuery } from '@tanstack/react-query';
import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet, View } from 'react-native';
import { Chip, Section, spacing } from '../../../ui';
import { useBackupController } from '../backup-context';

interface DriveDirectorySuggestionsProps {
  selectedDirectory: string;
  onSelect: (directory: string) => void;
}

/** Offers the directories that the app created, so that a new phone need not know their names. */
export function DriveDirectorySuggestions(props: DriveDirectorySuggestionsProps) {
  const { api, sessions } = useBackupController();
  const { data } = useQuery({
    queryKey: ['backup', 'directories'],
    queryFn: () => sessions.drive.callWithAccessToken(api.listDriveDirectories),
  });
  if (data === undefined || data.directories.length === 0) return null;
  return (
    <Section title="Folders you’ve used before">
      <View style={styles.chips}>
        {data.directories.map((directory) => (
          <Chip
            key={directory}
            label={directory}
            icon={Folder}
            background="surface"
            isSelected={directory === props.selectedDirectory}
            onPress={() => props.onSelect(directory)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
