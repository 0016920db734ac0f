import {
  findRecord,
  formatShortDay,
  getDayState,
  getMarkViolation,
  getNextDayState,
  toHabitDraft,
  toIsoDate,
  type DayNumber,
} from '@habit/core';
import { useCallback } from 'react';
import { useServices } from '../../services';
import { useHabitStore } from '../../store';
import { useToast } from '../../ui';

/**
 * Returns the handler of a tap on one of a habit's days. A day before the habit's start cannot be
 * marked, so the handler offers to move the start there.
 */
export function useCycleDay(habitId: string): (day: DayNumber) => void {
  const store = useHabitStore();
  const { haptics } = useServices();
  const { showToast } = useToast();

  return useCallback(
    function cycleDay(day: DayNumber) {
      const { data, today } = store.getState();
      const record = findRecord(data, habitId);
      if (record === undefined) return;
      const { habit } = record;
      const state = getNextDayState(habit.kind, getDayState(record.marks, day));
      const violation = getMarkViolation(habit, day, state, today);

      function moveStartAndMark() {
        // The habit can have changed while the offer was showing.
        const current = findRecord(store.getState().data, habitId)?.habit;
        if (
          current === undefined ||
          getMarkViolation(current, day, 'clear', today) !== 'beforeStart'
        )
          return;
        if (store.updateHabit(habitId, { ...toHabitDraft(current), createdAt: toIsoDate(day) }))
          cycleDay(day);
      }

      if (violation === 'beforeStart') {
        showToast({
          message: `That’s before ${habit.name} began.`,
          action: { label: `Start on ${formatShortDay(day, today)}`, onPress: moveStartAndMark },
        });
      } else if (violation === null && store.setMarks([{ habitId, day, state }])) {
        haptics.play('impact');
      }
    },
    [habitId, haptics, showToast, store],
  );
}
