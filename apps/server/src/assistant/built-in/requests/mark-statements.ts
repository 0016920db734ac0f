import { getWordList } from '../data/word-lists';
import { listDates } from '../entities/entity';
import { isPastReport } from '../intents/clause-shape';
import { isMarkIntent, type Intent } from '../intents/intent';
import type { HabitMention } from '../text/annotations';
import { containsPhrase, joinWords } from '../text/phrases';
import type { ParsedClause } from './parsed-message';

/** What a message says about some habits, after the clauses that refer back to them are applied. */
export interface Statement {
  mentions: HabitMention[];
  /** The clause that names the habits. */
  clause: ParsedClause;
  intent: Intent;
  /** The clause that gives the intent. */
  intentClause: ParsedClause;
  /** True when a second clause asks for the mark: "…, log it". */
  isConfirmed: boolean;
}

const PRONOUNS = getWordList('pronouns');
const RETRACTIONS = getWordList('retractions');
const AFTER_ALL_MARKERS = getWordList('afterAllMarkers');
const AFFIRMATIONS = new Set(['yes', 'yep', 'yup', 'yeah']);
const MARKING_VERBS = getWordList('markingVerbs');
const MISSING_MARK_PHRASES = getWordList('missingMarkPhrases');
const MOVE_MARKERS = getWordList('moveMarkers');
const OVERRIDING_INTENTS = new Set<Intent>(['rest', 'clear', 'slip', 'kept']);
const NEUTRAL_INTENTS = new Set<Intent>([
  'fragment',
  'other',
  'alreadyMarked',
  'greeting',
  'thanks',
]);

/** A clause without a habit needs this probability to change what another clause says. */
const MIN_OVERRIDE_PROBABILITY = 0.6;

export function hasDate(clause: ParsedClause): boolean {
  return listDates(clause.tokens).length > 0;
}

/** True for "I took it" and "I did", whose object is a habit named earlier. */
export function refersBack({ tokens }: ParsedClause): boolean {
  return tokens.slice(-2).some(({ word }) => /^(it|them|did|went)$/.test(word));
}

/** True for "I never logged the gym" and "the board is missing my walk". */
function reportsMissingMark({ tokens }: ParsedClause): boolean {
  return containsPhrase(tokens, MISSING_MARK_PHRASES);
}

function createStatement(clause: ParsedClause, mentions: HabitMention[]): Statement {
  return { mentions, clause, intent: clause.intent, intentClause: clause, isConfirmed: false };
}

function isConfident({ intent, probabilities }: ParsedClause): boolean {
  return (probabilities.get(intent) ?? 0) >= MIN_OVERRIDE_PROBABILITY;
}

function overrideIntent(
  statement: Statement,
  clause: ParsedClause,
  intent = clause.intent,
): Statement {
  return { ...statement, intent, intentClause: clause };
}

function confirmStatement(statement: Statement): Statement {
  return { ...statement, isConfirmed: true };
}

/** Applies "…, make it a rest day", unless the clause is an aside: "ran, but slipped on the ice". */
function applyLaterState(statement: Statement, clause: ParsedClause): Statement {
  const isBuildHabit = statement.mentions[0]?.candidates[0]?.kind === 'build';
  const isAside = isBuildHabit
    ? clause.intent === 'slip'
    : clause.intent === 'kept' && statement.intent === 'performed';
  return isAside ? statement : overrideIntent(statement, clause);
}

/** Applies "…, but I didn't", which clears a mark that the user says is already there. */
function applyLaterDenial(statement: Statement, clause: ParsedClause): Statement {
  if (statement.intent === 'hold' || reportsMissingMark(statement.clause)) return statement;
  // "Ticked" reports an existing mark, and "ticking" does not.
  const reportsMark = statement.clause.tokens.some(
    ({ word, form }) => form === 'past' && MARKING_VERBS.has(word),
  );
  const isRetraction =
    statement.intent === 'alreadyMarked' || clause.link === 'CORRECTION' || reportsMark;
  return isRetraction ? confirmStatement(overrideIntent(statement, clause, 'clear')) : statement;
}

/** Applies "…, log it" and "…, I did it". */
function applyLaterRequest(statement: Statement, clause: ParsedClause): Statement {
  const isContradiction =
    statement.intent === 'plan' ||
    clause.link === 'CORRECTION' ||
    (statement.intent === 'omitted' && clause.tokens.some(({ word }) => word === 'done'));
  if (NEUTRAL_INTENTS.has(statement.intent) || (clause.intent === 'completed' && isContradiction)) {
    return confirmStatement(overrideIntent(statement, clause));
  }
  // "Log it" does not make a doubtful rest day or removal any likelier.
  return statement.intent === 'rest' || statement.intent === 'clear'
    ? statement
    : confirmStatement(statement);
}

/** Returns `statement` as amended by a later `clause` that names no habit. */
function amendStatement(statement: Statement, clause: ParsedClause): Statement {
  const { intent, tokens } = clause;
  if (statement.intent === 'fragment' && AFFIRMATIONS.has(joinWords(tokens))) {
    return confirmStatement({ ...statement, intent: 'completed' });
  }
  if (intent === 'hold' || containsPhrase(tokens, RETRACTIONS)) {
    // In "rest day, don't count it", the second clause explains the first.
    return statement.intent === 'rest' ? statement : overrideIntent(statement, clause, 'hold');
  }
  if (isPastReport(tokens) && refersBack(clause) && reportsMissingMark(statement.clause)) {
    return confirmStatement(overrideIntent(statement, clause, 'performed'));
  }
  if (!isConfident(clause)) return statement;
  if (intent === 'rest' || intent === 'clear') return applyLaterState(statement, clause);
  if (statement.intent === 'otherPerson') return statement;
  switch (intent) {
    case 'slip':
    case 'kept':
      return applyLaterState(statement, clause);
    case 'omitted':
      return applyLaterDenial(statement, clause);
    case 'record':
    case 'completed':
      return applyLaterRequest(statement, clause);
    case 'add':
      return statement.intent === 'performed' ? confirmStatement(statement) : statement;
    case 'performed': {
      const isAfterAll = statement.intent === 'plan' && containsPhrase(tokens, AFTER_ALL_MARKERS);
      return isAfterAll ? confirmStatement(overrideIntent(statement, clause)) : statement;
    }
    default:
      return statement;
  }
}

/** True for "rest day Tuesday" after "walked Monday", which is a second mark for the same habit. */
function isSeparateMark(statement: Statement, clause: ParsedClause): boolean {
  if (!hasDate(clause) || !hasDate(statement.clause) || clause.link === 'CORRECTION') return false;
  if (!isMarkIntent(statement.intent) || !isMarkIntent(clause.intent)) return false;
  const isReference =
    containsPhrase(clause.tokens, PRONOUNS) || clause.tokens.some(({ word }) => word === 'again');
  return clause.intent !== 'performed' || isReference;
}

/** True for the second half of "I ticked Monday's gym, but it was Sunday" or "…, but I meant swim". */
function isMoved(statement: Statement, clause: ParsedClause): boolean {
  const isSameHabit = clause.mentions[0]?.candidates[0] === statement.mentions[0]?.candidates[0];
  return (
    statement.intent === 'alreadyMarked' &&
    (!isSameHabit || hasDate(clause)) &&
    /^(fragment|performed|other|move|plan)$/.test(clause.intent) &&
    containsPhrase(clause.tokens, MOVE_MARKERS) &&
    !clause.tokens.some(({ word }) => word === 'not')
  );
}

/** Applies a state that precedes its habit: "Rest day today, no gym". */
function applyLeadingClause(
  statement: Statement,
  leadingClause: ParsedClause | undefined,
): Statement {
  if (leadingClause === undefined || statement.clause.link === 'but') return statement;
  const { intent } = leadingClause;
  const isOverriding = OVERRIDING_INTENTS.has(intent) && isConfident(leadingClause);
  const isOpen = NEUTRAL_INTENTS.has(statement.intent) || statement.intent === 'omitted';
  if (isOverriding && isOpen) return overrideIntent(statement, leadingClause);
  const isAgreed =
    isMarkIntent(intent) &&
    intent !== 'fragment' &&
    /^(performed|completed|record)$/.test(statement.intent);
  return isAgreed ? confirmStatement(statement) : statement;
}

/** Returns how many statements at the end of `statements` a following "it" or "them" covers. */
function countReferents(statements: readonly Statement[], clause: ParsedClause): number {
  const last = statements.at(-1);
  if (last?.intent === 'otherPerson') return 1;
  const isPlural = clause.tokens.some(({ word }) => /^(both|them|those|all)$/.test(word));
  const startIndex = statements.findLastIndex(
    (statement) => !isPlural && statement.intent !== last?.intent,
  );
  return statements.length - startIndex - 1;
}

/** True for "I ticked the wrong one" after one mark has been cleared and another set. */
function isExplanation(statements: readonly Statement[], clause: ParsedClause): boolean {
  return clause.intent === 'clear' && statements.some(({ intent }) => intent === 'clear');
}

/** Returns the last statement cleared, and the one that `clause` puts in its place. */
function createMove(last: Statement, clause: ParsedClause): Statement[] {
  const mentions = clause.mentions.length > 0 ? clause.mentions : last.mentions;
  return [
    confirmStatement({ ...last, intent: 'clear' }),
    confirmStatement({ ...createStatement(clause, mentions), intent: 'performed' }),
  ];
}

/** Returns `statements` extended or amended by `clause`. */
function applyClause(
  statements: readonly Statement[],
  clause: ParsedClause,
  previous: ParsedClause | undefined,
): readonly Statement[] {
  const last = statements.at(-1);
  const earlierStatements = statements.slice(0, -1);
  if (clause.mentions.length > 0) {
    const statement = createStatement(clause, clause.mentions);
    if (last === undefined) return [applyLeadingClause(statement, previous)];
    if (isMoved(last, clause)) return [...earlierStatements, ...createMove(last, clause)];
    const isReplacement = clause.link === 'CORRECTION' && last.intent === clause.intent;
    return [...(isReplacement ? earlierStatements : statements), statement];
  }
  const isAboutOtherActivity = clause.tokens.some(({ mention }) => mention);
  if (last === undefined || isAboutOtherActivity) return statements;
  if (hasDate(clause) && isMoved(last, clause))
    return [...earlierStatements, ...createMove(last, clause)];
  if (isSeparateMark(last, clause)) {
    const intentClause = clause.intent === 'fragment' ? last.intentClause : clause;
    return [...statements, overrideIntent(createStatement(clause, last.mentions), intentClause)];
  }
  if (isExplanation(statements, clause)) return statements;
  const firstReferentIndex = statements.length - countReferents(statements, clause);
  return statements.map((statement, index) =>
    index < firstReferentIndex ? statement : amendStatement(statement, clause),
  );
}

/** Returns one statement per clause that names a habit, amended by the clauses around it. */
export function listStatements(clauses: readonly ParsedClause[]): readonly Statement[] {
  return clauses.reduce<readonly Statement[]>(
    (statements, clause, index) => applyClause(statements, clause, clauses[index - 1]),
    [],
  );
}
