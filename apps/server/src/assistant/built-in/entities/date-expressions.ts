import { getDateParts, getWeekday, listDays, type DayNumber } from '@habit/core';
import { getWordList } from '../data/word-lists';
import type { Calendar, DateValue } from '../text/annotations';
import { containsPhrase, matchPhrase } from '../text/phrases';
import { getWordAt, isPunctuation, type Token } from '../text/token';
import { matchDateTerm, type DateTerm } from './date-grammar';
import { maskEntities } from './entity';
import { getLatestDayOfMonth, getLatestWeekday } from './past-days';
import type { GrammarMatch } from './token-grammar';

/** How a term relates to the terms before it. */
type Relation = 'list' | 'range' | 'exclusion' | 'inclusion';

interface RelatedTerm {
  relation: Relation;
  term: DateTerm;
}

const RANGE_CONNECTORS = getWordList('rangeConnectors');
const LIST_CONNECTORS = getWordList('listConnectors');
const EXCLUSION_MARKERS = getWordList('exclusionMarkers');
const INCLUSION_MARKERS = getWordList('inclusionMarkers');
const MOVE_VERBS = getWordList('moveVerbs');
const CLAUSE_STARTS = new Set(['i', 'was', 'is', 'we']);
const MAX_RANGE_LENGTH = 400;

/** Matches a term, or the bare day of the month in "Jan 2, 3 and 5" and "3rd to 5th Jan". */
function matchMember(
  tokens: readonly Token[],
  index: number,
  calendar: Calendar,
  isCardinalAllowed: boolean,
): GrammarMatch<DateTerm> | null {
  const match = matchDateTerm(tokens, index, calendar);
  const token = tokens[index];
  if (match !== null || token?.number === undefined || token.isLiteral) return match;
  const { value: dayOfMonth, isOrdinal } = token.number;
  const next = tokens[index + 1];
  const isBeforeNoun = next !== undefined && /NOUN|UNKNOWN|ADJ/.test(next.partOfSpeech);
  const isDigitOrdinal = isOrdinal && /^\d/.test(token.word);
  if (isBeforeNoun || dayOfMonth < 1 || dayOfMonth > 31) return null;
  if (!isDigitOrdinal && !isCardinalAllowed) return null;
  const days = [getLatestDayOfMonth(calendar.today, dayOfMonth)];
  return { value: { days, precision: 'exact', dayOfMonth }, endIndex: index + 1 };
}

function matchRelation(tokens: readonly Token[], startIndex: number): GrammarMatch<Relation> {
  const index = getWordAt(tokens, startIndex) === ',' ? startIndex + 1 : startIndex;
  const markedRelations = [
    ['inclusion', INCLUSION_MARKERS],
    ['exclusion', EXCLUSION_MARKERS],
    ['range', RANGE_CONNECTORS],
  ] as const;
  for (const [relation, markers] of markedRelations) {
    const length = matchPhrase(tokens, index, markers);
    if (length > 0) return { value: relation, endIndex: index + length };
  }
  let endIndex = getWordAt(tokens, index) === 'of' ? index + 1 : index;
  while (LIST_CONNECTORS.has(getWordAt(tokens, endIndex))) endIndex += 1;
  return { value: 'list', endIndex };
}

/** True when a date at `endIndex - 1` opens the next clause: "ran Monday and Tuesday I swam". */
function isClauseStart(tokens: readonly Token[], startIndex: number, endIndex: number): boolean {
  const previous = tokens[startIndex - 1];
  const isFronted =
    previous === undefined ||
    isPunctuation(previous) ||
    (startIndex === 1 && previous.word === 'on');
  const next = tokens[endIndex];
  const isPredicate = next?.form === 'past' && next.word !== 'done';
  return !isFronted && (isPredicate || CLAUSE_STARTS.has(next?.word ?? ''));
}

/** True for the 3 in "3 to 5 January". */
function isDayBeforeDate(tokens: readonly Token[], index: number, calendar: Calendar): boolean {
  return (
    tokens[index + 2]?.number !== undefined &&
    /^(to|-|and|through)$/.test(getWordAt(tokens, index + 1)) &&
    matchDateTerm(tokens, index + 2, calendar)?.value.precision === 'exact'
  );
}

function matchTerms(
  tokens: readonly Token[],
  startIndex: number,
  calendar: Calendar,
): GrammarMatch<RelatedTerm[]> | null {
  const first = matchMember(
    tokens,
    startIndex,
    calendar,
    isDayBeforeDate(tokens, startIndex, calendar),
  );
  if (first === null) return null;
  const terms: RelatedTerm[] = [{ relation: 'list', term: first.value }];
  let endIndex = first.endIndex;
  for (;;) {
    const connector = matchRelation(tokens, endIndex);
    const isAfterNumber = tokens[endIndex - 1]?.number !== undefined;
    const isCardinalAllowed = isAfterNumber && connector.endIndex > endIndex;
    const next = matchMember(tokens, connector.endIndex, calendar, isCardinalAllowed);
    if (next === null) break;
    const isNewClause =
      connector.endIndex > endIndex && isClauseStart(tokens, startIndex, next.endIndex);
    // "Move it from Monday to Tuesday" names two days, not a range.
    const isSeparate =
      connector.value === 'range' ? containsPhrase(tokens, MOVE_VERBS) : isNewClause;
    if (isSeparate) break;
    const isBetween = getWordAt(tokens, startIndex - 1) === 'between' && terms.length === 1;
    terms.push({ relation: isBetween ? 'range' : connector.value, term: next.value });
    endIndex = next.endIndex;
  }
  return { value: terms, endIndex };
}

/** Moves weekdays into the week that the expression names, and drops that week's own term. */
function applyWeekQualifier(terms: readonly RelatedTerm[]): readonly RelatedTerm[] {
  const week = terms.find(({ term }) => term.precision === 'period' && term.days.length > 0);
  const hasWeekdays = terms.some(({ relation, term }) => term.weekdays && relation !== 'exclusion');
  if (week === undefined) return terms;
  const movedTerms = terms.map(({ relation, term }) => {
    const day = week.term.days.find((candidate) => getWeekday(candidate) === term.weekdays?.[0]);
    if (day === undefined) return { relation, term };
    return { relation, term: { days: [day], precision: term.precision } };
  });
  return hasWeekdays ? movedTerms.filter((_, index) => terms[index] !== week) : movedTerms;
}

/** Resolves `term` again, to its latest occurrence on or before `latestDay`. */
function resolveBefore(term: DateTerm, latestDay: DayNumber): DayNumber | undefined {
  if (term.weekdays?.[0] !== undefined) return getLatestWeekday(latestDay, term.weekdays[0]);
  if (term.dayOfMonth !== undefined) return getLatestDayOfMonth(latestDay, term.dayOfMonth);
  return term.days[0];
}

/** Gives "the 3rd" the month of a full date beside it, and resolves "the day before". */
function resolveDependentTerms(terms: readonly RelatedTerm[]): RelatedTerm[] {
  const fullDate = terms.find(({ term }) => term.dayOfMonth === undefined && !term.weekdays)?.term;
  const anchorDay = fullDate?.days[0];
  let previousDay: DayNumber | undefined;
  return terms.map(({ relation, term }, index) => {
    let { days } = term;
    const isRangeStart = terms[index + 1]?.relation === 'range';
    if (term.dayOffset !== undefined && previousDay !== undefined) {
      const otherEnd = previousDay + term.dayOffset;
      const nearEnd = previousDay + Math.sign(term.dayOffset);
      days = listDays({
        startDay: Math.min(nearEnd, otherEnd),
        endDay: Math.max(nearEnd, otherEnd),
      });
    } else if (term.dayOfMonth !== undefined && anchorDay !== undefined && !isRangeStart) {
      const offset = term.dayOfMonth - getDateParts(anchorDay).dayOfMonth;
      if (Math.abs(offset) < 15) days = [anchorDay + offset];
    }
    previousDay = days[0];
    return { relation, term: days === term.days ? term : { days, precision: 'exact' } };
  });
}

function listRangeWeekdays(startWeekday: number, endWeekday: number): number[] {
  const endDay = getLatestWeekday(0, endWeekday);
  return listDays({ startDay: getLatestWeekday(endDay, startWeekday), endDay }).map(getWeekday);
}

function createRange(start: DateTerm, end: DateTerm): DateTerm {
  const endDay = end.days.at(-1);
  const startDay = endDay === undefined ? undefined : resolveBefore(start, endDay);
  if (startDay === undefined || endDay === undefined) return { ...end, days: [] };
  if (startDay > endDay || endDay - startDay > MAX_RANGE_LENGTH) {
    return { days: [], precision: 'period' };
  }
  const [startWeekday, endWeekday] = [start.weekdays?.[0], end.weekdays?.[0]];
  const isWeekdayRange = startWeekday !== undefined && endWeekday !== undefined;
  return {
    days: listDays({ startDay, endDay }),
    precision: 'exact',
    weekdays: isWeekdayRange ? listRangeWeekdays(startWeekday, endWeekday) : undefined,
  };
}

function combineTerms(terms: readonly RelatedTerm[], { today }: Calendar): DateValue {
  const included: DateTerm[] = [];
  const excluded: DateTerm[] = [];
  let group = included;
  for (const { relation, term } of resolveDependentTerms(applyWeekQualifier(terms))) {
    if (relation === 'exclusion') group = excluded;
    const rangeStart = relation === 'range' ? group.pop() : undefined;
    group.push(rangeStart === undefined ? term : createRange(rangeStart, term));
  }
  const allDays = [...new Set(included.flatMap(({ days }) => days))].sort((a, b) => a - b);
  const isExcluded = (day: DayNumber) =>
    excluded.some((term) => term.days.includes(day) || term.weekdays?.includes(getWeekday(day)));
  // "The last three days, not counting today" still has three days.
  const isShifted =
    terms.length === 2 &&
    allDays.length > 1 &&
    allDays.at(-1) === today &&
    included[0]?.precision === 'exact' &&
    excluded[0]?.days[0] === today &&
    !excluded[0].weekdays;
  const days = isShifted
    ? allDays.map((day) => day - 1)
    : allDays.filter((day) => !isExcluded(day));
  const precisions = included.map(({ precision }) => precision);
  if (precisions.includes('future') || days.some((day) => day > today)) {
    return { days: [], precision: 'future' };
  }
  const isOnlyWeekdays = included.every(({ weekdays }) => weekdays !== undefined);
  return {
    days,
    precision: precisions.includes('period') ? 'period' : 'exact',
    weekdays: isOnlyWeekdays
      ? included
          .flatMap(({ weekdays }) => weekdays ?? [])
          .filter((weekday) => !excluded.some((term) => term.weekdays?.includes(weekday)))
      : undefined,
  };
}

/** "Since Monday" is the period from that day through today. */
function extendToToday(date: DateValue, { today }: Calendar): DateValue {
  const [startDay] = date.days;
  if (startDay === undefined || today - startDay > MAX_RANGE_LENGTH) {
    return { days: [], precision: 'period' };
  }
  return { days: listDays({ startDay, endDay: today }), precision: 'period' };
}

/** Replaces each date, list of dates or range with a `DATE` or `FUTURE` token. */
export function maskDates(tokens: readonly Token[], calendar: Calendar): Token[] {
  return maskEntities(tokens, (index) => {
    const match = matchTerms(tokens, index, calendar);
    if (match === null) return null;
    const date = combineTerms(match.value, calendar);
    const isSince = getWordAt(tokens, index - 1) === 'since';
    const value = { type: 'date', date: isSince ? extendToToday(date, calendar) : date } as const;
    return { value, endIndex: match.endIndex };
  });
}
