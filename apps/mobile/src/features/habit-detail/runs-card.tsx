import {
  formatTrendExplanation,
  type HabitColor,
  type HabitStatistics,
  type Trend,
} from '@habit/core';
import MoveRight from 'lucide-react-native/icons/move-right';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  radius,
  SegmentedControl,
  spacing,
  Text,
  useTheme,
  type IconComponent,
} from '../../ui';
import { RunChart } from './run-chart';
import {
  createOverviewSeries,
  createRecentSeries,
  getRunsPerBar,
  MAX_RECENT_BAR_COUNT,
} from './run-series';

const TREND_APPEARANCES: Record<Trend, { label: string; icon: IconComponent }> = {
  longer: { label: 'Getting longer', icon: TrendingUp },
  shorter: { label: 'Getting shorter', icon: TrendingDown },
  steady: { label: 'Holding steady', icon: MoveRight },
  notEnoughHistory: { label: 'Not enough history', icon: Sprout },
};

function TrendBadge({ trend, color }: { trend: Trend; color: HabitColor }) {
  const { colors, getHabitTint } = useTheme();
  const { label, icon: Icon } = TREND_APPEARANCES[trend];
  const backgroundColor = trend === 'longer' ? getHabitTint(color) : colors.fill;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon size={16} color={colors.text} />
      <Text variant="caption" style={styles.badgeLabel}>
        {label}
      </Text>
    </View>
  );
}

function formatOverviewCaption(runCount: number): string {
  const runsPerBar = getRunsPerBar(runCount);
  return runsPerBar === 1
    ? 'Every run so far, oldest first.'
    : `Each bar is the average of ${runsPerBar} runs, oldest first.`;
}

export function RunsCard({
  statistics,
  color,
}: {
  statistics: HabitStatistics;
  color: HabitColor;
}) {
  const [isOverviewSelected, setIsOverviewSelected] = useState(false);
  const runCount = statistics.runs.length;
  const hasOverview = runCount > MAX_RECENT_BAR_COUNT;
  const isOverview = hasOverview && isOverviewSelected;
  const accessory = <TrendBadge trend={statistics.trend} color={color} />;

  if (runCount === 0) {
    return (
      <Card title="Your runs" accessory={accessory}>
        <Text color="textSecondary">
          A run starts with one good {statistics.unit}. Your first will appear here.
        </Text>
      </Card>
    );
  }
  const series = isOverview
    ? createOverviewSeries(statistics)
    : createRecentSeries(statistics, runCount - 1);
  return (
    <Card title="Your runs" accessory={accessory}>
      <RunChart series={series} color={color} />
      <Text variant="footnote" color="textSecondary">
        {isOverview ? formatOverviewCaption(runCount) : formatTrendExplanation(statistics)}
      </Text>
      {hasOverview && (
        <SegmentedControl
          label="Runs shown"
          options={[
            { value: false, label: `Last ${MAX_RECENT_BAR_COUNT}` },
            { value: true, label: `All ${runCount}` },
          ]}
          value={isOverview}
          onChange={setIsOverviewSelected}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  badgeLabel: { flexShrink: 1 },
});
