import {
  DAYS_PER_WEEK,
  formatCount,
  formatDay,
  formatSchedule,
  formatShortDay,
  getWeekday,
  getWeekdayName,
  listWeekdays,
  type DayNumber,
  type DayState,
  type HabitOutline,
  type HabitSummary,
  type ReportTarget,
} from '@habit/core';
import type { AssistantChannel } from '../../assistant-model';
import type { UserContext } from '../requests/parsed-message';

export interface ReplyContext extends UserContext {
  channel: AssistantChannel;
}

export const TARGET_NAMES: Record<ReportTarget, string> = {
  github: 'GitHub',
  drive: 'Google Drive',
};

export const EMPTY_BOARD_REPLY =
  'Your board is empty so far. Tell me a habit to add, like walking every day.';

const CONJUNCTION_FORMAT = new Intl.ListFormat('en-GB', { type: 'conjunction' });
const DISJUNCTION_FORMAT = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** Longer lists are cut short. A listener can hold fewer items than a reader. */
const MAX_LIST_LENGTHS: Record<AssistantChannel, number> = { chat: 8, call: 4 };

export function formatList(items: readonly string[], { channel }: ReplyContext): string {
  const maxLength = MAX_LIST_LENGTHS[channel];
  if (items.length <= maxLength) return CONJUNCTION_FORMAT.format(items);
  const shownItems = items.slice(0, maxLength - 1);
  return CONJUNCTION_FORMAT.format([...shownItems, `${items.length - shownItems.length} more`]);
}

export function formatAlternatives(items: readonly string[]): string {
  return DISJUNCTION_FORMAT.format(items);
}

export function joinSentences(sentences: readonly (string | false)[]): string {
  return sentences.filter((sentence) => sentence !== false && sentence !== '').join(' ');
}

/** Returns "today", "Sunday" or a date, which is not abbreviated in a call. */
export function formatDayName(day: DayNumber, { today, channel }: ReplyContext): string {
  if (day === today) return 'today';
  if (day === today - 1) return 'yesterday';
  if (day < today && today - day < DAYS_PER_WEEK) return getWeekdayName(getWeekday(day));
  return channel === 'call'
    ? formatDay(day, "EEEE 'the' do 'of' MMMM")
    : formatShortDay(day, today);
}

/** Returns "yesterday", "on Monday and Friday" or "from Monday to Friday" for ascending `days`. */
export function formatWhen(days: readonly DayNumber[], context: ReplyContext): string {
  const names = days.map((day) => formatDayName(day, context));
  const [firstDay = context.today] = days;
  const isRange = days.length > 2 && days.at(-1) === firstDay + days.length - 1;
  if (isRange) return `from ${names[0]} to ${names.at(-1)}`;
  return `${firstDay >= context.today - 1 ? '' : 'on '}${formatList(names, context)}`;
}

export function formatTimes(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${count} times`;
}

export function formatRunLength(
  length: number,
  { kind, streakUnit }: Pick<HabitSummary, 'kind' | 'streakUnit'>,
): string {
  return formatCount(length, kind === 'break' ? 'clean day' : streakUnit);
}

/** Returns "every day", "on Tuesdays and Thursdays" or "3 times a week". */
export function describeSchedule(habit: Omit<HabitOutline, 'name'>, context: ReplyContext): string {
  const { weekdays = [], timesPerWeek = 1 } = habit;
  const label = formatSchedule(
    { ...habit, weekdays, timesPerWeek },
    context.weekStart,
  ).toLowerCase();
  if (habit.scheduleType !== 'weekdays' || weekdays.length === DAYS_PER_WEEK) return label;
  if (label.startsWith('week')) return `on ${label}`;
  const names = listWeekdays(context.weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => `${getWeekdayName(weekday)}s`);
  return `on ${CONJUNCTION_FORMAT.format(names)}`;
}

/** Returns the complement in "mark Walk …". */
export function describeState(state: DayState, habit: Pick<HabitOutline, 'kind'>): string {
  const clearText = habit.kind === 'break' ? 'clean' : 'as not done';
  return { done: 'done', slip: 'as a slip', rest: 'as a rest day', clear: clearText }[state];
}
