import {
  DAYS_PER_WEEK,
  getCellState,
  getShortWeekdayName,
  getStartOfWeek,
  intersectRanges,
  isArchived,
  listDays,
  listWeekdays,
  type CalendarContext,
  type DayNumber,
  type DayRange,
  type HabitRecord,
  type WeekStart,
} from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, spacing, Text } from '../../ui';
import { CELL_HEIGHT, WEEK_PADDING } from '../board/board-layout';
import { DayCell } from '../board/day-cell';
import { listHighlightedRuns } from '../board/highlighted-runs';
import { StreakHighlight } from '../board/streak-highlight';
import { useCycleDay } from '../board/use-cycle-day';

const MAX_LABEL_SCALE = 1.3;

function listWeeks(month: DayRange, weekStart: WeekStart): DayRange[] {
  const firstDay = getStartOfWeek(month.startDay, weekStart);
  const weekCount = Math.ceil((month.endDay - firstDay + 1) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const startDay = firstDay + weekIndex * DAYS_PER_WEEK;
    return { startDay, endDay: startDay + DAYS_PER_WEEK - 1 };
  });
}

interface MonthCalendarProps {
  record: HabitRecord;
  month: DayRange;
  context: CalendarContext;
}

/** One month of the Board's cells, with the same taps and streak highlight. */
export function MonthCalendar({ record, month, context }: MonthCalendarProps) {
  const { habit } = record;
  const cycleDay = useCycleDay(habit.id);
  const isInMonth = (day: DayNumber) => day >= month.startDay && day <= month.endDay;
  const highlightedRanges = listHighlightedRuns(record, context, month).flatMap(
    (run) => intersectRanges(run, month) ?? [],
  );

  function renderCell(day: DayNumber) {
    if (!isInMonth(day) || day > context.today) return <View key={day} style={styles.emptyCell} />;
    const state = getCellState(record, day, context);
    return (
      <DayCell
        key={day}
        habitName={habit.name}
        color={habit.color}
        day={day}
        state={state}
        glyphSize={28}
        isMuted={habit.kind === 'build' && day < context.today}
        onPress={isArchived(habit) ? undefined : cycleDay}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekdays(context.weekStart).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.column}
          >
            {getShortWeekdayName(weekday)}
          </Text>
        ))}
      </View>
      {listWeeks(month, context.weekStart).map((week) => (
        <View key={week.startDay}>
          <View aria-hidden style={styles.row}>
            {listDays(week).map((day) => (
              <Text
                key={day}
                variant="caption"
                color={day === context.today ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={[styles.column, day === context.today && styles.today]}
              >
                {isInMonth(day) && day - month.startDay + 1}
              </Text>
            ))}
          </View>
          <View style={styles.row}>
            {highlightedRanges
              .filter((range) => intersectRanges(range, week) !== null)
              .map((range) => (
                <StreakHighlight key={range.startDay} run={range} page={week} color={habit.color} />
              ))}
            {listDays(week).map(renderCell)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 2, paddingHorizontal: WEEK_PADDING },
  row: { flexDirection: 'row' },
  weekdays: { marginBottom: spacing.sm },
  column: { flex: 1 },
  emptyCell: { flex: 1, height: CELL_HEIGHT },
  today: { fontFamily: fontFamilies.extraBold, textDecorationLine: 'underline' },
});
