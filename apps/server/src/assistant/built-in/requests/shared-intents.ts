import { getWordList } from '../data/word-lists';
import { listDates } from '../entities/entity';
import { isQuestion } from '../intents/clause-shape';
import { isMarkIntent, type Intent } from '../intents/intent';
import type { ParsedClause } from './parsed-message';

const DETERMINERS = getWordList('determiners');
const LIST_LINKS = new Set(['and', ',', 'then', 'also']);

/** A verb without a subject stays within the scope of these: "my son swam and read". */
const SCOPING_INTENTS = new Set<Intent>(['otherPerson', 'plan', 'summary', 'hold', 'reminder']);

/** Pleasantries and remarks that a following list does not continue: "Hi, gym today". */
const INERT_INTENTS = new Set<Intent>(['greeting', 'thanks', 'other', 'fragment']);

function copyIntent(clause: ParsedClause, { intent, probabilities }: ParsedClause): ParsedClause {
  return { ...clause, intent, probabilities };
}

function startsWithHabit({ tokens }: ParsedClause): boolean {
  return tokens.find(({ word }) => !DETERMINERS.has(word))?.mention !== undefined;
}

/** True for a habit with no predicate of its own: "gym", "French from Monday to Friday". */
function isListMember({ intent, tokens }: ParsedClause): boolean {
  if (!tokens.some(({ mention }) => mention) || tokens.at(-1)?.word === 'yes') return false;
  const isBare = tokens.every(({ mention, entity, partOfSpeech, word, form }) =>
    mention
      ? form !== 'past' && word !== 'read'
      : (entity ?? (partOfSpeech === 'ADP' || /^(my|the|both|please|too)$/.test(word))),
  );
  return intent === 'fragment' || (intent === 'performed' && isBare);
}

/** Returns the clause that ends the list at `index` with a predicate: "walk, run and gym done". */
function findListEnd(clauses: readonly ParsedClause[], index: number): ParsedClause | undefined {
  for (const clause of clauses.slice(index + 1)) {
    if (!LIST_LINKS.has(clause.link) || !startsWithHabit(clause)) return undefined;
    if (!isListMember(clause)) return clause;
  }
  return undefined;
}

function isWithinScope(clause: ParsedClause, previous: ParsedClause): boolean {
  if (clause.link !== 'and' || !SCOPING_INTENTS.has(previous.intent)) return false;
  if (
    clause.intent !== 'performed' ||
    clause.tokens.some(({ word }) => word === 'i' || word === 'we')
  )
    return false;
  return previous.intent === 'otherPerson' || clause.tokens[0]?.form !== 'past';
}

/** True for "New habit:", after which any words are the habit's name. */
function isHeading({ intent, tokens }: ParsedClause): boolean {
  return (
    intent === 'add' &&
    !tokens.some(({ mention }) => mention) &&
    /^(habit|one|new|break|quit)$/.test(tokens.at(-1)?.word ?? '')
  );
}

/** True for a question that the user answers at once: "Yoga? Done." */
function isRhetorical(clause: ParsedClause, next: ParsedClause | undefined): boolean {
  if (clause.intent !== 'summary' || next === undefined || next.mentions.length > 0) return false;
  const isConditional = next.tokens.some(({ word }) => word === 'if' || word === '?');
  const isAnswer =
    /^(completed|rest|slip)$/.test(next.intent) ||
    (next.intent === 'record' && !isQuestion(clause.tokens));
  return clause.mentions.length > 0 && isAnswer && !isConditional;
}

/** True for the first clause of "piano Saturday, gym rest Sunday" and "piano, sugar slip". */
function isSeparate(clause: ParsedClause, listEnd: ParsedClause): boolean {
  const isBuildHabit = clause.mentions[0]?.candidates[0]?.kind === 'build';
  const endsStatement = listEnd.link === ',' || listEnd.tokens.at(-1)?.word === 'DATE';
  return (
    (isBuildHabit && listEnd.intent === 'slip') ||
    (listDates(clause.tokens).length > 0 && endsStatement)
  );
}

function resolveClause(
  clause: ParsedClause,
  previous: ParsedClause | undefined,
  listEnd: ParsedClause | undefined,
): ParsedClause {
  const isStated = listEnd !== undefined && listEnd.intent !== 'performed';
  if (clause.intent === 'record' && isStated && isMarkIntent(listEnd.intent)) {
    // "Mark walk and gym as rest", but not "Log my walk on Monday, and gym was a rest day".
    return listDates(clause.tokens).length === 0 ? copyIntent(clause, listEnd) : clause;
  }
  if (previous !== undefined && isHeading(previous) && clause.link === ',')
    return copyIntent(clause, previous);
  if (previous !== undefined && isWithinScope(clause, previous))
    return copyIntent(clause, previous);
  if (!isListMember(clause)) return clause;

  const isContinuation =
    previous !== undefined &&
    LIST_LINKS.has(clause.link) &&
    (isMarkIntent(previous.intent) ||
      previous.tokens.some(({ mention }) => mention) ||
      clause.link === 'and') &&
    (!INERT_INTENTS.has(previous.intent) || (clause.link === 'and' && previous.intent === 'other'));
  const startsNewList = clause.link === ',' && isStated && listEnd.link === 'and';
  if (isContinuation && !startsNewList) return copyIntent(clause, previous);
  return listEnd === undefined || isSeparate(clause, listEnd)
    ? clause
    : copyIntent(clause, listEnd);
}

/** Gives each member of a list, such as "gym" in "untick walk and gym", the list's intent. */
export function shareIntents(clauses: readonly ParsedClause[]): ParsedClause[] {
  const results: ParsedClause[] = [];
  for (const [index, clause] of clauses.entries()) {
    const resolvedClause = resolveClause(clause, results.at(-1), findListEnd(clauses, index));
    results.push(
      isRhetorical(clause, clauses[index + 1]) ? { ...clause, intent: 'fragment' } : resolvedClause,
    );
  }
  return results;
}
