import {
  countMarks,
  formatDayWithOptionalYear,
  getLastMarkDay,
  getToday,
  type DayNumber,
  type UserData,
} from '@habit/core';
import type { Clock } from '../../services/device-services';

export interface DataSummary {
  habitCount: number;
  markCount: number;
  lastMarkDay: DayNumber | null;
}

/** Archived habits count too, since a replacement removes them with the rest. */
export function summarizeData({ records }: UserData): DataSummary {
  const stateCounts = records.flatMap(({ marks }) => Object.values(countMarks(marks)));
  const lastMarkDays = records.flatMap(({ marks }) => getLastMarkDay(marks) ?? []);
  return {
    habitCount: records.length,
    markCount: stateCounts.reduce((sum, count) => sum + count, 0),
    lastMarkDay: lastMarkDays.length === 0 ? null : Math.max(...lastMarkDays),
  };
}

/** Returns "today", "yesterday", "2 Jan" or "2 Jan 2025", for use inside a sentence. */
export function formatRecentDay(day: DayNumber, today: DayNumber): string {
  return ['today', 'yesterday'][today - day] ?? formatDayWithOptionalYear(day, 'd MMM', today);
}

/** `formatRecentDay` for the local calendar date of `timestamp`. */
export function formatRecentTimestamp(timestamp: number, clock: Clock): string {
  const getCalendarDay = (instant: number) => getToday(instant, clock.getTimeZone(), 0);
  return formatRecentDay(getCalendarDay(timestamp), getCalendarDay(clock.getTimestamp()));
}
