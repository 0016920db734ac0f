import type { Token } from '../text/token';
import { getCategory } from './clause-features';
import type { Classifier } from './logistic-regression';

export interface NameSpan {
  tokens: Token[];
  /** The probability of the least certain decision at the two ends of the span. */
  confidence: number;
}

const MAX_NAME_TOKEN_COUNT = 8;
const CONTEXT_LENGTH = 4;

/** Returns the features that decide whether the token at `index` is part of a new habit's name. */
export function extractNameFeatures(tokens: readonly Token[], index: number): string[] {
  const getWord = (offset: number) => tokens[index + offset]?.word ?? '|';
  const getClass = (offset: number) => {
    const token = tokens[index + offset];
    return token === undefined ? '|' : getCategory(token);
  };
  const wordsBefore = tokens.slice(Math.max(index - CONTEXT_LENGTH, 0), index);
  const wordsAfter = tokens.slice(index + 1, index + 1 + CONTEXT_LENGTH);
  return [
    'bias',
    ...[-2, -1, 0, 1, 2].map((offset) => `word${offset} ${getWord(offset)}`),
    ...[-1, 0, 1].map((offset) => `class${offset} ${getClass(offset)}`),
    `previousPair ${getWord(-2)} ${getWord(-1)}`,
    `leftPair ${getWord(-1)} ${getWord(0)}`,
    `rightPair ${getWord(0)} ${getWord(1)}`,
    `nextPair ${getWord(1)} ${getWord(2)}`,
    `wordClass ${getWord(-1)} ${getClass(0)}`,
    `classWord ${getClass(0)} ${getWord(1)}`,
    `betweenClasses ${getClass(-1)} ${getWord(0)} ${getClass(1)}`,
    `beforeClass ${getWord(0)} ${getClass(1)}`,
    `afterClass ${getClass(-1)} ${getWord(0)}`,
    ...wordsBefore.map(({ word }) => `before ${word}`),
    ...wordsAfter.map(({ word }) => `after ${word}`),
  ];
}

/** Returns the run of tokens that is most likely the name, or null if no token is likely. */
export function findNameSpan(
  tokens: readonly Token[],
  classify: Classifier<boolean>,
): NameSpan | null {
  const probabilities = tokens.map((token, index) =>
    token.partOfSpeech === 'PUNCT'
      ? 0
      : (classify(extractNameFeatures(tokens, index)).get(true) ?? 0),
  );
  let best = { startIndex: 0, endIndex: 0, score: 0 };
  for (const startIndex of probabilities.keys()) {
    let score = 0;
    probabilities
      .slice(startIndex, startIndex + MAX_NAME_TOKEN_COUNT)
      .forEach((probability, offset) => {
        score += Math.log(probability / (1 - probability));
        if (score > best.score) best = { startIndex, endIndex: startIndex + offset + 1, score };
      });
  }
  if (best.score === 0) return null;
  const { startIndex, endIndex } = best;
  const outside = [probabilities[startIndex - 1] ?? 0, probabilities[endIndex] ?? 0];
  return {
    tokens: tokens.slice(startIndex, endIndex),
    confidence: Math.min(
      probabilities[startIndex] ?? 0,
      probabilities[endIndex - 1] ?? 0,
      1 - Math.max(...outside),
    ),
  };
}
