import {
  formatCount,
  getDayProgress,
  listActiveRecords,
  type DayProgress,
  type HabitColor,
} from '@habit/core';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { selectCalendarContext, useStoreState, useToday } from '../../store';
import { IconButton, spacing, Text, useTheme } from '../../ui';
import { HEADER_FONT_SCALE, useBoardLayout } from './board-layout';
import { getDayLabel } from './board-page';
import { Celebration } from './celebration';
import { useCelebration } from './use-celebration';

const CELEBRATION_COLORS: HabitColor[] = ['green', 'amber', 'pink', 'sky', 'indigo'];

function formatProgress({ doneCount, remainingCount }: DayProgress): string {
  if (remainingCount === 0) return 'All done for today';
  return doneCount === 0
    ? `${remainingCount} to go`
    : `${doneCount} done · ${remainingCount} to go`;
}

function DayProgressLabel() {
  const { colors, getHabitColor } = useTheme();
  const today = useToday();
  const progress = useStoreState((state) =>
    getDayProgress(listActiveRecords(state.data), selectCalendarContext(state)),
  );
  const hasHabitsDue = progress.doneCount + progress.remainingCount > 0;
  const isFinished = hasHabitsDue && progress.remainingCount === 0;
  const isCelebrating = useCelebration(isFinished);
  return (
    <View style={styles.progress}>
      {isFinished && (
        <View>
          <CircleCheck size={15} color={colors.success} />
          {isCelebrating && <Celebration colors={CELEBRATION_COLORS.map(getHabitColor)} />}
        </View>
      )}
      <Text
        variant="footnote"
        color="textSecondary"
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
        style={styles.progressText}
      >
        {hasHabitsDue ? formatProgress(progress) : getDayLabel(today)}
      </Text>
    </View>
  );
}

export function BoardHeader({ pageIndex }: { pageIndex: number }) {
  const router = useRouter();
  const { margin } = useBoardLayout();
  return (
    <View style={[styles.header, { paddingHorizontal: margin }]}>
      <View style={styles.titles}>
        <Text variant="largeTitle" role="heading" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
          {pageIndex === 0 ? 'Today' : 'Earlier'}
        </Text>
        {pageIndex === 0 ? (
          <DayProgressLabel />
        ) : (
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
            {formatCount(pageIndex, 'week')} ago
          </Text>
        )}
      </View>
      <IconButton icon={Sparkles} label="Assistant" onPress={() => router.navigate('/assistant')} />
      <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      <IconButton
        icon={Plus}
        label="Add habit"
        variant="primary"
        onPress={() => router.navigate('/habits/new')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 2,
  },
  titles: { flex: 1, paddingStart: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  progressText: { flexShrink: 1 },
});
