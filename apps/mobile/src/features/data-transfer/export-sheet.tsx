import { formatCount } from '@habit/core';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import { useHabitStore, useStoreState } from '../../store';
import { ListRow, Separator, Sheet, Text } from '../../ui';
import { summarizeData } from './data-summary';
import { createExportFile, type ExportFormat } from './export-file';
import { SharingErrorNotice, useFileSharing } from './use-file-sharing';

export function ExportSheet() {
  const store = useHabitStore();
  const { habitCount, markCount } = useStoreState((state) => summarizeData(state.data));
  const { shareFile, isPending, isError } = useFileSharing();

  function exportData(format: ExportFormat) {
    shareFile(() => createExportFile(format, store.getState()));
  }

  return (
    <Sheet title="Export a copy">
      <Text color="textSecondary">
        {habitCount === 0
          ? 'You have no habits yet, so the file will be nearly empty.'
          : `${formatCount(habitCount, 'habit')} and ${formatCount(markCount, 'mark')}, with your archive and your notes.`}
      </Text>
      <View>
        <ListRow
          icon={FileBraces}
          label="Export JSON"
          description="A full backup that this app can restore"
          isDisabled={isPending}
          onPress={() => exportData('json')}
        />
        <Separator />
        <ListRow
          icon={FileSpreadsheet}
          label="Export CSV"
          description="A table for Excel, Numbers or Sheets"
          isDisabled={isPending}
          onPress={() => exportData('csv')}
        />
      </View>
      {isError && <SharingErrorNotice />}
    </Sheet>
  );
}
