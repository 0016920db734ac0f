import { getWeekday } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { matchPhrase } from '../text/phrases';
import { isPunctuation, type Token } from '../text/token';
import { listDates } from './entity';

const EXCLUSION_MARKERS = getWordList('exclusionMarkers');

/** Returns `token` without the days of `excludedToken`, or null if it has none of them. */
function subtractDays(token: Token, excludedToken: Token): Token | null {
  const [excluded] = listDates([excludedToken]);
  if (token.entity?.type !== 'date' || excluded === undefined) return null;
  const { date } = token.entity;
  const days = date.days.filter(
    (day) => !excluded.days.includes(day) && !excluded.weekdays?.includes(getWeekday(day)),
  );
  if (days.length === 0 || days.length === date.days.length) return null;
  return { ...token, entity: { ...token.entity, date: { days, precision: date.precision } } };
}

/** Applies an exception that is apart from its range: "Monday to Friday I walked, except Tuesday". */
export function applyDateExclusions(tokens: readonly Token[]): Token[] {
  for (const index of tokens.keys()) {
    const dateIndex = index + matchPhrase(tokens, index, EXCLUSION_MARKERS);
    const [excludedToken, next] = tokens.slice(dateIndex);
    const isClauseEnd =
      next === undefined || isPunctuation(next) || /^(though|when|because)$/.test(next.word);
    if (dateIndex === index || excludedToken === undefined || !isClauseEnd) continue;
    const rangeIndex = tokens
      .slice(0, index)
      .findLastIndex((token) => subtractDays(token, excludedToken));
    const rangeToken = tokens[rangeIndex];
    if (rangeToken === undefined) continue;
    return [...tokens.slice(0, index), ...tokens.slice(dateIndex + 1)].with(
      rangeIndex,
      subtractDays(rangeToken, excludedToken) ?? rangeToken,
    );
  }
  return [...tokens];
}
