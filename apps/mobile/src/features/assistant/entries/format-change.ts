import { formatSchedule, formatShortDay, type CalendarContext, type DayNumber } from '@habit/core';
import type { Change, MarksChange } from '../tools/changes';

const MAX_LISTED_DAY_COUNT = 2;

function formatDays(change: MarksChange, today: DayNumber): string {
  const formatDay = (day: DayNumber) => (day === today ? 'today' : formatShortDay(day, today));
  const days = change.days.map(({ day }) => day).sort((left, right) => left - right);
  if (days.length <= MAX_LISTED_DAY_COUNT) return days.map(formatDay).join(' and ');

  const [firstDay, lastDay] = [Math.min(...days), Math.max(...days)];
  const range = `${formatDay(firstDay)} to ${formatDay(lastDay)}`;
  return lastDay - firstDay + 1 === days.length ? range : `on ${days.length} days, ${range}`;
}

/** Returns a chip's text, such as "Marked Walk done Sun 9 Jun". */
export function formatChange(change: Change, { today, weekStart }: CalendarContext): string {
  const { habit } = change;
  if (change.type === 'habit') return `Added ${habit.name} · ${formatSchedule(habit, weekStart)}`;
  const days = formatDays(change, today);
  return change.state === 'clear'
    ? `Cleared ${habit.name} ${days}`
    : `Marked ${habit.name} ${change.state} ${days}`;
}
