import { formatCount, listActiveRecords } from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { useStoreState } from '../../../store';
import { spacing, Text } from '../../../ui';
import { HabitWeekCard } from '../../board/habit-week-card';

const MAX_ROW_COUNT = 4;

/** The live Board rows of the habits that the assistant has read. */
export function SummaryRows({ habitIds }: { habitIds: readonly string[] }) {
  const records = useStoreState(({ data }) =>
    listActiveRecords(data).filter(({ habit }) => habitIds.includes(habit.id)),
  );
  const hiddenCount = records.length - MAX_ROW_COUNT;
  return (
    <View style={styles.rows}>
      {records.slice(0, MAX_ROW_COUNT).map((record) => (
        <HabitWeekCard key={record.habit.id} record={record} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {formatCount(hiddenCount, 'more habit')} on your board
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
});
