import type { HabitStatistics } from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { spacing, Text } from '../../ui';

interface Figure {
  value: string;
  label: string;
}

export function listRunFigures({ bestRun, restartCount }: HabitStatistics): Figure[] {
  return [
    { value: String(bestRun), label: 'Best run' },
    { value: String(restartCount), label: restartCount === 1 ? 'Restart' : 'Restarts' },
  ];
}

export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, minWidth: 64 },
});
