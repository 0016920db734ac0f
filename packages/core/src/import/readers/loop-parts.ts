import type { FileError } from '../../backup';
import { getCell, type CsvRow } from '../csv-rows';
import { countColumns, type CsvTable } from '../csv-table';
import { createWrongFileError } from '../import-errors';

export function createLoopPartError(): FileError {
  return createWrongFileError(
    'This is one file from inside a Loop export. Choose the whole zip, as Loop saved it.',
  );
}

export function isLoopHabitsHeader(row: CsvRow): boolean {
  return countColumns(row, ['Position', 'Name', 'NumRepetitions', 'FrequencyNumerator']) >= 3;
}

/**
 * Loop's combined files run newest first, fill every cell and end each row with a comma. Their
 * values are never only 0 and 1, as a spreadsheet's can be.
 */
function hasLoopLayout({ header, rows }: CsvTable): boolean {
  const [firstRow, secondRow] = rows;
  if (header.cells.at(-1) !== '') return false;
  if (firstRow === undefined || secondRow === undefined) return false;
  const values = rows.flatMap(({ cells }) => cells.slice(1, -1));
  return (
    getCell(firstRow, 0) > getCell(secondRow, 0) &&
    values.every((value) => /^-?[\d.]+$/.test(value)) &&
    values.some((value) => value !== '0' && value !== '1')
  );
}

/**
 * Refuses a Checkmarks.csv or Scores.csv taken out of Loop's zip. It looks like a spreadsheet, but
 * its 1 is a day that Loop filled in and its 3 is a skipped day.
 */
export function assertNotLoopPart(table: CsvTable): void {
  if (getCell(table.header, 0) !== 'Date') return;
  const hasValue = (value: string) => table.rows.some(({ cells }) => cells.includes(value));
  const hasLoopValues = hasValue('YES_MANUAL') || (hasValue('-1') && hasValue('2'));
  if (hasLoopValues || hasLoopLayout(table)) throw createLoopPartError();
}
