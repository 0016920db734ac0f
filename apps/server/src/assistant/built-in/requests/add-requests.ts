import type { HabitKind } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { findActivityTerms, isUsuallyBroken } from '../entities/activities';
import { listDates, listSchedules } from '../entities/entity';
import { createWeekdaySchedule, DAILY } from '../entities/schedules';
import type { LanguageModel } from '../intents/language-model';
import type { Schedule } from '../text/annotations';
import { containsPhrase, matchPhrase } from '../text/phrases';
import { getWordAt, isPunctuation, type Token } from '../text/token';
import { createToken, tokenize } from '../text/tokenize';
import { findNameSpan, formatName } from './habit-names';
import { listContentTokens } from './known-words';
import { isBreakName, isNewHabitExplained } from './new-habit-evidence';
import type { ParsedClause, ParsedMessage } from './parsed-message';
import type { AddRequest } from './user-request';

const MIN_ADD_PROBABILITY = 0.7;
/** The limit when the message also has a schedule, or states a wish to start or quit. */
const MIN_SUPPORTED_ADD_PROBABILITY = 0.15;
const MIN_NAME_CONFIDENCE = 0.55;

const BREAK_MARKERS = getWordList('breakMarkers');
const HABIT_MARKERS = getWordList('habitMarkers');
const OTHER_APP_MARKERS = getWordList('otherAppMarkers');
const OTHER_APP_OBJECTS = getWordList('otherAppObjects');
const ADD_VERBS = getWordList('addVerbs');
const BREAK_NAME_WORDS = new Set(['less', 'fewer', 'free']);
const TRACKING_MARKERS = getWordList('trackingMarkers');
const CREATION_VERBS = new Set(['set up', 'create']);
const BUILD_MARKERS = getWordList('buildMarkers');
const BREAK_NAME_PREFIXES = getWordList('breakNamePrefixes');

/** The name tagger expects a request, so a bare name is tagged as if it followed this word. */
const ADD_TOKEN = createToken({ word: 'add', start: 0, end: 0 });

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
  const span = findNameSpan(tokens, text, model.findName);
  const nameTokens = span?.tokens ?? [];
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
      span !== null &&
      span.confidence >= MIN_NAME_CONFIDENCE &&
      isNewHabitExplained({ tokens, nameTokens, statedKind, hasSchedule: schedule !== undefined }),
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
      kind: hasVerb || hasSchedule || request.kind === 'break' ? request.kind : firstRequest.kind,
      schedule: hasSchedule ? request.schedule : (findSchedule(laterTokens) ?? DAILY),
    };
  });
}

/** True for "add yoga", and false for "add a workout" and "add yoga to the brochure". */
function isPlainAddCommand(otherTokens: readonly Token[], nameTokens: readonly Token[]): boolean {
  const addIndex = otherTokens.findIndex(({ word }) => word === 'add');
  if (addIndex === -1) return false;
  const laterTokens = otherTokens.slice(addIndex + 1);
  const endIndex = laterTokens.findIndex(isPunctuation);
  const complement = endIndex === -1 ? laterTokens : laterTokens.slice(0, endIndex);
  const isSingleItem = /^(a|an|another|the|this|that)$/.test(getWordAt(complement, 0));
  const hasOtherNoun = listContentTokens(complement).some(
    ({ word, partOfSpeech }) => /NOUN|PROPN|UNKNOWN/.test(partOfSpeech) && word !== 'list',
  );
  return !isSingleItem && !hasOtherNoun && !containsPhrase(nameTokens, OTHER_APP_OBJECTS);
}

/** False for "add milk to the list" and "start a game of chess", which may be for another app. */
function isAboutHabits(tokens: readonly Token[], { name }: AddRequest): boolean {
  const nameTokens = tokenize(name ?? '');
  const otherTokens = tokens.filter(({ word }) => !nameTokens.some((token) => token.word === word));
  const activities = findActivityTerms(nameTokens).filter(({ synonymOf }) => synonymOf.length > 0);
  const isForOtherApp = containsPhrase(
    activities.length > 0 ? otherTokens : tokens,
    OTHER_APP_MARKERS,
  );
  const hasVerb =
    containsPhrase(otherTokens, ADD_VERBS) || otherTokens.some(({ word }) => word === 'new');
  const hasSchedule = findSchedule(tokens) !== undefined;
  const isBreak = findStatedKind(tokens, nameTokens) === 'break';
  if (containsPhrase(otherTokens, HABIT_MARKERS)) return hasVerb || hasSchedule || isBreak;
  if (isForOtherApp || !hasVerb) return false;
  const isActivity =
    (nameTokens.length === 1 && nameTokens[0]?.form === 'gerund') ||
    activities.some((term) => !isUsuallyBroken(term) && term.tokens.at(-1) === nameTokens.at(-1));
  // The last word of "skip this track" is a noun.
  const isTracking = otherTokens.some(
    ({ stem, word }, index) =>
      stem === 'track' && (word === 'tracking' || index < otherTokens.length - 1),
  );
  return (
    isTracking ||
    (hasSchedule && containsPhrase(otherTokens, TRACKING_MARKERS)) ||
    // "Set up" and "create" are also what people say to a calendar.
    (hasSchedule &&
      (isActivity || activities.length > 0) &&
      containsPhrase(otherTokens, CREATION_VERBS)) ||
    isBreak ||
    (isActivity && isPlainAddCommand(otherTokens, nameTokens))
  );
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
  const newHabits = parseHabitList(clauses, text, model) ?? [request];
  // One doubtful member can mean that the list is a single name: "rock and roll dancing".
  const isCertain =
    isRequested && newHabits.every((habit) => habit.isCertain && isAboutHabits(tokens, habit));
  return newHabits.map((habit) => ({ ...habit, isCertain }));
}
