import {
  computeStatisticsWithRest,
  findRecord,
  formatCount,
  getDayState,
  getHabitStatistics,
  isDayEditable,
  listActiveRecords,
  listUnmarkedDueDays,
  type CalendarContext,
  type DayNumber,
  type DayRange,
  type Habit,
  type HabitRecord,
  type HabitStatistics,
} from '@habit/core';
import { useMemo, useState } from 'react';
import { useServices } from '../../services';
import {
  useCalendarContext,
  useHabitStore,
  useStoreState,
  type HabitStore,
  type MarkChange,
} from '../../store';
import type { Toast } from '../../ui';

/** What a break would do to one habit. */
export interface BreakEffect {
  habit: Habit;
  restDays: DayNumber[];
  before: HabitStatistics;
  after: HabitStatistics;
}

export interface BreakPlan {
  range: DayRange;
  /** One for each active habit. */
  effects: BreakEffect[];
  /** The effects that `applyBreak` applies. */
  selectedEffects: BreakEffect[];
  setRange: (range: DayRange) => void;
  setHabitSelected: (habitId: string, isSelected: boolean) => void;
  /** Returns the confirmation to show, or null when the marks were not saved. */
  applyBreak: () => Toast | null;
}

function computeEffect(
  record: HabitRecord,
  range: DayRange,
  context: CalendarContext,
): BreakEffect {
  const restDays = listUnmarkedDueDays(record, range, context.today);
  const before = getHabitStatistics(record, context);
  const after = computeStatisticsWithRest(record, restDays, context);
  return { habit: record.habit, restDays, before, after };
}

/** Clears the days of `changes` that are still rest days. */
function undoBreak(store: HabitStore, changes: readonly MarkChange[]): void {
  const { data, today } = store.getState();
  const remainingChanges = changes.filter(({ habitId, day }) => {
    const record = findRecord(data, habitId);
    if (record === undefined || !isDayEditable(record.habit, day, today)) return false;
    return getDayState(record.marks, day) === 'rest';
  });
  store.setMarks(remainingChanges.map((change) => ({ ...change, state: 'clear' })));
}

export function useBreakPlan(initialRange: DayRange): BreakPlan {
  const store = useHabitStore();
  const { haptics } = useServices();
  const context = useCalendarContext();
  const records = useStoreState((state) => listActiveRecords(state.data));
  const [range, setRange] = useState(initialRange);
  const [choicesByHabitId, setChoicesByHabitId] = useState(new Map<string, boolean>());
  const effects = useMemo(
    () => records.map((record) => computeEffect(record, range, context)),
    [context, range, records],
  );
  // Rest would replace a break habit's clean days, so it starts unselected.
  const selectedEffects = effects.filter(
    ({ habit, restDays }) =>
      restDays.length > 0 && (choicesByHabitId.get(habit.id) ?? habit.kind === 'build'),
  );

  function applyBreak(): Toast | null {
    const changes = selectedEffects.flatMap(({ habit, restDays }) =>
      restDays.map((day): MarkChange => ({ habitId: habit.id, day, state: 'rest' })),
    );
    if (!store.setMarks(changes)) return null;
    haptics.play('success');
    return {
      message: `Break saved for ${formatCount(selectedEffects.length, 'habit')}.`,
      action: { label: 'Undo', onPress: () => undoBreak(store, changes) },
    };
  }

  return {
    range,
    effects,
    selectedEffects,
    setRange,
    setHabitSelected: (habitId, isSelected) =>
      setChoicesByHabitId(new Map(choicesByHabitId).set(habitId, isSelected)),
    applyBreak,
  };
}
