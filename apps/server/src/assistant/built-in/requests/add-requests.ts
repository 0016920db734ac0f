import { habitNameSchema, type HabitKind } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { listDates, listSchedules, type Schedule } from '../entities/entity';
import { createWeekdaySchedule, DAILY } from '../entities/schedules';
import type { LanguageModel } from '../intents/language-model';
import { findNameSpan, type NameSpan } from '../intents/name-tagger';
import { containsPhrase, matchPhrase } from '../text/phrases';
import type { Token } from '../text/token';
import { createToken } from '../text/tokenize';
import type { ParsedClause, ParsedMessage } from './parse-message';
import type { AddRequest } from './user-request';

const MIN_ADD_PROBABILITY = 0.7;
const MIN_NAME_CONFIDENCE = 0.6;

const BREAK_MARKERS = getWordList('breakMarkers');
const BUILD_MARKERS = getWordList('buildMarkers');
const BREAK_NAME_PREFIXES = getWordList('breakNamePrefixes');
const QUOTED_TEXT_PATTERN = /["“]([^"”]+)["”]|(?<![\p{L}])['‘]([^'’]+)['’](?![\p{L}])/u;

/** The name tagger expects a request, so a bare name is tagged as if it followed this word. */
const ADD_TOKEN = createToken({ word: 'add', start: 0, end: 0 });

function findQuotedSpan(tokens: readonly Token[], text: string): NameSpan | null {
  const match = QUOTED_TEXT_PATTERN.exec(text);
  if (match === null) return null;
  const quotedTokens = tokens.filter(
    ({ start, end }) => start > match.index && end < match.index + match[0].length,
  );
  return quotedTokens.length === 0 ? null : { tokens: quotedTokens, confidence: 1 };
}

/** Returns the user's own spelling of `nameTokens`, with a capital letter, if it is a valid name. */
function formatName(nameTokens: readonly Token[], text: string): string | null {
  const source = text
    .slice(nameTokens[0]?.start, nameTokens.at(-1)?.end)
    .replace(/\b(um|uh|erm?)\b/gi, '')
    .replace(/\s+/g, ' ');
  const name = text === text.toUpperCase() ? source.toLowerCase() : source;
  return habitNameSchema.safeParse(name.charAt(0).toUpperCase() + name.slice(1)).data ?? null;
}

function findKind(tokens: readonly Token[], nameTokens: readonly Token[]): HabitKind {
  const otherTokens = tokens.filter((token) => !nameTokens.includes(token));
  if (matchPhrase(nameTokens, 0, BREAK_NAME_PREFIXES) > 0) return 'break';
  const isBreak =
    containsPhrase(otherTokens, BREAK_MARKERS) && !containsPhrase(otherTokens, BUILD_MARKERS);
  return isBreak ? 'break' : 'build';
}

/** Returns the last and most specific schedule, null if it is unsupported, or undefined if none. */
export function findSchedule(tokens: readonly Token[]): Schedule | null | undefined {
  const schedules = listSchedules(tokens);
  const weekdays = listDates(tokens).flatMap((date) => date.weekdays ?? []);
  const weekdaySchedule = schedules.findLast((schedule) => schedule?.scheduleType === 'weekdays');
  if (weekdaySchedule) return weekdaySchedule;
  const isStartDate = tokens.some(({ word }) => word === 'starting');
  if (weekdays.length > 0 && !isStartDate) return createWeekdaySchedule(weekdays);
  return (
    schedules.findLast((schedule) => schedule?.scheduleType === 'weeklyCount') ?? schedules.at(-1)
  );
}

/** Reads the name, kind and schedule of one new habit from `tokens`. */
export function parseNewHabit(
  tokens: readonly Token[],
  text: string,
  model: LanguageModel,
): AddRequest {
  const span = findQuotedSpan(tokens, text) ?? findNameSpan(tokens, model.classifyNameToken);
  const nameTokens = span?.tokens.filter((token) => token !== ADD_TOKEN) ?? [];
  const kind = findKind(tokens, nameTokens);
  const schedule = findSchedule(tokens);
  const isUnsupported =
    schedule === null || (kind === 'break' && schedule?.scheduleType === 'weeklyCount');
  return {
    type: 'add',
    name: nameTokens.length === 0 ? null : formatName(nameTokens, text),
    kind,
    schedule: isUnsupported ? null : (schedule ?? DAILY),
    isCertain: span !== null && span.confidence >= MIN_NAME_CONFIDENCE,
  };
}

/** Reads a new habit from words that follow no verb, such as the answer "yoga, twice a week". */
export function parseBareNewHabit(tokens: readonly Token[], text: string, model: LanguageModel) {
  return parseNewHabit([ADD_TOKEN, ...tokens], text, model);
}

function isAddClause({ intent }: ParsedClause): boolean {
  return intent === 'add' || intent === 'resolution';
}

/** Reads "add yoga daily and running on Mondays", or returns null if there is only one habit. */
function parseHabitList(clauses: readonly ParsedClause[], text: string, model: LanguageModel) {
  const [first, ...others] = clauses.filter(isAddClause);
  const members = others.filter(({ tokens }) => tokens.some(({ mention }) => mention));
  if (first === undefined || members.at(-1)?.link !== 'and') return null;
  const firstRequest = parseNewHabit(first.tokens, text, model);
  if (firstRequest.name === null) return null;
  const lastTokens = members.at(-1)?.tokens ?? [];
  return [first, ...members].map(({ tokens }) => {
    const hasVerb = tokens === first.tokens || tokens[0]?.word === 'add';
    const request = (hasVerb ? parseNewHabit : parseBareNewHabit)(tokens, text, model);
    const hasSchedule = findSchedule(tokens) !== undefined;
    return {
      ...request,
      kind: hasVerb || hasSchedule ? request.kind : firstRequest.kind,
      schedule: hasSchedule ? request.schedule : (findSchedule(lastTokens) ?? DAILY),
    };
  });
}

/** Returns the habits that `message` asks to add. */
export function listAddRequests(message: ParsedMessage, model: LanguageModel): AddRequest[] {
  const { text, clauses } = message;
  if (!clauses.some(isAddClause)) return [];
  const markTokens = clauses
    .filter((clause) => clause.mentions.length > 0 && !isAddClause(clause))
    .filter(({ intent }) => intent !== 'other' && intent !== 'fragment')
    .flatMap(({ tokens }) => tokens);
  const tokens = message.tokens.filter((token) => !markTokens.includes(token));
  const request = parseNewHabit(tokens, text, model);
  // A self-correction has replaced the schedule in the clauses, but not in the message's tokens.
  const correctedTokens = clauses
    .flatMap((clause) => clause.tokens)
    .filter((token) => !markTokens.includes(token));
  const schedule = request.schedule && (findSchedule(correctedTokens) ?? DAILY);
  const isRequested = clauses.some(
    ({ probabilities }) => (probabilities.get('add') ?? 0) >= MIN_ADD_PROBABILITY,
  );
  return (parseHabitList(clauses, text, model) ?? [{ ...request, schedule }]).map((newHabit) => ({
    ...newHabit,
    isCertain: newHabit.isCertain && isRequested,
  }));
}
