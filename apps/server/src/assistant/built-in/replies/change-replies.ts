import { formatCount, toDayNumber, type ToolOutcome } from '@habit/core';
import {
  describeSchedule,
  describeState,
  formatList,
  formatRunLength,
  formatWhen,
  joinSentences,
  TARGET_NAMES,
  type ReplyContext,
} from './wording';

type MarkSet = Extract<ToolOutcome, { type: 'markSet' }>;

export function listMarkOutcomes(outcomes: readonly ToolOutcome[]): MarkSet[] {
  return outcomes.filter((outcome) => outcome.type === 'markSet');
}

function listSortedDays(marks: readonly MarkSet[]): number[] {
  return [...new Set(marks.map(({ date }) => toDayNumber(date)))].sort(
    (left, right) => left - right,
  );
}

function groupMarks(marks: readonly MarkSet[], getKey: (mark: MarkSet) => string): MarkSet[][] {
  return [...new Set(marks.map(getKey))].map((key) => marks.filter((mark) => getKey(mark) === key));
}

/** Says what changed, naming together the habits that got the same state on the same days. */
function describeMarks(marks: readonly MarkSet[], context: ReplyContext): string[] {
  const getDays = (mark: MarkSet) =>
    listSortedDays(
      marks.filter(({ habitName, state }) => habitName === mark.habitName && state === mark.state),
    );
  const getKey = (mark: MarkSet) =>
    [describeState(mark.state, mark), mark.state === mark.previousState, getDays(mark)].join();
  return groupMarks(marks, getKey).flatMap((group) => {
    const [mark] = group;
    if (mark === undefined) return [];
    const names = [...new Set(group.map(({ habitName }) => habitName))];
    const subject = formatList(names, context);
    const when = formatWhen(listSortedDays(group), context);
    const isCleared = mark.state === 'clear' && mark.kind === 'build';
    if (mark.state === mark.previousState) {
      const verb = names.length === 1 ? 'was' : 'were';
      const state = isCleared ? 'unmarked' : `marked ${describeState(mark.state, mark)}`;
      const isCleanDay = mark.state === 'clear' && mark.kind === 'break';
      return isCleanDay
        ? `Good going. ${subject} ${names.length === 1 ? 'counts' : 'count'} as clean ${when}.`
        : `${subject} ${verb} already ${state} ${when}.`;
    }
    if (isCleared) return `Cleared ${subject} ${when}.`;
    return `Marked ${subject} ${describeState(mark.state, mark)} ${when}.`;
  });
}

function describeStreak(mark: MarkSet, { channel }: ReplyContext): string {
  const { habitName, currentStreak, bestRun, state } = mark;
  if (!mark.isDue && state !== 'clear')
    return `${habitName} wasn’t due then, so your streak stays as it is.`;
  if (state === 'slip' && currentStreak === 0) {
    return bestRun > 1
      ? `You’ve managed ${formatCount(bestRun, 'clean day')} before, and you can again.`
      : 'Tomorrow is a fresh start.';
  }
  if (currentStreak === 0) return '';
  const length = formatRunLength(currentStreak, mark);
  const isRunExtended = state === 'done' && mark.previousState !== 'done' && currentStreak > 1;
  const praise = isRunExtended && currentStreak === bestRun ? ', your best run so far' : '';
  return channel === 'call' && isRunExtended
    ? `That makes ${length} in a row${praise}.`
    : `${habitName} is at ${length}${praise}.`;
}

function describeOutcome(outcome: ToolOutcome, context: ReplyContext): string {
  switch (outcome.type) {
    case 'habitAdded': {
      const { habit } = outcome;
      const schedule = describeSchedule(habit, context);
      return habit.kind === 'build'
        ? `Added ${habit.name}, ${schedule}.`
        : `Added ${habit.name} as a habit to break, ${schedule}. Days count as clean unless you tell me you slipped.`;
    }
    case 'reportWritten':
      return `Your summary is saved in ${TARGET_NAMES[outcome.target]}.`;
    case 'failure':
      return outcome.text;
    case 'markSet':
    case 'summary':
      return '';
  }
}

const MAX_OUTCOME_SENTENCE_COUNT = 5;

/** Describes the changes and failures among `outcomes`. */
export function describeChanges(outcomes: readonly ToolOutcome[], context: ReplyContext): string {
  const marks = listMarkOutcomes(outcomes);
  const lastMark = marks.at(-1);
  const isOneHabit = marks.every(({ habitName }) => habitName === lastMark?.habitName);
  const streakText = lastMark !== undefined && isOneHabit ? describeStreak(lastMark, context) : '';
  // In typed chat, a chip above the reply already shows each change.
  const describedMarks = marks.filter(
    ({ state, previousState }) => context.channel === 'call' || state === previousState,
  );
  const otherSentences = new Set(outcomes.map((outcome) => describeOutcome(outcome, context)));
  return joinSentences([
    ...describeMarks(describedMarks, context),
    streakText === '' && describedMarks.length < marks.length ? 'Done.' : streakText,
    ...[...otherSentences].slice(0, MAX_OUTCOME_SENTENCE_COUNT),
  ]);
}
