import { parseIsoDate, type DayNumber } from '../../calendar';
import {
  CSV_COLUMNS,
  parseScheduleCell,
  unescapeFormula,
  type CsvColumn,
} from '../../export/csv-format';
import {
  HABIT_COLORS,
  habitKindSchema,
  isStateAllowed,
  MARK_STATES,
  type Habit,
} from '../../habits';
import { MAX_NOTE_LENGTH, reflectionNoteSchema, reflectionTagSchema } from '../../reflections';
import { createRowError, getCell, type CsvRow } from '../csv-rows';
import { countColumns, findColumn, requireColumn } from '../csv-table';
import { createDayReader, type DayReader } from '../day-reader';
import { quoteText } from '../import-errors';
import { addState, createImportedHabit, type ImportedHabit } from '../imported-habit';
import { forEachInBatches, scaleProgress, type ProgressListener } from '../progress';
import { createPhaseContext } from '../read-context';
import { isSummaryRow, omitSummaryRows } from '../summary-rows';
import type { CsvReader } from './csv-reader';

const REQUIRED_COLUMNS: CsvColumn[] = ['name', 'date', 'state', 'kind', 'schedule'];
const DATE_COLUMNS: CsvColumn[] = ['date', 'createdAt', 'archivedAt'];
/** The columns that every row of a habit repeats, and that would change its statistics. */
const REQUIRED_HABIT_COLUMNS: CsvColumn[] = ['name', 'kind', 'schedule'];
/** The same, but a row that was added by hand may leave them empty. */
const OPTIONAL_HABIT_COLUMNS: CsvColumn[] = ['createdAt', 'archivedAt', 'archivedPeriods'];

type ColumnIndexes = Record<CsvColumn, number>;

/** Gives access to one row's cells by column. */
class ExportRow {
  constructor(
    readonly row: CsvRow,
    private readonly indexes: ColumnIndexes,
    private readonly readDay: DayReader,
  ) {}

  getText(column: CsvColumn): string {
    return unescapeFormula(getCell(this.row, this.indexes[column]));
  }

  getKeyword(column: CsvColumn): string {
    return this.getText(column).toLowerCase();
  }

  getDay(column: CsvColumn): DayNumber {
    return this.readDay(this.row, this.indexes[column]);
  }

  getOptionalDay(column: CsvColumn): DayNumber | null {
    return this.getText(column) === '' ? null : this.getDay(column);
  }

  refuseCell(column: CsvColumn, expectation: string): never {
    const text = this.getText(column);
    const value = text === '' ? 'nothing' : quoteText(text);
    throw createRowError(
      this.row,
      `has ${value} under “${CSV_COLUMNS[column]}”, which should be ${expectation}`,
    );
  }
}

function findColumns(header: CsvRow): ColumnIndexes {
  for (const column of REQUIRED_COLUMNS) requireColumn(header, CSV_COLUMNS[column]);
  const entries = Object.entries(CSV_COLUMNS).map(([key, name]) => [key, findColumn(header, name)]);
  return Object.fromEntries(entries) as ColumnIndexes;
}

function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

function readArchivedPeriods(row: ExportRow): Habit['archivedPeriods'] {
  return splitWords(row.getText('archivedPeriods')).map((period) => {
    const [startDate = '', endDate = ''] = period.split('..');
    if (parseIsoDate(startDate) === null || parseIsoDate(endDate) === null) {
      row.refuseCell('archivedPeriods', 'like 2026-01-01..2026-01-31');
    }
    return { startDate, endDate };
  });
}

function readHabit(row: ExportRow): ImportedHabit {
  const archivedDay = row.getOptionalDay('archivedAt');
  return createImportedHabit({
    id: row.getText('id') || null,
    name: row.getText('name') || row.refuseCell('name', 'a name'),
    kind:
      habitKindSchema.safeParse(row.getKeyword('kind')).data ??
      row.refuseCell('kind', 'build or break'),
    schedule:
      parseScheduleCell(row.getText('schedule')) ??
      row.refuseCell('schedule', 'like “daily”, “Mon Wed” or “3 a week”'),
    color: HABIT_COLORS.find((color) => color === row.getKeyword('color')) ?? null,
    startDay: row.getOptionalDay('createdAt'),
    isArchived: archivedDay !== null,
    archivedDay,
    archivedPeriods: readArchivedPeriods(row),
  });
}

function readMark(row: ExportRow, habit: ImportedHabit): void {
  const keyword = row.getKeyword('state');
  if (keyword === '') return;
  const state = MARK_STATES.find((markState) => markState === keyword);
  if (state === undefined || !isStateAllowed(habit.kind, state)) {
    row.refuseCell('state', habit.kind === 'build' ? 'done or rest' : 'slip or rest');
  }
  addState(habit, row.getDay('date'), state);
}

function readReflection(row: ExportRow, habit: ImportedHabit): void {
  const status = row.getKeyword('reflection');
  const tagsText = row.getKeyword('tags');
  const note = row.getText('note');
  if (status === '' && tagsText === '' && note === '') return;
  if (!['', 'answered', 'skipped'].includes(status)) {
    row.refuseCell('reflection', 'answered or skipped');
  }
  habit.reflectionsByDay.set(row.getDay('date'), {
    dismissed: status === 'skipped',
    tags:
      reflectionTagSchema.array().safeParse(splitWords(tagsText)).data ??
      row.refuseCell('tags', `from: ${reflectionTagSchema.options.join(', ')}`),
    note:
      reflectionNoteSchema.safeParse(note).data ??
      row.refuseCell('note', `at most ${MAX_NOTE_LENGTH} characters`),
  });
}

function hasSameValue(row: ExportRow, otherRow: ExportRow, column: CsvColumn): boolean {
  if (row.getText(column) === otherRow.getText(column)) return true;
  return DATE_COLUMNS.includes(column)
    ? row.getOptionalDay(column) === otherRow.getOptionalDay(column)
    : row.getKeyword(column) === otherRow.getKeyword(column);
}

function assertSameHabit(row: ExportRow, firstRow: ExportRow): void {
  const filledColumns = OPTIONAL_HABIT_COLUMNS.filter((column) => row.getText(column) !== '');
  for (const column of [...REQUIRED_HABIT_COLUMNS, ...filledColumns]) {
    if (hasSameValue(row, firstRow, column)) continue;
    const expectedText = firstRow.getText(column);
    const expectedValue = expectedText === '' ? 'empty' : quoteText(expectedText);
    row.refuseCell(column, `${expectedValue}, as in row ${firstRow.row.number}`);
  }
}

/** Puts the rows without an id last, so that a habit's fields come from an exported row. */
function sortByIdPresence(rows: readonly CsvRow[], idColumn: number): CsvRow[] {
  const hasId = (row: CsvRow) => getCell(row, idColumn) !== '';
  return [...rows.filter(hasId), ...rows.filter((row) => !hasId(row))];
}

/** Groups `rows` by id. A row without one, such as a row added by hand, joins a habit by name. */
async function readHabits(
  rows: readonly ExportRow[],
  onProgress: ProgressListener,
): Promise<ImportedHabit[]> {
  const groupsByKey = new Map<string, { habit: ImportedHabit; firstRow: ExportRow }>();
  const keysByName = new Map<string, string>();
  await forEachInBatches(rows, onProgress, (row) => {
    const name = row.getKeyword('name');
    const key = row.getText('id') || (keysByName.get(name) ?? name);
    keysByName.set(name, key);
    const group = groupsByKey.get(key) ?? { habit: readHabit(row), firstRow: row };
    groupsByKey.set(key, group);
    assertSameHabit(row, group.firstRow);
    // Refuses a bad date also in a row that has neither a mark nor a reflection.
    row.getOptionalDay('date');
    readMark(row, group.habit);
    readReflection(row, group.habit);
  });
  return [...groupsByKey.values()].map(({ habit }) => habit);
}

/** Reads the output of `serializeCsv`. */
export const csvExportReader: CsvReader = {
  isHeader: (row) =>
    countColumns(row, [CSV_COLUMNS.name, CSV_COLUMNS.id]) > 0 &&
    countColumns(row, Object.values(CSV_COLUMNS)) >= 3,

  async readTable({ header, rows: allRows }, context) {
    const indexes = findColumns(header);
    // A habit without marks has no date either, and can be called "Count calories".
    const { rows, notices } = omitSummaryRows(
      allRows,
      (row) => getCell(row, indexes.kind) === '' && isSummaryRow(row, indexes.date),
    );
    const dateTexts = DATE_COLUMNS.flatMap((column) =>
      rows.map((row) => getCell(row, indexes[column])).filter((text) => text !== ''),
    );
    const readDay = await createDayReader(dateTexts, createPhaseContext(context, 0, 0.3));
    const habits = await readHabits(
      sortByIdPresence(rows, indexes.id).map((row) => new ExportRow(row, indexes, readDay)),
      scaleProgress(context.onProgress, 0.3, 1),
    );
    return { format: 'csvExport', habits, notices };
  },
};
