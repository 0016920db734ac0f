import { formatCount, getRoundedMean, type HabitStatistics } from '@habit/core';

/** The most bars whose values fit above them on a narrow phone. */
export const MAX_RECENT_BAR_COUNT = 8;
const MAX_OVERVIEW_BAR_COUNT = 30;

interface RunBar {
  value: number;
  isHighlighted: boolean;
  hasLabel: boolean;
}

export interface RunSeries {
  /** Oldest first. */
  bars: RunBar[];
  /** The chart's text equivalent. */
  description: string;
}

/** Returns one bar for each of the latest runs, always including the run at `highlightedIndex`. */
export function createRecentSeries(
  { runLengths, unit }: HabitStatistics,
  highlightedIndex: number,
): RunSeries {
  const latestStartIndex = Math.max(runLengths.length - MAX_RECENT_BAR_COUNT, 0);
  const startIndex = Math.min(latestStartIndex, highlightedIndex);
  const lengths = runLengths.slice(startIndex, startIndex + MAX_RECENT_BAR_COUNT);
  return {
    bars: lengths.map((value, offset) => ({
      value,
      isHighlighted: startIndex + offset === highlightedIndex,
      hasLabel: true,
    })),
    description: `Run lengths in ${unit}s, oldest first: ${lengths.join(', ')}`,
  };
}

/** Returns how many consecutive runs share one bar of the overview. */
export function getRunsPerBar(runCount: number): number {
  return Math.ceil(runCount / MAX_OVERVIEW_BAR_COUNT);
}

/** Returns all runs as the means of consecutive groups. Only the oldest group can be smaller. */
export function createOverviewSeries({ runLengths, unit }: HabitStatistics): RunSeries {
  const runsPerBar = getRunsPerBar(runLengths.length);
  const values: number[] = [];
  for (let endIndex = runLengths.length; endIndex > 0; endIndex -= runsPerBar) {
    const lengths = runLengths.slice(Math.max(endIndex - runsPerBar, 0), endIndex);
    values.unshift(getRoundedMean(lengths));
  }
  const peakIndex = values.lastIndexOf(Math.max(...values));
  const subject =
    runsPerBar === 1 ? 'Run lengths' : `Average length of every ${formatCount(runsPerBar, 'run')}`;
  return {
    bars: values.map((value, index) => ({
      value,
      isHighlighted: index === peakIndex,
      hasLabel: index === peakIndex,
    })),
    description: `${subject} in ${unit}s, oldest first: ${values.join(', ')}`,
  };
}
