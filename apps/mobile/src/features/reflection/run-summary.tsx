import {
  formatCount,
  formatRunMessage,
  getHabitStatistics,
  type HabitRecord,
  type HabitStatistics,
  type Trend,
} from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { useCalendarContext } from '../../store';
import { Button, radius, spacing, useTheme } from '../../ui';
import { FigureRow, listRunFigures } from '../habit-detail/figure-row';
import { createRecentSeries } from '../habit-detail/run-series';
import { RunChart } from '../habit-detail/run-chart';
import { PromptHeading } from './prompt-heading';

const TREND_VALUES: Record<Trend, string> = {
  longer: 'Longer',
  shorter: 'Shorter',
  steady: 'Steady',
  notEnoughHistory: '–',
};

/** The trend includes a run in progress, which can still change it. */
function getTrendLabel({ trend, currentStreak }: HabitStatistics): string {
  if (trend === 'notEnoughHistory') return 'No trend yet';
  return currentStreak > 0 ? 'Trend so far' : 'Trend';
}

interface RunSummaryProps {
  record: HabitRecord;
  /** The index of the ended run. */
  runIndex: number;
  onFinished: () => void;
}

/** Shows a run that has just ended beside the habit's other runs. */
export function RunSummary({ record, runIndex, onFinished }: RunSummaryProps) {
  const { colors } = useTheme();
  const statistics = getHabitStatistics(record, useCalendarContext());
  const { runLengths, trend, unit } = statistics;
  const trendFigure = { value: TREND_VALUES[trend], label: getTrendLabel(statistics) };
  return (
    <>
      <PromptHeading
        habit={record.habit}
        title={`That run lasted ${formatCount(runLengths[runIndex] ?? 0, unit)}`}
        message={formatRunMessage(statistics, runIndex)}
      />
      <RunChart series={createRecentSeries(statistics, runIndex)} color={record.habit.color} />
      <View style={[styles.figures, { backgroundColor: colors.fill }]}>
        <FigureRow figures={[...listRunFigures(statistics), trendFigure]} />
      </View>
      <Button label="Keep going" onPress={onFinished} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { padding: spacing.lg, borderRadius: radius.control },
});
