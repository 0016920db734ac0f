import { getWordList } from '../data/word-lists';
import { listDates, listSchedules, unmaskEntities } from '../entities/entity';
import { isPastReport } from '../intents/clause-shape';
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

/** True for "faster than on Monday" and "for Friday's exam", which do not date the habit. */
function hasIncidentalDate(tokens: readonly Token[]): boolean {
  const words = tokens.filter(({ word }) => word !== 'on');
  return words.some(({ entity }, index) => {
    if (entity?.type !== 'date') return false;
    const previousWord = getWordAt(words, index - 1);
    const next = words[index + 1];
    const isPossessive =
      next?.partOfSpeech === 'NOUN' && !next.mention && listContentTokens([next]).length > 0;
    return previousWord === 'than' || (isPossessive && /^(for|before|after)$/.test(previousWord));
  });
}

/** True for "today I want to log Monday". The members of a list of days form one date. */
function hasRivalDates(tokens: readonly Token[]): boolean {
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
    hasRivalDates(tokens) ||
    containsPhrase(removePhrases(otherTokens, TIMELESS_PHRASES), UNRESOLVED_TIME_WORDS)
  );
}

function namesOtherDay(clause: ParsedClause): boolean {
  const isPast = listDates(clause.tokens).some(({ precision }) => precision === 'exact');
  const isToday = unmaskEntities(clause.tokens).some(({ word }) => /^(today|this)$/.test(word));
  const isOwnReport =
    clause.mentions.length > 0 &&
    (isPastReport(clause.tokens) || clause.tokens.some(({ word }) => word === 'i'));
  return !isOwnReport && ((isPast && !isToday) || hasUnresolvedTime(clause));
}

/** True when `statement` would default to today, although the message names another day. */
export function hasLeftoverDate(statement: Statement, clauses: readonly ParsedClause[]): boolean {
  return (
    findDateSource(statement, clauses) === undefined &&
    !containsPhrase(statement.clause.tokens, PRESENT_MARKERS) &&
    (clauses.some(namesOtherDay) || containsPhrase(statement.clause.tokens, DATE_REFERENCES))
  );
}
