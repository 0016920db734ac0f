import {
  formatCount,
  SUMMARY_DAY_COUNT,
  toDayNumber,
  type DayNumber,
  type DayRange,
  type HabitSummary,
} from '@habit/core';
import { capitalize } from '../../capitalize';
import { getWeekRange } from '../entities/past-days';
import type { SummaryRequest } from '../requests/user-request';
import {
  describeRange,
  getDayState,
  getLastDays,
  isBeyondSummary,
  listDaysInState,
} from './recent-days';
import {
  describeSchedule,
  formatRunLength,
  formatTimes,
  formatWhen,
  joinSentences,
  type ReplyContext,
} from './wording';

/** The window for "any misses?" when the question names none. */
const DEFAULT_DAY_COUNT = 14;

function describeStreak(habit: HabitSummary): string {
  const { name, currentStreak, bestRun } = habit;
  if (bestRun === 0) return `${name} has no streak yet.`;
  const best = formatRunLength(bestRun, habit);
  if (currentStreak === 0)
    return `${name} has no streak going right now. Your best run was ${best}.`;
  const current = `${name} is at ${formatRunLength(currentStreak, habit)}${currentStreak > 1 ? ' in a row' : ''}`;
  if (currentStreak < bestRun) return `${current}. Your best run is ${best}.`;
  return currentStreak > 1 ? `${current}, your best run so far.` : `${current}.`;
}

function describeBestRun(habit: HabitSummary): string {
  const { name, currentStreak, bestRun } = habit;
  if (bestRun === 0) return describeStreak(habit);
  const position =
    currentStreak === bestRun ? 'and you’re on it now' : `and you’re at ${currentStreak} now`;
  return `Your best run for ${name} is ${formatRunLength(bestRun, habit)}, ${position}.`;
}

function describeTrend({ name, restartCount, trend }: HabitSummary): string {
  if (restartCount === 0) return `You haven’t had to restart ${name}, so there’s no trend yet.`;
  const trendText = {
    longer: 'Your runs are getting longer.',
    shorter: 'Your recent runs have been shorter than the ones before.',
    steady: 'Your runs are holding steady.',
    notEnoughHistory: 'It’s too early to see a trend.',
  }[trend];
  return `You’ve restarted ${name} ${formatTimes(restartCount)}. ${trendText}`;
}

function describeLatest(
  { name, kind, lastOccurrenceDate }: HabitSummary,
  context: ReplyContext,
): string {
  if (lastOccurrenceDate === null) {
    return kind === 'break'
      ? `You have no slips on ${name}.`
      : `${name} hasn’t been marked done yet.`;
  }
  const when = formatWhen([toDayNumber(lastOccurrenceDate)], context);
  return kind === 'break'
    ? `Your last slip on ${name} was ${when}.`
    : `You last did ${name} ${when}.`;
}

function describeDay(habit: HabitSummary, day: DayNumber, context: ReplyContext): string {
  const { name } = habit;
  const when = formatWhen([day], context);
  switch (getDayState(habit, day)) {
    case 'done':
      return `You did ${name} ${when}.`;
    case 'rest':
      return `${name} had a rest day ${when}.`;
    case 'slip':
      return `You slipped on ${name} ${when}.`;
    case 'clean':
      return `You stayed clean on ${name} ${when}.`;
    case 'notDue':
      return `${name} wasn’t due ${when}, and isn’t marked.`;
    case undefined:
      return `${name} wasn’t on your board yet ${when}.`;
    case 'miss':
    case 'clear':
      if (habit.kind === 'break') return `No slip on ${name} so far ${when}.`;
      return `${name} isn’t marked done ${when}${day === context.today ? ' yet' : ''}.`;
  }
}

function describeOccurrences(days: readonly DayNumber[], context: ReplyContext): string {
  return `${formatTimes(days.length)}${days.length <= 4 ? `, ${formatWhen(days, context)}` : ''}`;
}

function describeMisses(habit: HabitSummary, range: DayRange, context: ReplyContext): string {
  const isBreak = habit.kind === 'break';
  const days = listDaysInState(habit, range, isBreak ? 'slip' : 'miss');
  const period = describeRange(range, context);
  if (days.length === 0) return `No ${isBreak ? 'slips' : 'misses'} on ${habit.name} ${period}.`;
  if (habit.streakUnit === 'week') {
    return `${habit.name} fell short in ${formatCount(days.length, 'week')} ${period}.`;
  }
  const verb = isBreak ? 'slipped on' : 'missed';
  return `${capitalize(period)}, you ${verb} ${habit.name} ${describeOccurrences(days, context)}.`;
}

function describeRests(habit: HabitSummary, range: DayRange, context: ReplyContext): string {
  const days = listDaysInState(habit, range, 'rest');
  const period = describeRange(range, context);
  if (days.length === 0) return `No rest days on ${habit.name} ${period}.`;
  return `${capitalize(period)}, you rested from ${habit.name} ${describeOccurrences(days, context)}.`;
}

function describePeriod(habit: HabitSummary, range: DayRange, context: ReplyContext): string {
  if (habit.kind === 'break') return describeMisses(habit, range, context);
  const days = listDaysInState(habit, range, 'done');
  const period = describeRange(range, context);
  const remainingCount = (habit.timesPerWeek ?? 0) - days.length;
  const isWeeklyGoal =
    habit.streakUnit === 'week' && range.startDay === getWeekRange(context, 0).startDay;
  return joinSentences([
    days.length === 0
      ? `${habit.name} isn’t marked done ${period}.`
      : `${capitalize(period)}, you did ${habit.name} ${describeOccurrences(days, context)}.`,
    isWeeklyGoal &&
      (remainingCount > 0 ? `${remainingCount} more to reach your goal.` : 'That’s your goal met.'),
  ]);
}

function describeTotals({ name, kind, doneCount, slipCount }: HabitSummary): string {
  const count = kind === 'break' ? slipCount : doneCount;
  const verb = kind === 'break' ? 'slipped on' : 'done';
  return count === 0
    ? `You haven’t ${verb} ${name} so far.`
    : `You’ve ${verb} ${name} ${formatTimes(count)} in all.`;
}

/** Answers a question about one habit. */
export function answerHabitQuestion(
  habit: HabitSummary,
  { topic, range }: SummaryRequest,
  context: ReplyContext,
): string {
  if (range !== null && isBeyondSummary(habit, range)) {
    const limit = `I can only see single days for the last ${SUMMARY_DAY_COUNT / 7} weeks, but the board goes back further.`;
    return `${limit} ${describeTotals(habit)}`;
  }
  const thisWeek = { ...getWeekRange(context, 0), endDay: context.today };
  const recentRange = range ?? getLastDays(context, DEFAULT_DAY_COUNT);
  if (topic === 'latest') return describeLatest(habit, context);
  if (topic === 'trend') return describeTrend(habit);
  if (topic === 'bestRun') return describeBestRun(habit);
  if (topic === 'streak') return describeStreak(habit);
  if (topic === 'schedule') return `${habit.name} is due ${describeSchedule(habit, context)}.`;
  if (range !== null && range.startDay === range.endDay)
    return describeDay(habit, range.startDay, context);
  if (topic === 'misses') return describeMisses(habit, recentRange, context);
  if (topic === 'rests') return describeRests(habit, recentRange, context);
  if (range !== null) return describePeriod(habit, range, context);
  if (topic === 'count') return describeTotals(habit);
  const isWeekly = habit.streakUnit === 'week';
  return joinSentences([
    describeStreak(habit),
    isWeekly && describePeriod(habit, thisWeek, context),
  ]);
}
