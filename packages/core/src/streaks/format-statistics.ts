import { formatCount } from '../habits';
import type { HabitStatistics } from './statistics';

/** Returns "Streak 24 → 1", with units when they differ. */
export function formatStreakChange(before: HabitStatistics, after: HabitStatistics): string {
  const formatLength = ({ currentStreak, unit }: HabitStatistics) =>
    formatCount(currentStreak, unit);
  if (before.unit !== after.unit) return `Streak ${formatLength(before)} → ${formatLength(after)}`;
  if (before.currentStreak === after.currentStreak) return `Streak stays at ${formatLength(after)}`;
  return `Streak ${before.currentStreak} → ${after.currentStreak}`;
}
