import * as z from 'zod';
import { formatJsonPath } from '../../backup';
import {
  createDayNumber,
  DAYS_PER_WEEK,
  MAX_YEAR,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  MIN_YEAR,
  type DayNumber,
} from '../../calendar';
import { DAILY_SCHEDULE } from '../../export/csv-format';
import { formatCount, HABIT_COLORS, type HabitColor } from '../../habits';
import { createUnreadableFileError } from '../import-errors';
import { assertHabitCount } from '../import-limits';
import {
  ABOVE_ZERO,
  addAmount,
  convertFrequency,
  createConversion,
  createImportedHabit,
  createOmission,
  type AmountTarget,
  type ImportedHabit,
  type ImportFile,
} from '../imported-habit';
import { forEachInBatches } from '../progress';
import type { ReadContext } from '../read-context';

const MAX_OFFSET_MINUTES = 14 * 60;
const DAY_COUNTS_BY_INTERVAL_TYPE = new Map([
  ['week', DAYS_PER_WEEK],
  ['month', 30],
]);

/** HabitKit's Tailwind colour names that this app's palette lacks. */
const COLORS_BY_ALIAS = new Map<string, HabitColor>([
  ['rose', 'red'],
  ['yellow', 'amber'],
  ['emerald', 'green'],
  ['cyan', 'sky'],
  ['violet', 'purple'],
  ['fuchsia', 'pink'],
  ...['gray', 'zinc', 'neutral', 'stone'].map((name) => [name, 'slate'] as const),
]);

const instantSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform(Date.parse)
  .pipe(
    z
      .number()
      .min(createDayNumber(MIN_YEAR, 1, 2) * MILLISECONDS_PER_DAY)
      .max(createDayNumber(MAX_YEAR, 12, 30) * MILLISECONDS_PER_DAY),
  );

const habitSchema = z.object({
  id: z.string(),
  name: z.string(),
  color: z.string().nullish(),
  archived: z.boolean().nullish(),
  isInverse: z.boolean().nullish(),
  inverseStartDate: instantSchema.nullish().catch(null),
  createdAt: instantSchema.nullish().catch(null),
});

const intervalSchema = z.object({
  habitId: z.string(),
  startDate: instantSchema.nullish(),
  type: z.string().nullish(),
  requiredNumberOfCompletions: z.number().nullish(),
  requiredNumberOfCompletionsPerDay: z.number().nullish(),
});

const completionSchema = z.object({
  habitId: z.string(),
  date: instantSchema,
  timezoneOffsetInMinutes: z.number().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES),
  amountOfCompletions: z.number().default(1),
  note: z.string().nullish(),
});

const fileSchema = z.object({
  habits: z.array(habitSchema),
  intervals: z.array(intervalSchema).default([]),
  // Validated in batches, between progress reports.
  completions: z.custom<unknown[]>(Array.isArray),
});

type Interval = z.infer<typeof intervalSchema>;

function validateValue<Output>(schema: z.ZodType<Output>, value: unknown, path: PropertyKey[]) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const location = formatJsonPath([...path, ...(result.error.issues[0]?.path ?? [])]);
  throw createUnreadableFileError(
    `This HabitKit export has a missing or impossible value at ${location}. Export it again.`,
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createUnreadableFileError(
      'This HabitKit export is cut short or isn’t valid JSON. Export it again.',
    );
  }
}

function toLocalDay(timestamp: number, offsetMinutes: number): DayNumber {
  return Math.floor((timestamp + offsetMinutes * MILLISECONDS_PER_MINUTE) / MILLISECONDS_PER_DAY);
}

function convertGoal(interval: Interval | undefined) {
  const dayCount = DAY_COUNTS_BY_INTERVAL_TYPE.get(interval?.type ?? '');
  if (dayCount !== undefined) {
    return convertFrequency(Math.max(interval?.requiredNumberOfCompletions ?? 1, 1), dayCount);
  }
  const scheduleConversion =
    interval?.type === 'day' ? null : 'It has no streak goal, so it becomes a daily habit.';
  return { schedule: DAILY_SCHEDULE, scheduleConversion };
}

/** @param intervals - The habit's goals, oldest first. */
function convertHabit(
  source: z.infer<typeof habitSchema>,
  intervals: readonly Interval[],
  offsetMinutes: number,
): ImportedHabit {
  const colorName = source.color ?? '';
  const commonFields = {
    name: source.name,
    color:
      HABIT_COLORS.find((color) => color === colorName) ?? COLORS_BY_ALIAS.get(colorName) ?? null,
    isArchived: source.archived ?? false,
  };
  if (!source.isInverse) {
    return createImportedHabit({ ...commonFields, ...convertGoal(intervals.at(-1)) });
  }
  // The clean days before the first slip count, so the start cannot be the earliest mark.
  const startTimestamp = source.inverseStartDate ?? source.createdAt ?? null;
  return createImportedHabit({
    ...commonFields,
    kind: 'break',
    schedule: DAILY_SCHEDULE,
    startDay: startTimestamp === null ? null : toLocalDay(startTimestamp, offsetMinutes),
    notices: [createConversion('It becomes a habit to break, and its entries count as slips.')],
  });
}

/** Returns the per-day target of the goal in force on `day`. Earlier days take the first goal. */
function getTarget(
  intervals: readonly Interval[],
  day: DayNumber,
  offsetMinutes: number,
): AmountTarget {
  const interval =
    intervals.findLast(({ startDate }) => toLocalDay(startDate ?? 0, offsetMinutes) <= day) ??
    intervals[0];
  const value = interval?.requiredNumberOfCompletionsPerDay ?? 1;
  return value > 1 ? { type: 'atLeast', value, unit: 'a day' } : ABOVE_ZERO;
}

/** True when JSON `text` has HabitKit's keys. It works on a file that is cut short, too. */
export function isHabitKitJson(text: string): boolean {
  return /"(completions|orderIndex)"\s*:/.test(text) && !/"schemaVersion"\s*:/.test(text);
}

export async function readHabitKitJson(text: string, context: ReadContext): Promise<ImportFile> {
  const file = validateValue(fileSchema, parseJson(text), []);
  assertHabitCount(file.habits.length);
  // A habit's own dates have no offset, so they take that of the first completion.
  const defaultOffsetMinutes =
    completionSchema.safeParse(file.completions[0]).data?.timezoneOffsetInMinutes ?? 0;
  const groups = file.habits.map((source) => {
    const intervals = file.intervals
      .filter(({ habitId }) => habitId === source.id)
      .sort((left, right) => (left.startDate ?? 0) - (right.startDate ?? 0));
    const habit = convertHabit(source, intervals, defaultOffsetMinutes);
    return { id: source.id, habit, intervals: habit.kind === 'build' ? intervals : [] };
  });
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  let orphanCount = 0;

  await forEachInBatches(file.completions, context.onProgress, (value, index) => {
    const completion = validateValue(completionSchema, value, ['completions', index]);
    const group = groupsById.get(completion.habitId);
    if (group === undefined) {
      orphanCount += 1;
      return;
    }
    const offsetMinutes = completion.timezoneOffsetInMinutes;
    const day = toLocalDay(completion.date, offsetMinutes);
    const target = getTarget(group.intervals, day, offsetMinutes);
    addAmount(group.habit, day, completion.amountOfCompletions, target);
    if (completion.note) group.habit.noteCount += 1;
  });

  const notices = [
    createOmission('Icons, descriptions, categories, reminders and earlier goals are left out.'),
  ];
  if (orphanCount > 0) {
    const completions = formatCount(orphanCount, 'completion');
    notices.push(createOmission(`Left out: ${completions} of habits that aren’t in the file.`));
  }
  return { format: 'habitKit', habits: groups.map(({ habit }) => habit), notices };
}
