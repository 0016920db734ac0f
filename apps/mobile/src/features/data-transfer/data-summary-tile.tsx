import { formatCount, type UserData } from '@habit/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { useHabitStore, useToday } from '../../store';
import { radius, spacing, Text, useTheme } from '../../ui';
import { formatRecentDay, formatRecentTimestamp, summarizeData } from './data-summary';

interface DataSummaryTileProps {
  label: string;
  data: UserData;
  /** When `data` was saved, in milliseconds since the epoch. Replaces the date of the last mark. */
  savedAt?: number;
}

export function DataSummaryTile({ label, data, savedAt }: DataSummaryTileProps) {
  const { colors } = useTheme();
  const { clock } = useServices();
  const today = useToday();
  const { habitCount, markCount, lastMarkDay } = useMemo(() => summarizeData(data), [data]);

  function formatDate(): string {
    if (savedAt !== undefined) return `Saved ${formatRecentTimestamp(savedAt, clock)}`;
    if (lastMarkDay === null) return 'Nothing marked';
    return `Last mark ${formatRecentDay(lastMarkDay, today)}`;
  }

  const habits = formatCount(habitCount, 'habit');
  const marks = formatCount(markCount, 'mark');
  const date = formatDate();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${habits}, ${marks}. ${date}`}
      style={[styles.tile, { backgroundColor: colors.fill }]}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View>
        <Text variant="headline">{habits}</Text>
        <Text variant="headline">{marks}</Text>
      </View>
      <Text variant="footnote" color="textSecondary">
        {date}
      </Text>
    </View>
  );
}

/** Shows the data on this phone beside the data that would replace it. */
export function DataComparison(props: DataSummaryTileProps) {
  const store = useHabitStore();
  // Read once, so that the figures stay the same while a sheet closes after the replacement.
  const [currentData] = useState(() => store.getState().data);
  return (
    <View style={styles.comparison}>
      <View style={styles.column}>
        <DataSummaryTile label="On this phone" data={currentData} />
      </View>
      <View style={styles.column}>
        <DataSummaryTile {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Two tiles share a line until their text no longer fits on it.
  column: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.lg, borderRadius: radius.control },
});
