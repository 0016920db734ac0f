import { getWeekdayName, type AnalysisRequest, type HabitKind } from '@habit/core';
import { capitalize } from '../capitalize';
import {
  findLeadingReasons,
  findReasonChange,
  type LeadingReasons,
  type Reason,
  type ReasonChange,
} from './reasons';
import { findRecurringPhrases, type RecurringPhrase } from './recurring-phrases';
import { findWeekdayCluster, type WeekdayCluster } from './weekday-cluster';
import { GENERAL_SUGGESTIONS, MISS_NOUNS, REASON_PHRASES, REASON_SUGGESTIONS } from './wording';

/** Returns "2 of these 5 misses", or "all 5 of these misses". */
function formatShare(count: number, totalCount: number, noun: string): string {
  return count === totalCount
    ? `all ${count} of these ${noun}`
    : `${count} of these ${totalCount} ${noun}`;
}

function describeReasons({ reasons }: LeadingReasons, share: string): string {
  const subject = reasons.map((reason) => REASON_PHRASES[reason]).join(' and ');
  return `${subject} ${reasons.length === 1 ? 'is' : 'are each'} behind ${share}.`;
}

function describeCluster({ weekdays }: WeekdayCluster, share: string): string {
  return `${share} fell on a ${weekdays.map(getWeekdayName).join(' or ')}.`;
}

function describePhrases(phrases: readonly RecurringPhrase[]): string {
  const mentions = phrases.map(({ text, noteCount }) => `“${text}” in ${noteCount} notes`);
  return `you mention ${mentions.join(' and ')}.`;
}

function describeChange({ reason, groupSize, earlierCount, laterCount }: ReasonChange): string {
  const direction = laterCount > earlierCount ? 'more' : 'less';
  return (
    `${REASON_PHRASES[reason]} comes up ${direction} lately: in ${laterCount || 'none'} of the ` +
    `last ${groupSize}, against ${earlierCount || 'none'} of the first ${groupSize}.`
  );
}

/** Prefers a growing reason to the overall leader, and never picks one that is fading. */
function chooseReasonToAddress(
  leading: LeadingReasons | null,
  change: ReasonChange | null,
): Reason | undefined {
  if (change !== null && change.laterCount > change.earlierCount) return change.reason;
  return leading?.reasons.find((reason) => reason !== change?.reason);
}

function createSuggestion(
  kind: HabitKind,
  reason: Reason | undefined,
  cluster: WeekdayCluster | null,
): string {
  const advice =
    reason === undefined ? GENERAL_SUGGESTIONS[kind] : REASON_SUGGESTIONS[kind][reason];
  if (cluster === null) return `${advice}.`;
  const weekdayNames = cluster.weekdays.map((weekday) => `${getWeekdayName(weekday)}s`);
  return `${advice}, especially on ${weekdayNames.join(' and ')}.`;
}

/** Returns one paragraph: each pattern that the counts support, then one suggestion. */
export function describeMissPatterns(request: AnalysisRequest): string {
  const { habit, reflections } = request;
  const noun = MISS_NOUNS[habit.kind];
  const getShare = (count: number) => formatShare(count, reflections.length, noun);

  const leading = findLeadingReasons(reflections);
  const cluster = findWeekdayCluster(request);
  const phrases = findRecurringPhrases(reflections.map(({ note }) => note));
  const change = findReasonChange(reflections);

  const findings: string[] = [];
  if (leading !== null) findings.push(describeReasons(leading, getShare(leading.count)));
  if (cluster !== null) findings.push(describeCluster(cluster, getShare(cluster.count)));
  if (phrases.length > 0) findings.push(describePhrases(phrases));
  if (change !== null) findings.push(describeChange(change));
  if (findings.length === 0) {
    findings.push(
      `no clear pattern yet: no reason or day stands out in these ${reflections.length} ${noun}.`,
    );
  }

  const suggestion = createSuggestion(habit.kind, chooseReasonToAddress(leading, change), cluster);
  return [...findings.map(capitalize), suggestion].join(' ');
}
