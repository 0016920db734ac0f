import { getWordList } from '../data/word-lists';
import { listDates } from '../entities/entity';
import { isMarkIntent, type Intent, type MarkIntent } from '../intents/intent';
import { listHabitNames } from '../requests/mark-requests';
import type { ParsedMessage } from '../requests/parsed-message';
import { containsPhrase, matchPhrase } from '../text/phrases';
import { isPunctuation } from '../text/token';

const AFFIRMATIONS = getWordList('affirmations');
const DENIALS = getWordList('denials');
const CANCELLATIONS = getWordList('cancellations');
const CORRECTION_OPENERS = new Set([
  ...getWordList('strongCorrectionMarkers'),
  ...getWordList('weakCorrectionMarkers'),
  'not',
]);
const CORRECTION_MARKERS = new Set([
  'instead',
  'i meant',
  'i mean',
  'i said',
  'wrong',
  'should be',
  'make that',
]);
const ANSWER_FILLERS = getWordList('answerFillers');
const ADDITION_MARKERS = getWordList('additionMarkers');

/** A clause with one of these intents makes no request of its own. */
const PASSIVE_INTENTS = new Set<Intent>(['fragment', 'other', 'thanks', 'greeting']);

/** A longer message that starts with "yes" or "no" is not just an answer. */
const MAX_ANSWER_WORD_COUNT = 6;

function startsWithPhrase({ tokens }: ParsedMessage, phrases: ReadonlySet<string>): boolean {
  return matchPhrase(tokens, tokens[0]?.word === 'oh' ? 1 : 0, phrases) > 0;
}

function isShort({ tokens }: ParsedMessage): boolean {
  return tokens.filter((token) => !isPunctuation(token)).length <= MAX_ANSWER_WORD_COUNT;
}

/** True when `message` names an activity, a date, a schedule or a report target. */
export function hasDetail({ tokens }: ParsedMessage): boolean {
  return tokens.some(({ entity, mention }) => entity ?? mention);
}

export function isDenial(message: ParsedMessage): boolean {
  const isNegated = message.tokens.some(({ word }) => word === 'no' || word === 'not');
  return (
    startsWithPhrase(message, DENIALS) ||
    (startsWithPhrase(message, AFFIRMATIONS) && isNegated && message.tokens[0]?.word !== 'why')
  );
}

export function isAffirmation(message: ParsedMessage): boolean {
  return isShort(message) && startsWithPhrase(message, AFFIRMATIONS) && !isDenial(message);
}

/** True for "no" and "never mind" with nothing to act on instead. */
export function isRefusal(message: ParsedMessage): boolean {
  const isNegative = isDenial(message) || containsPhrase(message.tokens, CANCELLATIONS);
  return isShort(message) && isNegative && !hasDetail(message);
}

export function isCorrection(message: ParsedMessage): boolean {
  if (containsPhrase(message.tokens, ADDITION_MARKERS)) return false;
  return (
    startsWithPhrase(message, CORRECTION_OPENERS) ||
    containsPhrase(message.tokens, CORRECTION_MARKERS)
  );
}

/** True for "and Monday" and "gym as well". */
export function isContinuation({ tokens }: ParsedMessage): boolean {
  return tokens[0]?.word === 'and' || containsPhrase(tokens, ADDITION_MARKERS);
}

/** True when `message` only supplies details, such as a habit or a day. */
export function hasOnlyDetails({ clauses, tokens }: ParsedMessage): boolean {
  const otherWords = tokens.filter(
    ({ word, mention, partOfSpeech }) =>
      !mention && /NOUN|VERB|ADJ|UNKNOWN/.test(partOfSpeech) && !ANSWER_FILLERS.has(word),
  );
  // A word of a habit's name can be an answer, but "it rained yesterday" is not a day.
  const maxOtherWordCount = listDates(tokens).length > 0 ? 0 : 1;
  return (
    otherWords.length <= maxOtherWordCount &&
    clauses.every(({ intent, tokens }) => PASSIVE_INTENTS.has(intent) || tokens[0]?.word === 'not')
  );
}

/** Returns the candidate names of each habit that `message` mentions. */
export function listMentionedHabits({ clauses }: ParsedMessage): string[][] {
  return clauses
    .flatMap(({ mentions }) => mentions)
    .map(({ candidates }) => listHabitNames(candidates));
}

/** Returns the last mark that `message` states, if any. */
export function findStatedIntent({ clauses }: ParsedMessage): MarkIntent | undefined {
  return clauses
    .map(({ intent }) => intent)
    .filter(isMarkIntent)
    .findLast((intent) => intent !== 'fragment');
}
