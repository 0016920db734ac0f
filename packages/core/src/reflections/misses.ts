import { DAYS_PER_WEEK, toDayNumber, toIsoDate, type DayNumber, type DayRange } from '../calendar';
import { getStartDay, isArchived, type HabitRecord } from '../habits';
import { isMissDay, type CalendarContext } from '../streaks';
import type { Reflection } from './reflection';

/** The number of days before today that the miss prompt covers. */
export const PROMPT_WINDOW_DAYS = 14;

export interface Miss {
  habitId: string;
  day: DayNumber;
}

/** Returns the week whose failure a weekly habit's `missDay` records. */
export function getMissedWeek(missDay: DayNumber): DayRange {
  return { startDay: missDay - DAYS_PER_WEEK + 1, endDay: missDay };
}

/** Returns the miss days in `range`, newest first. */
export function listMissDays(
  record: HabitRecord,
  range: DayRange,
  context: CalendarContext,
): DayNumber[] {
  const missDays: DayNumber[] = [];
  for (let day = range.endDay; day >= range.startDay; day -= 1) {
    if (isMissDay(record, day, context)) missDays.push(day);
  }
  return missDays;
}

/** Returns the reflection dated `day`, dismissed or not. */
export function findReflection(record: HabitRecord, day: DayNumber): Reflection | undefined {
  const date = toIsoDate(day);
  return record.reflections.find((reflection) => reflection.date === date);
}

/** Returns every miss day that has no reflection or a dismissed one, newest first. */
export function listUnansweredMissDays(record: HabitRecord, context: CalendarContext): DayNumber[] {
  const answeredDays = new Set(
    record.reflections.filter(({ dismissed }) => !dismissed).map(({ date }) => toDayNumber(date)),
  );
  const range = { startDay: getStartDay(record.habit), endDay: context.today };
  return listMissDays(record, range, context).filter((day) => !answeredDays.has(day));
}

/** Returns the misses to prompt for, newest first. Misses of one day keep the order of `records`. */
export function listPendingMisses(
  records: readonly HabitRecord[],
  context: CalendarContext,
): Miss[] {
  const range = { startDay: context.today - PROMPT_WINDOW_DAYS, endDay: context.today - 1 };
  return records
    .filter(({ habit }) => !isArchived(habit))
    .flatMap((record) =>
      listMissDays(record, range, context)
        .filter((day) => findReflection(record, day) === undefined)
        .map((day) => ({ habitId: record.habit.id, day })),
    )
    .sort((left, right) => right.day - left.day);
}
