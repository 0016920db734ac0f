import {
  formatDay,
  formatSchedule,
  getHabitStatistics,
  getStartDay,
  isArchived,
  toDayNumber,
  type CalendarContext,
  type HabitRecord,
} from '@habit/core';
import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendarContext } from '../../store';
import { HabitName, IconButton, Notice, Screen, spacing, Text } from '../../ui';
import { RestoreHabitButton } from '../archive/restore-habit-button';
import { HistoryCard } from './history-card';
import { ReasonsCard } from './reasons-card';
import { ReflectionsCard } from './reflections-card';
import { RunsCard } from './runs-card';
import { StreakCard } from './streak-card';
import { WeekdayCard } from './weekday-card';

/** The scroll offset at which the large title has left the screen. */
const TITLE_SCROLL_OFFSET = 40;
const DATE_PATTERN = 'd MMM yyyy';

interface DetailContentProps {
  record: HabitRecord;
  context: CalendarContext;
}

// Memoised, so that showing the header's title during a scroll recomputes nothing.
const DetailContent = memo(function DetailContent({ record, context }: DetailContentProps) {
  const { habit } = record;
  const statistics = getHabitStatistics(record, context);
  const subtitleParts = [
    ...(habit.kind === 'break' ? ['Breaking'] : []),
    formatSchedule(habit, context.weekStart),
    `since ${formatDay(getStartDay(habit), DATE_PATTERN)}`,
  ];
  return (
    <>
      <View style={styles.heading}>
        <HabitName habit={habit} isTitle />
        <Text color="textSecondary">{subtitleParts.join(' · ')}</Text>
      </View>
      {habit.archivedAt !== null && (
        <Notice
          icon={Archive}
          title={`Archived on ${formatDay(toDayNumber(habit.archivedAt), DATE_PATTERN)}`}
          message="Its history is read-only. Restore it to carry on where you stopped."
        >
          <RestoreHabitButton habit={habit} size="small" />
        </Notice>
      )}
      <StreakCard record={record} context={context} />
      <RunsCard statistics={statistics} color={habit.color} />
      <HistoryCard record={record} context={context} />
      {statistics.runs.length > 0 && <WeekdayCard record={record} context={context} />}
      <ReasonsCard record={record} context={context} />
      <ReflectionsCard record={record} context={context} />
    </>
  );
});

export function HabitDetailScreen({ record }: { record: HabitRecord }) {
  const router = useRouter();
  const context = useCalendarContext();
  const [isScrolledPastTitle, setIsScrolledPastTitle] = useState(false);
  const { habit } = record;

  function openEditor() {
    router.navigate({ pathname: '/habits/[habitId]/edit', params: { habitId: habit.id } });
  }

  return (
    <Screen
      title={isScrolledPastTitle ? habit.name : undefined}
      trailing={
        !isArchived(habit) && <IconButton icon={Pencil} label="Edit habit" onPress={openEditor} />
      }
      onScroll={({ nativeEvent }) =>
        setIsScrolledPastTitle(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
      }
    >
      <DetailContent record={record} context={context} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: spacing.xs },
});
