import type { DayNumber, WeekStart } from '../calendar';

/** The values besides a habit's record that its statistics depend on. */
export interface CalendarContext {
  today: DayNumber;
  weekStart: WeekStart;
}
