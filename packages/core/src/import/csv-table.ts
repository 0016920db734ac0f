import type { DayNumber } from '../calendar';
import {
  createRowError,
  DELIMITERS,
  getCell,
  parseLeadingRows,
  parseRows,
  type CsvRow,
  type CsvSource,
} from './csv-rows';
import { createDayReader } from './day-reader';
import { createUnreadableFileError } from './import-errors';
import { forEachInBatches, type ProgressListener } from './progress';
import { createPhaseContext, type ReadContext } from './read-context';

export interface CsvTable {
  header: CsvRow;
  rows: CsvRow[];
}

/** @param followingRows - The next few rows of the file. */
export type HeaderMatcher = (row: CsvRow, followingRows: readonly CsvRow[]) => boolean;

interface HeaderLocation {
  header: CsvRow;
  delimiter: string;
}

/** Makes "entry_date", "Entry Date" and "EntryDate" equal. */
export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[\s_?"-]/g, '');
}

/** Returns the index of the first column that has one of `names`, or -1. */
export function findColumn(header: CsvRow, ...names: string[]): number {
  const normalizedNames = names.map(normalizeColumnName);
  return header.cells.findIndex((cell) => normalizedNames.includes(normalizeColumnName(cell)));
}

export function requireColumn(header: CsvRow, name: string, ...aliases: string[]): number {
  const columnIndex = findColumn(header, name, ...aliases);
  if (columnIndex === -1) {
    throw createUnreadableFileError(`The “${name}” column is missing. Export the file again.`);
  }
  return columnIndex;
}

export function countColumns(header: CsvRow, names: readonly string[]): number {
  return names.filter((name) => findColumn(header, name) !== -1).length;
}

/**
 * Finds the header below any title rows. The delimiter is the one that yields a header, since
 * title rows mislead a guess from row lengths.
 */
export function locateHeader(source: CsvSource, isHeader: HeaderMatcher): HeaderLocation | null {
  for (const delimiter of DELIMITERS) {
    const rows = parseLeadingRows(source, delimiter);
    const header = rows.find((row, index) => isHeader(row, rows.slice(index + 1)));
    if (header !== undefined) return { header, delimiter };
  }
  return null;
}

function isRepeatedHeader(row: CsvRow, header: CsvRow): boolean {
  return header.cells.every((name, index) => getCell(row, index) === name);
}

/**
 * Parses the rows below the header, except its repeats in a file of several blocks. Refuses a row
 * with values beyond the last column.
 */
export async function parseTable(
  source: CsvSource,
  { header, delimiter }: HeaderLocation,
  onProgress: ProgressListener,
): Promise<CsvTable> {
  const allRows = await parseRows(source, delimiter, onProgress);
  const rows = allRows.filter(
    (row) => row.number > header.number && !isRepeatedHeader(row, header),
  );
  const columnCount = header.cells.length;
  const longRow = rows.find(
    ({ cells }) => cells.length > columnCount && cells.slice(columnCount).join('') !== '',
  );
  if (longRow !== undefined) {
    throw createRowError(longRow, 'has more values than there are columns');
  }
  return { header, rows };
}

/** Calls `visitRow` with each of `rows` and the day in its `dateColumn`. */
export async function forEachDatedRow(
  rows: readonly CsvRow[],
  dateColumn: number,
  context: ReadContext,
  visitRow: (row: CsvRow, day: DayNumber) => void,
): Promise<void> {
  const dateTexts = rows.map((row) => getCell(row, dateColumn));
  const readDay = await createDayReader(dateTexts, createPhaseContext(context, 0, 0.3));
  const { onProgress } = createPhaseContext(context, 0.3, 1);
  await forEachInBatches(rows, onProgress, (row) => visitRow(row, readDay(row, dateColumn)));
}
