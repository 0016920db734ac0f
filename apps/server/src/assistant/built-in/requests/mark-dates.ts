import { getWeekday, MAX_TOOL_CALLS_PER_TURN, type DayNumber } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { listDates, listSchedules, unmaskEntities } from '../entities/entity';
import { isMarkIntent, type Intent } from '../intents/intent';
import type { DateValue } from '../text/annotations';
import { containsPhrase, joinWords } from '../text/phrases';
import { hasDate, type Statement } from './mark-statements';
import type { ParsedClause } from './parsed-message';

export interface MarkDays {
  days: DayNumber[];
  areDaysExact: boolean;
}

const PRESENT_MARKERS = getWordList('presentMarkers');
const WHOLE_PERIOD_MARKERS = getWordList('wholePeriodMarkers');

function isFuture(clause: ParsedClause): boolean {
  return listDates(clause.tokens).some(({ precision }) => precision === 'future');
}

/** True when `next` continues the predicate of the clause before it: "walked and swam Monday". */
function isCoordinated(clause: ParsedClause, next: ParsedClause): boolean {
  if (next.link !== 'and' && next.link !== ',' && next.link !== 'then') return false;
  const isSameIntent = next.intent === clause.intent || clause.intent === 'fragment';
  const startsWithDate = next.tokens.slice(0, 2).some(({ entity }) => entity?.type === 'date');
  return (
    isSameIntent &&
    (next.link === 'and' || next.tokens[0]?.word !== 'i') &&
    !(startsWithDate && next.tokens.at(-1)?.entity === undefined)
  );
}

/** True for a later clause that dates an earlier one: "…, that was Monday", "…, log it for Monday". */
function isDatingClause(clause: ParsedClause): boolean {
  if (clause.tokens.some(({ mention }) => mention)) return false;
  return isMarkIntent(clause.intent) && clause.intent !== 'omitted';
}

function findLaterDateSource(clause: ParsedClause, laterClauses: readonly ParsedClause[]) {
  let previous = clause;
  for (const next of laterClauses) {
    const isAside = next.mentions.length === 0;
    if (!isAside && !isCoordinated(previous, next)) return undefined;
    // An untracked list member can carry the date: "squats and lunges yesterday".
    const isListEnd = clause.intent === 'fragment' && next.link === 'and';
    if (hasDate(next)) return !isAside || isListEnd || isDatingClause(next) ? next : undefined;
    if (!isAside) previous = next;
  }
  return undefined;
}

function findEarlierDateSource(clause: ParsedClause, earlierClauses: readonly ParsedClause[]) {
  const source = earlierClauses.findLast(hasDate);
  if (source === undefined || (isFuture(source) && clause.intent === 'performed')) return undefined;
  // "Slept badly last night but I ran" and "rough week but I ran" are about today.
  const isContrast = clause.link === 'but' && source.mentions.length === 0;
  const isAboutLastNight = joinWords(unmaskEntities(source.tokens)).includes('last night');
  const isAboutPeriod = listDates(source.tokens).some(({ precision }) => precision === 'period');
  return isContrast && (isAboutLastNight || (isAboutPeriod && clause.intent === 'performed'))
    ? undefined
    : source;
}

/** Returns the clause whose dates apply to `statement`, or undefined when it is about today. */
export function findDateSource(
  statement: Statement,
  clauses: readonly ParsedClause[],
): ParsedClause | undefined {
  const { clause, intentClause, mentions } = statement;
  if (hasDate(clause)) return clause;
  if (hasDate(intentClause)) return intentClause;
  const habit = mentions[0]?.candidates[0];
  const sameHabitClause = clauses.find(
    (other) =>
      hasDate(other) &&
      isMarkIntent(other.intent) &&
      other.intent !== clause.intent &&
      other.intent !== 'omitted' &&
      other.mentions.some(({ candidates }) => candidates[0] === habit),
  );
  if (sameHabitClause !== undefined) return sameHabitClause;
  if (clause.intent === 'performed' && containsPhrase(clause.tokens, PRESENT_MARKERS))
    return undefined;
  const index = clauses.indexOf(clause);
  const earlierSource = findEarlierDateSource(clause, clauses.slice(0, index));
  const laterSource = findLaterDateSource(clause, clauses.slice(index + 1));
  const isNewSentence = clause.link === '.' || clause.link === 'but';
  return isNewSentence ? (laterSource ?? earlierSource) : (earlierSource ?? laterSource);
}

function mergeDates(dates: readonly DateValue[]): DateValue[] {
  const exactDates = dates.filter(({ precision }) => precision === 'exact');
  const period = dates.find(({ precision, days }) => precision === 'period' && days.length > 0);
  if (exactDates.length === 0) return [...dates];
  // "Last week I swam on Tuesday": the weekday belongs to the period.
  return exactDates.map((date) => {
    const days = period?.days.filter((day) => date.weekdays?.includes(getWeekday(day))) ?? [];
    return days.length > 0 ? { ...date, days } : date;
  });
}

/**
 * Resolves the days that a mark applies to, or returns null for a day that has not come yet.
 *
 * @param clauses - The clause with the dates first, then any other that can qualify them.
 */
export function resolveMarkDays(
  clauses: readonly ParsedClause[],
  intent: Intent,
  today: DayNumber,
): MarkDays | null {
  const tokens = clauses.flatMap((clause) => clause.tokens);
  const dates = mergeDates(listDates(clauses[0]?.tokens ?? []));
  const [schedule] = listSchedules(tokens);
  if (dates.some(({ precision }) => precision === 'future')) return null;
  // "I walked every day" does not say which days.
  if (dates.length === 0) return { days: schedule ? [] : [today], areDaysExact: !schedule };

  const isWholePeriod =
    intent === 'rest' ||
    containsPhrase(unmaskEntities(tokens), WHOLE_PERIOD_MARKERS) ||
    (!!schedule && schedule.scheduleType !== 'weeklyCount');
  const days = [...new Set(dates.flatMap((date) => date.days))]
    .filter((day) => schedule?.weekdays?.includes(getWeekday(day)) ?? true)
    .sort((left, right) => left - right);
  if (days.length > MAX_TOOL_CALLS_PER_TURN) return { days: [], areDaysExact: false };
  const isExact = dates.every(({ precision }) => precision === 'exact');
  const isAlternative = tokens.some(
    ({ word }, index) => word === 'or' && tokens[index + 1]?.entity?.type === 'date',
  );
  const isChoice = isAlternative && intent !== 'omitted' && intent !== 'clear';
  return { days, areDaysExact: days.length > 0 && !isChoice && (isExact || isWholePeriod) };
}
