import { toDayNumber } from '../calendar';
import type { HabitRecord } from '../habits';
import { isMissDay, type CalendarContext } from '../streaks';
import { REFLECTION_TAGS, type Reflection, type ReflectionTag } from './reflection';

export interface TagCount {
  tag: ReflectionTag;
  count: number;
}

/** False for a dismissed reflection, and for one whose day is no longer a miss. */
function isCountedReflection(
  record: HabitRecord,
  reflection: Reflection,
  context: CalendarContext,
): boolean {
  return !reflection.dismissed && isMissDay(record, toDayNumber(reflection.date), context);
}

/** Returns the reflections that the tally and the pattern analysis read, oldest first. */
export function listCountedReflections(
  record: HabitRecord,
  context: CalendarContext,
): Reflection[] {
  return record.reflections.filter((reflection) =>
    isCountedReflection(record, reflection, context),
  );
}

/** Returns the tags in use, most frequent first. Ties keep the order of `REFLECTION_TAGS`. */
export function countTags(reflections: readonly Reflection[]): TagCount[] {
  return REFLECTION_TAGS.map((tag) => ({
    tag,
    count: reflections.filter(({ tags }) => tags.includes(tag)).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}
