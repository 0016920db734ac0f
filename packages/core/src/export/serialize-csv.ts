import Papa from 'papaparse';
import { toIsoDate, type IsoDate } from '../calendar';
import { listMarks, type Habit, type HabitRecord, type UserData } from '../habits';
import { CSV_COLUMNS, FORMULA_PATTERN, formatScheduleCell, type CsvColumn } from './csv-format';

type CsvRow = Partial<Record<CsvColumn, string>>;

/** Without it, Excel decodes a CSV file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

function createHabitCells(habit: Habit): CsvRow {
  return {
    name: habit.name,
    kind: habit.kind,
    schedule: formatScheduleCell(habit),
    color: habit.color,
    createdAt: habit.createdAt,
    archivedAt: habit.archivedAt ?? '',
    archivedPeriods: habit.archivedPeriods
      .map(({ startDate, endDate }) => `${startDate}..${endDate}`)
      .join(' '),
    id: habit.id,
  };
}

/** Returns one row per day with a mark or a reflection, or one undated row when there is none. */
function createRecordRows({ habit, marks, reflections }: HabitRecord): CsvRow[] {
  const dayCellsByDate = new Map<IsoDate, CsvRow>();
  for (const { day, state } of listMarks(marks)) dayCellsByDate.set(toIsoDate(day), { state });
  for (const { date, dismissed, tags, note } of reflections) {
    dayCellsByDate.set(date, {
      ...dayCellsByDate.get(date),
      reflection: dismissed ? 'skipped' : 'answered',
      tags: tags.join(' '),
      note,
    });
  }
  const habitCells = createHabitCells(habit);
  if (dayCellsByDate.size === 0) return [habitCells];
  return [...dayCellsByDate.keys()]
    .sort()
    .map((date) => ({ ...habitCells, date, ...dayCellsByDate.get(date) }));
}

/** Returns every habit, mark and reflection in `data` as CSV text that the importer reads back. */
export function serializeCsv(data: UserData): string {
  const columns = Object.keys(CSV_COLUMNS) as CsvColumn[];
  const rows = data.records
    .flatMap(createRecordRows)
    .map((row) => columns.map((column) => row[column] ?? ''));
  const text = Papa.unparse([Object.values(CSV_COLUMNS), ...rows], {
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
