import { formatCount } from '@habit/core';
import { View } from 'react-native';
import { useStoreState } from '../../store';
import { Separator, Sheet, Text } from '../../ui';
import { summarizeData } from './data-summary';
import { ExportRow } from './export-row';

export function ExportSheet() {
  const { habitCount, markCount } = useStoreState((state) => summarizeData(state.data));
  const contents = `${formatCount(habitCount, 'habit')} and ${formatCount(markCount, 'mark')}`;
  return (
    <Sheet title="Export a copy">
      <Text color="textSecondary">
        {habitCount === 0
          ? 'You have no habits yet, so the file will be nearly empty.'
          : `${contents}, including your archive and your notes.`}
      </Text>
      <View>
        <ExportRow format="json" />
        <Separator />
        <ExportRow format="csv" />
      </View>
    </Sheet>
  );
}
