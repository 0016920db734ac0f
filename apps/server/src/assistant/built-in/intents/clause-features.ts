import { getWordList } from '../data/word-lists';
import { isTracked } from '../entities/habit-mentions';
import { matchPhrase } from '../text/phrases';
import type { Token } from '../text/token';
import { getWordClass } from '../text/word-classes';
import { getClauseShape } from './clause-shape';

const DETERMINERS = getWordList('determiners');
const FUNCTION_WORDS = getWordList('functionWords');
const PLEASANTRIES = getWordList('pleasantries');
const REQUEST_OPENERS = getWordList('requestOpeners');
const OPEN_CLASS_PATTERN = /NOUN|PROPN|VERB|ADJ|ADV|UNKNOWN/;

/** A clause of at most this many content words is also a feature as a whole. */
const MAX_WHOLE_CLAUSE_LENGTH = 4;

/** Returns the word, with habits and numbers masked. */
function getSymbol(token: Token): string {
  if (token.mention !== undefined) return 'HABIT';
  if (token.number?.value === 0) return 'no';
  return token.partOfSpeech === 'NUM' && token.word !== 'one' ? 'NUMBER' : token.word;
}

/** Returns a more general symbol: the word's class, or its part of speech, with its form. */
export function getCategory(token: Token): string {
  const { word, partOfSpeech } = token;
  // "Read" is spelt the same in the past tense.
  const form = word === 'read' ? 'either' : token.form;
  if (token.mention !== undefined) return `HABIT:${form}`;
  const wordClass = getWordClass(token);
  if (wordClass !== undefined) return `${wordClass}:${form}`;
  if (FUNCTION_WORDS.has(word) || !OPEN_CLASS_PATTERN.test(partOfSpeech)) return getSymbol(token);
  if (form !== 'base') return form;
  return partOfSpeech === 'UNKNOWN' || partOfSpeech === 'PROPN' ? 'NOUN' : partOfSpeech;
}

/** Reduces "okay, could you please log it?" to "log it", unless nothing would remain. */
function removePoliteness(tokens: readonly Token[]): readonly Token[] {
  let startIndex = 0;
  let isRequest = false;
  while (!tokens[startIndex]?.mention) {
    const requestLength = matchPhrase(tokens, startIndex, REQUEST_OPENERS);
    const length = requestLength || matchPhrase(tokens, startIndex, PLEASANTRIES);
    if (length === 0) break;
    isRequest ||= requestLength > 0;
    startIndex += length;
  }
  const remainingTokens = tokens
    .slice(startIndex)
    .filter(({ word }) => word !== 'please' && !(isRequest && word === '?'));
  return remainingTokens.length > 0 ? remainingTokens : tokens;
}

/**
 * Keeps the first token of each run of habit words. An untracked activity is masked only in a
 * clause that has no tracked one.
 */
function collapseMentions(tokens: readonly Token[], hasTrackedMention: boolean): Token[] {
  return tokens
    .map((token) =>
      hasTrackedMention && token.mention?.candidates.length === 0
        ? { ...token, mention: undefined }
        : token,
    )
    .filter((token, index, all) => {
      const isAfterMention =
        all[index - 1]?.mention ??
        (DETERMINERS.has(all[index - 1]?.word ?? '') && all[index - 2]?.mention);
      return !(token.mention && isAfterMention);
    });
}

function getSide(index: number, habitIndex: number): string {
  if (habitIndex === -1) return 'alone';
  return index <= habitIndex ? 'before' : 'after';
}

function listBigrams(prefix: string, symbols: readonly string[], hasEnd: boolean): string[] {
  return (hasEnd ? [...symbols, '$'] : symbols).map(
    (symbol, index) => `${prefix} ${symbols[index - 1] ?? '^'} ${symbol}`,
  );
}

/** Returns the classifier's features for one clause. */
export function extractClauseFeatures(clauseTokens: readonly Token[]): string[] {
  const hasTrackedMention = clauseTokens.some(({ mention }) => isTracked(mention));
  const tokens = collapseMentions(removePoliteness(clauseTokens), hasTrackedMention);
  const contentTokens = tokens.filter(({ word }) => !DETERMINERS.has(word));
  const contentSymbols = contentTokens.map(getSymbol);
  const categories = contentTokens.map(getCategory);
  const habitIndex = contentSymbols.indexOf('HABIT');
  const habitStatus = hasTrackedMention ? 'tracked' : habitIndex === -1 ? 'none' : 'untracked';
  const sides = contentTokens.map((_, index) => getSide(index, habitIndex));
  const leadingTokens = contentTokens.slice(0, habitIndex === -1 ? undefined : habitIndex);
  // Words far after the habit are mostly circumstances, which only their categories represent.
  const symbols = tokens.map(getSymbol);
  const lexicalLength = habitIndex === -1 ? symbols.length : symbols.indexOf('HABIT') + 4;
  const shape = getClauseShape(tokens);
  const wholeClause =
    contentTokens.length <= MAX_WHOLE_CLAUSE_LENGTH ? categories.join(' ') : 'long';

  return [
    ...new Set([
      `habit ${habitStatus}`,
      `shape ${shape}`,
      `shape ${shape} ${habitIndex === -1}`,
      `opening ${habitStatus} ${contentSymbols[0]}`,
      `start ${categories.slice(0, 3).join(' ')}`,
      `whole ${wholeClause}`,
      ...leadingTokens.map((token) => `stem ${token.stem}`),
      ...contentTokens.map(
        (token, index) => `stem ${sides[index]} ${token.mention ? 'HABIT' : token.stem}`,
      ),
      ...categories.map((category, index) => `category ${sides[index]} ${category}`),
      ...listBigrams('words', symbols.slice(0, lexicalLength), lexicalLength >= symbols.length),
      ...listBigrams(`categories ${habitIndex === -1}`, categories, true),
    ]),
  ];
}
