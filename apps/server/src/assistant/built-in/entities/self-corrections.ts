import { createValidDayNumber, DAYS_PER_WEEK, getDateParts } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { containsPhrase, matchPhrase } from '../text/phrases';
import { isPunctuation, type Token } from '../text/token';
import { createToken } from '../text/tokenize';

const STRONG_MARKERS = getWordList('strongCorrectionMarkers');
const WEAK_MARKERS = getWordList('weakCorrectionMarkers');
const REPLACEMENT_ONLY_MARKERS = getWordList('replacementOnlyMarkers');
const FILLERS = getWordList('correctionFillers');
const ADDITION_MARKERS = getWordList('additionMarkers');

interface Marker {
  isStrong: boolean;
  /** Exclusive. */
  endIndex: number;
}

/** Matches a run of markers and punctuation, such as ", no wait, sorry,". */
function matchMarker(tokens: readonly Token[], startIndex: number): Marker | null {
  let markerCount = 0;
  let isStrong = false;
  let index = startIndex;
  for (let token = tokens[index]; token && !token.mention; token = tokens[index]) {
    const strongLength = matchPhrase(tokens, index, STRONG_MARKERS);
    const length = strongLength || matchPhrase(tokens, index, WEAK_MARKERS);
    if (length === 0 && !isPunctuation(token)) break;
    if (length > 0) markerCount += 1;
    isStrong ||= strongLength > 0;
    index += length || 1;
  }
  return markerCount === 0 ? null : { isStrong, endIndex: index };
}

function getReplaceableType({ entity, mention }: Token): string | undefined {
  return mention === undefined ? entity?.type : 'habit';
}

function isCount(token: Token | undefined): boolean {
  return token?.number !== undefined || /^(once|twice)$/.test(token?.word ?? '');
}

/** Returns the index after the entity or mention at `index` and any punctuation. */
function skipReferent(tokens: readonly Token[], index: number): number {
  const mention = tokens.slice(index, index + 2).find((token) => token.mention)?.mention;
  const endIndex = mention
    ? tokens.findLastIndex((token) => token.mention === mention) + 1
    : index + 1;
  return tokens[endIndex]?.word === ',' ? endIndex + 1 : endIndex;
}

/** Returns the tokens of the entity or mention that follows `marker`, and the index after them. */
function findReplacement(
  tokens: readonly Token[],
  marker: Marker,
  earlierTokens: readonly Token[],
) {
  // The speaker can repeat the mistake first: "no wait, not Monday, Sunday".
  const isRepeated = tokens[marker.endIndex]?.word === 'not';
  let startIndex = isRepeated ? skipReferent(tokens, marker.endIndex + 1) : marker.endIndex;
  while (FILLERS.has(tokens[startIndex]?.word ?? '') && !tokens[startIndex]?.mention)
    startIndex += 1;
  const first = findCorrectedDate(tokens[startIndex], earlierTokens) ?? tokens[startIndex];
  const type = first && getReplaceableType(first);
  if (first === undefined || type === undefined) return null;
  // "No" corrects a habit in "swim, no, gym", but negates it in "swim, no gym".
  const isSetOff =
    tokens[marker.endIndex - 1]?.word === ',' && tokens[marker.endIndex - 2]?.word === 'no';
  if (type === 'habit' && !marker.isStrong && !isRepeated && !isSetOff) return null;
  const endIndex = first.mention
    ? tokens.findLastIndex(({ mention }) => mention === first.mention) + 1
    : startIndex + 1;
  if (containsPhrase(tokens.slice(endIndex, endIndex + 3), ADDITION_MARKERS)) return null;
  return { type, tokens: [first, ...tokens.slice(startIndex + 1, endIndex)], endIndex };
}

/** Replaces the last entity or mention of `type` in `tokens`, or returns null if there is none. */
function replaceLast(tokens: readonly Token[], type: string, replacement: Token[]): Token[] | null {
  const endIndex = tokens.findLastIndex((token) => getReplaceableType(token) === type);
  const last = tokens[endIndex];
  if (last === undefined) return null;
  const startIndex = last.mention
    ? tokens.findIndex(({ mention }) => mention === last.mention)
    : endIndex;
  return [...tokens.slice(0, startIndex), ...replacement, ...tokens.slice(endIndex + 1)];
}

/** Returns the date in "on the 5th, no wait, sixth", whose ordinal alone is not a date. */
function findCorrectedDate(
  ordinal: Token | undefined,
  earlierTokens: readonly Token[],
): Token | null {
  const token = earlierTokens.findLast(({ entity }) => entity?.type === 'date');
  if (token?.entity?.type !== 'date' || !ordinal?.number?.isOrdinal) return null;
  const [day, otherDay] = token.entity.date.days;
  if (day === undefined || otherDay !== undefined) return null;
  const { year, month } = getDateParts(day);
  const correctedDay = createValidDayNumber(year, month, ordinal.number.value);
  const days = correctedDay === null ? [] : [correctedDay];
  return { ...token, entity: { ...token.entity, date: { days, precision: 'exact' } } };
}

/** Returns the weekly count in "twice a week, no, three", or null if `tokens[index]` is not one. */
function findCorrectedCount(
  tokens: readonly Token[],
  index: number,
  earlierTokens: readonly Token[],
): Token | null {
  const timesPerWeek = tokens[index]?.number?.value ?? 0;
  const next = tokens[index + 1];
  const isAlone =
    next === undefined || isPunctuation(next) || /^(times|days|actually|instead)$/.test(next.word);
  const token = earlierTokens.findLast(({ entity }) => entity?.type === 'schedule');
  if (token?.entity?.type !== 'schedule' || token.entity.schedule?.scheduleType !== 'weeklyCount')
    return null;
  const isPronoun =
    tokens[index]?.word === 'one' || /^(at|by)$/.test(tokens[index - 1]?.word ?? '');
  if (!isAlone || isPronoun || timesPerWeek < 1 || timesPerWeek > DAYS_PER_WEEK) return null;
  if (earlierTokens.slice(earlierTokens.indexOf(token)).some(({ mention }) => mention)) return null;
  return {
    ...token,
    entity: { ...token.entity, schedule: { scheduleType: 'weeklyCount', timesPerWeek } },
  };
}

/**
 * Applies "Monday, no wait, Sunday" and "swim, I mean gym". Any other strong marker in the middle
 * of a message becomes a `CORRECTION` token, which starts a clause that overrides the previous one.
 */
export function applySelfCorrections(tokens: readonly Token[]): Token[] {
  let results: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    // "I ticked Monday, but I meant Sunday" corrects the board, not the sentence.
    const isAboutBoard = results.some(({ word }) => /^(ticked|marked|logged|tapped)$/.test(word));
    const marker = results.length > 0 && !isAboutBoard ? matchMarker(tokens, index) : null;
    const replacement = marker && findReplacement(tokens, marker, results);
    const corrected = replacement && replaceLast(results, replacement.type, replacement.tokens);
    const hasReferent = results.some(({ entity, mention }) => entity ?? mention);
    if (replacement?.type === 'schedule' && !corrected && isCount(results.at(-1))) {
      // "Two, no, three times a week" has no complete schedule to replace.
      results = [...results.slice(0, -1), ...replacement.tokens];
      nextIndex = replacement.endIndex;
    } else if (replacement && corrected) {
      results = corrected;
      nextIndex = replacement.endIndex;
    } else if (
      marker?.isStrong &&
      hasReferent &&
      !containsPhrase(tokens.slice(index, marker.endIndex), REPLACEMENT_ONLY_MARKERS)
    ) {
      results.push({ ...createToken({ ...token, word: ',' }), word: 'CORRECTION' });
      nextIndex = marker.endIndex;
    } else {
      const correctedCount = findCorrectedCount(tokens, index, results);
      results = (correctedCount && replaceLast(results, 'schedule', [correctedCount])) ?? [
        ...results,
        token,
      ];
    }
  }
  return results;
}
