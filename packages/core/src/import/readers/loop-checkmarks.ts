import {
  DELIMITERS,
  getCell,
  parseLeadingRows,
  parseRows,
  type CsvRow,
  type CsvSource,
} from '../csv-rows';
import { normalizeColumnName } from '../csv-table';
import { createUnreadableFileError } from '../import-errors';
import { scaleProgress, type ProgressListener } from '../progress';
import type { LoopArchive } from './loop-archive';
import type { LoopHabit } from './loop-habits';

/** Where one habit's days are. The date is always in the first column. */
export interface CheckmarkColumn {
  rows: CsvRow[];
  valueColumn: number;
  /** -1 in the combined file, which has no notes. */
  noteColumn: number;
}

/** How Loop 2.0.3 writes a cell of the combined file, with the comma unquoted. */
const ENTRY_TEXT_PATTERN = /Entry\(timestamp=[^,]{1,40}, value=(-?\d+)\)/g;

/** Splits off the header, which per-habit files have only from Loop 2.3.1. */
async function parseCheckmarks(source: CsvSource, onProgress: ProgressListener) {
  const delimiter =
    DELIMITERS.find(
      (candidate) => parseLeadingRows(source, candidate)[0]?.cells[1] !== undefined,
    ) ?? ',';
  const rows = await parseRows(source, delimiter, onProgress);
  const [firstRow] = rows;
  const hasHeader = firstRow !== undefined && getCell(firstRow, 0).toLowerCase() === 'date';
  return hasHeader ? { header: firstRow, rows: rows.slice(1) } : { header: null, rows };
}

/**
 * Finds the habits' columns in the combined file. Its header leaves names unquoted, so a name with
 * a comma spans several header cells but still has one column.
 */
async function listCombinedColumns(
  source: CsvSource,
  habits: readonly LoopHabit[],
  onProgress: ProgressListener,
): Promise<Map<LoopHabit, CheckmarkColumn>> {
  const text = source.text.replace(ENTRY_TEXT_PATTERN, '$1');
  const { header, rows } = await parseCheckmarks({ ...source, text }, onProgress);
  let remainingNames = normalizeColumnName(`${header?.cells.slice(1).join(',')},`);
  const columns = new Map<LoopHabit, CheckmarkColumn>();
  for (const loopHabit of habits) {
    const name = normalizeColumnName(`${loopHabit.habit.name},`);
    if (!remainingNames.startsWith(name)) continue;
    remainingNames = remainingNames.slice(name.length);
    columns.set(loopHabit, { rows, valueColumn: columns.size + 1, noteColumn: -1 });
  }
  if (/[^,]/.test(remainingNames)) {
    throw createUnreadableFileError(
      'The columns of Checkmarks.csv don’t match the habits in Habits.csv. Export the zip again.',
    );
  }
  return columns;
}

/** Finds each habit's days in its own file, or in the combined file if it has none. */
export async function listCheckmarkColumns(
  { checkmarkFilesByPosition, combinedFile }: LoopArchive,
  habits: readonly LoopHabit[],
  onProgress: ProgressListener,
): Promise<Map<LoopHabit, CheckmarkColumn>> {
  const isComplete = habits.every(({ position }) => checkmarkFilesByPosition.has(position));
  const columns =
    isComplete || combinedFile === null
      ? new Map<LoopHabit, CheckmarkColumn>()
      : await listCombinedColumns(combinedFile, habits, () => onProgress(0));

  for (const [index, loopHabit] of habits.entries()) {
    const source = checkmarkFilesByPosition.get(loopHabit.position);
    if (source === undefined) continue;
    const { rows } = await parseCheckmarks(
      source,
      scaleProgress(onProgress, index / habits.length, (index + 1) / habits.length),
    );
    columns.set(loopHabit, { rows, valueColumn: 1, noteColumn: 2 });
  }
  return columns;
}
