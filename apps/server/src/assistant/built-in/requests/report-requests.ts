import type { ReportTarget } from '@habit/core';
import { listTargets, unmaskEntities } from '../entities/entity';
import { containsPhrase } from '../text/phrases';
import { getStemmedList, toStems } from '../text/stemmed-lists';
import { getWordAt } from '../text/token';
import { isInformationQuestion, listUnknownTokens } from './known-words';
import type { ParsedClause } from './parsed-message';
import type { UserRequest } from './user-request';

const MIN_REPORT_PROBABILITY = 0.6;
const PROGRESS_REPORT_WORDS = getStemmedList('progressReportWords');
const PROGRESS_NOUNS = getStemmedList('progressNouns');
const REPORT_NOUNS = new Set(['report', 'summary']);

function isReportClause({ intent, probabilities, tokens }: ParsedClause): boolean {
  const isLikely = (probabilities.get('report') ?? 0) >= MIN_REPORT_PROBABILITY;
  return isLikely || (intent === 'report' && containsPhrase(tokens, REPORT_NOUNS));
}

/** True for "Drive, please, a full report", in which no clause is a whole request. */
function isTelegraphic(clauses: readonly ParsedClause[]): boolean {
  return (
    clauses.length > 1 &&
    clauses.some(({ intent, tokens }) => intent === 'fragment' && listTargets(tokens).length > 0) &&
    clauses.some(({ tokens }) => containsPhrase(tokens, REPORT_NOUNS))
  );
}

/** False for "push my changes to GitHub" and "I sent the report to Drive". */
function isReportExplained({ tokens }: ParsedClause, clauses: readonly ParsedClause[]): boolean {
  const stems = toStems(unmaskEntities(clauses.flatMap((clause) => clause.tokens)));
  if (!containsPhrase(stems, PROGRESS_NOUNS)) return false;
  const unknownTokens = listUnknownTokens(tokens, PROGRESS_REPORT_WORDS);
  const isNarrative = tokens.slice(0, 2).some(({ form }) => form === 'past');
  return unknownTokens.length === 0 && !isNarrative && !isInformationQuestion(tokens);
}

/** Leaves out the target in "not GitHub" and "instead of Drive". */
function listChosenTargets(clauses: readonly ParsedClause[]): ReportTarget[] {
  const tokens = clauses.flatMap((clause) => clause.tokens);
  const chosenTokens = tokens.filter(
    (_, index) => !/^(not|of|than)$/.test(getWordAt(tokens, index - 1)),
  );
  return [...new Set(listTargets(chosenTokens))];
}

/** Returns one request per target that `clauses` ask for a report in. */
export function listReportRequests(clauses: readonly ParsedClause[]): UserRequest[] {
  const reportClause = clauses.find(isReportClause);
  if (reportClause === undefined && !isTelegraphic(clauses)) return [];
  const ownTargets = listChosenTargets(
    clauses.filter(({ intent }) => intent === 'report' || intent === 'fragment'),
  );
  const targets = ownTargets.length > 0 ? ownTargets : listChosenTargets(clauses);
  const isChoice = targets.length > 1 && reportClause?.tokens.some(({ word }) => word === 'or');
  const isCertain = reportClause === undefined || isReportExplained(reportClause, clauses);
  if (targets.length === 0 || isChoice) return [{ type: 'report', target: null, isCertain }];
  return targets.map((target) => ({ type: 'report', target, isCertain }));
}
