import type { DayRange } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { listDates } from '../entities/entity';
import { containsPhrase } from '../text/phrases';
import type { Token } from '../text/token';
import { listHabitNames } from './mark-requests';
import type { ParsedClause } from './parsed-message';
import { SUMMARY_TOPICS, type SummaryRequest, type SummaryTopic } from './user-request';

const ALL_HABITS = getWordList('allHabits');
const TOPIC_PHRASES = SUMMARY_TOPICS.filter((topic) => topic !== 'overview').map(
  (topic) => [topic, getWordList(`${topic}Topic`)] as const,
);

function findTopic(tokens: readonly Token[]): SummaryTopic {
  return TOPIC_PHRASES.find(([, phrases]) => containsPhrase(tokens, phrases))?.[0] ?? 'overview';
}

export function findRange(tokens: readonly Token[]): DayRange | null {
  const days = listDates(tokens).flatMap((date) => date.days);
  return days.length === 0 ? null : { startDay: Math.min(...days), endDay: Math.max(...days) };
}

/** Returns one request per habit that `clauses` ask about, or one for all habits. */
export function listSummaryRequests(clauses: readonly ParsedClause[]): SummaryRequest[] {
  const questions = clauses.filter(({ intent }) => intent === 'summary');
  if (questions.length === 0) return [];
  const tokens = questions.flatMap((clause) => clause.tokens);
  const ownMentions = questions.flatMap((clause) => clause.mentions);
  const topic = findTopic(tokens);
  // "I walked today. What's my streak?" is about the walk.
  const isAboutAll =
    containsPhrase(tokens, ALL_HABITS) || /remaining|strongest|weakest/.test(topic);
  const mentions =
    ownMentions.length > 0 || isAboutAll
      ? ownMentions
      : clauses.flatMap((clause) => clause.mentions);
  const candidateLists = new Map(
    mentions.map(({ candidates }) => [
      listHabitNames(candidates).join(),
      listHabitNames(candidates),
    ]),
  );
  const range = findRange(tokens);
  return (candidateLists.size > 0 ? [...candidateLists.values()] : [[]]).map((habitNames) => ({
    type: 'summary',
    habitNames,
    topic,
    range,
  }));
}
