import {
  isWeeklyHabit,
  listActiveRecords,
  toIsoDate,
  type DayNumber,
  type Habit,
  type HabitContext,
  type HabitOutline,
  type UserData,
} from '@habit/core';

/** Returns the kind and the schedule fields that apply to `habit`. */
export function toScheduleOutline(habit: Habit): Omit<HabitOutline, 'name'> {
  const { kind, scheduleType, weekdays, timesPerWeek } = habit;
  if (isWeeklyHabit(habit)) return { kind, scheduleType, timesPerWeek };
  if (scheduleType === 'weekdays') return { kind, scheduleType, weekdays };
  return { kind, scheduleType: 'daily' };
}

export function toHabitOutline(habit: Habit): HabitOutline {
  return { name: habit.name, ...toScheduleOutline(habit) };
}

/** Returns everything about the board that accompanies a conversation to the server. */
export function createHabitContext(data: UserData, today: DayNumber): HabitContext {
  return {
    today: toIsoDate(today),
    weekStart: data.settings.weekStart,
    habits: listActiveRecords(data).map(({ habit }) => toHabitOutline(habit)),
  };
}
