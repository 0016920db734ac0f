import {
  DAYS_PER_WEEK,
  listDays,
  toDayNumber,
  type DayNumber,
  type DayRange,
  type HabitSummary,
  type SummaryDayState,
} from '@habit/core';
import { getPastMonthRange, getWeekRange } from '../entities/past-days';
import { formatDayName, formatWhen, type ReplyContext } from './wording';

/** Returns undefined for a day that the summary does not cover. */
export function getDayState(
  { recentDays }: HabitSummary,
  day: DayNumber,
): SummaryDayState | undefined {
  return recentDays.states[day - toDayNumber(recentDays.firstDate)];
}

export function listDaysInState(
  habit: HabitSummary,
  range: DayRange,
  state: SummaryDayState,
): DayNumber[] {
  const firstDay = toDayNumber(habit.recentDays.firstDate);
  return habit.recentDays.states
    .flatMap((dayState, index) => (dayState === state ? [firstDay + index] : []))
    .filter((day) => day >= range.startDay && day <= range.endDay);
}

/** True when part of `range` is older than the summary's days, but not than the habit. */
export function isBeyondSummary({ recentDays, startDate }: HabitSummary, range: DayRange): boolean {
  return recentDays.firstDate > startDate && range.startDay < toDayNumber(recentDays.firstDate);
}

export function getLastDays({ today }: ReplyContext, dayCount: number): DayRange {
  return { startDay: today - dayCount + 1, endDay: today };
}

/** Returns the share of due days in `range` that went well, or null if none has been decided. */
export function getSuccessRate(habit: HabitSummary, range: DayRange): number | null {
  const countDays = (state: SummaryDayState) => listDaysInState(habit, range, state).length;
  const successCount = countDays('done') + countDays('clean');
  if (habit.scheduleType === 'weeklyCount' && habit.timesPerWeek !== undefined) {
    const dayCount = Math.min(range.endDay - range.startDay + 1, habit.recentDays.states.length);
    return dayCount < DAYS_PER_WEEK
      ? null
      : Math.min((successCount * DAYS_PER_WEEK) / (dayCount * habit.timesPerWeek), 1);
  }
  const totalCount = successCount + countDays('miss') + countDays('slip');
  return totalCount === 0 ? null : successCount / totalCount;
}

/** Returns "this week", "in the last 10 days" or "from Monday to Thursday". */
export function describeRange(range: DayRange, context: ReplyContext): string {
  const { today } = context;
  const namedRanges: [string, DayRange][] = [
    ['this week', getWeekRange(context, 0)],
    ['last week', getWeekRange(context, 1)],
    ['this month', getPastMonthRange(today, 0)],
    ['last month', getPastMonthRange(today, 1)],
  ];
  const name = namedRanges.find(
    ([, { startDay, endDay }]) =>
      startDay === range.startDay && Math.min(endDay, today) === range.endDay,
  )?.[0];
  const dayCount = range.endDay - range.startDay + 1;
  if (dayCount > 1 && name !== undefined) return name;
  if (dayCount > 2 && range.endDay === today) return `in the last ${dayCount} days`;
  if (dayCount <= 2) return formatWhen(listDays(range), context);
  return `from ${formatDayName(range.startDay, context)} to ${formatDayName(range.endDay, context)}`;
}
