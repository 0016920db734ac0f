import {
  findRecord,
  formatDay,
  getDueRule,
  getMark,
  getMarkViolation,
  getStartDay,
  isDueDay,
  toDayNumber,
  type Habit,
  type MarkViolation,
  type ToolArguments,
} from '@habit/core';
import type { HabitStore } from '../../../store';
import { getStreakSummary } from './habit-summary';
import { resolveHabit } from './resolve-habit';
import { SAVE_FAILURE_TEXT, ToolError } from './tool-error';
import type { ToolRun } from './tool-run';

function describeViolation(violation: MarkViolation, habit: Habit): string {
  switch (violation) {
    case 'archived':
      return `${habit.name} is archived, so its days can’t be changed.`;
    case 'future':
      return 'I can’t mark a day that hasn’t happened yet.';
    case 'beforeStart':
      return (
        `${habit.name} starts on ${formatDay(getStartDay(habit), 'd MMMM yyyy')}, so I can’t mark ` +
        'an earlier day. You can edit the habit to move its start date.'
      );
    case 'wrongKind':
      return habit.kind === 'build'
        ? `You’re building ${habit.name}, so a day can be done, a rest day or clear.`
        : `You’re breaking ${habit.name}, so a day can be a slip, a rest day or clear.`;
  }
}

export function runSetMark(
  store: HabitStore,
  { habitName, date, state }: ToolArguments<'setMark'>,
): ToolRun {
  const { data, today } = store.getState();
  const record = resolveHabit(data, habitName);
  const { habit } = record;
  const day = toDayNumber(date);

  const violation = getMarkViolation(habit, day, state, today);
  if (violation !== null) throw new ToolError(describeViolation(violation, habit));
  if (!store.setMarks([{ habitId: habit.id, day, state, source: 'assistant' }])) {
    throw new ToolError(SAVE_FAILURE_TEXT);
  }

  const previousMark = getMark(record.marks, day);
  const previousState = previousMark?.state ?? 'clear';
  const updatedRecord = findRecord(store.getState().data, habit.id) ?? record;
  const change = { type: 'marks', habit, state, days: [{ day, previousMark }] } as const;
  return {
    outcome: {
      type: 'markSet',
      habitName: habit.name,
      kind: habit.kind,
      date,
      state,
      previousState,
      isDue: isDueDay(getDueRule(habit), day),
      ...getStreakSummary(updatedRecord, { today, weekStart: data.settings.weekStart }),
    },
    receipt: state === previousState ? undefined : { type: 'change', change, isUndone: false },
  };
}
