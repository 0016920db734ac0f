import { DAYS_PER_WEEK, type DayNumber } from '../calendar';
import { DAILY_SCHEDULE, type Schedule } from '../export/csv-format';
import {
  formatTimes,
  getPrimaryState,
  type Habit,
  type HabitColor,
  type MarkState,
  type UserData,
} from '../habits';
import type { Reflection } from '../reflections';

export type ImportFormat =
  'loop' | 'habitBull' | 'streaks' | 'habitKit' | 'spreadsheet' | 'csvExport' | 'backup';

/** A sentence for the preview: something that changes on the way in, or is not carried over. */
export interface ImportNotice {
  type: 'conversion' | 'omission';
  text: string;
}

type ImportedReflection = Pick<Reflection, 'tags' | 'note' | 'dismissed'>;

/** The shape that every reader fills in, one per habit in the file. */
export interface ImportedHabit extends Pick<Habit, 'kind' | 'archivedPeriods'> {
  /** As in the file, so possibly too long or repeated. */
  name: string;
  /** Set only by this app's own files. */
  id: string | null;
  color: HabitColor | null;
  /** Null when the format has no schedules. */
  schedule: Schedule | null;
  /** Explains an inexact `schedule`. */
  scheduleConversion: string | null;
  startDay: DayNumber | null;
  isArchived: boolean;
  archivedDay: DayNumber | null;
  statesByDay: Map<DayNumber, MarkState>;
  reflectionsByDay: Map<DayNumber, ImportedReflection>;
  /** The rule by which amounts became marks, if the habit has amounts. */
  amountTarget: AmountTarget | null;
  missedTargetCount: number;
  noteCount: number;
  repeatedRowCount: number;
  notices: ImportNotice[];
}

export interface ImportFile {
  format: ImportFormat;
  habits: ImportedHabit[];
  /** Notices that concern the whole file. */
  notices: ImportNotice[];
  /** The whole content of this app's backup, which can be restored instead of imported. */
  backupData?: UserData;
}

export type AmountTarget =
  { type: 'aboveZero' } | { type: 'atLeast' | 'atMost'; value: number; unit: string };

export const ABOVE_ZERO: AmountTarget = { type: 'aboveZero' };

export function createConversion(text: string): ImportNotice {
  return { type: 'conversion', text };
}

export function createOmission(text: string): ImportNotice {
  return { type: 'omission', text };
}

/** Replaces line breaks, other control characters and no-break spaces with a space. */
export function sanitizeName(name: string): string {
  return name
    .replace(/[\x00-\x1f\x7f\xa0]+/g, ' ')
    .trim()
    .normalize('NFC');
}

export function createImportedHabit(
  fields: Partial<ImportedHabit> & { name: string },
): ImportedHabit {
  return {
    id: null,
    kind: 'build',
    color: null,
    schedule: null,
    scheduleConversion: null,
    startDay: null,
    isArchived: false,
    archivedDay: null,
    archivedPeriods: [],
    statesByDay: new Map(),
    reflectionsByDay: new Map(),
    amountTarget: null,
    missedTargetCount: 0,
    noteCount: 0,
    repeatedRowCount: 0,
    notices: [],
    ...fields,
  };
}

/** Records `state` on `day`. When a day is repeated, done or slip takes precedence over rest. */
export function addState(habit: ImportedHabit, day: DayNumber, state: MarkState): void {
  const isRepeated = habit.statesByDay.has(day);
  if (isRepeated) habit.repeatedRowCount += 1;
  if (!isRepeated || state !== 'rest') habit.statesByDay.set(day, state);
}

function meetsTarget(amount: number, target: AmountTarget): boolean {
  if (target.type === 'aboveZero') return amount > 0;
  if (target.type === 'atLeast') return amount > 0 && amount >= target.value;
  return amount >= 0 && amount <= target.value;
}

/** Marks `day` when `amount` meets `target`. Without a target, 0 and 1 are plain no and yes. */
export function addAmount(
  habit: ImportedHabit,
  day: DayNumber,
  amount: number,
  target: AmountTarget,
): void {
  if (target.type !== 'aboveZero') habit.amountTarget = target;
  else if (amount > 0 && amount !== 1) habit.amountTarget ??= target;

  if (meetsTarget(amount, target)) addState(habit, day, getPrimaryState(habit.kind));
  else if (amount > 0) habit.missedTargetCount += 1;
}

/** Converts a frequency of `count` in `dayCount` days to the nearest times per week, at least 1. */
export function convertFrequency(
  count: number,
  dayCount: number,
): Pick<ImportedHabit, 'schedule' | 'scheduleConversion'> {
  if (count >= dayCount) return { schedule: DAILY_SCHEDULE, scheduleConversion: null };
  const exactTimesPerWeek = (count * DAYS_PER_WEEK) / dayCount;
  const timesPerWeek = Math.max(Math.round(exactTimesPerWeek), 1);
  return {
    schedule: { scheduleType: 'weeklyCount', weekdays: [], timesPerWeek },
    scheduleConversion:
      timesPerWeek === exactTimesPerWeek
        ? null
        : `${formatTimes(count)} in ${dayCount} days becomes ${formatTimes(timesPerWeek).toLowerCase()} a week.`,
  };
}
