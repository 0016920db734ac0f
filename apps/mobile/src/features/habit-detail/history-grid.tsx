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
import { applyOpacity, MIN_TOUCH_TARGET, spacing, Text, useTheme } from '../../ui';
import { formatMonthSummary } from './format-history';
import { HistoryDrawing } from './history-drawing';
import { useOpenHistory } from './use-open-history';

const GRID_WEEK_COUNT = 22;
/** A narrower month has no room for its name. */
const MIN_LABELLED_WEEK_COUNT = 3;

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

/** Returns the months of `history`. The last one also takes the empty columns that follow it. */
function listMonthTargets(
  monthColumns: readonly MonthColumns[],
  history: DayRange,
): MonthColumns[] {
  const targets: MonthColumns[] = [];
  for (const columns of monthColumns) {
    const lastTarget = targets.at(-1);
    if (columns.month.startDay <= history.endDay) targets.push({ ...columns });
    else if (lastTarget) lastTarget.weekCount += columns.weekCount;
  }
  return targets;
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
  const monthColumns = listMonthColumns(originDay, history);

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.labels]}>
        {monthColumns.map(({ month, weekCount }) => (
          <Text
            key={month.startDay}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.1}
            style={{ flex: weekCount }}
          >
            {weekCount >= MIN_LABELLED_WEEK_COUNT && formatDay(month.startDay, 'MMM')}
          </Text>
        ))}
      </View>
      <HistoryDrawing
        record={record}
        range={{ startDay: originDay, endDay: originDay + GRID_WEEK_COUNT * DAYS_PER_WEEK - 1 }}
        originDay={originDay}
        weekDirection="column"
        weekCount={GRID_WEEK_COUNT}
        context={context}
      />
      <View style={[StyleSheet.absoluteFill, styles.row]}>
        {listMonthTargets(monthColumns, history).map(({ month, weekCount }) => (
          <Pressable
            key={month.startDay}
            role="button"
            aria-label={formatMonthSummary(record, month, context)}
            onPress={() => openHistory(month.startDay)}
            style={({ pressed }) => [
              styles.target,
              { flex: weekCount },
              pressed && { backgroundColor: applyOpacity(colors.text, 0.1) },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  labels: { marginBottom: spacing.xs },
  target: { minWidth: MIN_TOUCH_TARGET, borderRadius: spacing.sm },
});
