import type { HabitKind } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { findActivityTerms, isUsuallyBroken } from '../entities/activities';
import { listDates, listSchedules } from '../entities/entity';
import { containsPhrase, joinWords, matchPhrase } from '../text/phrases';
import { getWordAt, isPunctuation, type Token } from '../text/token';
import { listContentTokens } from './known-words';

// A new habit is added unasked only when its name, kind and schedule are each accounted for.

interface NewHabitReading {
  tokens: readonly Token[];
  nameTokens: readonly Token[];
  statedKind: HabitKind | undefined;
  hasSchedule: boolean;
}

const DETERMINERS = getWordList('determiners');
const NAME_NEIGHBOURS = getWordList('nameNeighbours');
const UNRESOLVED_SCHEDULE_WORDS = getWordList('unresolvedScheduleWords');
const SCHEDULE_QUALIFIERS = getWordList('scheduleQualifiers');
const BREAK_MARKERS = getWordList('breakMarkers');
const AMBIGUOUS_BREAK_MARKERS = getWordList('ambiguousBreakMarkers');
const WITHDRAWALS = getWordList('retractions', 'withdrawals');

/** True for "Vaping", and false for "Phone a friend". */
export function isBreakName(nameTokens: readonly Token[]): boolean {
  const terms = findActivityTerms(nameTokens);
  return terms.length > 0 && terms.every(isUsuallyBroken);
}

function isKnownActivity(nameTokens: readonly Token[]): boolean {
  return findActivityTerms(nameTokens).some(({ synonymOf }) => synonymOf.length > 0);
}

function isNameBoundary(token: Token | undefined): boolean {
  if (token === undefined || token.entity !== undefined || isPunctuation(token)) return true;
  return NAME_NEIGHBOURS.has(token.word) || token.partOfSpeech === 'SYM';
}

/** True for "Salsa in" and "At the station", but not for "Weigh in". */
function hasLoosePreposition(nameTokens: readonly Token[]): boolean {
  const phraseTokens = findActivityTerms(nameTokens).flatMap(({ tokens }) => tokens);
  return [nameTokens[0], nameTokens.at(-1)].some(
    (token) => token?.partOfSpeech === 'ADP' && !phraseTokens.includes(token),
  );
}

/** True for "add mustard to groceries", where "add" has another object before the name. */
function hasEarlierObject(tokens: readonly Token[], nameIndex: number): boolean {
  const addIndex = tokens.slice(0, nameIndex).findLastIndex(({ word }) => word === 'add');
  if (addIndex === -1) return false;
  const [object] = listContentTokens(tokens.slice(addIndex + 1, nameIndex));
  return (
    !isNameBoundary(object) &&
    !containsPhrase(tokens.slice(addIndex + 1, addIndex + 3), BREAK_MARKERS)
  );
}

/** True for "add this to my party mix", where the name is the destination of "add". */
function isDestination(tokens: readonly Token[], nameIndex: number): boolean {
  return /\badd\b.* (to|into|onto|in|on) (my|the|our|this|that)$/.test(
    joinWords(tokens.slice(0, nameIndex)),
  );
}

/** True for "weekly shop on Saturdays" and "Sunday reset", whose first word can be in the name. */
function hasSchedulePrefix({ tokens, nameTokens }: NewHabitReading, nameIndex: number): boolean {
  if (tokens[nameIndex - 1]?.entity === undefined) return false;
  const hasOtherSchedule = listSchedules(tokens).length + listDates(tokens).length > 1;
  return hasOtherSchedule || !isKnownActivity(nameTokens);
}

/** False for "Going", and for "French no Spanish", which has a correction in it. */
function isPlausibleName(nameTokens: readonly Token[]): boolean {
  return (
    !nameTokens.every(({ word }) => NAME_NEIGHBOURS.has(word)) &&
    !nameTokens.slice(1).some(({ word }) => /^(no|not|actually|or|instead)$/.test(word)) &&
    !hasLoosePreposition(nameTokens)
  );
}

/** False when the name stops in the middle of a phrase, or takes in a time of day. */
function isNameComplete(reading: NewHabitReading): boolean {
  const { tokens, nameTokens } = reading;
  const startIndex = tokens.findIndex((token) => nameTokens.includes(token));
  const endIndex = startIndex + nameTokens.length;
  const hasTime = nameTokens.some(
    ({ word }, index) => /^(at|for)$/.test(word) && nameTokens[index + 1]?.number,
  );
  return (
    !hasTime &&
    !hasEarlierObject(tokens, startIndex) &&
    !isDestination(tokens, startIndex) &&
    !hasSchedulePrefix(reading, startIndex) &&
    isPlausibleName(nameTokens) &&
    !nameTokens.at(-1)?.number?.isOrdinal &&
    isNameBoundary(tokens.slice(0, startIndex).findLast(({ word }) => !DETERMINERS.has(word))) &&
    isNameBoundary(tokens[endIndex])
  );
}

/** True when the words at `index` are about the name: "quit vaping", "kick it", "want to stop". */
function governsName({ tokens, nameTokens }: NewHabitReading, index: number): boolean {
  const markerLength = matchPhrase(tokens, index, BREAK_MARKERS);
  // "Add kick boxing" and "taking a break" have the marker in the name.
  const canBeInName =
    markerLength === 1 &&
    AMBIGUOUS_BREAK_MARKERS.has(getWordAt(tokens, index)) &&
    /^(a|add|me)$/.test(getWordAt(tokens, index - 1)) &&
    getWordAt(tokens, index + 1) !== 'habit';
  // "…so I stress less" states a purpose.
  const nameIndex = tokens.findIndex((token) => nameTokens.includes(token));
  if (joinWords(tokens.slice(nameIndex, index)).includes(' so i')) return false;
  if (canBeInName && !isBreakName(nameTokens)) return false;
  const followingTokens = tokens.slice(index + markerLength);
  const [object] = listContentTokens(followingTokens);
  return object === undefined || nameTokens.includes(object) || isNameBoundary(object);
}

/** False for "add stretching so I stop getting injured", and for "add snoring" with no kind. */
function isKindSupported(reading: NewHabitReading): boolean {
  const { tokens, nameTokens, statedKind, hasSchedule } = reading;
  if (statedKind === 'build') return true;
  if (statedKind === 'break') {
    const markerIndexes = tokens.flatMap((token, index) =>
      !nameTokens.includes(token) && matchPhrase(tokens, index, BREAK_MARKERS) > 0 ? index : [],
    );
    return markerIndexes.length === 0 || markerIndexes.some((index) => governsName(reading, index));
  }
  if (isBreakName(nameTokens)) return !hasSchedule && nameTokens.at(-1)?.form === 'gerund';
  return hasSchedule || isKnownActivity(nameTokens);
}

/** True for "three times a week, ideally Mondays" and "weekdays and Saturday". */
function hasConflictingSchedules(tokens: readonly Token[]): boolean {
  const schedules = listSchedules(tokens);
  const listedWeekdays = schedules.findLast((schedule) => schedule?.weekdays)?.weekdays;
  const datedWeekdays = listDates(tokens).flatMap((date) => date.weekdays ?? []);
  const timesPerWeek = schedules.findLast((schedule) => schedule?.timesPerWeek)?.timesPerWeek;
  const weekdayLists = schedules.flatMap((schedule) => schedule?.weekdays?.join() ?? []);
  if (new Set(weekdayLists).size > 1) return true;
  if (listedWeekdays?.length && datedWeekdays.some((day) => !listedWeekdays.includes(day)))
    return true;
  const weekdayCount = (listedWeekdays ?? datedWeekdays).length;
  return weekdayCount > 0 && (timesPerWeek ?? 0) > weekdayCount;
}

/** False for "most days" and "sometimes Friday", which no schedule expression covers. */
function isScheduleComplete({ tokens, nameTokens, hasSchedule }: NewHabitReading): boolean {
  const otherTokens = tokens.filter((token) => !nameTokens.includes(token));
  const hasPeriod =
    !hasSchedule && listDates(otherTokens).some(({ precision }) => precision === 'period');
  // In "I played on Monday", the weekday is a date.
  const hasPastWeekday =
    listSchedules(tokens).length === 0 &&
    listDates(tokens).some(({ weekdays }) => weekdays) &&
    otherTokens.some(
      ({ form, word }) => word === 'first' || (form === 'past' && !NAME_NEIGHBOURS.has(word)),
    );
  const qualifiers = hasSchedule ? SCHEDULE_QUALIFIERS : UNRESOLVED_SCHEDULE_WORDS;
  return (
    !hasPeriod &&
    !hasPastWeekday &&
    !containsPhrase(tokens, qualifiers) &&
    !hasConflictingSchedules(tokens)
  );
}

export function isNewHabitExplained(reading: NewHabitReading): boolean {
  return (
    isNameComplete(reading) &&
    isKindSupported(reading) &&
    isScheduleComplete(reading) &&
    !containsPhrase(reading.tokens, WITHDRAWALS) &&
    reading.tokens.at(-1)?.word !== 'not'
  );
}
