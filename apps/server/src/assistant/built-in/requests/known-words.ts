import { getWordList } from '../data/word-lists';
import { isQuestion } from '../intents/clause-shape';
import { containsPhrase, removePhrases } from '../text/phrases';
import { toStems } from '../text/stemmed-lists';
import type { Token } from '../text/token';

const FILLER_WORDS = getWordList('neutralWords', 'measureWords');
const REQUEST_OPENERS = getWordList('requestOpeners');
const REQUEST_MARKERS = new Set([...REQUEST_OPENERS, 'can i', 'could i', 'may i', 'please']);

/** Returns `tokens` without dates, schedules, numbers, emoji, amounts and neutral words. */
export function listContentTokens(tokens: readonly Token[]): Token[] {
  const getNext = (token: Token) => tokens[tokens.indexOf(token) + 1];
  const isDatePreposition = (token: Token) =>
    token.partOfSpeech === 'ADP' && getNext(token)?.entity !== undefined;
  // "About" is an amount in "about an hour", but not in "about the gym".
  const isApproximation = (token: Token) =>
    token.word === 'about' &&
    (getNext(token)?.number !== undefined || /^(an|half)$/.test(getNext(token)?.word ?? ''));
  return removePhrases(tokens, FILLER_WORDS).filter(
    (token) =>
      !token.entity &&
      !token.number &&
      !/NUM|SYM/.test(token.partOfSpeech) &&
      !isDatePreposition(token) &&
      !isApproximation(token),
  );
}

/** Returns the content tokens that are neither a polite opening nor in `stemmedVocabulary`. */
export function listUnknownTokens(
  tokens: readonly Token[],
  stemmedVocabulary: ReadonlySet<string>,
): Token[] {
  const outsideOpeners = removePhrases(tokens, REQUEST_OPENERS);
  const outsideVocabulary = removePhrases(tokens, stemmedVocabulary, toStems(tokens));
  return listContentTokens(tokens).filter(
    (token) => outsideOpeners.includes(token) && outsideVocabulary.includes(token),
  );
}

/** True for "should I rest today", and false for "could you mark it?". */
export function isInformationQuestion(tokens: readonly Token[]): boolean {
  const isRequest = containsPhrase(tokens, REQUEST_MARKERS) || tokens[0]?.word === 'can';
  return isQuestion(tokens) && !isRequest;
}
