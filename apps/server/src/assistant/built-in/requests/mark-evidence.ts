import { getWordList } from '../data/word-lists';
import { unmaskEntities } from '../entities/entity';
import { isTracked } from '../entities/habit-mentions';
import { getNameTokens } from '../entities/habit-profile';
import { isObjectPrefix } from '../entities/habit-scoring';
import type { Intent } from '../intents/intent';
import type { HabitMention } from '../text/annotations';
import { containsPhrase } from '../text/phrases';
import { getStemmedList } from '../text/stemmed-lists';
import type { Token } from '../text/token';
import { getWordClass, isPerson } from '../text/word-classes';
import { hasDoubtfulDate, hasUnusedDate, hasUnresolvedTime } from './date-conflicts';
import { meetsHabitConditions } from './habit-conditions';
import { isInformationQuestion, listUnknownTokens } from './known-words';
import {
  hasAlternativeHabits,
  isContradicted,
  isDeferred,
  isFigurative,
  isLooseAddition,
  isNotAsserted,
  isPolarityClear,
} from './mark-conflicts';
import type { Statement } from './mark-statements';
import type { ParsedClause } from './parsed-message';
import { isPerformanceReport, type MentionContext } from './performance-forms';

// A linear model can be confident about a sentence that only resembles a request. A mark is
// therefore written unasked only when its wording is accounted for. Otherwise the assistant asks.

const SUBSTITUTE_WORDS = getWordList('substituteWords');
const EXPLICIT_STATES = getWordList('explicitStates');
const TRACKING_WORDS = getWordList('trackingWords');
const CIRCUMSTANCE_OPENERS = getWordList('circumstanceOpeners');

/** Intents that are phrased in a small vocabulary. The others are reports, which have a form. */
const VOCABULARIES: Partial<Record<Intent, ReadonlySet<string>>> = {
  record: getStemmedList('trackerWords'),
  completed: getStemmedList('trackerWords', 'completedWords'),
  rest: getStemmedList('trackerWords', 'restWords'),
  clear: getStemmedList('trackerWords', 'clearWords'),
  slip: getStemmedList('trackerWords', 'slipWords'),
  omitted: getStemmedList('trackerWords', 'abstinenceClauseWords'),
  kept: getStemmedList('trackerWords', 'abstinenceClauseWords', 'completedWords'),
};

function hasWord(tokens: readonly Token[], pattern: RegExp): boolean {
  return tokens.some(({ word }) => pattern.test(word));
}

function splitAtMention(tokens: readonly Token[], mention: HabitMention): MentionContext {
  // The mentions that "both walks" is split into are copies, whose tokens hold the original.
  const isOwn = (token: Token) =>
    mention.candidates.some((habit) => token.mention?.candidates.includes(habit));
  const startIndex = tokens.findIndex(isOwn);
  const endIndex = tokens.findLastIndex(isOwn) + 1;
  const nameTokens = mention.candidates.flatMap(getNameTokens);
  return {
    before: tokens.slice(0, Math.max(startIndex, 0)),
    mentionTokens: tokens.slice(Math.max(startIndex, 0), endIndex),
    after: tokens.slice(endIndex),
    nameStems: new Set(nameTokens.map(({ stem }) => stem)),
    isBreakHabit: mention.candidates[0]?.kind === 'break' && !mention.isNegated,
  };
}

/** Returns `tokens` up to the circumstance in "done in the park" or "slipped at the party". */
function removeCircumstance(tokens: readonly Token[]): readonly Token[] {
  const habitIndex = tokens.findLastIndex(({ mention }) => mention);
  const openerIndex = tokens.findIndex(
    ({ word }, index) => index > habitIndex && CIRCUMSTANCE_OPENERS.has(word),
  );
  const statement = tokens.slice(0, openerIndex);
  const isNarrative = statement.some(({ form, word }) => form === 'past' || word === 'slip');
  const isForOtherPerson =
    tokens[openerIndex]?.word === 'for' && tokens.slice(openerIndex).some(isPerson);
  return openerIndex !== -1 && isNarrative && !isForOtherPerson ? statement : tokens;
}

/** Returns `tokens` without the run-on reason in "untick the cold shower it was a warm one". */
function removeExplanation(tokens: readonly Token[]): readonly Token[] {
  const startIndex = tokens.findIndex(
    ({ word }, index) =>
      word === 'it' &&
      tokens[index + 1]?.word === 'was' &&
      tokens.slice(0, index).some(({ mention }) => isTracked(mention)),
  );
  return startIndex === -1 ? tokens : tokens.slice(0, startIndex);
}

/** False for "remove sugar", which names nothing that a tracker has. */
function refersToTracker({ intent }: Statement, clauses: readonly ParsedClause[]): boolean {
  const isGeneralCommand = intent === 'record' || intent === 'clear';
  return !isGeneralCommand || clauses.some(({ tokens }) => containsPhrase(tokens, TRACKING_WORDS));
}

/** True for "mark alcohol", which can mean a clean day, unlike "log a beer". */
function leavesStateOpen(mention: HabitMention, tokens: readonly Token[]): boolean {
  const isBreakName = mention.candidates[0]?.kind === 'break' && mention.quality === 'name';
  const isOccasion = tokens.some(
    ({ word, number, form }) => number ?? (form === 'past' || /^(a|an|another|some)$/.test(word)),
  );
  return isBreakName && !isOccasion && hasWord(tokens, /^(mark|update|check|tick)$/);
}

/** True for a noun or an adjective that is not a person, and does not form a compound with the habit. */
function isIncidental(token: Token, { before, after }: MentionContext): boolean {
  return (
    /NOUN|ADJ|UNKNOWN|INTJ/.test(token.partOfSpeech) &&
    getWordClass(token) === undefined &&
    token !== before.at(-1) &&
    token !== after[0]
  );
}

/** True for "sink empty" and "inbox cleared", which do not ask to empty a day. */
function describesClearedThing(mention: HabitMention, { before, after }: MentionContext): boolean {
  return (
    hasWord([...before, ...after], /^(cleared|emptied|wiped|scrubbed)$/) ||
    (mention.quality === 'related' &&
      before.every(isObjectPrefix) &&
      hasWord(after, /^(empty|clear)$/))
  );
}

function isKnownWording({ intent, clause }: Statement, mention: HabitMention): boolean {
  const tokens = removeExplanation(clause.tokens);
  const context = splitAtMention(tokens, mention);
  const vocabulary = VOCABULARIES[intent];
  if (vocabulary === undefined) {
    const canBePlan =
      hasWord(unmaskEntities(tokens), /^tonight$/) &&
      !tokens.some(({ form, word }) => form === 'past' || word === 'read');
    // "So much for no sugar" and "an alcohol-free beer" are not abstinence.
    const isComment = mention.isNegated && hasWord(context.before, /^(for|at|on|with|a|an)$/);
    return (
      !canBePlan &&
      !isComment &&
      isPerformanceReport(context) &&
      meetsHabitConditions(tokens, mention)
    );
  }
  if (intent === 'clear' && describesClearedThing(mention, context)) return false;
  if (intent === 'record' && leavesStateOpen(mention, tokens)) return false;
  // "Did not smoke at work" says nothing about the rest of the day.
  const checkedTokens = intent === 'omitted' ? tokens : removeCircumstance(tokens);
  const unknownTokens = listUnknownTokens(checkedTokens, vocabulary).filter(
    (token) => !isTracked(token.mention) && !context.nameStems.has(token.stem),
  );
  const toleratedCount = containsPhrase(tokens, EXPLICIT_STATES) ? 1 : 0;
  return (
    unknownTokens.length <= toleratedCount &&
    unknownTokens.every((token) => isIncidental(token, context))
  );
}

function isClauseExplained(statement: Statement, mention: HabitMention): boolean {
  const { clause, intentClause, isConfirmed } = statement;
  const isSubstitute =
    statement.intent !== 'clear' && containsPhrase(clause.tokens, SUBSTITUTE_WORDS);
  if (hasUnresolvedTime(clause) || hasAlternativeHabits(statement) || isSubstitute) return false;
  if (isConfirmed) return true;
  return (
    isPolarityClear(statement, mention) &&
    !isInformationQuestion(intentClause.tokens) &&
    isKnownWording({ ...statement, clause: intentClause }, mention)
  );
}

/** True when the message accounts for the mark that `statement` makes on `mention`. */
export type EvidenceCheck = (statement: Statement, mention: HabitMention) => boolean;

/** Creates the check for one message, so that what its marks have in common is computed once. */
export function createEvidenceCheck(
  statements: readonly Statement[],
  clauses: readonly ParsedClause[],
): EvidenceCheck {
  if (isNotAsserted(clauses) || isDeferred(clauses)) return () => false;
  const unexplainedStatements = statements.filter((statement) =>
    statement.mentions.some((mention) => !isClauseExplained(statement, mention)),
  );
  // The members of a list share their probabilities: "remove wine and beer from my basket".
  const hasUnexplainedMember = (statement: Statement) =>
    unexplainedStatements.some(
      (other) =>
        other !== statement && other.clause.probabilities === statement.clause.probabilities,
    );

  return (statement, mention) =>
    !isFigurative(mention, clauses) &&
    !isLooseAddition(statement, mention, statements) &&
    refersToTracker(statement, clauses) &&
    !isContradicted(statement, mention, clauses) &&
    !hasUnusedDate(statement, clauses) &&
    !hasDoubtfulDate(statement, clauses) &&
    isClauseExplained(statement, mention) &&
    !hasUnexplainedMember(statement);
}
