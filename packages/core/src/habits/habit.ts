import * as z from 'zod';
import { isoDateSchema, toDayNumber, weekdaySchema, type DayNumber } from '../calendar';

export const MAX_HABIT_NAME_LENGTH = 40;

export const HABIT_COLORS = [
  'red',
  'orange',
  'amber',
  'lime',
  'green',
  'teal',
  'sky',
  'blue',
  'indigo',
  'purple',
  'pink',
  'slate',
] as const;

/** Counts Unicode code points, so that an emoji outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

// The messages of these schemas appear in the habit editor.
export const habitNameSchema = z
  .string()
  .trim()
  .min(1, 'Give your habit a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_HABIT_NAME_LENGTH,
    `Keep the name to ${MAX_HABIT_NAME_LENGTH} characters.`,
  );
export const habitKindSchema = z.enum(['build', 'break']);
export const habitColorSchema = z.enum(HABIT_COLORS);
export const scheduleTypeSchema = z.enum(['daily', 'weekdays', 'weeklyCount']);
export const timesPerWeekSchema = z.int().min(1).max(7);

export const habitSchema = z.object({
  id: z.string().min(1),
  name: habitNameSchema,
  kind: habitKindSchema,
  color: habitColorSchema,
  scheduleType: scheduleTypeSchema,
  weekdays: z.array(weekdaySchema),
  timesPerWeek: timesPerWeekSchema,
  createdAt: isoDateSchema,
  archivedAt: isoDateSchema.nullable(),
  /** Inclusive date ranges during which the habit was archived before being restored. */
  archivedPeriods: z.array(z.object({ startDate: isoDateSchema, endDate: isoDateSchema })),
  sortOrder: z.number(),
});

export type Habit = z.infer<typeof habitSchema>;
export type HabitKind = Habit['kind'];
export type HabitColor = Habit['color'];
export type ScheduleType = Habit['scheduleType'];
export type HabitSchedule = Pick<Habit, 'kind' | 'scheduleType' | 'weekdays' | 'timesPerWeek'>;

export function getStartDay(habit: Habit): DayNumber {
  return toDayNumber(habit.createdAt);
}

export function isArchived(habit: Habit): boolean {
  return habit.archivedAt !== null;
}

/** True when streaks count weeks. A break habit with a `weeklyCount` schedule counts as daily. */
export function isWeeklyHabit(habit: Pick<Habit, 'kind' | 'scheduleType'>): boolean {
  return habit.kind === 'build' && habit.scheduleType === 'weeklyCount';
}

/** Returns the form in which habit names are compared. */
export function normalizeHabitName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** True when an active habit in `habits` has `name`, ignoring case. */
export function isNameTaken(name: string, habits: readonly Habit[]): boolean {
  const normalizedName = normalizeHabitName(name);
  return habits.some(
    (habit) => !isArchived(habit) && normalizeHabitName(habit.name) === normalizedName,
  );
}

/**
 * Returns `name` shortened to the length limit and, while `takenNames` holds it, numbered:
 * "Walk", "Walk 2", "Walk 3".
 *
 * @param takenNames - Results of `normalizeHabitName`.
 */
export function createUniqueName(name: string, takenNames: ReadonlySet<string>): string {
  const characters = Array.from(name.trim());
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` ${copyNumber}`;
    const stem = characters.slice(0, MAX_HABIT_NAME_LENGTH - suffix.length).join('');
    const candidate = stem.trimEnd() + suffix;
    if (!takenNames.has(normalizeHabitName(candidate))) return candidate;
  }
}

/** Ties go to the earlier colour here, which keeps neighbouring rows far apart in hue. */
const COLOR_ASSIGNMENT_ORDER: readonly HabitColor[] = [
  'green',
  'indigo',
  'pink',
  'sky',
  'orange',
  'purple',
  'teal',
  'amber',
  'blue',
  'red',
  'lime',
  'slate',
];

export function getLeastUsedColor(usedColors: readonly HabitColor[]): HabitColor {
  const countUses = (color: HabitColor) => usedColors.filter((used) => used === color).length;
  return COLOR_ASSIGNMENT_ORDER.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
