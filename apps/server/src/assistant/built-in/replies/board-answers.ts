import {
  formatCount,
  type DayNumber,
  type DayRange,
  type HabitSummary,
  type SummaryDayState,
} from '@habit/core';
import { capitalize } from '../../capitalize';
import { getWeekRange } from '../entities/past-days';
import type { SummaryRequest } from '../requests/user-request';
import {
  describeRange,
  getDayState,
  getLastDays,
  getSuccessRate,
  isBeyondSummary,
  listDaysInState,
} from './recent-days';
import {
  EMPTY_BOARD_REPLY,
  formatList,
  formatRunLength,
  formatTimes,
  formatWhen,
  joinSentences,
  type ReplyContext,
} from './wording';

const OVERVIEW_DAY_COUNT = 7;
const RANKING_DAY_COUNT = 28;

function formatNames(habits: readonly HabitSummary[], context: ReplyContext): string {
  return formatList(
    habits.map(({ name }) => name),
    context,
  );
}

function describeRemaining(habits: readonly HabitSummary[], context: ReplyContext): string {
  const isWeekMet = (habit: HabitSummary) =>
    listDaysInState(habit, getWeekRange(context, 0), 'done').length >=
    (habit.timesPerWeek ?? Infinity);
  const openHabits = habits.filter(
    (habit) =>
      habit.kind === 'build' && getDayState(habit, context.today) === 'clear' && !isWeekMet(habit),
  );
  if (openHabits.length === 0) return 'Nothing is left for today. Enjoy it!';
  return `Still open today: ${formatNames(openHabits, context)}.`;
}

function describeDay(
  habits: readonly HabitSummary[],
  day: DayNumber,
  context: ReplyContext,
): string {
  const verbs: [SummaryDayState, string][] = [
    ['done', 'did'],
    ['rest', 'rested from'],
    ['slip', 'slipped on'],
    ['miss', 'missed'],
  ];
  const parts = verbs.flatMap(([state, verb]) => {
    const matchingHabits = habits.filter((habit) => getDayState(habit, day) === state);
    return matchingHabits.length === 0
      ? []
      : [`you ${verb} ${formatNames(matchingHabits, context)}.`];
  });
  const when = formatWhen([day], context);
  const [firstPart, ...otherParts] = parts;
  return joinSentences([
    firstPart === undefined ? `Nothing is marked ${when}.` : `${capitalize(when)}, ${firstPart}`,
    ...otherParts.map(capitalize),
    day === context.today && describeRemaining(habits, context),
  ]);
}

function describeCounts(
  habits: readonly HabitSummary[],
  range: DayRange,
  states: SummaryDayState[],
  noun: string,
  context: ReplyContext,
): string {
  const counts = habits
    .map((habit) => ({
      name: habit.name,
      count: states.flatMap((state) => listDaysInState(habit, range, state)).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
  const period = describeRange(range, context);
  if (counts.length === 0) return `No ${noun} ${period}.`;
  const items = counts.map(({ name, count }) => `${name} ${formatTimes(count)}`);
  return `${capitalize(noun)} ${period}: ${formatList(items, context)}.`;
}

/** Returns the habits with a decided day in `range`, most successful first. */
function rankHabits(habits: readonly HabitSummary[], range: DayRange) {
  return habits
    .flatMap((habit) => {
      const rate = getSuccessRate(habit, range);
      return rate === null ? [] : [{ habit, percentage: Math.round(rate * 100) }];
    })
    .sort(
      (left, right) =>
        right.percentage - left.percentage || right.habit.currentStreak - left.habit.currentStreak,
    );
}

function describeExtreme(
  habits: readonly HabitSummary[],
  range: DayRange,
  isStrongest: boolean,
  context: ReplyContext,
): string {
  const entry = rankHabits(habits, range).at(isStrongest ? 0 : -1);
  if (entry === undefined) return 'It’s too early to tell. Mark a few more days and ask me again.';
  const period = describeRange(range, context);
  if (!isStrongest && entry.percentage === 100) return `Nothing is lagging ${period}.`;
  const verdict = isStrongest ? 'is going best' : 'could use the most care';
  return `${entry.habit.name} ${verdict}: you kept it ${entry.percentage}% of the time ${period}.`;
}

function describeRuns(
  habits: readonly HabitSummary[],
  field: 'currentStreak' | 'bestRun',
  context: ReplyContext,
): string {
  const getDayCount = (habit: HabitSummary) => habit[field] * (habit.streakUnit === 'week' ? 7 : 1);
  const items = habits
    .filter((habit) => habit[field] > 0)
    .sort((left, right) => getDayCount(right) - getDayCount(left))
    .map((habit) => `${habit.name} at ${formatRunLength(habit[field], habit)}`);
  if (items.length === 0) return 'No streak is going yet. Today is a good day to start one.';
  return `${field === 'bestRun' ? 'Your best runs' : 'Your streaks'}: ${formatList(items, context)}.`;
}

function describeTrends(habits: readonly HabitSummary[], context: ReplyContext): string {
  const sentences = (['longer', 'shorter', 'steady'] as const).flatMap((trend) => {
    const matchingHabits = habits.filter((habit) => habit.trend === trend);
    const verb = trend === 'steady' ? 'holding' : 'getting';
    return matchingHabits.length === 0
      ? []
      : [`Runs are ${verb} ${trend} for ${formatNames(matchingHabits, context)}.`];
  });
  return joinSentences(sentences) || 'It’s too early to see a trend.';
}

function describeOverview(
  habits: readonly HabitSummary[],
  range: DayRange,
  context: ReplyContext,
): string {
  const countDays = (state: SummaryDayState) =>
    habits.flatMap((habit) => listDaysInState(habit, range, state)).length;
  const totals = [
    formatCount(countDays('done'), 'check-in'),
    ...(countDays('miss') > 0 ? [formatCount(countDays('miss'), 'miss', 'misses')] : []),
    ...(countDays('slip') > 0 ? [formatCount(countDays('slip'), 'slip')] : []),
  ];
  const ranking = rankHabits(habits, range);
  const perfectHabits = ranking
    .filter(({ percentage }) => percentage === 100)
    .map(({ habit }) => habit);
  const [strongest, weakest] = [ranking[0], ranking.at(-1)];
  const hasSpread =
    strongest !== undefined && weakest !== undefined && weakest.percentage < strongest.percentage;
  return joinSentences([
    `${capitalize(describeRange(range, context))}, you had ${formatList(totals, context)}.`,
    perfectHabits.length > 0
      ? `You kept up ${formatNames(perfectHabits, context)} throughout.`
      : hasSpread && `${strongest.habit.name} went best.`,
    hasSpread && `${weakest.habit.name} could use the most care.`,
  ]);
}

/** Answers a question about all habits. */
export function answerBoardQuestion(
  habits: readonly HabitSummary[],
  { topic, range }: SummaryRequest,
  context: ReplyContext,
): string {
  if (habits.length === 0) return EMPTY_BOARD_REPLY;
  const overviewRange = range ?? getLastDays(context, OVERVIEW_DAY_COUNT);
  if (habits.some((habit) => isBeyondSummary(habit, overviewRange))) {
    return `I can’t see single days that far back, but the board can. ${describeRuns(habits, 'currentStreak', context)}`;
  }
  switch (topic) {
    case 'remaining':
      return describeRemaining(habits, context);
    case 'strongest':
    case 'weakest':
      return describeExtreme(
        habits,
        range ?? getLastDays(context, RANKING_DAY_COUNT),
        topic === 'strongest',
        context,
      );
    case 'streak':
      return describeRuns(habits, 'currentStreak', context);
    case 'bestRun':
      return describeRuns(habits, 'bestRun', context);
    case 'trend':
      return describeTrends(habits, context);
    case 'misses':
      return describeCounts(habits, overviewRange, ['miss', 'slip'], 'misses or slips', context);
    case 'rests':
      return describeCounts(habits, overviewRange, ['rest'], 'rest days', context);
    case 'schedule':
      return `You’re tracking ${formatCount(habits.length, 'habit')}: ${formatNames(habits, context)}.`;
    case 'latest':
    case 'count':
    case 'overview':
      return overviewRange.startDay === overviewRange.endDay
        ? describeDay(habits, overviewRange.startDay, context)
        : describeOverview(habits, overviewRange, context);
  }
}
