import { readLists } from './data-file';

const WORD_LISTS = new Map([
  ...readLists('vocabulary/word-lists.txt'),
  ...readLists('vocabulary/evidence.txt'),
]);

/** Returns the entries of the sections `names` of vocabulary/word-lists.txt and evidence.txt. */
export function getWordList(...names: string[]): ReadonlySet<string> {
  return new Set(
    names.flatMap((name) => {
      const entries = WORD_LISTS.get(name);
      if (entries === undefined) throw new Error(`No vocabulary file has a section "${name}"`);
      return entries;
    }),
  );
}
