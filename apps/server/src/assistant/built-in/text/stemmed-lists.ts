import { getWordList } from '../data/word-lists';
import type { Token } from './token';
import { analyseWord } from './word-analysis';

/** Returns the word lists `names` with each word stemmed, to be matched against `toStems`. */
export function getStemmedList(...names: string[]): ReadonlySet<string> {
  const phrases = [...getWordList(...names)].map((phrase) => phrase.split(' '));
  return new Set(phrases.map((words) => words.map((word) => analyseWord(word).stem).join(' ')));
}

export function toStems(tokens: readonly Token[]): Pick<Token, 'word'>[] {
  return tokens.map(({ stem }) => ({ word: stem }));
}
