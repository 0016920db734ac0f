import { REFLECTION_TAGS, type AnalysedReflection, type ReflectionTag } from '@habit/core';

/** A tag that names a cause, which "other" does not. */
export type Reason = Exclude<ReflectionTag, 'other'>;

export interface LeadingReasons {
  /** One reason, or two that tie. */
  reasons: [Reason] | [Reason, Reason];
  /** Reflections tagged with each of `reasons`. */
  count: number;
}

export interface ReasonChange {
  reason: Reason;
  /** The number of reflections in each of the two compared groups. */
  groupSize: number;
  earlierCount: number;
  laterCount: number;
}

const REASONS = REFLECTION_TAGS.filter((tag) => tag !== 'other');
const MIN_LEADING_COUNT = 2;
const MIN_LEADING_SHARE = 0.4;
const MIN_CHANGE_COUNT = 3;
const MIN_CHANGE_SHARE = 0.5;

function countReason(reflections: readonly AnalysedReflection[], reason: Reason): number {
  return reflections.filter(({ tags }) => tags.includes(reason)).length;
}

/** Returns the most frequent reason, or null when it is rare or three or more tie. */
export function findLeadingReasons(
  reflections: readonly AnalysedReflection[],
): LeadingReasons | null {
  const count = Math.max(...REASONS.map((reason) => countReason(reflections, reason)));
  if (count < MIN_LEADING_COUNT || count / reflections.length < MIN_LEADING_SHARE) return null;
  const [first, second, third] = REASONS.filter(
    (reason) => countReason(reflections, reason) === count,
  );
  if (first === undefined || third !== undefined) return null;
  return { reasons: second === undefined ? [first] : [first, second], count };
}

/** Returns a reason whose count differs clearly between the older and newer half, or null. */
export function findReasonChange(reflections: readonly AnalysedReflection[]): ReasonChange | null {
  const oldestFirst = [...reflections].sort((left, right) => left.date.localeCompare(right.date));
  const groupSize = Math.floor(oldestFirst.length / 2);
  const minDifference = Math.max(MIN_CHANGE_COUNT, groupSize * MIN_CHANGE_SHARE);
  const getIncrease = (change: ReasonChange) => change.laterCount - change.earlierCount;

  const changes = REASONS.map((reason) => ({
    reason,
    groupSize,
    earlierCount: countReason(oldestFirst.slice(0, groupSize), reason),
    laterCount: countReason(oldestFirst.slice(-groupSize), reason),
  }))
    .filter((change) => Math.abs(getIncrease(change)) >= minDifference)
    // A growing reason comes first, because the user can still act on it.
    .sort((left, right) => getIncrease(right) - getIncrease(left));
  return changes[0] ?? null;
}
