import { MAX_ANALYSIS_REFLECTION_COUNT, type PatternReport, type Reflection } from '@habit/core';

export function countAnalysedReflections(reflections: readonly Reflection[]): number {
  return Math.min(reflections.length, MAX_ANALYSIS_REFLECTION_COUNT);
}

/** True when an answer was added, edited or stopped counting after `report` was made. */
export function isReportOutOfDate(
  report: PatternReport,
  reflections: readonly Reflection[],
): boolean {
  const reportTime = Date.parse(report.createdAt);
  return (
    report.basedOnCount !== countAnalysedReflections(reflections) ||
    reflections.some(({ createdAt }) => Date.parse(createdAt) > reportTime)
  );
}
