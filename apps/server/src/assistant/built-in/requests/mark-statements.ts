import { getWordList } from '../data/word-lists';
import { listDates } from '../entities/entity';
import type { HabitMention } from '../entities/habit-mentions';
import { isMarkIntent, type Intent } from '../intents/intent';
import { containsPhrase, joinWords } from '../text/phrases';
import type { ParsedClause } from './parse-message';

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

function createStatement(clause: ParsedClause, mentions: HabitMention[]): Statement {
  return { mentions, clause, intent: clause.intent, intentClause: clause, isConfirmed: false };
}

function isConfident({ intent, probabilities }: ParsedClause): boolean {
  return (probabilities.get(intent) ?? 0) >= MIN_OVERRIDE_PROBABILITY;
}

/** Returns `statement` as amended by a later `clause` that names no habit. */
function amendStatement(statement: Statement, clause: ParsedClause): Statement {
  const { intent } = clause;
  const overridden = { ...statement, intent, intentClause: clause };
  if (statement.intent === 'fragment' && AFFIRMATIONS.has(joinWords(clause.tokens)))
    return { ...statement, intent: 'completed', isConfirmed: true };
  if (intent === 'hold' || containsPhrase(clause.tokens, RETRACTIONS)) {
    return statement.intent === 'rest' ? statement : { ...overridden, intent: 'hold' };
  }
  const isInstruction = intent === 'rest' || intent === 'clear';
  if (!isConfident(clause) || (statement.intent === 'otherPerson' && !isInstruction))
    return statement;
  const isBuildHabit = statement.mentions[0]?.candidates[0]?.kind === 'build';
  if (OVERRIDING_INTENTS.has(intent)) {
    const isAside = isBuildHabit
      ? intent === 'slip'
      : intent === 'kept' && statement.intent === 'performed';
    return isAside ? statement : overridden;
  }
  if (
    intent === 'performed' &&
    statement.intent === 'plan' &&
    containsPhrase(clause.tokens, AFTER_ALL_MARKERS)
  )
    return { ...overridden, isConfirmed: true };
  const isRetraction =
    statement.intent === 'alreadyMarked' ||
    statement.clause.tokens.some(({ word }) => /^(tick|mark|tapp)(ed|ing)$/.test(word)) ||
    clause.link === 'CORRECTION';
  if (intent === 'omitted' && isRetraction)
    return { ...overridden, intent: 'clear', isConfirmed: true };
  if (
    intent === 'record' ||
    intent === 'completed' ||
    (intent === 'add' && statement.intent === 'performed')
  ) {
    const isAfterAll =
      intent === 'completed' &&
      (statement.intent === 'plan' ||
        (statement.intent === 'omitted' && clause.tokens.some(({ word }) => word === 'done')) ||
        clause.link === 'CORRECTION');
    if (NEUTRAL_INTENTS.has(statement.intent) || isAfterAll)
      return { ...overridden, isConfirmed: true };
    // "Log it" does not make a doubtful rest day or removal any likelier.
    return { ...statement, isConfirmed: !/^(rest|clear)$/.test(statement.intent) };
  }
  return statement;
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

function toPerformed(statement: Statement): Statement {
  return { ...statement, intent: 'performed', isConfirmed: true };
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
  if (isOverriding && isOpen) return { ...statement, intent, intentClause: leadingClause };
  const isAgreed =
    isMarkIntent(intent) &&
    intent !== 'fragment' &&
    /^(performed|completed|record)$/.test(statement.intent);
  return isAgreed ? { ...statement, isConfirmed: true } : statement;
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

/** Returns one statement per clause that names a habit, amended by the clauses around it. */
export function listStatements(clauses: readonly ParsedClause[]): Statement[] {
  const statements: Statement[] = [];
  for (const [index, clause] of clauses.entries()) {
    const last = statements.at(-1);
    if (clause.mentions.length > 0) {
      const isReplacement = clause.link === 'CORRECTION' && last?.intent === clause.intent;
      if (isReplacement) statements.pop();
      else if (last && isMoved(last, clause))
        statements.splice(-1, 1, { ...last, intent: 'clear', isConfirmed: true });
      const previous = clauses[index - 1];
      const leadingClause = last === undefined ? previous : undefined;
      const statement = createStatement(clause, clause.mentions);
      statements.push(
        last && isMoved(last, clause)
          ? toPerformed(statement)
          : applyLeadingClause(statement, leadingClause),
      );
    } else if (last !== undefined && !clause.tokens.some(({ mention }) => mention)) {
      if (hasDate(clause) && isMoved(last, clause)) {
        statements.splice(
          -1,
          1,
          { ...last, intent: 'clear', isConfirmed: true },
          toPerformed(createStatement(clause, last.mentions)),
        );
      } else if (isSeparateMark(last, clause)) {
        const intentClause = clause.intent === 'fragment' ? last.intentClause : clause;
        statements.push({
          ...createStatement(clause, last.mentions),
          intent: intentClause.intent,
          intentClause,
        });
      } else if (!isExplanation(statements, clause)) {
        const referents = statements.splice(-countReferents(statements, clause));
        statements.push(...referents.map((statement) => amendStatement(statement, clause)));
      }
    }
  }
  return statements;
}
