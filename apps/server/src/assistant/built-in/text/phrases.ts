import type { Token } from './token';

type Word = Pick<Token, 'word'>;
type Phrases = ReadonlySet<string> | ReadonlyMap<string, unknown>;

const indexesByPhrases = new WeakMap<Phrases, Map<string, string[][]>>();

/** Returns the words of each phrase by its first word, longest phrase first. */
function getIndex(phrases: Phrases): Map<string, string[][]> {
  const knownIndex = indexesByPhrases.get(phrases);
  if (knownIndex !== undefined) return knownIndex;
  const index = new Map<string, string[][]>();
  const wordLists = [...phrases.keys()].map((phrase) => phrase.split(' '));
  for (const words of wordLists.sort((left, right) => right.length - left.length)) {
    const [firstWord = ''] = words;
    index.set(firstWord, [...(index.get(firstWord) ?? []), words]);
  }
  indexesByPhrases.set(phrases, index);
  return index;
}

/** Returns the word count of the longest of `phrases` (a constant) that starts at `index`, or 0. */
export function matchPhrase(tokens: readonly Word[], index: number, phrases: Phrases): number {
  const candidates = getIndex(phrases).get(tokens[index]?.word ?? '');
  const match = candidates?.find((words) =>
    words.every((word, offset) => tokens[index + offset]?.word === word),
  );
  return match?.length ?? 0;
}

export function containsPhrase(tokens: readonly Word[], phrases: Phrases): boolean {
  return tokens.some((_, index) => matchPhrase(tokens, index, phrases) > 0);
}

/** Returns the tokens outside every one of `phrases`. `words` gives the form of each token to match. */
export function removePhrases<T extends Word>(
  tokens: readonly T[],
  phrases: Phrases,
  words: readonly Word[] = tokens,
): T[] {
  let coveredEndIndex = 0;
  return tokens.filter((_, index) => {
    coveredEndIndex = Math.max(coveredEndIndex, index + matchPhrase(words, index, phrases));
    return index >= coveredEndIndex;
  });
}

export function joinWords(tokens: readonly Word[]): string {
  return tokens.map(({ word }) => word).join(' ');
}
