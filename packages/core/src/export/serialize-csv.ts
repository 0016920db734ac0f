import Papa from 'papaparse';
import { createIsoDateFormatter, toDayNumber, type DayNumber, type IsoDate } from '../calendar';
import { getDayState, listMarks, type Habit, type HabitRecord, type UserData } from '../habits';
import type { Reflection } from '../reflections';
import { CSV_COLUMNS, FORMULA_PATTERN, formatScheduleCell } from './csv-format';

/** Without it, Excel decodes a CSV file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** Returns `cells` as part of a row: quoted where needed, and never a formula. */
function formatCells(cells: readonly string[]): string {
  return Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN });
}

/** The columns from "Reflection" to "Note". */
function formatReflectionCells({ dismissed, tags, note }: Reflection): string {
  return formatCells([dismissed ? 'skipped' : 'answered', tags.join(' '), note]);
}

/** The columns from "Kind" to "Habit ID". */
function formatHabitCells(habit: Habit): string {
  return formatCells([
    habit.kind,
    formatScheduleCell(habit),
    habit.color,
    habit.createdAt,
    habit.archivedAt ?? '',
    habit.archivedPeriods.map(({ startDate, endDate }) => `${startDate}..${endDate}`).join(' '),
    habit.id,
  ]);
}

/**
 * Returns one row per day with a mark or a reflection, or one undated row when there is none.
 * Escaping dominates the cost, so the habit's cells are escaped once; dates and states need none.
 */
function formatRecordRows(
  { habit, marks, reflections }: HabitRecord,
  formatDate: (day: DayNumber) => IsoDate,
): string[] {
  const nameCell = formatCells([habit.name]);
  const habitCells = formatHabitCells(habit);
  const formatRow = (date: string, state: string, reflectionCells = ',,') =>
    `${nameCell},${date},${state},${reflectionCells},${habitCells}`;
  const reflectionCellsByDay = new Map(
    reflections.map((reflection) => [
      toDayNumber(reflection.date),
      formatReflectionCells(reflection),
    ]),
  );
  const days = new Set([...listMarks(marks).map(({ day }) => day), ...reflectionCellsByDay.keys()]);
  if (days.size === 0) return [formatRow('', '')];
  return [...days]
    .sort((left, right) => left - right)
    .map((day) => {
      const state = getDayState(marks, day);
      return formatRow(
        formatDate(day),
        state === 'clear' ? '' : state,
        reflectionCellsByDay.get(day),
      );
    });
}

/** Returns every habit, mark and reflection in `data` as CSV text that the importer reads back. */
export function serializeCsv(data: UserData): string {
  const formatDate = createIsoDateFormatter();
  // Joining per habit lets the garbage collector free its rows while they are young.
  const blocks = data.records.map((record) => formatRecordRows(record, formatDate).join(LINE_END));
  const header = formatCells(Object.values(CSV_COLUMNS));
  return BYTE_ORDER_MARK + [header, ...blocks].join(LINE_END) + LINE_END;
}
