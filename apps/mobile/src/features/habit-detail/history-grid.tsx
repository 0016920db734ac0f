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
/** A narrower month has no room for its name, unless it is the last, whose name extends backwards. */
const MIN_LABELLED_WEEK_COUNT = 3;
const LABEL_WIDTH = 36;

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

/** Returns the months of `history`. The first one also takes the empty columns before it. */
function listMonthTargets(
  monthColumns: readonly MonthColumns[],
  history: DayRange,
): MonthColumns[] {
  const targets = monthColumns.filter(({ month }) => month.endDay >= history.startDay);
  const emptyWeekCount = targets.reduce(
    (count, { weekCount }) => count - weekCount,
    GRID_WEEK_COUNT,
  );
  return targets.map((target, index) =>
    index === 0 ? { ...target, weekCount: target.weekCount + emptyWeekCount } : target,
  );
}

function MonthLabel({ month, weekCount, isLast }: MonthColumns & { isLast: boolean }) {
  const isNarrow = weekCount < MIN_LABELLED_WEEK_COUNT;
  return (
    <View style={[{ flex: weekCount }, isNarrow && styles.alignedToEnd]}>
      {(isLast || !isNarrow) && (
        <View style={[styles.label, isNarrow && styles.alignedToEnd]}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {formatDay(month.startDay, 'MMM')}
          </Text>
        </View>
      )}
    </View>
  );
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
  const originDay =
    getStartOfWeek(history.endDay, context.weekStart) - (GRID_WEEK_COUNT - 1) * DAYS_PER_WEEK;
  const monthColumns = listMonthColumns(originDay, history);

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.labels]}>
        {monthColumns.map((columns, index) => (
          <MonthLabel
            key={columns.month.startDay}
            {...columns}
            isLast={index === monthColumns.length - 1}
          />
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
  label: { width: LABEL_WIDTH },
  alignedToEnd: { alignItems: 'flex-end' },
  target: { minWidth: MIN_TOUCH_TARGET, borderRadius: spacing.sm },
});
