import { readLists } from './data-file';

const WORD_LISTS = readLists('vocabulary/word-lists.txt');

/** Returns the section `name` of vocabulary/word-lists.txt. */
export function getWordList(name: string): ReadonlySet<string> {
  const entries = WORD_LISTS.get(name);
  if (entries === undefined) throw new Error(`word-lists.txt has no section "${name}"`);
  return new Set(entries);
}
