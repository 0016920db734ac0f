import type { DayNumber, HabitOutline, ReportTarget, WeekStart } from '@habit/core';

// What the modules in entities/ attach to tokens.

export interface Calendar {
  today: DayNumber;
  weekStart: WeekStart;
}

export interface DateValue {
  /** Ascending. Empty for "the other day" and "soon". */
  days: DayNumber[];
  /** A `period` ("last week") contains the days meant, but need not equal them. */
  precision: 'exact' | 'period' | 'future';
  /** Present when only weekday names were used, so that the date can also be read as a schedule. */
  weekdays?: number[];
}

export type Schedule = Pick<HabitOutline, 'scheduleType' | 'weekdays' | 'timesPerWeek'>;

export type EntityValue =
  | { type: 'date'; date: DateValue }
  /** `schedule` is null for one that the app cannot represent, such as "monthly". */
  | { type: 'schedule'; schedule: Schedule | null }
  | { type: 'target'; target: ReportTarget };

/**
 * - `name`: the habit's own words or a synonym.
 * - `related`: a related phrase, such as "latte" for "Coffee".
 * - `partial`: part of the name, which could mean something else.
 */
export type MatchQuality = 'name' | 'related' | 'partial';

/** A reference to an activity. All of its tokens share one object. */
export interface HabitMention {
  /** Several habits when the reference is ambiguous, none when the user tracks no such habit. */
  candidates: HabitOutline[];
  quality: MatchQuality;
  /** True when the mention means abstaining: the whole of "No sugar", or "sober". */
  isNegated: boolean;
}
