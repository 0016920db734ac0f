import type { HabitRecord } from '@habit/core';
import { useCalendarContext } from '../../store';
import { HabitCard } from './habit-card';
import { useOpenHabit } from './use-open-habit';
import { WeekCells } from './week-cells';

/** A read-only Board row of the last seven days, for use on other screens. */
export function HabitWeekCard({ record }: { record: HabitRecord }) {
  const context = useCalendarContext();
  const openHabit = useOpenHabit(record.habit.id);
  return (
    <HabitCard record={record} context={context} onOpen={openHabit}>
      <WeekCells record={record} context={context} pageIndex={0} />
    </HabitCard>
  );
}
