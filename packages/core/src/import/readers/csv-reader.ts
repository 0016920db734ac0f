import { normalizeHabitName } from '../../habits';
import { createRowError, getCell, type CsvRow } from '../csv-rows';
import type { CsvTable, HeaderMatcher } from '../csv-table';
import {
  createImportedHabit,
  sanitizeName,
  type ImportedHabit,
  type ImportFile,
} from '../imported-habit';
import type { ReadContext } from '../read-context';

/** A CSV format: how to recognise its header, and how to read its rows. */
export interface CsvReader {
  isHeader: HeaderMatcher;
  readTable: (table: CsvTable, context: ReadContext) => Promise<ImportFile>;
}

/** Collects the habits of a format that has one row per habit and day, in order of appearance. */
export class HabitIndex {
  private readonly habitsByKey = new Map<string, ImportedHabit>();

  /** @param idColumn - Tells apart habits with one name. -1 when the file has no such column. */
  constructor(
    private readonly nameColumn: number,
    private readonly idColumn = -1,
  ) {}

  getHabit(row: CsvRow): ImportedHabit {
    const name = sanitizeName(getCell(row, this.nameColumn));
    if (name === '') throw createRowError(row, 'has no habit name');
    const key = `${getCell(row, this.idColumn)}\n${normalizeHabitName(name)}`;
    const habit = this.habitsByKey.get(key) ?? createImportedHabit({ name });
    this.habitsByKey.set(key, habit);
    return habit;
  }

  listHabits(): ImportedHabit[] {
    return [...this.habitsByKey.values()];
  }
}
