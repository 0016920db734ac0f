import type { Token } from './token';

const MAX_PHRASE_LENGTH = 5;

/** Returns the word count of the longest of `phrases` that starts at `index`, or 0. */
export function matchPhrase(
  tokens: readonly Pick<Token, 'word'>[],
  index: number,
  phrases: Pick<ReadonlySet<string>, 'has'>,
): number {
  let phrase = '';
  let matchLength = 0;
  for (let length = 1; length <= MAX_PHRASE_LENGTH; length += 1) {
    const token = tokens[index + length - 1];
    if (token === undefined) break;
    phrase = length === 1 ? token.word : `${phrase} ${token.word}`;
    if (phrases.has(phrase)) matchLength = length;
  }
  return matchLength;
}

export function containsPhrase(tokens: readonly Token[], phrases: ReadonlySet<string>): boolean {
  return tokens.some((_, index) => matchPhrase(tokens, index, phrases) > 0);
}

export function joinWords(tokens: readonly Pick<Token, 'word'>[]): string {
  return tokens.map(({ word }) => word).join(' ');
}
