export type Trend = 'longer' | 'shorter' | 'steady' | 'notEnoughHistory';

/** The two groups of run lengths whose means the trend compares. */
export interface TrendWindows {
  recentLengths: number[];
  earlierLengths: number[];
}

const TREND_WINDOW_SIZE = 3;

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return sumValues(values) / values.length;
}

/** Returns null with fewer than 2 runs. */
export function getTrendWindows(runLengths: readonly number[]): TrendWindows | null {
  if (runLengths.length < 2) return null;
  const recentCount = Math.min(TREND_WINDOW_SIZE, runLengths.length - 1);
  return {
    recentLengths: runLengths.slice(-recentCount),
    earlierLengths: runLengths.slice(-recentCount - TREND_WINDOW_SIZE, -recentCount),
  };
}

/** A change in the mean of more than 10% is a trend. Exactly 10% is steady. */
export function getTrend(runLengths: readonly number[]): Trend {
  const windows = getTrendWindows(runLengths);
  if (windows === null) return 'notEnoughHistory';
  // Cross-multiplied means stay integers, so the 10% boundary is exact.
  const recent = sumValues(windows.recentLengths) * windows.earlierLengths.length;
  const earlier = sumValues(windows.earlierLengths) * windows.recentLengths.length;
  if (recent * 10 > earlier * 11) return 'longer';
  return recent * 10 < earlier * 9 ? 'shorter' : 'steady';
}
