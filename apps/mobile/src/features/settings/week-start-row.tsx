import {
  computeHabitStatistics,
  formatStreakChange,
  getHabitStatistics,
  getWeekdayName,
  isWeeklyHabit,
  listActiveRecords,
  type HabitRecord,
  type WeekStart,
} from '@habit/core';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { useCalendarContext, useHabitStore, useStoreState } from '../../store';
import { ColorDot, Dialog, ListRow } from '../../ui';
import { SegmentedRow } from './segmented-row';

const WEEK_START_OPTIONS = [
  { value: 1, label: 'Mon' },
  { value: 0, label: 'Sun' },
] as const;

function StreakChangeRow({ record, weekStart }: { record: HabitRecord; weekStart: WeekStart }) {
  const context = useCalendarContext();
  return (
    <ListRow
      leading={<ColorDot color={record.habit.color} />}
      label={record.habit.name}
      value={formatStreakChange(
        getHabitStatistics(record, context),
        computeHabitStatistics(record, { ...context, weekStart }),
      )}
    />
  );
}

/** Asks first when a habit counts weeks, since the week start regroups its whole history. */
export function WeekStartRow() {
  const store = useHabitStore();
  const { weekStart } = useCalendarContext();
  const weeklyRecords = useStoreState((state) =>
    listActiveRecords(state.data).filter(({ habit }) => isWeeklyHabit(habit)),
  );
  const [pendingWeekStart, setPendingWeekStart] = useState<WeekStart | null>(null);

  function saveWeekStart(value: WeekStart) {
    store.updateSettings({ weekStart: value });
    setPendingWeekStart(null);
  }

  function selectWeekStart(value: WeekStart) {
    if (value === weekStart) return;
    if (weeklyRecords.length === 0) saveWeekStart(value);
    else setPendingWeekStart(value);
  }

  return (
    <>
      <SegmentedRow
        icon={Calendar}
        label="Week starts"
        options={WEEK_START_OPTIONS}
        value={weekStart}
        onChange={selectWeekStart}
      />
      {pendingWeekStart !== null && (
        <Dialog
          title={`Start weeks on ${getWeekdayName(pendingWeekStart)}?`}
          message="Habits that count weeks are recounted over their whole history. All your marks are kept, so you can change it back."
          confirmButton={{
            label: `Start on ${getWeekdayName(pendingWeekStart)}`,
            onPress: () => saveWeekStart(pendingWeekStart),
          }}
          onCancel={() => setPendingWeekStart(null)}
        >
          <View>
            {weeklyRecords.map((record) => (
              <StreakChangeRow key={record.habit.id} record={record} weekStart={pendingWeekStart} />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
