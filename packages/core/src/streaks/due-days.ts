import { getWeekday, toDayNumber, type DayNumber, type DayRange } from '../calendar';
import { getDayState, type Habit, type HabitKind, type MarkHistory } from '../habits';

/** What a day, or a week of a weekly habit, does to a streak. */
export type Outcome = 'success' | 'failure' | 'neutral';

/** A habit's schedule as day numbers, for loops over years of days. */
export interface DueRule {
  kind: HabitKind;
  startDay: DayNumber;
  /** Null when every weekday is scheduled. */
  weekdays: readonly number[] | null;
  archivedRanges: readonly DayRange[];
}

const dueRulesByHabit = new WeakMap<Habit, DueRule>();

function createDueRule(habit: Habit): DueRule {
  const archivedRanges = habit.archivedPeriods.map(({ startDate, endDate }) => ({
    startDay: toDayNumber(startDate),
    endDay: toDayNumber(endDate),
  }));
  if (habit.archivedAt !== null) {
    archivedRanges.push({ startDay: toDayNumber(habit.archivedAt), endDay: Infinity });
  }
  return {
    kind: habit.kind,
    startDay: toDayNumber(habit.createdAt),
    weekdays: habit.scheduleType === 'weekdays' ? habit.weekdays : null,
    archivedRanges,
  };
}

export function getDueRule(habit: Habit): DueRule {
  const rule = dueRulesByHabit.get(habit) ?? createDueRule(habit);
  dueRulesByHabit.set(habit, rule);
  return rule;
}

function isScheduledDay(rule: DueRule, day: DayNumber): boolean {
  return (
    day >= rule.startDay && (rule.weekdays === null || rule.weekdays.includes(getWeekday(day)))
  );
}

function isArchivedDay({ archivedRanges }: DueRule, day: DayNumber): boolean {
  return (
    archivedRanges.length > 0 &&
    archivedRanges.some(({ startDay, endDay }) => day >= startDay && day <= endDay)
  );
}

/** True when `day`, if unmarked, is due. Every day of a weekly habit is eligible. */
export function isDueDay(rule: DueRule, day: DayNumber): boolean {
  return isScheduledDay(rule, day) && !isArchivedDay(rule, day);
}

/** Returns the outcome of `day` for a habit whose streak counts days. */
export function getDayOutcome(
  rule: DueRule,
  marks: MarkHistory,
  day: DayNumber,
  today: DayNumber,
): Outcome {
  if (day > today || !isScheduledDay(rule, day)) return 'neutral';
  const state = getDayState(marks, day);
  if (state === 'done') return 'success';
  if (state === 'slip') return 'failure';
  if (state === 'rest' || day === today || isArchivedDay(rule, day)) return 'neutral';
  return rule.kind === 'build' ? 'failure' : 'success';
}
