import type { Token } from '../text/token';
import { getWordClass } from '../text/word-classes';

const FIRST_PERSON_PATTERN = /^(i|we)$/;
const AUXILIARY_PATTERN =
  /^(did|do|does|have|has|had|am|is|are|was|were|can|could|should|would|will)$/;

/** Classes of verbs that say that an activity was not simply performed. */
const MARKED_CLASS_PATTERN =
  /^(modal|intention|commerce|handling|opinion|recording|removal|lapse|abstention|omission)$/;

/** Verbs of these classes, such as "clear" and "mark", are tagged as other words out of context. */
const COMMAND_CLASS_PATTERN = /^(recording|removal|creation|display|publishing|commerce)$/;

function isVerb(token: Token, index: number): boolean {
  if (token.form !== 'base' || token.partOfSpeech === 'VERB' || token.partOfSpeech === 'AUX')
    return true;
  return index === 0 && !token.mention && COMMAND_CLASS_PATTERN.test(getWordClass(token) ?? '');
}

function getSubject(tokens: readonly Token[]): string {
  const [first, second] = tokens;
  if (first === undefined) return 'none';
  if (getWordClass(first) === 'interrogative') return 'question';
  if (AUXILIARY_PATTERN.test(first.word) && /^(i|we|you|there)$/.test(second?.word ?? ''))
    return 'inverted';
  if (/^(is|are|has|does)$/.test(first.word)) return 'inverted';
  const verbIndex = tokens.findIndex(isVerb);
  const subjectTokens = tokens.slice(0, verbIndex === -1 ? undefined : verbIndex);
  if (subjectTokens.some(({ word }) => FIRST_PERSON_PATTERN.test(word))) return 'speaker';
  if (subjectTokens.some(({ mention }) => mention)) return 'habit';
  if (subjectTokens.some((token) => getWordClass(token) === 'person')) return 'person';
  return subjectTokens.some(({ partOfSpeech }) => /NOUN|PROPN|PRON|UNKNOWN/.test(partOfSpeech))
    ? 'thing'
    : 'none';
}

function getPredicate(tokens: readonly Token[]): string {
  const verbs = tokens.filter(isVerb);
  const afterHave = tokens
    .slice(tokens.findIndex(isVerb) + 1)
    .find(({ partOfSpeech }) => !/ADV|PART/.test(partOfSpeech));
  const verb = verbs[0]?.word === 'have' && afterHave?.form === 'past' ? afterHave : verbs[0];
  if (verb === undefined) return 'none';
  const wordClass = verb.mention ? '' : (getWordClass(verb) ?? '');
  if (MARKED_CLASS_PATTERN.test(wordClass)) return `${wordClass}:${verb.form}`;
  return /^(am|is|are|was|were|done)$/.test(verb.word) ? verb.word : verb.form;
}

/**
 * Summarises a clause's grammar, such as "speaker past". This lets the classifier judge a clause
 * whose verb is not in the corpus.
 */
export function getClauseShape(tokens: readonly Token[]): string {
  const mainTokens = tokens.filter(({ entity }) => entity === undefined);
  const habitIndex = mainTokens.findIndex(({ mention }) => mention);
  const leadingClasses = mainTokens
    .slice(0, habitIndex === -1 ? undefined : habitIndex)
    .map(getWordClass);
  const modifiers = ['negation', 'hedge', 'habitual'].filter((name) =>
    leadingClasses.includes(name),
  );
  // "Did not skip" and "could not resist" are the opposite of "did not".
  const negatedClass = leadingClasses.includes('negation')
    ? leadingClasses
        .slice(leadingClasses.indexOf('negation') + 1)
        .find((name) => /negation|omission|abstention|lapse|recording/.test(name ?? ''))
    : undefined;
  return [getSubject(mainTokens), getPredicate(mainTokens), ...modifiers, negatedClass].join(' ');
}

export function isQuestion(tokens: readonly Token[]): boolean {
  return tokens.at(-1)?.word === '?' || /^(question|inverted)$/.test(getSubject(tokens));
}

/** True for a plain first-person statement in the past tense, such as "(I) finished my run". */
export function isPastReport(tokens: readonly Token[]): boolean {
  return !isQuestion(tokens) && /^(speaker|none) past $/.test(getClauseShape(tokens));
}
