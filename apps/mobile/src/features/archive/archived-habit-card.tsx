import {
  countDayOutcomes,
  countMarks,
  formatCount,
  getHabitStatistics,
  getHistoryRange,
  type CalendarContext,
  type HabitRecord,
} from '@habit/core';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Chevron,
  HabitName,
  MIN_TOUCH_TARGET,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { useOpenHabit } from '../board/use-open-habit';
import { formatMonthRange } from '../habit-detail/format-history';
import { HistoryGrid } from '../habit-detail/history-grid';
import { DeleteHabitDialog } from '../habit-editor/delete-habit-dialog';
import { RestoreHabitButton } from './restore-habit-button';

/** Returns "141 days done · best run 34 days". */
function formatTotals(record: HabitRecord, context: CalendarContext): string {
  const { bestRun, unit } = getHabitStatistics(record, context);
  const range = getHistoryRange(record, context.today);
  const total =
    record.habit.kind === 'build'
      ? `${formatCount(countMarks(record.marks).done, 'day')} done`
      : formatCount(countDayOutcomes(record, range, context).success, 'clean day');
  return `${total} · best run ${formatCount(bestRun, unit)}`;
}

interface ArchivedHabitCardProps {
  record: HabitRecord;
  context: CalendarContext;
}

export const ArchivedHabitCard = memo(function ArchivedHabitCard(props: ArchivedHabitCardProps) {
  const { record, context } = props;
  const { habit } = record;
  const openHabit = useOpenHabit(habit.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const closeDialog = () => setIsConfirmingDelete(false);
  const period = formatMonthRange(getHistoryRange(record, context.today));

  return (
    <Card>
      <Touchable
        aria-label={`${habit.name}, ${period}`}
        accessibilityHint="Opens this habit’s details"
        onPress={openHabit}
        style={styles.header}
      >
        <View style={styles.titles}>
          <HabitName habit={habit} />
          <Text variant="caption" color="textSecondary">
            {period}
          </Text>
        </View>
        <Chevron />
      </Touchable>
      <HistoryGrid record={record} context={context} />
      <Text variant="caption" color="textSecondary">
        {formatTotals(record, context)}
      </Text>
      <View style={styles.actions}>
        <RestoreHabitButton habit={habit} variant="secondary" size="small" style={styles.action} />
        <Button
          label="Delete"
          accessibilityLabel={`Delete ${habit.name}`}
          icon={Trash}
          variant="dangerSecondary"
          size="small"
          style={styles.action}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </View>
      {isConfirmingDelete && (
        <DeleteHabitDialog record={record} onDeleted={closeDialog} onClose={closeDialog} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
