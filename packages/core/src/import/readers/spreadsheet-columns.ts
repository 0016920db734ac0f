import { getCell } from '../csv-rows';
import { findColumn, normalizeColumnName, type CsvTable } from '../csv-table';
import { createWrongFileError, quoteText } from '../import-errors';
import { createOmission, type ImportNotice } from '../imported-habit';
import { classifyCell } from './spreadsheet-cell';

const NON_HABIT_COLUMN_PATTERN =
  /^(#|no\.?|id|date|day|weekday|dayofweek|week|month|year|notes?|comments?|totals?|sum|score|streak)$/;
/** Matches "Weekly total" and "Subtotal", but not "Teetotal". */
const TOTAL_COLUMN_PATTERN = /(^|[^a-z])(sub)?totals?$/i;
/** The headers of a column whose cells would be the names of habits. */
const HABIT_NAME_COLUMN_NAMES = ['habit', 'habit name', 'task', 'activity', 'goal', 'name'];

export interface SpreadsheetColumn {
  index: number;
  name: string;
  /** The cells that are not empty. */
  values: string[];
}

/** A column in which most values are not marks or amounts holds text, and is not a habit. */
function isTextColumn(values: readonly string[]): boolean {
  return values.filter((value) => classifyCell(value) === null).length * 2 > values.length;
}

/** Returns why `column` is not a habit, or null when it is one. */
function describeOmission({ index, name, values }: SpreadsheetColumn): string | null {
  if (name === '') return `Column ${index + 1} has no name, so it is left out.`;
  if (isTextColumn(values)) {
    return `The ${quoteText(name)} column holds text rather than ticks or numbers, so it is left out.`;
  }
  if (NON_HABIT_COLUMN_PATTERN.test(normalizeColumnName(name)) || TOTAL_COLUMN_PATTERN.test(name)) {
    return `The ${quoteText(name)} column isn’t a habit, so it is left out.`;
  }
  return null;
}

/** Returns the columns that hold habits, and a notice for each other column except `dateColumn`. */
export function selectHabitColumns({ header, rows }: CsvTable, dateColumn: number) {
  const columns: SpreadsheetColumn[] = [];
  const notices: ImportNotice[] = [];
  header.cells.forEach((name, index) => {
    const values = rows.map((row) => getCell(row, index)).filter((value) => value !== '');
    if (index === dateColumn || (name === '' && values.length === 0)) return;
    const column = { index, name, values };
    const omission = describeOmission(column);
    if (omission === null) columns.push(column);
    else notices.push(createOmission(omission));
  });
  return { columns, notices };
}

/**
 * Refuses a table such as "Date, Habit, Done", in which one date has a row for each habit. Read by
 * column, all its habits would become one habit called "Done".
 */
export function assertColumnPerHabit({ header, rows }: CsvTable, dateColumn: number): void {
  const nameColumn = findColumn(header, ...HABIT_NAME_COLUMN_NAMES);
  if (nameColumn === -1 || !isTextColumn(rows.map((row) => getCell(row, nameColumn)))) return;
  const dates = new Set(rows.map((row) => getCell(row, dateColumn)));
  const datedNames = new Set(
    rows.map((row) => `${getCell(row, dateColumn)}\n${getCell(row, nameColumn)}`),
  );
  if (datedNames.size > dates.size) {
    throw createWrongFileError(
      `This spreadsheet lists its habits down the ${quoteText(getCell(header, nameColumn))} column. Give it one row for each date and one column for each habit.`,
    );
  }
}
