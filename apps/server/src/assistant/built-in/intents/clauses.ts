import { getWordList } from '../data/word-lists';
import { isTracked } from '../entities/habit-mentions';
import { joinWords, matchPhrase } from '../text/phrases';
import { getWordAt, isPunctuation, isSentenceEnd, type Token } from '../text/token';
import { getWordClass } from '../text/word-classes';

export interface Clause {
  /** Without the separator before it. A question keeps its question mark. */
  tokens: Token[];
  /** What separates it from the previous clause: a conjunction, ".", ",", "CORRECTION" or "". */
  link: string;
}

const CONJUNCTIONS = getWordList('conjunctions');
const SUBORDINATORS = getWordList('subordinators');
const CLAUSE_OPENERS = getWordList('clauseOpeners');
const STATE_WORDS = getWordList('stateWords');

/** After these words, a conjunction is an adverb and a clause opener continues its clause. */
const INCOMPLETE_ENDINGS = getWordList('incompleteEndings');

function isSeparator(tokens: readonly Token[], index: number, token: Token): boolean {
  if (token.isLiteral) return false;
  if (isPunctuation(token)) return true;
  if (!CONJUNCTIONS.has(token.word)) return false;
  if (/^(and|but|because)$/.test(token.word)) return true;
  const isIntensifier = /^(far|much|many|long|good|bad|kind|proud|tired)$/.test(
    getWordAt(tokens, index + 1),
  );
  const isAdverb = token.word === 'yet' || INCOMPLETE_ENDINGS.has(getWordAt(tokens, index - 1));
  return !isIntensifier && !isAdverb;
}

/** True for "yesterday" and "on Monday", which belong to the words after them. */
function isFrontedAdverbial(clauseTokens: readonly Token[]): boolean {
  return clauseTokens.every(
    ({ entity, partOfSpeech, mention }) =>
      entity !== undefined || (mention === undefined && /ADP|ADV|INTJ/.test(partOfSpeech)),
  );
}

/** True before the "I" of "the walk I logged". */
function isRelativeClauseStart(clauseTokens: readonly Token[]): boolean {
  const last = clauseTokens.at(-1);
  const isAfterNoun = last?.mention !== undefined || last?.partOfSpeech === 'NOUN';
  const phrase = clauseTokens.slice(-3, -1);
  return (
    isAfterNoun &&
    phrase.some(({ word }) => word === 'the' || word === 'that') &&
    !clauseTokens
      .slice(-4)
      .some(({ partOfSpeech }) => partOfSpeech === 'ADP' || partOfSpeech === 'PART')
  );
}

/** Detects a clause boundary that has no punctuation or conjunction, as in a transcript. */
function isUnmarkedBoundary(tokens: readonly Token[], index: number, clause: Clause): boolean {
  const previousWord = getWordAt(tokens, index - 1);
  if (tokens[index]?.isLiteral || isFrontedAdverbial(clause.tokens)) return false;
  if (getWordAt(tokens, index) === 'i') {
    // "When I got home I ran" has a second subject, which starts the main clause.
    const isAfterTimeClause = /^(when|once|after|while|as) i /.test(joinWords(clause.tokens));
    if (isAfterTimeClause) return true;
    const isInQuestion = clause.tokens
      .slice(0, 3)
      .some((token) => getWordClass(token) === 'interrogative');
    return (
      !SUBORDINATORS.has(previousWord) && !isInQuestion && !isRelativeClauseStart(clause.tokens)
    );
  }
  return !INCOMPLETE_ENDINGS.has(previousWord) && matchPhrase(tokens, index, CLAUSE_OPENERS) > 0;
}

function isAttribute({ entity, word, mention }: Token): boolean {
  return entity?.type === 'date' || (mention === undefined && STATE_WORDS.has(word));
}

/** Splits "walk done gym rest" and "ran Monday swam Tuesday", where each habit has attributes. */
function splitRunOnClause(clause: Clause): Clause[] {
  const { tokens } = clause;
  const firstIndex = tokens.findIndex(({ mention }) => isTracked(mention));
  const secondIndex = tokens.findIndex(
    ({ mention }) => isTracked(mention) && mention !== tokens[firstIndex]?.mention,
  );
  if (secondIndex === -1) return [clause];
  const attributeOffset = tokens.slice(firstIndex, secondIndex).findLastIndex(isAttribute);
  if (attributeOffset === -1) return [clause];
  const isAttributeFirst = tokens.slice(0, firstIndex).some(isAttribute);
  const isTrailing = !isAttributeFirst || tokens.slice(secondIndex).some(isAttribute);
  const splitIndex = firstIndex + attributeOffset + (isTrailing ? 1 : 0);
  const opener = tokens[splitIndex];
  if (opener?.partOfSpeech === 'ADP') return [clause];
  return [
    { tokens: tokens.slice(0, splitIndex), link: clause.link },
    ...splitRunOnClause({ tokens: tokens.slice(splitIndex), link: ',' }),
  ];
}

/** Appends `clause`, or joins a lone schedule to the clause before it: "add yoga, every day". */
function appendClause(clauses: Clause[], clause: Clause): Clause[] {
  const previous = clauses.at(-1);
  const isLoneSchedule =
    clause.tokens.every(({ word }) => /^(SCHEDULE|on|for|please|\?)$/.test(word)) &&
    clause.tokens.some(({ entity }) => entity);
  if (previous === undefined || !isLoneSchedule) return [...clauses, clause];
  return clauses.with(-1, { ...previous, tokens: [...previous.tokens, ...clause.tokens] });
}

function getLink(token: Token): string {
  if (isSentenceEnd(token)) return '.';
  return isPunctuation(token) && token.word !== 'CORRECTION' ? ',' : token.word;
}

/** Splits a message into clauses, each of which has one intent. */
export function splitClauses(tokens: readonly Token[]): Clause[] {
  const clauses: Clause[] = [];
  let clause: Clause = { tokens: [], link: '.' };
  const startClause = (link: string) => {
    if (clause.tokens.length > 0) clauses.push(clause);
    const isWeakerLink =
      clause.tokens.length === 0 && (link === ',' || clause.link === 'CORRECTION');
    clause = { tokens: [], link: isWeakerLink ? clause.link : link };
  };
  for (const [index, token] of tokens.entries()) {
    if (isSeparator(tokens, index, token)) {
      if (token.word === '?' && clause.tokens.length > 0) clause.tokens.push(token);
      startClause(getLink(token));
    } else {
      if (isUnmarkedBoundary(tokens, index, clause)) startClause('');
      if (token.partOfSpeech !== 'SYM' || token.mention) clause.tokens.push(token);
    }
  }
  startClause('.');
  return clauses.reduce(appendClause, []).flatMap(splitRunOnClause);
}
