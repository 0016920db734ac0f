import { DAYS_PER_WEEK } from '@habit/core';
import { getWordList } from '../data/word-lists';
import type { Schedule } from '../text/annotations';
import { matchPhrase } from '../text/phrases';
import { getWordAt, type Token } from '../text/token';
import { createToken } from '../text/tokenize';
import { maskEntities } from './entity';
import { createGrammar, type GrammarMatch } from './token-grammar';

export const DAILY: Schedule = { scheduleType: 'daily' };

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND_WEEKDAYS = [0, 6];
const TIME_OF_DAY = 'morning|afternoon|evening|night|mornings|afternoons|evenings|nights';
const OCCASIONS = 'x|times|time|days|day|sessions|nights|mornings|evenings|classes';
const PER_WEEK = 'a|per|each|every|/|in? the|a? week|weekly';

const RANGE_CONNECTORS = getWordList('rangeConnectors');
const LIST_CONNECTORS = getWordList('listConnectors');
const EXCLUSION_MARKERS = getWordList('exclusionMarkers');

export function createWeekdaySchedule(weekdays: readonly number[]): Schedule {
  const sortedWeekdays = ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (sortedWeekdays.length === DAYS_PER_WEEK) return DAILY;
  return { scheduleType: 'weekdays', weekdays: sortedWeekdays };
}

function createWeeklySchedule(timesPerWeek: number): { schedule: Schedule | null } {
  if (timesPerWeek > DAYS_PER_WEEK) return { schedule: null };
  return { schedule: { scheduleType: 'weeklyCount', timesPerWeek } };
}

const UNSUPPORTED = { schedule: null };

const matchFrequency = createGrammar<null, { schedule: Schedule | null }>([
  ['7|seven days a|per|/ week', () => ({ schedule: DAILY })],
  [`<count> ${OCCASIONS}? ${PER_WEEK}`, (_, count) => createWeeklySchedule(count)],
  [`x <count> ${PER_WEEK}`, (_, count) => createWeeklySchedule(count)],
  [`<count> ${OCCASIONS} pw`, (_, count) => createWeeklySchedule(count)],
  [
    '<count> days|times? out? of|in 7|seven days? a|each|per|every? week?',
    (_, count) => createWeeklySchedule(count),
  ],
  ['<count> days|times out? of a|each|every|the week', (_, count) => createWeeklySchedule(count)],
  ['any <count> days of? a|per|each|the? week?', (_, count) => createWeeklySchedule(count)],
  [`once ${PER_WEEK}`, () => createWeeklySchedule(1)],
  [`twice ${PER_WEEK}`, () => createWeeklySchedule(2)],
  [`thrice ${PER_WEEK}`, () => createWeeklySchedule(3)],
  [`a? couple of? times|days ${PER_WEEK}`, () => createWeeklySchedule(2)],
  ['weekly', () => createWeeklySchedule(1)],
  ['every|each week', () => createWeeklySchedule(1)],
  [`<count> or|to|- <count> ${OCCASIONS} ${PER_WEEK}`, () => UNSUPPORTED],
  [`a? few|several|some times|days ${PER_WEEK}`, () => UNSUPPORTED],
  ['every other|second|alternate day|week|morning|night', () => UNSUPPORTED],
  ['every other|second <weekday>', () => UNSUPPORTED],
  ['every <count> days|weeks|months', () => UNSUPPORTED],
  ['monthly|fortnightly|biweekly|yearly|annually', () => UNSUPPORTED],
  ['once|twice? a|per|every|each month|fortnight|year', () => UNSUPPORTED],
  [`<count> ${OCCASIONS} a|per|every|each|/ month|fortnight|year`, () => UNSUPPORTED],
]);

/** `isRecurring` is false for a bare "Monday", which is a date unless its list recurs. */
interface WeekdayTerm {
  weekdays: number[];
  isRecurring: boolean;
}

function createRecurringTerm(weekdays: number[]): WeekdayTerm {
  return { weekdays, isRecurring: true };
}

const matchWeekdayTerm = createGrammar<null, WeekdayTerm>([
  ['daily|nightly', () => createRecurringTerm(ALL_WEEKDAYS)],
  [`every|each single? day|${TIME_OF_DAY}`, () => createRecurringTerm(ALL_WEEKDAYS)],
  ['every|each single? day of the week', () => createRecurringTerm(ALL_WEEKDAYS)],
  ['once|twice? a|per day|night', () => createRecurringTerm(ALL_WEEKDAYS)],
  ['<count> times|x a|per day', () => createRecurringTerm(ALL_WEEKDAYS)],
  ['on a daily basis', () => createRecurringTerm(ALL_WEEKDAYS)],
  [
    `every|each? weekday|weekdays|workdays|workday|weeknights|weeknight ${TIME_OF_DAY}?`,
    () => createRecurringTerm(WORKING_WEEKDAYS),
  ],
  [
    'every|each? work|working|school|business days|nights',
    () => createRecurringTerm(WORKING_WEEKDAYS),
  ],
  ['every|each work|working|school|week day|night', () => createRecurringTerm(WORKING_WEEKDAYS)],
  ['during the work|working? week', () => createRecurringTerm(WORKING_WEEKDAYS)],
  ['the? weekends', () => createRecurringTerm(WEEKEND_WEEKDAYS)],
  ['every|each weekend', () => createRecurringTerm(WEEKEND_WEEKDAYS)],
  ['mwf', () => createRecurringTerm([1, 3, 5])],
  ['<weekdays>', (_, weekday) => createRecurringTerm([weekday])],
  [`every|each <weekday> ${TIME_OF_DAY}?`, (_, weekday) => createRecurringTerm([weekday])],
  ['<weekday> mornings|afternoons|evenings|nights', (_, weekday) => createRecurringTerm([weekday])],
  ['<weekday>', (_, weekday) => ({ weekdays: [weekday], isRecurring: false })],
]);

function listWeekdaysAfter(startWeekday: number, endWeekday: number): number[] {
  const length = (endWeekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length }, (_, index) => (startWeekday + index + 1) % DAYS_PER_WEEK);
}

/** Matches "Mondays and Fridays", "every Monday to Thursday" or "daily except Sundays". */
function matchWeekdays(
  tokens: readonly Token[],
  startIndex: number,
): GrammarMatch<Schedule> | null {
  const first = matchWeekdayTerm(tokens, startIndex, null);
  if (first === null) return null;
  const included = [...first.value.weekdays];
  const excluded: number[] = [];
  let group = included;
  let { isRecurring } = first.value;
  let { endIndex } = first;
  for (;;) {
    let index = getWordAt(tokens, endIndex) === ',' ? endIndex + 1 : endIndex;
    const exclusionLength = matchPhrase(tokens, index, EXCLUSION_MARKERS);
    const rangeLength = matchPhrase(tokens, index, RANGE_CONNECTORS);
    if (exclusionLength > 0) group = excluded;
    // The weekdays in "every day Monday to Thursday" are a range of their own.
    if (group.length > 2 && group === included && first.value.weekdays.length > 2) break;
    index += exclusionLength + rangeLength;
    while (LIST_CONNECTORS.has(getWordAt(tokens, index))) index += 1;
    const next = matchWeekdayTerm(tokens, index, null);
    if (next === null || next.value.weekdays.length === DAYS_PER_WEEK) break;
    const [rangeStart, rangeEnd] = [group.at(-1), next.value.weekdays[0]];
    const isRange = rangeLength > 0 && rangeStart !== undefined && rangeEnd !== undefined;
    group.push(...(isRange ? listWeekdaysAfter(rangeStart, rangeEnd) : next.value.weekdays));
    isRecurring ||= next.value.isRecurring;
    endIndex = next.endIndex;
  }
  const weekdays = included.filter((weekday) => !excluded.includes(weekday));
  if (!isRecurring || weekdays.length === 0) return null;
  return { value: createWeekdaySchedule(weekdays), endIndex };
}

/** True for "two Sundays ago", "a day off" and "a day ago", which only resemble schedules. */
function isFalseSchedule(tokens: readonly Token[], endIndex: number): boolean {
  return /^(ago|off|of)$/.test(getWordAt(tokens, endIndex));
}

/** Reads the plural in "remove tuesdays walk" as "Tuesday's", which is a date. */
export function restorePossessives(tokens: readonly Token[]): Token[] {
  return tokens.map((token, index) => {
    if (!token.word.endsWith('days')) return token;
    const next = tokens[index + 1];
    const isBeforeNoun =
      next !== undefined && /NOUN|UNKNOWN|VERB|ADJ|PROPN/.test(next.partOfSpeech);
    if (!isBeforeNoun || !/^(sun|mon|tues|wednes|thurs|fri|satur)days$/.test(token.word))
      return token;
    const isInSchedule =
      /^(on|and|every|,)$|days$/.test(getWordAt(tokens, index - 1)) ||
      /days?$|^(starting|please|add|track|wait|sorry|make|scratch)$/.test(next.word);
    return isInSchedule ? token : createToken({ ...token, word: token.word.slice(0, -1) });
  });
}

/** Replaces each schedule with a `SCHEDULE` token. */
export function maskSchedules(tokens: readonly Token[]): Token[] {
  return maskEntities(tokens, (index) => {
    const frequency = matchFrequency(tokens, index, null);
    const match = frequency
      ? { value: frequency.value.schedule, endIndex: frequency.endIndex }
      : matchWeekdays(tokens, index);
    if (match === null) return null;
    const isEveryDay = /^(every|each)$/.test(getWordAt(tokens, index));
    if (!isEveryDay && isFalseSchedule(tokens, match.endIndex)) return null;
    return { value: { type: 'schedule', schedule: match.value }, endIndex: match.endIndex };
  });
}
