import {
  listActiveRecords,
  listArchivedRecords,
  normalizeHabitName,
  type HabitRecord,
  type UserData,
} from '@habit/core';
import { ToolError } from './tool-error';

const MAX_CANDIDATE_COUNT = 5;

/**
 * Returns the active habit called `habitName`, ignoring case. A partial match is never accepted:
 * it throws a question, because a guess could write to the wrong habit.
 */
export function resolveHabit(data: UserData, habitName: string): HabitRecord {
  const query = normalizeHabitName(habitName);
  const isExactMatch = ({ habit }: HabitRecord) => normalizeHabitName(habit.name) === query;
  const activeRecords = listActiveRecords(data);

  const record = activeRecords.find(isExactMatch);
  if (record !== undefined) return record;

  if (listArchivedRecords(data).some(isExactMatch)) {
    throw new ToolError(`${habitName} is archived. Restore it from the Archive first.`);
  }
  const candidateNames = activeRecords
    .map(({ habit }) => habit.name)
    .filter((name) => normalizeHabitName(name).includes(query))
    .slice(0, MAX_CANDIDATE_COUNT);
  throw new ToolError(
    candidateNames.length > 0
      ? `Did you mean ${candidateNames.join(' or ')}?`
      : `I couldn’t find a habit called ${habitName} on your board.`,
  );
}
