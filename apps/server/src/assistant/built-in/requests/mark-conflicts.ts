import { getWordList } from '../data/word-lists';
import { isTracked } from '../entities/habit-mentions';
import { isMarkIntent } from '../intents/intent';
import type { HabitMention } from '../text/annotations';
import { containsPhrase, joinWords, matchPhrase, removePhrases } from '../text/phrases';
import { getWordAt, type Token } from '../text/token';
import { getWordClass } from '../text/word-classes';
import { hasDate, refersBack, type Statement } from './mark-statements';
import { getMarkOutcome, type MarkOutcome } from './mark-states';
import type { ParsedClause } from './parsed-message';

// Negations, alternatives and later clauses that could change what a mark says.

const MARKING_VERBS = getWordList('markingVerbs');
const HEDGE_WORDS = getWordList('hedgeWords');
const DICTATION_OPENERS = getWordList('dictationOpeners');
const MOVE_MARKERS = getWordList('moveMarkers');
const REVERSAL_WORDS = getWordList('reversalWords', 'substituteWords');
const NEGATORS = getWordList('negators');
const NEGATED_OPINIONS = getWordList('negatedOpinions');
const ABSTENTION_WORDS = getWordList('abstentionWords');
const REQUEST_OPENERS = getWordList('requestOpeners');
const DEFERRAL_PHRASES = getWordList('deferralPhrases');
const FIGURATIVE_PHRASES = getWordList('figurativePhrases');

/** True for "chess or piano" and "chess actually piano", where only one of the habits is meant. */
export function hasAlternativeHabits({ intent, clause, mentions }: Statement): boolean {
  const isNegative = intent === 'omitted' || intent === 'clear';
  const startIndex = clause.tokens.findIndex(({ mention }) => mention);
  const endIndex = clause.tokens.findLastIndex(({ mention }) => mention);
  return (
    mentions.length > 1 &&
    clause.tokens
      .slice(startIndex, endIndex)
      .some(({ word }) => word === 'actually' || (word === 'or' && !isNegative))
  );
}

/** True when the message is a guess ("maybe I ran") or text for someone else ("tell Mum I ran"). */
export function isNotAsserted(clauses: readonly ParsedClause[]): boolean {
  const openingTokens = removePhrases(clauses[0]?.tokens ?? [], REQUEST_OPENERS);
  const mention = openingTokens[0]?.mention;
  const isHabitName = isTracked(mention) && mention?.quality === 'name';
  const isDictation =
    matchPhrase(openingTokens, 0, DICTATION_OPENERS) > 0 &&
    getWordAt(openingTokens, 1) !== 'me' &&
    !isHabitName;
  return isDictation || clauses.some(({ tokens }) => containsPhrase(tokens, HEDGE_WORDS));
}

/** True when the message asks to postpone a change: "hold fire on piano". */
export function isDeferred(clauses: readonly ParsedClause[]): boolean {
  return clauses.some(({ tokens }) => containsPhrase(tokens, DEFERRAL_PHRASES));
}

/** True when `mention` is inside an idiom, which can span clauses: "home and dry". */
export function isFigurative(mention: HabitMention, clauses: readonly ParsedClause[]): boolean {
  const messageTokens = clauses.flatMap<Pick<Token, 'word' | 'mention'>>(({ link, tokens }) => [
    { word: link },
    ...tokens,
  ]);
  const literalTokens = removePhrases(messageTokens, FIGURATIVE_PHRASES);
  return messageTokens.some((token) => token.mention === mention && !literalTokens.includes(token));
}

/** True for a later habit that only a related word supports, which can be an unlisted idiom. */
export function isLooseAddition(
  statement: Statement,
  mention: HabitMention,
  statements: readonly Statement[],
): boolean {
  const { clause, intent, isConfirmed } = statement;
  // A date, an amount or "had a beer" shows that the word is meant literally.
  const isLiteral =
    hasDate(clause) || clause.tokens.some(({ number, word }) => number ?? word === 'had');
  return (
    statement !== statements[0] &&
    intent === 'performed' &&
    mention.quality === 'related' &&
    !isConfirmed &&
    !isLiteral
  );
}

function countPhrases(tokens: readonly Token[], phrases: ReadonlySet<string>): number {
  return tokens.filter((_, index) => matchPhrase(tokens, index, phrases) > 0).length;
}

/** True for "did not stay off soda" and "was not sugar free", which report a slip. */
export function deniesAbstention({ tokens }: ParsedClause, mention: HabitMention): boolean {
  const otherTokens = tokens.filter((token) => !token.mention);
  return (
    otherTokens.some(({ word }) => word === 'not') &&
    (mention.isNegated || containsPhrase(otherTokens, ABSTENTION_WORDS))
  );
}

/** False when the clause's negations do not add up to its intent: "did not stay off soda". */
export function isPolarityClear(
  { intent, intentClause }: Statement,
  mention: HabitMention,
): boolean {
  const tokens = removePhrases(intentClause.tokens, REQUEST_OPENERS).filter(
    (token) => !token.mention,
  );
  if (containsPhrase(tokens, NEGATED_OPINIONS)) return false;
  const negationCount = countPhrases(tokens, NEGATORS);
  const isNegated = negationCount > 0;
  const isAbstention = mention.isNegated || containsPhrase(tokens, ABSTENTION_WORDS);
  switch (intent) {
    case 'omitted':
    case 'kept': {
      // "Did not miss my walk" is a build habit kept.
      if (mention.candidates[0]?.kind === 'build' && intent === 'kept')
        return isNegated === isAbstention || mention.isNegated;
      return negationCount <= 1 && !(isNegated && isAbstention);
    }
    case 'slip':
      return !isNegated || isAbstention;
    case 'clear': {
      // "Never logged it" and "do not remove it" do not ask for a removal.
      const negatedTokens = tokens.filter((_, index) =>
        NEGATORS.has(tokens[index - 1]?.word ?? ''),
      );
      return !negatedTokens.some((token) =>
        /recording|removal|omission/.test(getWordClass(token) ?? ''),
      );
    }
    case 'completed':
    case 'record':
    case 'rest':
      return !tokens.some(({ word }) => word === 'not' || word === 'never');
    default:
      return !joinWords(tokens).replaceAll(' on ', ' ').includes('not DATE');
  }
}

/** True when `later` gives the habit another state than `outcome`: "…, no I did not". */
function statesOtherOutcome(
  later: ParsedClause,
  outcome: MarkOutcome,
  mention: HabitMention,
): boolean {
  const { intent, tokens } = later;
  if (joinWords(tokens) === 'no') return outcome !== 'clear';
  const isAboutHabit =
    intent === 'performed' ? refersBack(later) : /^(completed|omitted|rest|clear)$/.test(intent);
  // "I ticked the wrong one" explains a mark.
  if (containsPhrase(tokens, MARKING_VERBS)) return false;
  if (!isAboutHabit || !isMarkIntent(intent) || hasDate(later) || tokens.at(-1)?.word === '?')
    return false;
  const laterOutcome = getMarkOutcome(intent, mention.candidates[0]?.kind ?? 'build', false);
  const isPerformed = (state: MarkOutcome) => state === 'done' || state === 'slip';
  return laterOutcome !== 'unclear' && isPerformed(laterOutcome) !== isPerformed(outcome);
}

/** True for "…except when it rained" and "…, well Tuesday really", which no date has taken in. */
function changesDays(later: ParsedClause, clause: ParsedClause): boolean {
  const isLoneDate = later.link === 'but' && later.intent === 'fragment' && !hasDate(clause);
  const isRevision =
    later.link === 'CORRECTION' ||
    (hasDate(clause) && later.intent === 'fragment' && containsPhrase(later.tokens, MOVE_MARKERS));
  return (
    later.link === 'except' ||
    later.tokens[0]?.word === 'or' ||
    (hasDate(later) && (isRevision || isLoneDate))
  );
}

/** True for "…, but it was cancelled" and "…, no wait, it was decaf" after a report. */
function underminesReport({ link, intent, tokens }: ParsedClause): boolean {
  if (containsPhrase(tokens, REVERSAL_WORDS)) return true;
  const isAboutMark = tokens.some((token) => getWordClass(token) === 'recording');
  const isContrast = link === 'but' && tokens.some(({ word }) => word === 'it');
  return (isContrast || link === 'CORRECTION') && !isAboutMark && intent !== 'completed';
}

/** True when a later clause without a habit says the opposite, or makes an exception. */
export function isContradicted(
  { intent, clause, intentClause }: Statement,
  mention: HabitMention,
  clauses: readonly ParsedClause[],
): boolean {
  const [habit] = mention.candidates;
  if (habit === undefined || !isMarkIntent(intent)) return false;
  const outcome = getMarkOutcome(intent, habit.kind, mention.isNegated);
  const laterClauses = clauses.slice(
    Math.max(clauses.indexOf(clause), clauses.indexOf(intentClause)) + 1,
  );
  const endIndex = laterClauses.findIndex(({ tokens }) => tokens.some((token) => token.mention));
  const correction = laterClauses[endIndex];
  const isWithdrawn =
    correction?.link === 'CORRECTION' &&
    correction.tokens[0]?.word === 'not' &&
    correction.tokens.some((token) => token.mention?.candidates.includes(habit));
  return (
    isWithdrawn ||
    laterClauses
      .slice(0, endIndex === -1 ? undefined : endIndex)
      .some(
        (later) =>
          (intent !== 'clear' && changesDays(later, clause)) ||
          (intent === 'performed' && underminesReport(later)) ||
          statesOtherOutcome(later, outcome, mention),
      )
  );
}
