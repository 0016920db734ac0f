import {
  formatDay,
  getHistoryRange,
  listMissDays,
  type CalendarContext,
  type DayNumber,
  type DayRange,
  type HabitRecord,
} from '@habit/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, ListSection, spacing, Text } from '../../ui';
import { MissRow } from '../reflection/miss-row';
import { formatRangeTotals } from './format-history';
import { MonthCalendar } from './month-calendar';

interface MonthViewProps {
  record: HabitRecord;
  month: DayRange;
  context: CalendarContext;
  onShowMonth: (day: DayNumber) => void;
}

/** A month's calendar, followed by its misses and their reasons. */
export function MonthView({ record, month, context, onShowMonth }: MonthViewProps) {
  const history = getHistoryRange(record, context.today);
  const missDays = listMissDays(record, month, context);
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.header}>
          <IconButton
            icon={ChevronLeft}
            label="Earlier month"
            variant="plain"
            isDirectional
            isDisabled={month.startDay <= history.startDay}
            onPress={() => onShowMonth(month.startDay - 1)}
          />
          <View style={styles.titles}>
            <Text variant="headline" role="heading" align="center" accessibilityLiveRegion="polite">
              {formatDay(month.startDay, 'MMMM yyyy')}
            </Text>
            <Text variant="footnote" color="textSecondary" align="center">
              {formatRangeTotals(record, month, context)}
            </Text>
          </View>
          <IconButton
            icon={ChevronRight}
            label="Later month"
            variant="plain"
            isDirectional
            isDisabled={month.endDay >= history.endDay}
            onPress={() => onShowMonth(month.endDay + 1)}
          />
        </View>
        <MonthCalendar record={record} month={month} context={context} />
      </Card>
      {missDays.length > 0 && (
        <ListSection title={record.habit.kind === 'build' ? 'Misses' : 'Slips'}>
          {missDays.map((day) => (
            <MissRow key={day} record={record} day={day} context={context} />
          ))}
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.md, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  titles: { flex: 1 },
});
