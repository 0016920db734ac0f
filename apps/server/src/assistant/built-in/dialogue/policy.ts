import {
  getWeekday,
  getWeekdayName,
  MAX_SUGGESTED_REPLY_COUNT,
  normalizeHabitName,
  toIsoDate,
  type HabitOutline,
  type ToolInvocation,
} from '@habit/core';
import {
  describeSchedule,
  describeState,
  EMPTY_BOARD_REPLY,
  formatAlternatives,
  formatWhen,
  TARGET_NAMES,
  type ReplyContext,
} from '../replies/wording';
import { getMarkOutcome } from '../requests/mark-states';
import type { AddRequest, MarkRequest, ReportRequest, UserRequest } from '../requests/user-request';

export interface Question {
  /** What the request lacks. `restOffer` offers a rest day in place of a miss. */
  subject:
    'habit' | 'day' | 'state' | 'confirmation' | 'restOffer' | 'name' | 'schedule' | 'target';
  text: string;
  suggestedReplies: string[];
}

/** What to do about one request: call tools, ask a question, or explain why neither is possible. */
type Decision =
  | { type: 'call'; invocations: ToolInvocation[] }
  | { type: 'ask'; question: Question }
  | { type: 'decline'; text: string };

const YES_OR_NO = ['Yes', 'No'];

function askQuestion(
  subject: Question['subject'],
  text: string,
  suggestedReplies: string[],
): Decision {
  return {
    type: 'ask',
    question: {
      subject,
      text,
      suggestedReplies: suggestedReplies.slice(0, MAX_SUGGESTED_REPLY_COUNT),
    },
  };
}

function askForCandidate(habitNames: string[]): Decision {
  const allOption = habitNames.length > 2 ? ['all of them'] : [];
  return askQuestion(
    'habit',
    `Do you mean ${formatAlternatives([...habitNames, ...allOption])}?`,
    habitNames,
  );
}

function askForHabit({ intent }: MarkRequest, { habits }: ReplyContext): Decision {
  if (habits.length === 0) return { type: 'decline', text: EMPTY_BOARD_REPLY };
  const isLikely = ({ kind }: HabitOutline) =>
    !/miss|unclear/.test(getMarkOutcome(intent, kind, false));
  const text =
    intent === 'performed'
      ? 'I couldn’t match that to your board. Which habit do you mean?'
      : 'Which habit do you mean?';
  return askQuestion(
    'habit',
    text,
    habits.filter(isLikely).map(({ name }) => name),
  );
}

function askForDay({ days }: MarkRequest, habit: HabitOutline): Decision {
  const isWithinWeek = days.length > 0 && days.length <= 7;
  const options = isWithinWeek
    ? days.map((day) => getWeekdayName(getWeekday(day)))
    : ['Today', 'Yesterday'];
  return askQuestion(
    'day',
    `Which day should I mark for ${habit.name}?`,
    days.length === 2 ? [...options, 'Both'] : options,
  );
}

function decideMark(request: MarkRequest, context: ReplyContext): Decision {
  const { habitNames, days } = request;
  if (habitNames.length > 1) return askForCandidate(habitNames);
  const habit = context.habits.find(({ name }) => name === habitNames[0]);
  if (habit === undefined) return askForHabit(request, context);
  const state = getMarkOutcome(request.intent, habit.kind, request.isNegated);
  if (state === 'miss' && !request.areDaysExact) {
    return { type: 'decline', text: 'That happens. I haven’t marked anything.' };
  }
  if (!request.areDaysExact) return askForDay(request, habit);
  const when = formatWhen(days, context);
  if (state === 'miss') {
    return askQuestion(
      'restOffer',
      `No problem, I haven’t marked ${habit.name}. Should it count as a rest day ${when}?`,
      YES_OR_NO,
    );
  }
  if (state === 'unclear') {
    return askQuestion('state', `Did you slip on ${habit.name} ${when}, or stay clean?`, [
      'I slipped',
      'I stayed clean',
    ]);
  }
  if (!request.isCertain) {
    return askQuestion(
      'confirmation',
      `Should I mark ${habit.name} ${describeState(state, habit)} ${when}?`,
      YES_OR_NO,
    );
  }
  const invocations = days.map<ToolInvocation>((day) => ({
    name: 'setMark',
    arguments: { habitName: habit.name, date: toIsoDate(day), state },
  }));
  return { type: 'call', invocations };
}

function decideAddition(
  { name, kind, schedule, isCertain }: AddRequest,
  context: ReplyContext,
): Decision {
  if (name === null) return askQuestion('name', 'What should the new habit be called?', []);
  const existingHabit = context.habits.find(
    (habit) => normalizeHabitName(habit.name) === normalizeHabitName(name),
  );
  if (existingHabit !== undefined) {
    return {
      type: 'decline',
      text: `${existingHabit.name} is already on your board, ${describeSchedule(existingHabit, context)}.`,
    };
  }
  if (schedule === null) {
    return kind === 'break'
      ? askQuestion(
          'schedule',
          `I can track ${name} every day or on chosen weekdays. Which would you like?`,
          ['Every day', 'Weekdays'],
        )
      : askQuestion(
          'schedule',
          `I can track ${name} every day, on chosen weekdays, or a set number of times a week. Which would you like?`,
          ['Every day', 'Weekdays', '3 times a week'],
        );
  }
  const habit = { name, kind, ...schedule };
  if (isCertain) return { type: 'call', invocations: [{ name: 'addHabit', arguments: habit }] };
  const kindText = kind === 'break' ? ' as a habit to break' : '';
  return askQuestion(
    'confirmation',
    `Should I add ${name}${kindText}, ${describeSchedule(habit, context)}?`,
    YES_OR_NO,
  );
}

function decideReport({ target, isCertain }: ReportRequest): Decision {
  if (target === null) {
    const targetNames = Object.values(TARGET_NAMES);
    return askQuestion(
      'target',
      `Should I write it to ${formatAlternatives(targetNames)}?`,
      targetNames,
    );
  }
  if (isCertain)
    return { type: 'call', invocations: [{ name: 'writeReport', arguments: { target } }] };
  return askQuestion(
    'confirmation',
    `Should I write a summary of your habits to ${TARGET_NAMES[target]}?`,
    YES_OR_NO,
  );
}

/** Decides what to do about `request`. Nothing is written while a detail is missing or doubtful. */
export function decideRequest(request: UserRequest, context: ReplyContext): Decision {
  switch (request.type) {
    case 'mark':
      return decideMark(request, context);
    case 'add':
      return decideAddition(request, context);
    case 'summary': {
      const [habitName, ...otherNames] = request.habitNames;
      if (otherNames.length > 0) return askForCandidate(request.habitNames);
      return {
        type: 'call',
        invocations: [
          { name: 'getSummary', arguments: habitName === undefined ? {} : { habitName } },
        ],
      };
    }
    case 'report':
      return decideReport(request);
  }
}
