import type { HabitKind, HabitOutline } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { isPastReport } from '../intents/clause-shape';
import { isMarkIntent, MARK_INTENTS, type MarkIntent } from '../intents/intent';
import type { HabitMention } from '../text/annotations';
import { containsPhrase } from '../text/phrases';
import { deniesAbstention } from './mark-conflicts';
import { findDateSource, resolveMarkDays } from './mark-dates';
import { createEvidenceCheck, type EvidenceCheck } from './mark-evidence';
import { hasDate, listStatements, type Statement } from './mark-statements';
import { getMarkOutcome } from './mark-states';
import type { ParsedClause, UserContext } from './parsed-message';
import { MAX_CANDIDATE_COUNT, type MarkRequest } from './user-request';

/** Below this probability, the assistant asks before it writes. */
const MIN_WRITE_PROBABILITY = 0.5;
/** The limit for a clause whose grammar alone suggests a report. */
const MIN_PAST_REPORT_PROBABILITY = 0.35;

/** When clauses disagree about a day, an instruction (2) outranks a narrative. */
const INTENT_PRIORITIES: Partial<Record<MarkIntent, number>> = {
  omitted: 0,
  fragment: 0,
  performed: 1,
  record: 1,
};

const ALL_HABITS = getWordList('allHabits');

export function listHabitNames(habits: readonly HabitOutline[]): string[] {
  return habits.slice(0, MAX_CANDIDATE_COUNT).map(({ name }) => name);
}

/** Sums the probabilities of all intents that would have the same outcome as `intent`. */
function getOutcomeProbability(
  clause: ParsedClause,
  intent: MarkIntent,
  kind: HabitKind,
  isNegated: boolean,
): number {
  const outcome = getMarkOutcome(intent, kind, isNegated);
  // A habit's name without a date does not say that anything happened.
  const intents = MARK_INTENTS.filter(
    (other) => other !== 'fragment' || intent === 'fragment' || hasDate(clause),
  );
  return intents
    .filter((other) => getMarkOutcome(other, kind, isNegated) === outcome)
    .reduce((sum, other) => sum + (clause.probabilities.get(other) ?? 0), 0);
}

/** Narrows "reading" to the candidate that another clause names, or that alone can slip. */
function narrowCandidates(
  mention: HabitMention,
  statement: Statement,
  statements: readonly Statement[],
) {
  const namedHabits = statements
    .flatMap(({ mentions }) => mentions)
    .flatMap(({ candidates }) => (candidates.length === 1 ? candidates : []));
  const preferences = [
    mention.candidates.filter((habit) => namedHabits.includes(habit)),
    mention.candidates.filter(({ kind }) => kind === 'break' && statement.intent === 'slip'),
  ];
  return preferences.find((candidates) => candidates.length === 1) ?? mention.candidates;
}

/** Reads "both walks" as each habit that "walk" can mean. */
function splitPluralMention(mention: HabitMention, { tokens }: ParsedClause): HabitMention[] {
  const startIndex = tokens.findIndex((token) => token.mention === mention);
  const isEveryCandidate = tokens
    .slice(Math.max(startIndex - 3, 0), startIndex)
    .some(({ word }) => word === 'both');
  if (!isEveryCandidate || mention.candidates.length !== 2) return [mention];
  return mention.candidates.map((habit) => ({ ...mention, candidates: [habit] }));
}

/** True for a message that is only a habit's name. */
function isBareName({ intent, clause }: Statement, statements: readonly Statement[]): boolean {
  return (
    intent === 'fragment' &&
    !clause.tokens.some(({ form, word }) => form === 'past' || word === 'yes') &&
    statements.flatMap(({ mentions }) => mentions).length === 1
  );
}

/** True when the classifier is sure enough of `intent`, or another clause supports it. */
function isLikely(
  statement: Statement,
  statements: readonly Statement[],
  intent: MarkIntent,
  habit: HabitOutline,
  isNegated: boolean,
): boolean {
  const { intentClause, isConfirmed } = statement;
  const isPlainReport = intent === 'performed' && isPastReport(intentClause.tokens);
  const minProbability = isPlainReport ? MIN_PAST_REPORT_PROBABILITY : MIN_WRITE_PROBABILITY;
  // The members of one list share their probabilities, and do not support each other.
  const isCorroborated = statements.some(
    (other) =>
      other.intentClause.probabilities !== intentClause.probabilities &&
      other.intent === intent &&
      other.mentions[0]?.candidates[0] === habit,
  );
  return (
    isConfirmed ||
    isCorroborated ||
    getOutcomeProbability(intentClause, intent, habit.kind, isNegated) >= minProbability
  );
}

/** For a build habit called "No phone", using the phone is a miss and avoiding it is done. */
function invertForAvoidance(
  intent: MarkIntent,
  habit: HabitOutline,
  isNegated: boolean,
): MarkIntent {
  if (habit.kind !== 'build' || !/^(no|avoid|quit|stop)\b/i.test(habit.name)) return intent;
  if (intent === 'omitted' && !isNegated) return 'kept';
  return intent === 'performed' && !isNegated ? 'omitted' : intent;
}

function createRequests(
  statement: Statement,
  statements: readonly Statement[],
  clauses: readonly ParsedClause[],
  isMarkExplained: EvidenceCheck,
  { today }: UserContext,
): MarkRequest[] {
  const { intent, clause } = statement;
  if (!isMarkIntent(intent)) return [];
  const dateSource = findDateSource(statement, clauses);
  const markDays = resolveMarkDays(dateSource ? [dateSource, clause] : [clause], intent, today);
  if (markDays === null) return [];
  const isStated = dateSource !== undefined || !isBareName(statement, statements);
  const mentions = statement.mentions.flatMap((mention) => splitPluralMention(mention, clause));
  return mentions.flatMap<MarkRequest>((mention) => {
    const candidates = narrowCandidates(mention, statement, statements);
    const [habit] = candidates;
    if (habit === undefined) return [];
    const { isNegated } = mention;
    const isIdentified = mention.quality !== 'partial' || candidates !== mention.candidates;
    const isDeniedAbstention =
      habit.kind === 'break' &&
      /^(omitted|kept)$/.test(intent) &&
      deniesAbstention(clause, mention);
    const ownIntent = isDeniedAbstention ? 'slip' : invertForAvoidance(intent, habit, isNegated);
    return {
      type: 'mark',
      habitNames: listHabitNames(candidates),
      intent: candidates.length === 1 ? ownIntent : intent,
      isNegated,
      ...markDays,
      isCertain:
        isStated &&
        isIdentified &&
        isMarkExplained(statement, mention) &&
        isLikely(statement, statements, intent, habit, isNegated),
    };
  });
}

/** Keeps one request per habit and day: by priority, then certainty, then the later one. */
function removeSupersededDays(requests: readonly MarkRequest[]): MarkRequest[] {
  const getRank = (request: MarkRequest) =>
    (INTENT_PRIORITIES[request.intent] ?? 2) * 2 * requests.length +
    (request.isCertain ? requests.length : 0) +
    requests.indexOf(request);
  return requests.flatMap((request, index) => {
    const sameHabitRequests = requests.filter(
      (other) => other.habitNames.join() === request.habitNames.join(),
    );
    const supersededDays = sameHabitRequests
      .filter((other) => other.areDaysExact && getRank(other) > getRank(request))
      .flatMap(({ days }) => days);
    const days = request.days.filter((day) => !supersededDays.includes(day));
    // A removal that outranks a later report of the same day leaves that report unexplained.
    const isDisputed =
      request.intent === 'clear' &&
      sameHabitRequests.some(
        (other) =>
          requests.indexOf(other) > index &&
          other.isCertain &&
          /^(performed|record)$/.test(other.intent) &&
          other.days.some((day) => days.includes(day)),
      );
    if (days.length === 0 && supersededDays.length > 0) return [];
    return { ...request, days, isCertain: request.isCertain && !isDisputed };
  });
}

/** Returns the marks that `clauses` ask for on habits that they name. */
export function listMarkRequests(
  clauses: readonly ParsedClause[],
  context: UserContext,
): MarkRequest[] {
  const statements = listStatements(clauses);
  const isMarkExplained = createEvidenceCheck(statements, clauses);
  return removeSupersededDays(
    statements.flatMap((statement) =>
      createRequests(statement, statements, clauses, isMarkExplained, context),
    ),
  );
}

/** Returns the mark that `clauses` ask for without naming a tracked habit: "did it", "rest day". */
export function findUnnamedMarkRequest(
  clauses: readonly ParsedClause[],
  context: UserContext,
): MarkRequest | null {
  const clause = clauses.find(
    ({ intent, mentions, tokens, probabilities }) =>
      mentions.length === 0 &&
      isMarkIntent(intent) &&
      intent !== 'fragment' &&
      intent !== 'omitted' &&
      (intent !== 'performed' || tokens.some(({ mention, word }) => mention ?? word === 'DATE')) &&
      (probabilities.get(intent) ?? 0) >= MIN_WRITE_PROBABILITY / 2,
  );
  if (clause === undefined || !isMarkIntent(clause.intent)) return null;
  const statement = {
    clause,
    intent: clause.intent,
    intentClause: clause,
    mentions: [],
    isConfirmed: false,
  };
  const markDays = resolveMarkDays(
    [findDateSource(statement, clauses) ?? clause],
    clause.intent,
    context.today,
  );
  if (markDays === null) return null;
  const isAboutAll = containsPhrase(clause.tokens, ALL_HABITS);
  const buildHabits = context.habits.filter(({ kind }) => kind === 'build');
  return {
    type: 'mark',
    habitNames: isAboutAll && buildHabits.length > 1 ? listHabitNames(buildHabits) : [],
    intent: clause.intent,
    isNegated: false,
    ...markDays,
    isCertain: true,
  };
}
