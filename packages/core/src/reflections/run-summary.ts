import type { DayNumber } from '../calendar';
import { formatCount } from '../habits';
import { getMean, getTrendWindows, type HabitStatistics } from '../streaks';

/** With fewer runs, "every restart" would describe a single restart. */
const MIN_RISING_RUN_COUNT = 3;

/** Returns the index in `runs` of the run that the miss on `missDay` ended, or null. */
export function findEndedRunIndex({ runs }: HabitStatistics, missDay: DayNumber): number | null {
  const runIndex = runs.findIndex((run) => run.missDay === missDay);
  return runIndex === -1 ? null : runIndex;
}

function isStrictlyIncreasing(values: readonly number[]): boolean {
  return values.every((value, index) => value > (values[index - 1] ?? -Infinity));
}

/** Returns the most encouraging statement that is true of the run at `runIndex`. */
function formatRunComparison({ runLengths, bestRun, unit }: HabitStatistics, runIndex: number) {
  const length = runLengths[runIndex] ?? 0;
  const previousLength = runLengths[runIndex - 1];
  if (runLengths.length >= MIN_RISING_RUN_COUNT && isStrictlyIncreasing(runLengths)) {
    return 'Every restart has gone further than the last.';
  }
  if (previousLength === undefined) return 'That was your first run, and it still counts.';
  if (length === bestRun) {
    const isTied = runLengths.indexOf(bestRun) !== runLengths.lastIndexOf(bestRun);
    return isTied ? 'That matches your best run.' : 'That’s your best run yet.';
  }
  if (length > previousLength) {
    return `That’s ${formatCount(length - previousLength, unit)} further than the run before.`;
  }
  return `A miss doesn’t undo your best of ${formatCount(bestRun, unit)}.`;
}

/** Returns the text below the run summary's title, for the ended run at `runIndex`. */
export function formatRunMessage(statistics: HabitStatistics, runIndex: number): string {
  const { currentStreak, unit } = statistics;
  const comparison = formatRunComparison(statistics, runIndex);
  if (currentStreak === 0) return comparison;
  return `${comparison} You’re already ${formatCount(currentStreak, unit)} into a new one.`;
}

/** Returns the mean of `lengths` to one decimal place, as the app shows it. */
export function getRoundedMean(lengths: readonly number[]): number {
  return Math.round(getMean(lengths) * 10) / 10;
}

/** Returns the figures behind the trend: "Your last three runs average 6 days, up from 2.3." */
export function formatTrendExplanation(statistics: HabitStatistics): string {
  const { currentStreak, runLengths, trend, unit } = statistics;
  const windows = getTrendWindows(runLengths);
  if (windows === null) return 'If you ever restart, you’ll see here how your runs compare.';
  const subject = [
    'Your latest run is',
    'Your last two runs average',
    'Your last three runs average',
  ][windows.recentLengths.length - 1];
  const recentMean = getRoundedMean(windows.recentLengths);
  const earlierMean = getRoundedMean(windows.earlierLengths);
  const recentText = `${subject} ${formatCount(recentMean, unit)}`;
  if (trend === 'steady') return `${recentText}, about the same as before.`;
  if (trend === 'longer') return `${recentText}, up from ${earlierMean}.`;
  return `${recentText}${currentStreak > 0 ? ' so far' : ''}, down from ${earlierMean}.`;
}
