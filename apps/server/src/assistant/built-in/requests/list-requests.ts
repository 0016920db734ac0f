import { listTargets } from '../entities/entity';
import type { LanguageModel } from '../intents/language-model';
import { isQuestion } from '../intents/clause-shape';
import { getWordClass } from '../text/word-classes';
import { listAddRequests } from './add-requests';
import { findUnnamedMarkRequest, listMarkRequests } from './mark-requests';
import type { ParsedClause, ParsedMessage, UserContext } from './parse-message';
import { listSummaryRequests } from './summary-requests';
import type { UserRequest } from './user-request';

const MIN_REPORT_PROBABILITY = 0.6;

/** Beside a change, a question needs this probability. */
const MIN_SUMMARY_PROBABILITY = 0.55;

function isNotDoubtfulQuestion({ intent, probabilities, tokens }: ParsedClause): boolean {
  const isRequest = tokens.some((token) => /display|statistic/.test(getWordClass(token) ?? ''));
  return (
    intent !== 'summary' ||
    ((isQuestion(tokens) || isRequest) &&
      (probabilities.get(intent) ?? 0) >= MIN_SUMMARY_PROBABILITY)
  );
}

function listReportRequests(clauses: readonly ParsedClause[]): UserRequest[] {
  const reportIndex = clauses.findIndex(
    ({ intent, probabilities, tokens }) =>
      (probabilities.get('report') ?? 0) >= MIN_REPORT_PROBABILITY ||
      (intent === 'report' && tokens.some(({ word }) => word === 'report' || word === 'summary')),
  );
  // "Drive, please, a full report" has no clause that is a whole request.
  const words = clauses.flatMap(({ tokens }) => tokens.map(({ word }) => word));
  const isTelegraphic =
    clauses.length > 1 &&
    clauses.some(({ intent, tokens }) => intent === 'fragment' && listTargets(tokens).length > 0) &&
    words.some((word) => word === 'report' || word === 'summary');
  if (reportIndex === -1 && !isTelegraphic) return [];
  const targetClauses = clauses.filter(
    ({ intent, tokens }) =>
      (intent === 'report' || intent === 'fragment') && tokens[0]?.word !== 'not',
  );
  const getTargets = (sources: readonly ParsedClause[]) =>
    listTargets(
      sources.flatMap(({ tokens }) =>
        tokens.filter((_, index) => !/^(not|of|than)$/.test(tokens[index - 1]?.word ?? '')),
      ),
    );
  const ownTargets = getTargets(targetClauses);
  const targets = [...new Set(ownTargets.length > 0 ? ownTargets : getTargets(clauses))];
  const isChoice =
    targets.length > 1 && clauses[reportIndex]?.tokens.some(({ word }) => word === 'or');
  if (targets.length === 0 || isChoice) return [{ type: 'report', target: null }];
  return targets.map((target) => ({ type: 'report', target }));
}

/** Returns everything that `message` asks a tool to do, in the order in which to do it. */
export function listRequests(
  message: ParsedMessage,
  context: UserContext,
  model: LanguageModel,
): UserRequest[] {
  const { clauses } = message;
  const marks = listMarkRequests(clauses, context);
  const reports = listReportRequests(clauses);
  // In "I swam, add it", there is no new habit.
  const additions = listAddRequests(message, model).filter(
    ({ name }) => name !== null || marks.length === 0,
  );
  // "Add French, apart from the Spanish one" only compares with a habit.
  const statedMarks = marks.filter(
    ({ intent, isCertain }) => additions.length === 0 || (isCertain && intent !== 'fragment'),
  );
  const hasChanges = additions.length + statedMarks.length > 0;
  // "Sum up my month and send it to GitHub" is one request.
  const summaries =
    reports.length > 0
      ? []
      : listSummaryRequests(hasChanges ? clauses.filter(isNotDoubtfulQuestion) : clauses);
  const requests = [...additions, ...statedMarks, ...summaries, ...reports];
  if (requests.length > 0 || clauses.some(({ mentions }) => mentions.length > 0)) return requests;
  const unnamedMark = findUnnamedMarkRequest(clauses, context);
  return unnamedMark === null ? [] : [unnamedMark];
}
