import type { DayNumber } from '../../calendar';
import { createRowError, getCell, parseNumber, type CsvRow } from '../csv-rows';
import { findColumn, forEachDatedRow, normalizeColumnName, type CsvTable } from '../csv-table';
import { quoteText } from '../import-errors';
import {
  ABOVE_ZERO,
  addAmount,
  addState,
  createConversion,
  createImportedHabit,
  createOmission,
  type ImportedHabit,
  type ImportFile,
  type ImportNotice,
} from '../imported-habit';
import { isDateText } from '../parse-date';
import type { ReadContext } from '../read-context';
import type { CsvReader } from './csv-reader';
import { assertNotLoopPart } from './loop-parts';
import { classifyCell, isCross } from './spreadsheet-cell';

const DATE_COLUMN_NAMES = ['date', 'day', 'datum', 'fecha', 'data', 'дата', '日付', '日期', '날짜'];
const NON_HABIT_COLUMN_PATTERN =
  /^(#|no\.?|id|date|day|weekday|dayofweek|week|month|year|notes?|comments?|totals?|sum|score|streak)$/;
const SUMMARY_ROW_PATTERN = /^(totals?|sum|average|count)\b/i;

interface HabitColumn {
  index: number;
  habit: ImportedHabit;
  /** True when crosses stand beside ticks, so that a cross means not done. */
  isCrossNegative: boolean;
}

/** Plain numbers are excluded, since an amount can look like a date's serial number. */
function isWrittenDate(text: string): boolean {
  return parseNumber(text) === null && isDateText(text);
}

function hasColumnNames({ cells }: CsvRow): boolean {
  return cells.length >= 2 && !cells.some(isWrittenDate);
}

/** Returns the column with dates in its first rows, else the one named like a date column, or -1. */
function findDateColumn(header: CsvRow, rows: readonly CsvRow[]): number {
  const namedColumn = findColumn(header, 'date');
  if (namedColumn !== -1) return namedColumn;
  const sampleRows = rows.slice(0, 3);
  const filledColumn = header.cells.findIndex(
    (_, index) =>
      sampleRows.length > 0 && sampleRows.every((row) => isWrittenDate(getCell(row, index))),
  );
  return filledColumn === -1 ? findColumn(header, ...DATE_COLUMN_NAMES) : filledColumn;
}

function isSummaryRow(row: CsvRow, dateColumn: number): boolean {
  const label = getCell(row, dateColumn) || getCell(row, 0);
  return SUMMARY_ROW_PATTERN.test(label);
}

/** A column in which most values are not marks or amounts holds text, and is not a habit. */
function isTextColumn(values: readonly string[]): boolean {
  return values.filter((value) => classifyCell(value) === null).length * 2 > values.length;
}

function listColumns({ header, rows }: CsvTable, dateColumn: number) {
  const habitColumns: HabitColumn[] = [];
  const notices: ImportNotice[] = [];
  header.cells.forEach((name, index) => {
    const values = rows.map((row) => getCell(row, index)).filter((value) => value !== '');
    if (index === dateColumn || (name === '' && values.length === 0)) return;
    if (name === '') {
      notices.push(createOmission(`Column ${index + 1} has no name, so it is left out.`));
    } else if (isTextColumn(values)) {
      notices.push(
        createOmission(
          `The ${quoteText(name)} column holds text rather than ticks or numbers, so it is left out.`,
        ),
      );
    } else if (NON_HABIT_COLUMN_PATTERN.test(normalizeColumnName(name))) {
      notices.push(
        createOmission(`The ${quoteText(name)} column isn’t a habit, so it is left out.`),
      );
    } else {
      const habit = createImportedHabit({ name });
      const hasCrosses = values.some(isCross);
      const isCrossNegative = hasCrosses && values.some((value) => classifyCell(value) === 'done');
      if (hasCrosses) {
        habit.notices.push(
          createConversion(`A cross counts as ${isCrossNegative ? 'not done' : 'done'}.`),
        );
      }
      habitColumns.push({ index, habit, isCrossNegative });
    }
  });
  return { habitColumns, notices };
}

function readCell(row: CsvRow, day: DayNumber, column: HabitColumn): void {
  const { index, habit, isCrossNegative } = column;
  const text = getCell(row, index);
  const value = classifyCell(text);
  if (value === null) {
    throw createRowError(
      row,
      `has ${quoteText(text)} under ${quoteText(habit.name)}, which should be yes, no, rest, a number or empty`,
    );
  }
  if (typeof value === 'number') addAmount(habit, day, value, ABOVE_ZERO);
  else if (value === 'done' || value === 'rest') addState(habit, day, value);
  else if (value === 'cross' && !isCrossNegative) addState(habit, day, 'done');
}

async function readTable(table: CsvTable, context: ReadContext): Promise<ImportFile> {
  assertNotLoopPart(table);
  const { header } = table;
  const dateColumn = findDateColumn(header, table.rows);
  const rows = table.rows.filter((row) => !isSummaryRow(row, dateColumn));
  const { habitColumns, notices } = listColumns({ header, rows }, dateColumn);
  if (rows.length < table.rows.length) notices.push(createOmission('Totals are left out.'));

  await forEachDatedRow(rows, dateColumn, context, (row, day) => {
    for (const column of habitColumns) readCell(row, day, column);
  });

  const habits = habitColumns.map(({ habit }) => habit);
  const hasMarks = habits.some(({ statesByDay }) => statesByDay.size > 0);
  return { format: 'spreadsheet', habits: hasMarks ? habits : [], notices };
}

/** A date column, recognised by its name, and one column per habit. */
export const namedSpreadsheetReader: CsvReader = {
  isHeader: (row) => hasColumnNames(row) && findColumn(row, ...DATE_COLUMN_NAMES) !== -1,
  readTable,
};

/** The same, with a date column that is recognised by its values. */
export const unnamedSpreadsheetReader: CsvReader = {
  isHeader: (row, followingRows) =>
    hasColumnNames(row) && findDateColumn(row, followingRows) !== -1,
  readTable,
};
