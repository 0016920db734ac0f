import { formatCount, getHabitStatistics, isArchived, type HabitColor } from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { useCalendarContext, useRecord } from '../../store';
import { applyOpacity, Card, HabitName, spacing, Text, Touchable, useTheme } from '../../ui';
import { useOpenHabit } from '../board/use-open-habit';

const MAX_BAR_COUNT = 24;
const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;

/** The latest runs as small bars, the longest of them in full colour. */
function RunBars({ runLengths, color }: { runLengths: readonly number[]; color: HabitColor }) {
  const barColor = useTheme().getHabitColor(color);
  const lengths = runLengths.slice(-MAX_BAR_COUNT);
  const longestLength = Math.max(...lengths);
  return (
    <View aria-hidden style={styles.bars}>
      {lengths.map((length, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max((length / longestLength) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
              backgroundColor: length === longestLength ? barColor : applyOpacity(barColor, 0.35),
            },
          ]}
        />
      ))}
    </View>
  );
}

/** A stored habit's runs and restarts. It opens Habit detail. */
export function ImportedHabitCard({ habitId }: { habitId: string }) {
  const record = useRecord(habitId);
  const context = useCalendarContext();
  const openHabit = useOpenHabit(habitId);
  // The habit can be deleted from Habit detail.
  if (record === undefined) return null;

  const { habit } = record;
  const { unit, bestRun, restartCount, currentStreak, runLengths } = getHabitStatistics(
    record,
    context,
  );
  const figures = [
    { label: 'Best run', value: formatCount(bestRun, unit) },
    { label: 'Restarts', value: String(restartCount) },
    { label: 'Streak', value: isArchived(habit) ? 'Archived' : formatCount(currentStreak, unit) },
  ];
  const figureLabels = figures.map(({ label, value }) => `${label} ${value}`);

  return (
    <Touchable aria-label={[habit.name, ...figureLabels].join(', ')} onPress={openHabit}>
      <Card>
        <HabitName habit={habit} />
        {runLengths.length > 1 && <RunBars runLengths={runLengths} color={habit.color} />}
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label} style={styles.figure}>
              <Text variant="headline">{value}</Text>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: { flex: 1, maxWidth: 44, borderRadius: 5 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '33%', paddingEnd: spacing.sm },
});
