import getEditDistance from 'damerau-levenshtein';
import { doubleMetaphone } from 'double-metaphone';
import type { Token } from './token';
import { createToken } from './tokenize';
import { analyseWord } from './word-analysis';

export type SpellingCorrector = (tokens: readonly Token[], habitWords: string[]) => Token[];

const MIN_WORD_LENGTH = 3;
const MAX_SHORT_WORD_RANK = 150;
const MAX_WORD_LENGTH = 20;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** Bounds the work on a message of gibberish. */
const MAX_CORRECTION_COUNT = 12;

function getMaxEditCount(word: string): number {
  return word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns the cost of reading `word` as `candidate`, or Infinity if it is not a likely typo. */
function getTypoCost(word: string, candidate: string): number {
  const maxEditCount = getMaxEditCount(word);
  if (Math.abs(word.length - candidate.length) > maxEditCount) return Infinity;
  if (word[0] !== candidate[0] && (word[0] !== candidate[1] || word.length === MIN_WORD_LENGTH))
    return Infinity;
  const editCount = getEditDistance(word, candidate).steps;
  if (editCount > maxEditCount) return Infinity;
  if (sortLetters(word) === sortLetters(candidate)) return editCount - 0.5;
  if (doubleMetaphone(word)[0] === doubleMetaphone(candidate)[0]) return editCount - 0.3;
  if (candidate.length > word.length) return editCount - 0.2;
  // One changed letter turns most short words into other words, and two do so for long ones.
  return word.length > 3 && editCount === 1 ? editCount : Infinity;
}

/** True for a real word that a recogniser or autocorrect could give for `candidate`: "desert". */
function isNearHomophone(word: string, candidate: string): boolean {
  return (
    word.length > MIN_WORD_LENGTH &&
    doubleMetaphone(word)[0] === doubleMetaphone(candidate)[0] &&
    getEditDistance(word, candidate).steps <= getMaxEditCount(word)
  );
}

/** Joins two words that the user's habit name has as one: "pickle ball". */
function joinCompounds(tokens: readonly Token[], habitStems: ReadonlySet<string>): Token[] {
  const results: Token[] = [];
  for (const token of tokens) {
    const previous = results.at(-1);
    const word = `${previous?.word}${token.word}`;
    if (
      previous !== undefined &&
      previous.word.length > 2 &&
      token.word.length > 1 &&
      habitStems.has(analyseWord(word).stem)
    ) {
      results[results.length - 1] = createToken({ word, start: previous.start, end: token.end });
    } else {
      results.push(token);
    }
  }
  return results;
}

function listInflections(word: string): string[] {
  const root = word.replace(/e$/, '');
  return [word, `${root}ed`, `${root}ing`];
}

/**
 * Creates a corrector that replaces each unknown word with the closest word of the user's habit
 * names or of `vocabulary`, in which earlier words win ties.
 */
export function createSpellingCorrector(vocabulary: readonly string[]): SpellingCorrector {
  const knownStems = new Set(vocabulary.map((word) => analyseWord(word).stem));
  // Most three-letter strings are one edit away from a rare word or an abbreviation.
  const candidates = vocabulary.filter(
    (word, rank) => word.length > MIN_WORD_LENGTH || rank < MAX_SHORT_WORD_RANK,
  );

  function findCorrection({ word, partOfSpeech }: Token, habitWords: readonly string[]): string {
    if (partOfSpeech !== 'UNKNOWN') {
      return habitWords.find((candidate) => isNearHomophone(word, candidate)) ?? word;
    }
    const fullWord = habitWords.find(
      (candidate) => word.length > MIN_WORD_LENGTH && candidate.startsWith(word),
    );
    if (fullWord !== undefined) return fullWord;
    let best = { word, cost: Infinity };
    for (const candidate of [...habitWords, ...candidates]) {
      const cost = getTypoCost(word, candidate);
      if (cost < best.cost) best = { word: candidate, cost };
    }
    return best.word;
  }

  return (messageTokens, habitWords) => {
    const habitStems = new Set(habitWords.map((word) => analyseWord(word).stem));
    const tokens = joinCompounds(messageTokens, habitStems);
    const inflectedHabitWords = habitWords.flatMap(listInflections);
    const unfamiliarTokens = tokens
      .filter(({ partOfSpeech }) => /UNKNOWN|NOUN|VERB|ADJ|PROPN/.test(partOfSpeech))
      .filter(({ word }) => word.length >= MIN_WORD_LENGTH && word.length <= MAX_WORD_LENGTH)
      .filter(({ stem }) => !knownStems.has(stem) && !habitStems.has(stem))
      .slice(0, MAX_CORRECTION_COUNT);
    return tokens.map((token) =>
      unfamiliarTokens.includes(token)
        ? createToken({ ...token, word: findCorrection(token, inflectedHabitWords) })
        : token,
    );
  };
}
