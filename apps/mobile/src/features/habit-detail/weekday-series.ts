import {
  getSuccessPercentage,
  getWeekdayName,
  isWeeklyHabit,
  listWeekdayResults,
  type CalendarContext,
  type HabitRecord,
} from '@habit/core';

/** With fewer results on a weekday, one day would decide a comparison. */
const MIN_COMPARED_RESULT_COUNT = 3;

interface WeekdayBar {
  weekday: number;
  /** A percentage, or a count of done days for a weekly habit. Null without results. */
  value: number | null;
  label: string;
  /** The height of the bar, 0 to 1. */
  fraction: number;
}

export interface WeekdaySeries {
  bars: WeekdayBar[];
  caption: string;
}

/** Returns the name of the only weekday whose value is `pickValue` of all values, or null. */
function findSoleWeekday(bars: readonly WeekdayBar[], pickValue: (...values: number[]) => number) {
  const pickedValue = pickValue(...bars.flatMap(({ value }) => value ?? []));
  const [bar, tiedBar] = bars.filter(({ value }) => value === pickedValue);
  return bar !== undefined && tiedBar === undefined ? getWeekdayName(bar.weekday) : null;
}

function formatComparison(bars: readonly WeekdayBar[]): string | null {
  const best = findSoleWeekday(bars, Math.max);
  const hardest = findSoleWeekday(bars, Math.min);
  if (best === hardest) return null;
  const sentences = [best && `${best}s go best.`, hardest && `${hardest}s are hardest.`];
  return sentences.filter(Boolean).join(' ');
}

export function createWeekdaySeries(record: HabitRecord, context: CalendarContext): WeekdaySeries {
  const results = listWeekdayResults(record, context);
  if (isWeeklyHabit(record.habit)) {
    const maxCount = Math.max(1, ...results.map(({ success }) => success));
    return {
      bars: results.map(({ weekday, success }) => ({
        weekday,
        value: success,
        label: String(success),
        fraction: success / maxCount,
      })),
      caption: 'Times done on each day of the week.',
    };
  }

  const bars = results.map((result) => {
    const value = getSuccessPercentage(result);
    const label = value === null ? '–' : `${value}%`;
    return { weekday: result.weekday, value, label, fraction: (value ?? 0) / 100 };
  });
  const canCompare = results.every(
    ({ success, failure }) =>
      success + failure === 0 || success + failure >= MIN_COMPARED_RESULT_COUNT,
  );
  const definition = `Share of due days ${record.habit.kind === 'build' ? 'done' : 'kept clean'}.`;
  return { bars, caption: (canCompare ? formatComparison(bars) : null) ?? definition };
}
