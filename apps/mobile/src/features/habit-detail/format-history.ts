import {
  countDayOutcomes,
  countMarks,
  formatCount,
  formatDay,
  getDateParts,
  isWeeklyHabit,
  listMissDays,
  sliceMarkHistory,
  type CalendarContext,
  type DayRange,
  type HabitRecord,
} from '@habit/core';

/** Returns "Mar 2026", "Mar – Sep 2026" or "Mar 2025 – Sep 2026". */
export function formatMonthRange({ startDay, endDay }: DayRange): string {
  const start = getDateParts(startDay);
  const end = getDateParts(endDay);
  const endLabel = formatDay(endDay, 'MMM yyyy');
  if (start.year !== end.year) return `${formatDay(startDay, 'MMM yyyy')} – ${endLabel}`;
  return start.month === end.month ? endLabel : `${formatDay(startDay, 'MMM')} – ${endLabel}`;
}

/** Returns "18 done · 2 rest · 3 missed", the text equivalent of the days of `range`. */
export function formatRangeTotals(
  record: HabitRecord,
  range: DayRange,
  context: CalendarContext,
): string {
  const { habit, marks } = record;
  const endDay = Math.min(range.endDay, context.today);
  const { done, rest, slip } = countMarks(sliceMarkHistory(marks, range.startDay, endDay));
  const restTotals = rest === 0 ? [] : [`${rest} rest`];
  if (habit.kind === 'break') {
    const cleanCount = countDayOutcomes(record, range, context).success;
    return [`${cleanCount} clean`, ...restTotals, formatCount(slip, 'slip')].join(' · ');
  }
  const missCount = listMissDays(record, range, context).length;
  const missTotal = isWeeklyHabit(habit) ? formatCount(missCount, 'week') : missCount;
  return [`${done} done`, ...restTotals, `${missTotal} missed`].join(' · ');
}

/** Returns "January 2027, 18 done · 3 missed", which names a month for screen readers. */
export function formatMonthSummary(
  record: HabitRecord,
  month: DayRange,
  context: CalendarContext,
): string {
  return `${formatDay(month.startDay, 'MMMM yyyy')}, ${formatRangeTotals(record, month, context)}`;
}
