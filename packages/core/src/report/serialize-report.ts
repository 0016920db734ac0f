import {
  DAYS_PER_WEEK,
  formatDay,
  getShortWeekdayName,
  getStartOfWeek,
  listDays,
  listWeekdays,
  type DayNumber,
} from '../calendar';
import {
  formatCount,
  formatSchedule,
  getStartDay,
  listActiveRecords,
  type HabitRecord,
  type UserData,
} from '../habits';
import { countTags, listCountedReflections } from '../reflections';
import {
  getCellState,
  getHabitStatistics,
  type CalendarContext,
  type CellState,
  type Trend,
} from '../streaks';
import { escapeMarkdown, formatTable } from './markdown';

const RECENT_WEEK_COUNT = 4;
const DATE_PATTERN = 'd MMMM yyyy';

const CELL_SYMBOLS: Record<CellState, string> = {
  done: '●',
  rest: '⊘',
  slip: '✕',
  miss: '∘',
  clear: '·',
  notDue: ' ',
};
const LEGEND = '● done, ⊘ rest, ✕ slip, ∘ missed, · unmarked (clean, for a habit to break)';

const TREND_LABELS: Record<Trend, string> = {
  longer: 'Getting longer',
  shorter: 'Getting shorter',
  steady: 'Steady',
  notEnoughHistory: 'Not enough history',
};

function formatOverview(records: readonly HabitRecord[], context: CalendarContext): string {
  const rows = records.map((record) => {
    const { currentStreak, bestRun, restartCount, trend, unit } = getHabitStatistics(
      record,
      context,
    );
    return [
      escapeMarkdown(record.habit.name),
      formatCount(currentStreak, unit),
      formatCount(bestRun, unit),
      String(restartCount),
      TREND_LABELS[trend],
    ];
  });
  return formatTable(['Habit', 'Streak', 'Best run', 'Restarts', 'Runs'], rows);
}

function formatRecentWeeks(record: HabitRecord, context: CalendarContext): string {
  const { today, weekStart } = context;
  const habitStartDay = getStartDay(record.habit);
  const rows: string[][] = [];
  for (let weeksAgo = RECENT_WEEK_COUNT - 1; weeksAgo >= 0; weeksAgo -= 1) {
    const startDay = getStartOfWeek(today, weekStart) - weeksAgo * DAYS_PER_WEEK;
    const endDay = startDay + DAYS_PER_WEEK - 1;
    if (endDay < habitStartDay) continue;
    const symbols = listDays({ startDay, endDay }).map(
      (day) => CELL_SYMBOLS[getCellState(record, day, context)],
    );
    rows.push([formatDay(startDay, 'd MMM'), ...symbols]);
  }
  return formatTable(['Week of', ...listWeekdays(weekStart).map(getShortWeekdayName)], rows);
}

/** Returns, for example, "energy (3), time (1)", or an empty string without answers. */
function formatReasons(record: HabitRecord, context: CalendarContext): string {
  return countTags(listCountedReflections(record, context))
    .map(({ tag, count }) => `${tag} (${count})`)
    .join(', ');
}

/** A pattern can quote reflection notes, which a report must not hold. */
function removeQuotingSentences(text: string): string {
  return text
    .replace(/“[^”]*”|"[^"]*"/g, '"')
    .split(/(?<=[.!?])\s+/)
    .filter((sentence) => !sentence.includes('"'))
    .join(' ');
}

function formatHabitSection(record: HabitRecord, context: CalendarContext): string[] {
  const { habit, patternReport } = record;
  const startDate = formatDay(getStartDay(habit), DATE_PATTERN);
  const reasons = formatReasons(record, context);
  const pattern = removeQuotingSentences(patternReport?.text ?? '');
  return [
    `## ${escapeMarkdown(habit.name)}`,
    `A habit to ${habit.kind} · ${formatSchedule(habit, context.weekStart)} · Since ${startDate}`,
    formatRecentWeeks(record, context),
    ...(reasons === '' ? [] : [`**What got in the way:** ${reasons}`]),
    ...(pattern === '' ? [] : [`**Pattern:** ${escapeMarkdown(pattern)}`]),
  ];
}

/** Returns a Markdown summary of the active habits. It holds no reflection notes. */
export function serializeReport(data: UserData, today: DayNumber): string {
  const context = { today, weekStart: data.settings.weekStart };
  const records = listActiveRecords(data);
  const blocks =
    records.length === 0
      ? ['No habits yet.']
      : [
          formatOverview(records, context),
          `In the weeks below: ${LEGEND}.`,
          ...records.flatMap((record) => formatHabitSection(record, context)),
        ];
  return `${[`# Habit report, ${formatDay(today, DATE_PATTERN)}`, ...blocks].join('\n\n')}\n`;
}
