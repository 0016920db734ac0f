import {
  createHabitDraft,
  createHabitDraftSchema,
  findRecord,
  type ToolArguments,
} from '@habit/core';
import type { HabitStore } from '../../../store';
import { toHabitOutline } from './habit-context';
import { SAVE_FAILURE_TEXT, ToolError } from './tool-error';
import type { ToolRun } from './tool-run';

export function runAddHabit(store: HabitStore, outline: ToolArguments<'addHabit'>): ToolRun {
  const { name, kind, scheduleType, weekdays = [], timesPerWeek } = outline;
  if (scheduleType === 'weeklyCount' && timesPerWeek === undefined) {
    throw new ToolError(`How many times a week is ${name}?`);
  }

  const { data, today } = store.getState();
  const defaults = createHabitDraft(data, today);
  const draft = createHabitDraftSchema(data, today).safeParse({
    ...defaults,
    name,
    kind,
    scheduleType,
    weekdays: [...new Set(weekdays)].sort(),
    timesPerWeek: timesPerWeek ?? defaults.timesPerWeek,
  });
  if (!draft.success) {
    const reasons = draft.error.issues.map(({ message }) => message);
    throw new ToolError([`I couldn’t add ${name}.`, ...reasons].join(' '));
  }

  const habitId = store.addHabit(draft.data);
  const habit = habitId === null ? undefined : findRecord(store.getState().data, habitId)?.habit;
  if (habit === undefined) throw new ToolError(SAVE_FAILURE_TEXT);
  return {
    outcome: { type: 'habitAdded', habit: toHabitOutline(habit) },
    receipt: { type: 'change', change: { type: 'habit', habit }, isUndone: false },
  };
}
