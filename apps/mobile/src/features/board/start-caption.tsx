import {
  DAYS_PER_WEEK,
  formatShortDay,
  getStartDay,
  hasMarks,
  type DayNumber,
  type DayRange,
  type HabitRecord,
} from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';
import { CELL_HEIGHT, getColumnPercentage } from './board-layout';

const MIN_COLUMN_COUNT = 4;

function formatCaption({ habit, marks }: HabitRecord, today: DayNumber): string {
  const startDay = getStartDay(habit);
  if (startDay !== today) return `Started ${formatShortDay(startDay, today)}`;
  if (hasMarks(marks) || habit.scheduleType === 'weekdays') return 'Started today';
  return habit.kind === 'build'
    ? 'Tap the circle when it’s done'
    : 'Tap the circle only if you slip';
}

interface StartCaptionProps {
  record: HabitRecord;
  page: DayRange;
  today: DayNumber;
}

/** Explains the blank days before a habit's start, where they leave room for it. */
export function StartCaption({ record, page, today }: StartCaptionProps) {
  const columnCount = Math.min(getStartDay(record.habit) - page.startDay, DAYS_PER_WEEK);
  if (columnCount < MIN_COLUMN_COUNT) return null;
  return (
    <View aria-hidden style={[styles.caption, { width: getColumnPercentage(columnCount) }]}>
      <Text variant="footnote" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {formatCaption(record, today)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    start: 0,
    height: CELL_HEIGHT,
    justifyContent: 'center',
    paddingStart: 28,
    pointerEvents: 'none',
  },
});
