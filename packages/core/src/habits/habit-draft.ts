import type * as z from 'zod';
import { toIsoDate, type DayNumber } from '../calendar';
import { getLeastUsedColor, habitSchema, isNameTaken, type Habit } from './habit';
import { getFirstMarkDay, hasMarks } from './mark-history';
import { findRecord, listActiveRecords, type HabitRecord, type UserData } from './user-data';

const habitDraftFieldsSchema = habitSchema.pick({
  name: true,
  kind: true,
  color: true,
  scheduleType: true,
  weekdays: true,
  timesPerWeek: true,
  createdAt: true,
});

/** The fields of a habit that the user sets. */
export type HabitDraft = z.infer<typeof habitDraftFieldsSchema>;

const DEFAULT_TIMES_PER_WEEK = 3;

/** Returns the defaults of a new habit. */
export function createHabitDraft(data: UserData, today: DayNumber): HabitDraft {
  return {
    name: '',
    kind: 'build',
    color: getLeastUsedColor(listActiveRecords(data).map(({ habit }) => habit.color)),
    scheduleType: 'daily',
    weekdays: [],
    timesPerWeek: DEFAULT_TIMES_PER_WEEK,
    createdAt: toIsoDate(today),
  };
}

export function toHabitDraft(habit: Habit): HabitDraft {
  return habitDraftFieldsSchema.parse(habit);
}

/** Returns the latest start date allowed for `record`, or for a new habit when it is undefined. */
export function getLatestStartDay(record: HabitRecord | undefined, today: DayNumber): DayNumber {
  const firstMarkDay = record === undefined ? null : getFirstMarkDay(record.marks);
  return Math.min(firstMarkDay ?? today, today);
}

/**
 * Returns the rules for a new habit, or for an edit of `habitId`. The editor, the store and the
 * assistant share them, and their messages are written for the user.
 */
export function createHabitDraftSchema(data: UserData, today: DayNumber, habitId?: string) {
  const record = habitId === undefined ? undefined : findRecord(data, habitId);
  const otherHabits = data.records.map(({ habit }) => habit).filter(({ id }) => id !== habitId);

  return habitDraftFieldsSchema.superRefine((draft, context) => {
    const addIssue = (field: keyof HabitDraft, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (isNameTaken(draft.name, otherHabits)) {
      addIssue('name', 'You already have a habit with this name.');
    }
    if (record !== undefined && hasMarks(record.marks) && draft.kind !== record.habit.kind) {
      addIssue('kind', 'A habit with marks can’t switch between build and break.');
    }
    if (draft.scheduleType === 'weekdays' && draft.weekdays.length === 0) {
      addIssue('weekdays', 'Choose at least one day.');
    }
    if (draft.kind === 'break' && draft.scheduleType === 'weeklyCount') {
      addIssue('scheduleType', 'A habit you’re breaking runs every day or on chosen days.');
    }
    // An unchanged start date can be after `today` following westward travel.
    const isStartChanged = draft.createdAt !== record?.habit.createdAt;
    if (isStartChanged && draft.createdAt > toIsoDate(getLatestStartDay(record, today))) {
      addIssue('createdAt', 'The start can’t be in the future or after your first mark.');
    }
  });
}
