import { readLists } from '../data/data-file';
import type { Token } from './token';
import { analyseWord } from './word-analysis';

const CLASSES_BY_STEM = new Map(
  [...readLists('vocabulary/word-classes.txt')].flatMap(([name, words]) =>
    words.map((word) => [analyseWord(word).stem, name] as const),
  ),
);

/** Returns the token's section in vocabulary/word-classes.txt. */
export function getWordClass({ stem }: Token): string | undefined {
  return CLASSES_BY_STEM.get(stem);
}

export function isPerson(token: Token): boolean {
  return getWordClass(token) === 'person';
}
