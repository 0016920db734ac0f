import {
  DAYS_PER_WEEK,
  getWeekday,
  isWeeklyHabit,
  listWeekdays,
  toDayNumber,
  type AnalysisRequest,
} from '@habit/core';

export interface WeekdayCluster {
  /** One weekday, or two consecutive ones. */
  weekdays: number[];
  count: number;
}

const MIN_CLUSTER_COUNT = 3;
const MIN_CLUSTER_SHARE = 0.4;

/** The highest accepted probability of reporting a cluster for evenly spread misses. */
export const MAX_FALSE_CLUSTER_RATE = 0.1;

/** Returns P(X >= `successCount`) for X ~ Binomial(`trialCount`, `probability`). */
function getBinomialTail(trialCount: number, successCount: number, probability: number): number {
  let coefficient = 1;
  let tail = 0;
  for (let count = trialCount; count >= successCount; count -= 1) {
    tail += coefficient * probability ** count * (1 - probability) ** (trialCount - count);
    coefficient *= count / (trialCount - count + 1);
  }
  return tail;
}

function listCandidates(possibleWeekdays: ReadonlySet<number>): number[][] {
  return [...possibleWeekdays].flatMap((weekday) => {
    const nextWeekday = (weekday + 1) % DAYS_PER_WEEK;
    return possibleWeekdays.has(nextWeekday) ? [[weekday], [weekday, nextWeekday]] : [[weekday]];
  });
}

/** Returns the weekdays that hold more misses than chance and the schedule explain, or null. */
export function findWeekdayCluster({ habit, reflections }: AnalysisRequest): WeekdayCluster | null {
  // A weekly habit's miss is always dated on the last day of the week.
  if (isWeeklyHabit(habit)) return null;

  const missWeekdays = reflections.map(({ date }) => getWeekday(toDayNumber(date)));
  const dueWeekdays = habit.scheduleType === 'weekdays' ? (habit.weekdays ?? []) : listWeekdays(0);
  const possibleWeekdays = new Set([...dueWeekdays, ...missWeekdays]);

  const candidates = listCandidates(possibleWeekdays).map((weekdays) => {
    const count = missWeekdays.filter((weekday) => weekdays.includes(weekday)).length;
    const expectedShare = weekdays.length / possibleWeekdays.size;
    return { weekdays, count, pValue: getBinomialTail(missWeekdays.length, count, expectedShare) };
  });
  // Bonferroni correction: every candidate is one more chance of a false cluster.
  const maxPValue = MAX_FALSE_CLUSTER_RATE / candidates.length;
  const minCount = Math.max(MIN_CLUSTER_COUNT, missWeekdays.length * MIN_CLUSTER_SHARE);
  const [strongest] = candidates
    .filter(({ count, pValue }) => count >= minCount && pValue <= maxPValue)
    .sort((left, right) => left.pValue - right.pValue);
  return strongest === undefined ? null : { weekdays: strongest.weekdays, count: strongest.count };
}
