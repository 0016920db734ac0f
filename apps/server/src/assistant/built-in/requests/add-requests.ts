import { habitNameSchema, type HabitKind } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { findActivityTerms, isUsuallyBroken } from '../entities/activities';
import { listDates, listSchedules, type Schedule } from '../entities/entity';
import { createWeekdaySchedule, DAILY } from '../entities/schedules';
import type { LanguageModel } from '../intents/language-model';
import type { NameSpan } from '../intents/name-tagger';
import { containsPhrase, matchPhrase } from '../text/phrases';
import type { Token } from '../text/token';
import { createToken, tokenize } from '../text/tokenize';
import type { ParsedClause, ParsedMessage } from './parse-message';
import type { AddRequest } from './user-request';

const MIN_ADD_PROBABILITY = 0.7;
/** The limit when the message also has a schedule, or states a wish to start or quit. */
const MIN_SUPPORTED_ADD_PROBABILITY = 0.15;
const MIN_NAME_CONFIDENCE = 0.55;

const BREAK_MARKERS = getWordList('breakMarkers');
const HABIT_MARKERS = getWordList('habitMarkers');
const OTHER_APP_MARKERS = getWordList('otherAppMarkers');
const NON_INITIAL_WORDS = getWordList('nonInitialNameWords');
const NON_FINAL_WORDS = getWordList('nonFinalNameWords');
const ADD_VERBS = getWordList('addVerbs');
const BREAK_NAME_WORDS = new Set(['less', 'fewer', 'free']);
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

/** Removes words that cannot begin or end a name. */
function trimName(tokens: readonly Token[]): Token[] {
  const startIndex = tokens.findIndex(
    (token) => token !== ADD_TOKEN && !NON_INITIAL_WORDS.has(token.word),
  );
  const endIndex = tokens.findLastIndex(
    ({ word }, index) =>
      !NON_FINAL_WORDS.has(word) && !(word === 'down' && tokens[index - 1]?.word !== 'wind'),
  );
  return startIndex === -1 ? [] : tokens.slice(startIndex, endIndex + 1);
}

/** Returns the user's own spelling of `nameTokens`, with a capital letter, if it is a valid name. */
function formatName(nameTokens: readonly Token[], text: string): string | null {
  const source = nameTokens
    .map(({ start, end }, index) => {
      const previous = nameTokens[index - 1];
      if (previous === undefined) return text.slice(start, end);
      // A contraction gives two tokens with the same offsets.
      if (previous.start === start) return '';
      const gap = previous.end <= start ? text.slice(previous.end, start) : ' ';
      return (gap.length <= 1 ? gap : ' ') + text.slice(start, end);
    })
    .join('');
  const name = text === text.toUpperCase() ? source.toLowerCase() : source;
  return habitNameSchema.safeParse(name.charAt(0).toUpperCase() + name.slice(1)).data ?? null;
}

/** Returns the kind that the user states, if any. */
function findStatedKind(
  tokens: readonly Token[],
  nameTokens: readonly Token[],
): HabitKind | undefined {
  const otherTokens = tokens.filter((token) => !nameTokens.includes(token));
  if (containsPhrase(otherTokens, BREAK_MARKERS) && !containsPhrase(otherTokens, BUILD_MARKERS))
    return 'break';
  if (containsPhrase(otherTokens, BUILD_MARKERS)) return 'build';
  const isNegated =
    matchPhrase(nameTokens, 0, BREAK_NAME_PREFIXES) > 0 ||
    containsPhrase(nameTokens, BREAK_NAME_WORDS) ||
    /^(no|not)$/.test(tokens[tokens.indexOf(nameTokens[0] ?? ADD_TOKEN) - 1]?.word ?? '');
  return isNegated ? 'break' : undefined;
}

/** True for "Vaping", and false for "Phone a friend". */
function isBreakName(nameTokens: readonly Token[]): boolean {
  const terms = findActivityTerms(nameTokens);
  return terms.length > 0 && terms.every(isUsuallyBroken);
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
  const span = findQuotedSpan(tokens, text) ?? model.findName(tokens);
  const nameTokens = trimName(span?.tokens ?? []);
  const schedule = findSchedule(tokens);
  const statedKind = findStatedKind(tokens, nameTokens);
  const isKindInferred =
    statedKind === undefined && isBreakName(nameTokens) && (schedule ?? DAILY) === DAILY;
  const kind = statedKind ?? (isKindInferred ? 'break' : 'build');
  const isUnsupported =
    schedule === null || (kind === 'break' && schedule?.scheduleType === 'weeklyCount');
  return {
    type: 'add',
    name: nameTokens.length === 0 ? null : formatName(nameTokens, text),
    kind,
    schedule: isUnsupported ? null : (schedule ?? DAILY),
    isCertain:
      span !== null && span.confidence >= MIN_NAME_CONFIDENCE && !(isKindInferred && schedule),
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
  const laterTokens = clauses.slice(clauses.indexOf(first) + 1).flatMap(({ tokens }) => tokens);
  return [first, ...members].map(({ tokens }) => {
    const hasVerb = tokens === first.tokens || tokens[0]?.word === 'add';
    const request = (hasVerb ? parseNewHabit : parseBareNewHabit)(tokens, text, model);
    const hasSchedule = findSchedule(tokens) !== undefined;
    return {
      ...request,
      kind: hasVerb || hasSchedule ? request.kind : firstRequest.kind,
      schedule: hasSchedule ? request.schedule : (findSchedule(laterTokens) ?? DAILY),
    };
  });
}

/** False for "add milk to the list" and "start a game of chess", which may be meant for another app. */
function isAboutHabits(tokens: readonly Token[], { name }: AddRequest): boolean {
  const nameTokens = tokenize(name ?? '');
  const otherTokens = tokens.filter(({ word }) => !nameTokens.some((token) => token.word === word));
  if (containsPhrase(otherTokens, HABIT_MARKERS)) return true;
  if (containsPhrase(otherTokens, OTHER_APP_MARKERS)) return false;
  if (
    containsPhrase(nameTokens, OTHER_APP_MARKERS) &&
    !findActivityTerms(nameTokens).some(({ synonymOf }) => synonymOf.length > 0)
  )
    return false;
  const isNamedByVerb = containsPhrase(otherTokens, ADD_VERBS) || tokens[0]?.word === 'new';
  if (!isNamedByVerb) return false;
  if (findSchedule(tokens) !== undefined || findStatedKind(tokens, nameTokens) === 'break')
    return true;
  const isActivity =
    nameTokens[0]?.form === 'gerund' ||
    findActivityTerms(nameTokens).some(
      (term) => term.synonymOf.length > 0 && !isUsuallyBroken(term),
    );
  const isTracking =
    otherTokens.slice(0, -1).some(({ stem }) => stem === 'track') ||
    otherTokens.at(-1)?.word === 'tracking';
  return isTracking || (isActivity && otherTokens.some(({ word }) => word === 'add'));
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
  const hasResolution = clauses.some(({ intent }) => intent === 'resolution');
  const isSupported =
    (hasResolution && clauses.length > 1) ||
    listSchedules(tokens).length > 0 ||
    request.kind === 'break';
  const minProbability = isSupported ? MIN_SUPPORTED_ADD_PROBABILITY : MIN_ADD_PROBABILITY;
  const isRequested = clauses.some(
    ({ intent, mentions, probabilities }) =>
      (probabilities.get('add') ?? 0) >= minProbability ||
      (hasResolution && intent === 'record' && mentions.length === 0),
  );
  return (parseHabitList(clauses, text, model) ?? [request]).map((newHabit) => ({
    ...newHabit,
    isCertain: newHabit.isCertain && isRequested && isAboutHabits(tokens, newHabit),
  }));
}
