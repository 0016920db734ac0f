import {
  createDayNumber,
  formatDay,
  getDateParts,
  getHistoryRange,
  getMonthRange,
  getStartOfWeek,
  intersectRanges,
  type CalendarContext,
  type DayNumber,
  type DayRange,
  type HabitRecord,
} from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { Card, SegmentedControl, spacing, Text, Touchable } from '../../ui';
import { formatMonthSummary, formatRangeTotals } from './format-history';
import { HistoryDrawing } from './history-drawing';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);
const MAX_WEEKS_PER_MONTH = 6;

interface YearViewProps {
  record: HabitRecord;
  year: number;
  context: CalendarContext;
  onShowYear: (year: number) => void;
  onShowMonth: (day: DayNumber) => void;
}

/** Returns the years of `range`, newest first. */
function listYears({ startDay, endDay }: DayRange): number[] {
  const lastYear = getDateParts(endDay).year;
  const yearCount = lastYear - getDateParts(startDay).year + 1;
  return Array.from({ length: yearCount }, (_, index) => lastYear - index);
}

/** The months of one year in miniature, below a choice of the history's years. */
export function YearView({ record, year, context, onShowYear, onShowMonth }: YearViewProps) {
  const history = getHistoryRange(record, context.today);
  const years = listYears(history);
  const months = MONTH_NUMBERS.map((month) => getMonthRange(createDayNumber(year, month, 1)));
  const yearRange = {
    startDay: createDayNumber(year, 1, 1),
    endDay: createDayNumber(year, 12, 31),
  };

  return (
    <>
      {years.length > 1 && (
        <SegmentedControl
          label="Year shown"
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={onShowYear}
        />
      )}
      <Card
        title={String(year)}
        accessory={
          <Text variant="caption" color="textSecondary">
            {formatRangeTotals(record, yearRange, context)}
          </Text>
        }
      >
        <View style={styles.months}>
          {months.map((month) => (
            <Touchable
              key={month.startDay}
              aria-label={formatMonthSummary(record, month, context)}
              disabled={intersectRanges(month, history) === null}
              onPress={() => onShowMonth(month.startDay)}
              style={styles.month}
            >
              <Text variant="caption" color="textSecondary">
                {formatDay(month.startDay, 'MMM')}
              </Text>
              <HistoryDrawing
                record={record}
                range={month}
                originDay={getStartOfWeek(month.startDay, context.weekStart)}
                weekDirection="row"
                weekCount={MAX_WEEKS_PER_MONTH}
                context={context}
              />
            </Touchable>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -6 },
  month: { width: '33.33%', gap: spacing.xs, paddingHorizontal: 6 },
});
