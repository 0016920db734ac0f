import { isQuestion } from '../intents/clause-shape';
import type { LanguageModel } from '../intents/language-model';
import { getWordClass } from '../text/word-classes';
import { listAddRequests } from './add-requests';
import { findUnnamedMarkRequest, listMarkRequests } from './mark-requests';
import type { ParsedClause, ParsedMessage, UserContext } from './parsed-message';
import { listReportRequests } from './report-requests';
import { listSummaryRequests } from './summary-requests';
import type { UserRequest } from './user-request';

/** Beside a change, a question needs this probability. */
const MIN_SUMMARY_PROBABILITY = 0.55;

function isKeptBesideChange({ intent, probabilities, tokens }: ParsedClause): boolean {
  const isRequest = tokens.some((token) => /display|statistic/.test(getWordClass(token) ?? ''));
  return (
    intent !== 'summary' ||
    ((isQuestion(tokens) || isRequest) &&
      (probabilities.get(intent) ?? 0) >= MIN_SUMMARY_PROBABILITY)
  );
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
      : listSummaryRequests(hasChanges ? clauses.filter(isKeptBesideChange) : clauses);
  const requests = [...additions, ...statedMarks, ...summaries, ...reports];
  if (requests.length > 0 || clauses.some(({ mentions }) => mentions.length > 0)) return requests;
  const unnamedMark = findUnnamedMarkRequest(clauses, context);
  return unnamedMark === null ? [] : [unnamedMark];
}
