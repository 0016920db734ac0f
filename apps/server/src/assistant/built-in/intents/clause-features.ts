import { getWordList } from '../data/word-lists';
import { isTracked } from '../entities/habit-mentions';
import type { Token } from '../text/token';
import { getWordClass } from '../text/word-classes';

const DETERMINERS = getWordList('determiners');
const POLITE_OPENERS = getWordList('politeOpeners');
const OPEN_CLASS_PATTERN = /NOUN|PROPN|VERB|ADJ|ADV|UNKNOWN/;

/** Returns the word, with habits and numbers masked. */
function getSymbol(token: Token): string {
  if (token.mention !== undefined) return 'HABIT';
  return token.partOfSpeech === 'NUM' && token.word !== 'one' ? 'NUMBER' : token.word;
}

/** Returns a more general symbol: the word's class, or its part of speech, with its form. */
export function getCategory(token: Token): string {
  // "Read" is spelt the same in the past tense.
  const form = token.word === 'read' ? 'either' : token.form;
  if (token.mention !== undefined) return `HABIT:${form}`;
  const wordClass = getWordClass(token);
  if (wordClass !== undefined) return `${wordClass}:${form}`;
  if (!OPEN_CLASS_PATTERN.test(token.partOfSpeech)) return getSymbol(token);
  if (form !== 'base') return form;
  return token.partOfSpeech === 'UNKNOWN' || token.partOfSpeech === 'PROPN'
    ? 'NOUN'
    : token.partOfSpeech;
}

/**
 * Drops opening pleasantries and all but the first token of each run of habit words. An untracked
 * activity is masked only in a clause that has no tracked one.
 */
function selectTokens(tokens: readonly Token[]): Token[] {
  const startIndex = tokens.findIndex(({ word, mention }) => mention ?? !POLITE_OPENERS.has(word));
  const hasTrackedMention = tokens.some(({ mention }) => isTracked(mention));
  return tokens
    .slice(Math.max(startIndex, 0))
    .map((token) =>
      hasTrackedMention && !isTracked(token.mention) ? { ...token, mention: undefined } : token,
    )
    .filter((token, index, all) => !(token.mention && all[index - 1]?.mention));
}

function listNgrams(prefix: string, symbols: readonly string[], length: number): string[] {
  const padded = ['^', ...symbols, '$'];
  return padded
    .slice(length - 1)
    .map((_, index) => `${prefix} ${padded.slice(index, index + length).join(' ')}`);
}

/** Returns the classifier's features for one clause. */
export function extractClauseFeatures(clauseTokens: readonly Token[]): string[] {
  const tokens = selectTokens(clauseTokens);
  const contentTokens = tokens.filter(({ word }) => !DETERMINERS.has(word));
  const symbols = tokens.map(getSymbol);
  const categories = contentTokens.map(getCategory);
  const habitIndex = contentTokens.findIndex(({ mention }) => mention !== undefined);
  let habitStatus = habitIndex === -1 ? 'none' : 'untracked';
  if (tokens.some(({ mention }) => isTracked(mention))) habitStatus = 'tracked';
  const getSide = (index: number) =>
    habitIndex === -1 ? 'alone' : index <= habitIndex ? 'before' : 'after';

  return [
    ...new Set([
      `habit ${habitStatus}`,
      `length ${Math.min(contentTokens.length, 5)}`,
      `opening ${habitStatus} ${symbols[0]}`,
      ...tokens.map((token) => `stem ${token.mention ? 'HABIT' : token.stem}`),
      ...contentTokens.map((token, index) => `word ${getSide(index)} ${getSymbol(token)}`),
      ...categories.map((category, index) => `category ${getSide(index)} ${category}`),
      ...listNgrams('words', symbols, 2),
      ...listNgrams('content', contentTokens.map(getSymbol), 3),
      ...listNgrams('categories', categories, 2),
      `start ${categories.slice(0, 3).join(' ')}`,
    ]),
  ];
}
