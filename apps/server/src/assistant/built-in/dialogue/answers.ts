import { getWeekday, normalizeHabitName } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { listDates, listSchedules, listTargets, unmaskEntities } from '../entities/entity';
import type { LanguageModel } from '../intents/language-model';
import { findSchedule, parseBareNewHabit, parseNewHabit } from '../requests/add-requests';
import { resolveMarkDays, type MarkDays } from '../requests/mark-dates';
import { hasDate } from '../requests/mark-statements';
import type { ParsedMessage, UserContext } from '../requests/parsed-message';
import type {
  AddRequest,
  MarkRequest,
  ReportRequest,
  SummaryRequest,
  UserRequest,
} from '../requests/user-request';
import { containsPhrase } from '../text/phrases';
import { tokenize } from '../text/tokenize';
import type { Question } from './policy';
import {
  findStatedIntent,
  hasOnlyDetails,
  isAffirmation,
  isDenial,
  listMentionedHabits,
} from './short-replies';

const EVERY_CANDIDATE = getWordList('everyCandidate');
const POSITIONS = new Map([
  ['first', 0],
  ['former', 0],
  ['second', 1],
  ['third', 2],
  ['latter', -1],
]);

/** Chooses among `habitNames` by a word that only one name has, by position, or with "both". */
function chooseCandidates(habitNames: readonly string[], message: ParsedMessage): string[] {
  const tokens = unmaskEntities(message.tokens);
  const stemLists = habitNames.map((name) => tokenize(name).map(({ stem }) => stem));
  const isDistinctive = (stem: string) =>
    stemLists.filter((stems) => stems.includes(stem)).length === 1;
  const mentionedNames = listMentionedHabits(message)
    .filter((names) => names.length === 1)
    .flat();
  const chosenNames = habitNames.filter(
    (name, index) =>
      mentionedNames.includes(name) ||
      tokens.some(({ stem }) => isDistinctive(stem) && stemLists[index]?.includes(stem)),
  );
  if (tokens[0]?.word === 'not') {
    const otherNames = habitNames.filter((name) => !chosenNames.includes(name));
    return otherNames.length === 1 ? otherNames : [];
  }
  if (chosenNames.length > 0) return chosenNames;
  if (containsPhrase(tokens, EVERY_CANDIDATE)) return [...habitNames];
  const [position] = tokens.flatMap(({ word }) => POSITIONS.get(word) ?? []);
  const name = position === undefined ? undefined : habitNames.at(position);
  return name === undefined ? [] : [name];
}

/** Returns the candidates of each habit that `message` gives as an answer. */
function findAnsweredHabits(
  habitNames: readonly string[],
  message: ParsedMessage,
  { habits }: UserContext,
): string[][] {
  const exactHabit = habits.find(
    ({ name }) => normalizeHabitName(name) === normalizeHabitName(message.text),
  );
  if (exactHabit !== undefined) return [[exactHabit.name]];
  const chosenNames = habitNames.length > 1 ? chooseCandidates(habitNames, message) : [];
  if (chosenNames.length > 0) return chosenNames.map((name) => [name]);
  return listMentionedHabits(message);
}

function findAnsweredDays(
  request: MarkRequest,
  message: ParsedMessage,
  { today }: UserContext,
): MarkDays | null {
  const weekdays = listDates(message.tokens).flatMap((date) => date.weekdays ?? []);
  if (!request.areDaysExact && request.days.length > 0) {
    const daysInPeriod = request.days.filter((day) => weekdays.includes(getWeekday(day)));
    if (daysInPeriod.length > 0 && request.days.length <= 7)
      return { days: daysInPeriod, areDaysExact: true };
    const isEveryDay =
      containsPhrase(message.tokens, EVERY_CANDIDATE) ||
      listSchedules(message.tokens)[0]?.scheduleType === 'daily';
    if (isEveryDay && request.habitNames.length === 1)
      return { days: request.days, areDaysExact: true };
  }
  const dateClause = message.clauses.findLast(hasDate);
  return dateClause === undefined ? null : resolveMarkDays([dateClause], request.intent, today);
}

function answerMark(
  request: MarkRequest,
  subject: Question['subject'],
  message: ParsedMessage,
  context: UserContext,
): UserRequest[] | null {
  const habitLists = findAnsweredHabits(request.habitNames, message, context);
  const isExactName =
    habitLists.length === 1 &&
    normalizeHabitName(habitLists[0]?.[0] ?? '') === normalizeHabitName(message.text);
  const isExclusion = subject === 'habit' && message.tokens[0]?.word === 'not';
  const statedIntent = isExactName || isExclusion ? undefined : findStatedIntent(message);
  const isOtherHabit =
    request.habitNames.length > 0 &&
    habitLists.flat().some((name) => !request.habitNames.includes(name));
  const isOwnRequest = statedIntent !== undefined && (isOtherHabit || habitLists.length > 1);
  const isYes = isAffirmation(message) && (subject === 'confirmation' || subject === 'restOffer');
  if (
    isOwnRequest ||
    !(isExactName || isYes || statedIntent !== undefined || hasOnlyDetails(message))
  )
    return null;

  // "The second" chooses a candidate, although it could also be a date.
  const isChoice = request.habitNames.length > 1 && !message.tokens.some(({ mention }) => mention);
  const markDays =
    isChoice && habitLists.length > 0 ? null : findAnsweredDays(request, message, context);
  const isNewIntent =
    statedIntent !== undefined &&
    !(isYes && (statedIntent === 'record' || statedIntent === 'completed'));
  if (!isYes && !isNewIntent && markDays === null && habitLists.length === 0) return null;
  const openIntent =
    subject === 'restOffer' && (isYes || isDenial(message)) ? 'rest' : request.intent;
  return (habitLists.length > 0 ? habitLists : [request.habitNames]).map((habitNames) => ({
    ...request,
    ...markDays,
    habitNames,
    intent: isNewIntent ? statedIntent : openIntent,
    isCertain: true,
  }));
}

function answerAddition(
  request: AddRequest,
  subject: Question['subject'],
  message: ParsedMessage,
  model: LanguageModel,
): UserRequest[] | null {
  const schedule = findSchedule(message.tokens);
  const isOwnRequest = message.clauses.some(
    ({ intent, mentions, tokens }) =>
      tokens.at(-1)?.word === '?' ||
      intent === 'summary' ||
      intent === 'report' ||
      (mentions.length > 0 && /performed|completed|rest|slip|clear/.test(intent)),
  );
  if (isOwnRequest) return null;
  const isRenaming = message.tokens.some(({ word }) => word === 'call' || word === 'name');
  if (subject === 'name' || isRenaming) {
    const hasVerb = isRenaming || message.clauses.some(({ intent }) => intent === 'add');
    const parsedRequest = (hasVerb ? parseNewHabit : parseBareNewHabit)(
      message.tokens,
      message.text,
      model,
    );
    const kind = request.kind === 'break' ? 'break' : parsedRequest.kind;
    return [
      {
        ...parsedRequest,
        kind,
        schedule: schedule === undefined ? request.schedule : parsedRequest.schedule,
      },
    ];
  }
  if (
    message.clauses.some(
      ({ intent, tokens }) => intent === 'add' && tokens.some(({ mention }) => mention),
    )
  )
    return null;
  if (schedule !== undefined) {
    const isSupported = request.kind === 'build' || schedule?.scheduleType !== 'weeklyCount';
    return [{ ...request, schedule: isSupported ? schedule : null, isCertain: true }];
  }
  return isAffirmation(message) ? [{ ...request, isCertain: true }] : null;
}

function answerSummary(
  request: SummaryRequest,
  message: ParsedMessage,
  context: UserContext,
): UserRequest[] | null {
  const habitLists = findAnsweredHabits(request.habitNames, message, context);
  const isExactName =
    normalizeHabitName(habitLists[0]?.[0] ?? '') === normalizeHabitName(message.text);
  if (habitLists.length === 0 || !(isExactName || hasOnlyDetails(message))) return null;
  return habitLists.map((habitNames) => ({ ...request, habitNames }));
}

function answerReport(request: ReportRequest, message: ParsedMessage): UserRequest[] | null {
  const isYes = request.target !== null && isAffirmation(message);
  const target = listTargets(message.tokens).at(-1) ?? (isYes ? request.target : null);
  const isAnswer =
    isYes || hasOnlyDetails(message) || message.clauses.some(({ intent }) => intent === 'report');
  return target !== null && isAnswer ? [{ type: 'report', target, isCertain: true }] : null;
}

/** Completes `request` with the answer in `message`, or returns null if the subject has changed. */
export function applyAnswer(
  request: UserRequest,
  subject: Question['subject'],
  message: ParsedMessage,
  context: UserContext,
  model: LanguageModel,
): UserRequest[] | null {
  switch (request.type) {
    case 'mark':
      return answerMark(request, subject, message, context);
    case 'add':
      return answerAddition(request, subject, message, model);
    case 'summary':
      return answerSummary(request, message, context);
    case 'report':
      return answerReport(request, message);
  }
}
