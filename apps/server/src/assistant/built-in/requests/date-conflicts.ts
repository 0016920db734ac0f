import { getWordList } from '../data/word-lists';
import { listDates, listSchedules, unmaskEntities } from '../entities/entity';
import { isPastReport } from '../intents/clause-shape';
import { isMarkIntent } from '../intents/intent';
import { containsPhrase, joinWords, removePhrases } from '../text/phrases';
import { getWordAt, type Token } from '../text/token';
import { listContentTokens } from './known-words';
import { findDateSource } from './mark-dates';
import type { Statement } from './mark-statements';
import type { ParsedClause } from './parsed-message';

// Date-like material that the reading has left over, and that could change a mark's day.

const UNRESOLVED_TIME_WORDS = getWordList('unresolvedTimeWords');
const TIMELESS_PHRASES = getWordList('timelessPhrases');
const DATE_REFERENCES = getWordList('dateReferences');
const PRESENT_MARKERS = getWordList('presentMarkers');
const AMBIGUOUS_WEEKDAYS = getWordList('ambiguousWeekdays');
/** Matches "on Founders Day", but not "on the day" or "on my rest day". */
const NAMED_DAY_PATTERN = /\bon (?!(a|the|my|rest) )([a-z]+ ){1,2}day\b/;

/** True for "faster than on Monday" and "for Friday's exam", which do not date the habit. */
function hasIncidentalDate(tokens: readonly Token[]): boolean {
  const filteredTokens = tokens.filter(({ word }) => word !== 'on');
  return filteredTokens.some(({ entity }, index) => {
    if (entity?.type !== 'date') return false;
    const previousWord = getWordAt(filteredTokens, index - 1);
    const next = filteredTokens[index + 1];
    const isPossessive =
      next?.partOfSpeech === 'NOUN' && !next.mention && listContentTokens([next]).length > 0;
    return previousWord === 'than' || (isPossessive && /^(for|before|after)$/.test(previousWord));
  });
}

/** True for "the pool that opened on Monday", where the date can belong to the relative clause. */
function hasDateInRelativeClause(tokens: readonly Token[]): boolean {
  const startIndex = tokens.findIndex(
    ({ word }, index) =>
      /^(that|which|who|where)$/.test(word) &&
      tokens[index - 1]?.partOfSpeech === 'NOUN' &&
      tokens.slice(0, index).some(({ mention }) => mention),
  );
  return startIndex !== -1 && listDates(tokens.slice(startIndex)).length > 0;
}

/** True for "today I want to log Monday". The members of a list of days form one date. */
function hasConflictingDates(tokens: readonly Token[]): boolean {
  const exactDates = listDates(tokens).filter(({ precision }) => precision === 'exact');
  // "Monday, well Tuesday" is read as a list, like "Monday as well as Tuesday".
  const isRevised = tokens.some(({ entity }) =>
    joinWords(entity?.sourceTokens ?? []).includes(', well '),
  );
  const areAdjacent = joinWords(tokens).includes('DATE DATE');
  return isRevised || (!areAdjacent && new Set(exactDates.map(({ days }) => days.join())).size > 1);
}

/** True for "on payday" and "for three days", which would otherwise be read as today. */
export function hasUnresolvedTime({ tokens }: ParsedClause): boolean {
  const otherTokens = tokens.filter(({ mention, isLiteral }) => !mention && !isLiteral);
  return (
    listSchedules(tokens).includes(null) ||
    hasIncidentalDate(tokens) ||
    hasDateInRelativeClause(tokens) ||
    hasConflictingDates(tokens) ||
    NAMED_DAY_PATTERN.test(joinWords(tokens)) ||
    containsPhrase(removePhrases(otherTokens, TIMELESS_PHRASES), UNRESOLVED_TIME_WORDS)
  );
}

function namesOtherDay(clause: ParsedClause): boolean {
  const isPast = listDates(clause.tokens).some(({ precision }) => precision === 'exact');
  const isToday = unmaskEntities(clause.tokens).some(({ word }) => /^(today|this)$/.test(word));
  // A clause without a link can be a relative clause, whose date belongs to the main clause.
  const isOwnReport =
    clause.link !== '' &&
    clause.mentions.length > 0 &&
    (isMarkIntent(clause.intent) || clause.intent === 'alreadyMarked') &&
    (isPastReport(clause.tokens) || clause.tokens.some(({ word }) => word === 'i'));
  return !isOwnReport && ((isPast && !isToday) || hasUnresolvedTime(clause));
}

/** True when `statement` would default to today, although the message names another day. */
export function hasUnusedDate(statement: Statement, clauses: readonly ParsedClause[]): boolean {
  return (
    findDateSource(statement, clauses) === undefined &&
    !containsPhrase(statement.clause.tokens, PRESENT_MARKERS) &&
    (clauses.some(namesOtherDay) || containsPhrase(statement.clause.tokens, DATE_REFERENCES))
  );
}

/** True when "sat" or "sun" can be a verb or a noun: it opens the clause, or no habit is beside it. */
function hasAmbiguousWeekday({ tokens, mentions }: ParsedClause): boolean {
  return tokens.some(
    ({ entity }, index) =>
      AMBIGUOUS_WEEKDAYS.has(joinWords(entity?.sourceTokens ?? [])) &&
      !/^(on|for)$/.test(getWordAt(tokens, index - 1)) &&
      (index === 0 || mentions.length === 0),
  );
}

function listExactDays({ tokens }: ParsedClause) {
  return listDates(tokens).flatMap(({ precision, days }) => (precision === 'exact' ? days : []));
}

/** True when the date of `statement` may be misread, or is borrowed while another one is unused. */
export function hasDoubtfulDate(statement: Statement, clauses: readonly ParsedClause[]): boolean {
  const dateSource = findDateSource(statement, clauses);
  if (dateSource === undefined) return false;
  if (hasAmbiguousWeekday(dateSource)) return true;
  if (dateSource === statement.clause || dateSource === statement.intentClause) return false;
  const sourceDays = listDates(dateSource.tokens).flatMap(({ days }) => days);
  const unusedDays = clauses.filter(({ mentions }) => mentions.length === 0).flatMap(listExactDays);
  return hasUnresolvedTime(dateSource) || unusedDays.some((day) => !sourceDays.includes(day));
}
