import { toDayNumber, type DayNumber, type DayRange } from '../calendar';
import { getLastMarkDay, getStartDay, type HabitRecord } from '../habits';

/** Returns the days from the habit's start to `today`, or to its last tracked day if archived. */
export function getHistoryRange({ habit, marks }: HabitRecord, today: DayNumber): DayRange {
  const startDay = getStartDay(habit);
  const lastTrackedDay =
    habit.archivedAt === null
      ? today
      : Math.max(toDayNumber(habit.archivedAt) - 1, getLastMarkDay(marks) ?? startDay);
  return { startDay, endDay: Math.max(startDay, Math.min(lastTrackedDay, today)) };
}
