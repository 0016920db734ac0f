import type { HabitColor } from '../../habits';
import { createRowError, getCell, parseNumber, type CsvRow, type CsvSource } from '../csv-rows';
import { findColumn, locateHeader, parseTable, requireColumn } from '../csv-table';
import { createUnreadableFileError, quoteText } from '../import-errors';
import {
  ABOVE_ZERO,
  convertFrequency,
  createImportedHabit,
  type AmountTarget,
  type ImportedHabit,
} from '../imported-habit';
import type { ProgressListener } from '../progress';
import { isLoopHabitsHeader } from './loop-parts';

export interface LoopHabit {
  position: number;
  habit: ImportedHabit;
  /** Null for a yes-or-no habit, and for every habit before Loop 2.3.1. */
  target: AmountTarget | null;
}

const HEX_CODES_BY_COLOR: Record<HabitColor, string[]> = {
  red: ['#D32F2F'],
  orange: ['#E64A19', '#F57C00', '#5D4037'],
  amber: ['#FF8F00', '#F9A825'],
  lime: ['#AFB42B', '#7CB342'],
  green: ['#388E3C'],
  teal: ['#00897B'],
  sky: ['#00ACC1', '#039BE5'],
  blue: ['#1976D2'],
  indigo: ['#303F9F', '#5E35B1'],
  purple: ['#8E24AA'],
  pink: ['#D81B60'],
  slate: ['#303030', '#757575', '#AAAAAA'],
};

function findColor(hexCode: string): HabitColor | null {
  const colors = Object.keys(HEX_CODES_BY_COLOR) as HabitColor[];
  return colors.find((color) => HEX_CODES_BY_COLOR[color].includes(hexCode.toUpperCase())) ?? null;
}

function readNumber(row: CsvRow, columnIndex: number, minimum: number): number {
  const text = getCell(row, columnIndex);
  const value = parseNumber(text);
  if (value === null || value < minimum) {
    throw createRowError(row, `has ${quoteText(text)} where a number from ${minimum} should be`);
  }
  return value;
}

function readTarget(header: CsvRow, row: CsvRow): AmountTarget | null {
  const getText = (name: string) => getCell(row, findColumn(header, name));
  if (getText('Type').toUpperCase() !== 'NUMERICAL') return null;
  if (getText('Target Value') === '') return ABOVE_ZERO;
  return {
    type: getText('Target Type').toUpperCase() === 'AT_MOST' ? 'atMost' : 'atLeast',
    value: readNumber(row, findColumn(header, 'Target Value'), 0),
    unit: getText('Unit'),
  };
}

/** Reads Habits.csv of any Loop version. */
export async function readLoopHabits(
  source: CsvSource,
  onProgress: ProgressListener,
): Promise<LoopHabit[]> {
  const location = locateHeader(source, isLoopHabitsHeader);
  if (location === null) {
    throw createUnreadableFileError('Habits.csv doesn’t have Loop’s columns. Export it again.');
  }
  const { header, rows } = await parseTable(source, location, onProgress);
  const positionColumn = requireColumn(header, 'Position');
  const nameColumn = requireColumn(header, 'Name');
  const countColumn = requireColumn(header, 'FrequencyNumerator', 'NumRepetitions');
  const dayCountColumn = requireColumn(header, 'FrequencyDenominator', 'Interval');

  return rows.map((row, index) => ({
    // Loop writes the position in the phone's own digits, which `Number` may not read.
    position: parseNumber(getCell(row, positionColumn)) ?? index + 1,
    target: readTarget(header, row),
    habit: createImportedHabit({
      name: getCell(row, nameColumn),
      color: findColor(getCell(row, findColumn(header, 'Color'))),
      isArchived: getCell(row, findColumn(header, 'Archived?')).toLowerCase() === 'true',
      ...convertFrequency(readNumber(row, countColumn, 1), readNumber(row, dayCountColumn, 1)),
    }),
  }));
}
