import type { FileError } from '../../backup';
import type { DayNumber } from '../../calendar';
import { createRowError, getCell, parseNumber, type CsvRow } from '../csv-rows';
import { findColumn, forEachDatedRow, type CsvTable } from '../csv-table';
import { createEmptyFileError, quoteText } from '../import-errors';
import {
  ABOVE_ZERO,
  addAmount,
  addState,
  createConversion,
  createImportedHabit,
  type ImportedHabit,
  type ImportFile,
  type ImportNotice,
} from '../imported-habit';
import { isDateText } from '../parse-date';
import type { ReadContext } from '../read-context';
import { isSummaryRow, omitSummaryRows } from '../summary-rows';
import type { CsvReader } from './csv-reader';
import { assertNotLoopPart } from './loop-parts';
import { classifyCell, isCross, isUnmarked } from './spreadsheet-cell';
import {
  assertColumnPerHabit,
  selectHabitColumns,
  type SpreadsheetColumn,
} from './spreadsheet-columns';

const DATE_COLUMN_NAMES = ['date', 'day', 'datum', 'fecha', 'data', 'дата', '日付', '日期', '날짜'];
const MAX_QUOTED_NOTICE_COUNT = 2;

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

function hasDateColumnName(row: CsvRow): boolean {
  return hasColumnNames(row) && findColumn(row, ...DATE_COLUMN_NAMES) !== -1;
}

/** Returns the "Date" column, else one that starts with dates, else one named like it, or -1. */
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

function hasTicksAndCrosses({ values }: SpreadsheetColumn): boolean {
  return values.some(isCross) && values.some((value) => classifyCell(value) === 'done');
}

function createHabitColumns(columns: readonly SpreadsheetColumn[]): HabitColumn[] {
  // One meaning for the whole file, or a habit that was never done would be done on every day.
  const isCrossNegative = columns.some(hasTicksAndCrosses);
  const crossNotice = createConversion(
    `A cross counts as ${isCrossNegative ? 'not done' : 'done'}.`,
  );
  return columns.map(({ index, name, values }) => ({
    index,
    habit: createImportedHabit({ name, notices: values.some(isCross) ? [crossNotice] : [] }),
    isCrossNegative,
  }));
}

/** True for a row without a date or a mark, such as spare checkboxes below the last day. */
function isUnusedRow(row: CsvRow, dateColumn: number): boolean {
  return getCell(row, dateColumn) === '' && row.cells.every(isUnmarked);
}

/** @param columnNotices - Why columns were left out, which is the likely cause. */
function createNoMarksError(columnNotices: readonly ImportNotice[]): FileError {
  const causes = columnNotices.slice(0, MAX_QUOTED_NOTICE_COUNT).map(({ text }) => text);
  return createEmptyFileError(['We found no marked days in this file.', ...causes].join(' '));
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
  const { rows, notices: rowNotices } = omitSummaryRows(
    table.rows.filter((row) => !isUnusedRow(row, dateColumn)),
    (row) => isSummaryRow(row, dateColumn),
  );
  assertColumnPerHabit({ header, rows }, dateColumn);
  const { columns, notices: columnNotices } = selectHabitColumns({ header, rows }, dateColumn);
  const habitColumns = createHabitColumns(columns);

  await forEachDatedRow(rows, dateColumn, context, (row, day) => {
    for (const column of habitColumns) readCell(row, day, column);
  });

  const habits = habitColumns.map(({ habit }) => habit);
  if (habits.every(({ statesByDay }) => statesByDay.size === 0)) {
    throw createNoMarksError(columnNotices);
  }
  return { format: 'spreadsheet', habits, notices: [...columnNotices, ...rowNotices] };
}

/** A date column, recognised by its name, and one column per habit. */
export const namedSpreadsheetReader: CsvReader = {
  // A title such as "Date, June 2026" looks like a header, but has the real one below it.
  isHeader: (row, [nextRow]) =>
    hasDateColumnName(row) && (nextRow === undefined || !hasDateColumnName(nextRow)),
  readTable,
};

/** The same, with a date column that is recognised by its values. */
export const unnamedSpreadsheetReader: CsvReader = {
  isHeader: (row, followingRows) =>
    hasColumnNames(row) && findDateColumn(row, followingRows) !== -1,
  readTable,
};
