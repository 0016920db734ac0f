import {
  DAYS_PER_WEEK,
  formatDay,
  getHistoryRange,
  getMonthRange,
  getStartOfWeek,
  intersectRanges,
  type CalendarContext,
  type DayNumber,
  type DayRange,
  type HabitRecord,
} from '@habit/core';
import { Pressable, StyleSheet, View } from 'react-native';
import { applyOpacity, spacing, Text, useTheme } from '../../ui';
import { formatMonthSummary } from './format-history';
import { HistoryDrawing } from './history-drawing';
import { useOpenHistory } from './use-open-history';

const GRID_WEEK_COUNT = 22;
/** A narrower month has no room for its name. */
const MIN_LABELLED_WEEK_COUNT = 2;
const LABEL_HEIGHT = 22;

interface MonthColumns {
  month: DayRange;
  weekCount: number;
}

/** Groups the grid's weeks by the month that holds most of their days within `history`. */
function listMonthColumns(originDay: DayNumber, history: DayRange): MonthColumns[] {
  const groups: MonthColumns[] = [];
  for (let weekIndex = 0; weekIndex < GRID_WEEK_COUNT; weekIndex += 1) {
    const weekStartDay = originDay + weekIndex * DAYS_PER_WEEK;
    const week = { startDay: weekStartDay, endDay: weekStartDay + DAYS_PER_WEEK - 1 };
    const { startDay, endDay } = intersectRanges(week, history) ?? week;
    const month = getMonthRange(Math.ceil((startDay + endDay) / 2));
    const lastGroup = groups.at(-1);
    if (lastGroup?.month.startDay === month.startDay) lastGroup.weekCount += 1;
    else groups.push({ month, weekCount: 1 });
  }
  return groups;
}

/** The last weeks of a habit's history, one column each. A tap opens that month's calendar. */
export function HistoryGrid({
  record,
  context,
}: {
  record: HabitRecord;
  context: CalendarContext;
}) {
  const { colors } = useTheme();
  const openHistory = useOpenHistory(record.habit.id);
  const history = getHistoryRange(record, context.today);
  // A short history starts in the first column, and a long one ends in the last.
  const originDay = getStartOfWeek(
    Math.max(history.startDay, history.endDay - (GRID_WEEK_COUNT - 1) * DAYS_PER_WEEK),
    context.weekStart,
  );

  return (
    <View style={styles.grid}>
      <HistoryDrawing
        record={record}
        range={{ startDay: originDay, endDay: originDay + GRID_WEEK_COUNT * DAYS_PER_WEEK - 1 }}
        originDay={originDay}
        weekDirection="column"
        weekCount={GRID_WEEK_COUNT}
        context={context}
      />
      <View style={[StyleSheet.absoluteFill, styles.months]}>
        {listMonthColumns(originDay, history).map(({ month, weekCount }) => {
          const label = weekCount >= MIN_LABELLED_WEEK_COUNT && (
            <Text
              aria-hidden
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {formatDay(month.startDay, 'MMM')}
            </Text>
          );
          if (intersectRanges(month, history) === null) {
            return (
              <View key={month.startDay} style={{ flex: weekCount }}>
                {label}
              </View>
            );
          }
          return (
            <Pressable
              key={month.startDay}
              role="button"
              aria-label={formatMonthSummary(record, month, context)}
              onPress={() => openHistory(month.startDay)}
              style={({ pressed }) => [
                { flex: weekCount, borderRadius: spacing.sm },
                pressed && { backgroundColor: applyOpacity(colors.text, 0.1) },
              ]}
            >
              {label}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingTop: LABEL_HEIGHT },
  months: { flexDirection: 'row' },
  label: { width: 40, marginStart: 1 },
});
