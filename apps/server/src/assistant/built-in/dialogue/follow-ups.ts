import { toDayNumber, type ChatMessage } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { listMarkOutcomes } from '../replies/change-replies';
import { resolveMarkDays } from '../requests/mark-dates';
import { hasDate } from '../requests/mark-statements';
import { getIntentForState } from '../requests/mark-states';
import type { ParsedMessage, UserContext } from '../requests/parsed-message';
import { findRange, listSummaryRequests } from '../requests/summary-requests';
import type { MarkRequest, SummaryRequest, UserRequest } from '../requests/user-request';
import { containsPhrase } from '../text/phrases';
import {
  findStatedIntent,
  hasDetail,
  hasOnlyDetails,
  isContinuation,
  isCorrection,
  listMentionedHabits,
} from './short-replies';

const PRONOUNS = getWordList('pronouns');
const ALL_HABITS = getWordList('allHabits');
const ELLIPTICAL_OPENERS = new Set(['what about', 'how about']);

/** Returns the marks that restore what the latest change replaced. */
export function listUndoRequests(messages: readonly ChatMessage[]): MarkRequest[] {
  const outcomes = messages
    .flatMap((message) =>
      message.role === 'tool' ? [message.results.map(({ outcome }) => outcome)] : [],
    )
    .findLast((round) => round.some(({ type }) => type !== 'summary'));
  return listMarkOutcomes(outcomes ?? [])
    .filter(({ state, previousState }) => state !== previousState)
    .map(({ habitName, date, previousState }) => ({
      type: 'mark',
      habitNames: [habitName],
      intent: getIntentForState(previousState),
      isNegated: false,
      days: [toDayNumber(date)],
      areDaysExact: true,
      isReversal: true,
      isCertain: true,
    }));
}

/** True for "undo that", which names no habit or day. */
export function isUndo(message: ParsedMessage): boolean {
  return !hasDetail(message) && findStatedIntent(message) === 'clear';
}

/** Resolves "what about last week?" and "and gym?" after a question about the record. */
function followSummary(previous: SummaryRequest, message: ParsedMessage): UserRequest[] | null {
  const [question] = listSummaryRequests(message.clauses);
  const isElliptical =
    containsPhrase(message.tokens, ELLIPTICAL_OPENERS) ||
    (isContinuation(message) && hasOnlyDetails(message));
  const habitLists = listMentionedHabits(message);
  const range = findRange(message.tokens);
  if (isElliptical && (habitLists.length > 0 || range !== null)) {
    const topic =
      range !== null && /streak|bestRun|trend|latest/.test(previous.topic)
        ? 'overview'
        : previous.topic;
    return (habitLists.length > 0 ? habitLists : [previous.habitNames]).map((habitNames) => ({
      ...previous,
      habitNames,
      topic,
      range: range ?? previous.range,
    }));
  }
  return question === undefined ? null : followHabit(previous.habitNames, question, message);
}

/** Resolves "what's my best run?" to the habit under discussion. */
function followHabit(
  habitNames: string[],
  question: SummaryRequest,
  message: ParsedMessage,
): UserRequest[] | null {
  const isAboutOneHabit = /^(streak|bestRun|latest|trend)$/.test(question.topic);
  const isPlural =
    containsPhrase(message.tokens, ALL_HABITS) ||
    message.tokens.some(({ word }) => word === 'streaks' || word === 'habit');
  if (question.habitNames.length > 0 || !isAboutOneHabit || isPlural) return null;
  return [{ ...question, habitNames }];
}

/** Returns `request` as the mark that a following "mark it done" or "and Monday" would vary. */
function toMarkTemplates(request: UserRequest, { today }: UserContext): MarkRequest[] {
  if (request.type === 'mark') return request.isReversal ? [] : [request];
  if (request.type === 'report') return [];
  const habitNames = request.type === 'add' ? [request.name ?? ''] : request.habitNames;
  const range = request.type === 'summary' ? request.range : null;
  const days = [range !== null && range.startDay === range.endDay ? range.startDay : today];
  const template = {
    type: 'mark',
    intent: 'fragment',
    isNegated: false,
    areDaysExact: true,
    isCertain: true,
  } as const;
  return habitNames.length === 1 ? [{ ...template, habitNames, days }] : [];
}

/** Resolves "and yesterday too", "no, Tuesday", "gym as well" and "make it a rest day". */
function followMarks(
  templates: readonly MarkRequest[],
  message: ParsedMessage,
  messages: readonly ChatMessage[],
  context: UserContext,
): UserRequest[] | null {
  const habitLists = listMentionedHabits(message);
  const statedIntent = findStatedIntent(message);
  const isLinked = isContinuation(message) || isCorrection(message);
  const dateClause = message.clauses.findLast(hasDate);
  const isVariation =
    hasOnlyDetails(message) &&
    isLinked &&
    templates[0]?.intent !== 'fragment' &&
    (habitLists.length > 0 || dateClause !== undefined);
  const isRestatement =
    statedIntent !== undefined &&
    !message.tokens.some(({ mention }) => mention) &&
    (isLinked || containsPhrase(message.tokens, PRONOUNS));
  if (!isVariation && !isRestatement) return null;

  const requests = templates.flatMap((template) => {
    const intent =
      statedIntent === 'omitted' && isCorrection(message)
        ? 'clear'
        : (statedIntent ?? template.intent);
    const markDays = dateClause ? resolveMarkDays([dateClause], intent, context.today) : {};
    if (markDays === null) return [];
    return (habitLists.length > 0 ? habitLists : [template.habitNames]).map((habitNames) => ({
      ...template,
      ...markDays,
      habitNames,
      intent,
    }));
  });
  const isMoved = isVariation && isCorrection(message) && requests.length > 0;
  if (!isMoved) return requests;
  const reversals = listUndoRequests(messages).filter(({ habitNames, days }) =>
    templates.some(
      (template) =>
        template.habitNames[0] === habitNames[0] &&
        days.every((day) => template.days.includes(day)),
    ),
  );
  return [...reversals, ...requests];
}

/** Reads `message` as a variation on `recentRequests`, or returns null if it stands alone. */
export function resolveFollowUp(
  recentRequests: readonly UserRequest[],
  message: ParsedMessage,
  messages: readonly ChatMessage[],
  context: UserContext,
): UserRequest[] | null {
  const previous = recentRequests.at(-1);
  if (previous === undefined) return null;
  const [question] = listSummaryRequests(message.clauses);
  const isOneMark = previous.type === 'mark' && recentRequests.length === 1;
  const summaries =
    previous.type === 'summary'
      ? followSummary(previous, message)
      : isOneMark && question && followHabit(previous.habitNames, question, message);
  if (summaries) return summaries;
  const templates = recentRequests.flatMap((request) => toMarkTemplates(request, context));
  return templates.length === 0 ? null : followMarks(templates, message, messages, context);
}
