import { getWordList } from '../data/word-lists';
import { joinWords } from '../text/phrases';
import { isPunctuation, type Token } from '../text/token';
import { getCategory } from './clause-features';
import { trainClassifier, type Example } from './logistic-regression';

export interface NameSpan {
  tokens: Token[];
  /** The probability of the span's likeliest token, or 1 if no other word could be a name. */
  confidence: number;
}

export type NameTagger = (tokens: readonly Token[]) => NameSpan | null;

export interface TaggedSentence {
  tokens: Token[];
  /** Whether each token is part of the name. */
  labels: boolean[];
}

interface IndexRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const CONTENT_PATTERN = /NOUN|PROPN|VERB|ADJ|UNKNOWN/;
const NAME_LINK_PATTERN = /^((on|in|at|before|after|with|of)( the| my| a)?|my|the)$/;
const TIME_OF_DAY_PATTERN = /^(morning|afternoon|evening)s?$/;
const NAME_BARRIERS = getWordList('nameBarriers');
const FRAME_NOUNS = getWordList('frameNouns');
const FRAME_WORD_RATIO = 2;
const MAX_NAME_TOKEN_COUNT = 8;
const CONTEXT_LENGTH = 3;

/** Returns the features that decide whether the token at `index` is part of a new habit's name. */
function extractFeatures(
  words: readonly string[],
  categories: readonly string[],
  index: number,
): string[] {
  const [secondPrevious, previous, word, next, secondNext] = [-2, -1, 0, 1, 2].map(
    (offset) => words[index + offset],
  );
  const [previousCategory, category, nextCategory] = [-1, 0, 1].map(
    (offset) => categories[index + offset],
  );
  return [
    `word ${word}`,
    `previous ${previous}`,
    `next ${next}`,
    `previousPair ${secondPrevious} ${previous}`,
    `nextPair ${next} ${secondNext}`,
    `category ${category}`,
    `afterWord ${previous} ${category}`,
    `beforeWord ${category} ${next}`,
    `beforeCategory ${word} ${nextCategory}`,
    `afterCategory ${previousCategory} ${word}`,
    ...words.slice(Math.max(index - CONTEXT_LENGTH, 0), index).map((other) => `left ${other}`),
    ...words.slice(index + 1, index + 1 + CONTEXT_LENGTH).map((other) => `right ${other}`),
  ];
}

function extractAllFeatures(tokens: readonly Token[]): string[][] {
  const words = tokens.map(({ word }) => word);
  const categories = tokens.map(getCategory);
  return words.map((_, index) => extractFeatures(words, categories, index));
}

/** Returns the run of tokens with the highest summed log-odds, or null if no token is likely. */
function findLikeliestRange(probabilities: readonly number[]): IndexRange | null {
  let best: IndexRange | null = null;
  let bestScore = 0;
  for (const startIndex of probabilities.keys()) {
    let score = 0;
    for (const [offset, probability] of probabilities
      .slice(startIndex, startIndex + MAX_NAME_TOKEN_COUNT)
      .entries()) {
      score += Math.log(probability / (1 - probability));
      if (score <= bestScore) continue;
      best = { startIndex, endIndex: startIndex + offset + 1 };
      bestScore = score;
    }
  }
  return best;
}

function findOnlyRange(flags: readonly boolean[]): IndexRange | null {
  const [startIndex, endIndex] = [flags.indexOf(true), flags.lastIndexOf(true) + 1];
  return startIndex !== -1 && flags.slice(startIndex, endIndex).every(Boolean)
    ? { startIndex, endIndex }
    : null;
}

/** Returns the words that the examples have mostly outside names: "add", "habit". */
function listFrameWords(sentences: readonly TaggedSentence[]): Set<string> {
  const balances = new Map<string, number>();
  for (const { tokens, labels } of sentences) {
    tokens.forEach(({ word }, index) =>
      balances.set(word, (balances.get(word) ?? 0) + (labels[index] ? -FRAME_WORD_RATIO : 1)),
    );
  }
  return new Set([...balances].filter(([, balance]) => balance > 0).map(([word]) => word));
}

function* generateExamples(sentences: readonly TaggedSentence[]): Iterable<Example<boolean>> {
  for (const { tokens, labels } of sentences) {
    yield* extractAllFeatures(tokens).map((features, index) => ({
      features,
      label: labels[index] === true,
    }));
  }
}

/** After the start of a name, any noun continues it unless it is about tracking. */
function isNameNoun(token: Token): boolean {
  return token.partOfSpeech === 'NOUN' && !isBarrier(token) && !FRAME_NOUNS.has(token.word);
}

function isSameMention(left: Token | undefined, right: Token | undefined): boolean {
  return left?.mention !== undefined && left.mention === right?.mention;
}

function isBarrier(token: Token | undefined): boolean {
  return token === undefined || isPunctuation(token) || NAME_BARRIERS.has(token.word);
}

/** The tagger favours familiar words, but adjoining content words are part of the name too. */
function extendRange(
  tokens: readonly Token[],
  { startIndex, endIndex }: IndexRange,
  isContentWord: (token: Token | undefined) => boolean,
): IndexRange {
  const previous = tokens[startIndex - 1];
  if (isContentWord(previous) || isSameMention(previous, tokens[startIndex])) {
    return extendRange(tokens, { startIndex: startIndex - 1, endIndex }, isContentWord);
  }
  const nextTokens = tokens.slice(endIndex, endIndex + 3);
  const offset = nextTokens.findIndex((token) => isContentWord(token) || isNameNoun(token));
  const isLinked =
    offset > 0 &&
    NAME_LINK_PATTERN.test(joinWords(nextTokens.slice(0, offset))) &&
    !TIME_OF_DAY_PATTERN.test(nextTokens[offset]?.word ?? '');
  if (offset !== 0 && !isLinked) return { startIndex, endIndex };
  return extendRange(tokens, { startIndex, endIndex: endIndex + offset + 1 }, isContentWord);
}

function getConfidence(
  tokens: readonly Token[],
  { startIndex, endIndex }: IndexRange,
  probabilities: readonly number[],
  isContentWord: (token: Token) => boolean,
): number {
  const [before, after] = [tokens.slice(0, startIndex), tokens.slice(endIndex)];
  if (![...before, ...after].some(isContentWord)) return 1;
  // An activity that is outside the span but in its phrase is probably part of the name.
  const hasActivityBefore = before
    .slice(before.findLastIndex(isBarrier) + 1)
    .some(({ mention }) => mention);
  return hasActivityBefore ? 0 : Math.max(...probabilities.slice(startIndex, endIndex));
}

/** Trains a function that finds the name of a new habit in a request. */
export function trainNameTagger(sentences: readonly TaggedSentence[]): NameTagger {
  const classify = trainClassifier([false, true], generateExamples(sentences));
  const frameWords = listFrameWords(sentences);
  const isContentWord = (token: Token | undefined) =>
    token !== undefined &&
    !isBarrier(token) &&
    (!frameWords.has(token.word) || token.mention !== undefined) &&
    CONTENT_PATTERN.test(token.partOfSpeech) &&
    (token.form !== 'past' || token.partOfSpeech === 'UNKNOWN');

  return (tokens) => {
    const probabilities = extractAllFeatures(tokens).map((features, index) =>
      // A word before "it" is a verb that refers to the name: "I want to eat it daily".
      isBarrier(tokens[index]) ||
      (tokens[index + 1]?.word === 'it' && tokens[index]?.partOfSpeech === 'VERB')
        ? 0
        : (classify(features).get(true) ?? 0),
    );
    const range = findLikeliestRange(probabilities) ?? findOnlyRange(tokens.map(isContentWord));
    if (range === null) return null;
    const nameRange = extendRange(tokens, range, isContentWord);
    return {
      tokens: tokens.slice(nameRange.startIndex, nameRange.endIndex),
      confidence: getConfidence(tokens, nameRange, probabilities, isContentWord),
    };
  };
}
