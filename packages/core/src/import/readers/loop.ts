import { formatCount } from '../../habits';
import { createRowError, getCell, type CsvRow } from '../csv-rows';
import { createDayReader, type DayReader } from '../day-reader';
import { quoteText } from '../import-errors';
import { assertHabitCount } from '../import-limits';
import {
  ABOVE_ZERO,
  addAmount,
  addState,
  createOmission,
  type ImportFile,
} from '../imported-habit';
import { forEachInBatches, scaleProgress, type ProgressListener } from '../progress';
import { createPhaseContext, type ReadContext } from '../read-context';
import { openLoopArchive } from './loop-archive';
import { listCheckmarkColumns, type CheckmarkColumn } from './loop-checkmarks';
import { readLoopHabits, type LoopHabit } from './loop-habits';

const YES_AUTO = 1;
const YES_MANUAL = 2;
const SKIP = 3;
const VALUES_BY_NAME = new Map(Object.entries({ UNKNOWN: -1, NO: 0, YES_AUTO, YES_MANUAL, SKIP }));
/** Loop stores amounts in thousandths. */
const AMOUNT_SCALE = 1000;

function readValue(row: CsvRow, columnIndex: number): number {
  const text = getCell(row, columnIndex);
  if (/^-?\d+$/.test(text)) return Number(text);
  const value = VALUES_BY_NAME.get(text.toUpperCase());
  if (value === undefined) {
    throw createRowError(row, `has ${quoteText(text)} where one of Loop’s values should be`);
  }
  return value;
}

async function readCheckmarks(
  { habit, target }: LoopHabit,
  { rows, valueColumn, noteColumn }: CheckmarkColumn,
  readDay: DayReader,
  onProgress: ProgressListener,
): Promise<void> {
  let automaticDayCount = 0;
  await forEachInBatches(rows, onProgress, (row) => {
    const day = readDay(row, 0);
    const value = readValue(row, valueColumn);
    if (value === SKIP) addState(habit, day, 'rest');
    // Before Loop 2.3.1, a value above SKIP is the only sign of a habit with amounts.
    else if (target !== null || value > SKIP) {
      addAmount(habit, day, value / AMOUNT_SCALE, target ?? ABOVE_ZERO);
    } else if (value === YES_MANUAL) addState(habit, day, 'done');
    else if (value === YES_AUTO) automaticDayCount += 1;
    if (getCell(row, noteColumn) !== '') habit.noteCount += 1;
  });
  if (automaticDayCount > 0) {
    const days = formatCount(automaticDayCount, 'day');
    habit.notices.push(createOmission(`Left out: ${days} that Loop ticked for you.`));
  }
}

/** Reads the zip that Loop Habit Tracker 1.7 or later writes for "Export as CSV". */
export async function readLoopZip(bytes: Uint8Array, context: ReadContext): Promise<ImportFile> {
  const { onProgress } = context;
  const archive = openLoopArchive(bytes);
  const habits = await readLoopHabits(archive.habitsFile, scaleProgress(onProgress, 0, 0.1));
  assertHabitCount(habits.length);
  const columns = await listCheckmarkColumns(archive, habits, scaleProgress(onProgress, 0.1, 0.5));
  const rowLists = new Set([...columns.values()].map(({ rows }) => rows));
  const dateTexts = [...rowLists].flatMap((rows) => rows.map((row) => getCell(row, 0)));
  const readDay = await createDayReader(dateTexts, createPhaseContext(context, 0.5, 0.6));

  const onReadProgress = scaleProgress(onProgress, 0.6, 1);
  for (const [index, loopHabit] of habits.entries()) {
    const column = columns.get(loopHabit);
    if (column === undefined) {
      loopHabit.habit.notices.push(createOmission('This export holds none of its days.'));
    } else {
      await readCheckmarks(loopHabit, column, readDay, () => onReadProgress(index / habits.length));
    }
  }
  return {
    format: 'loop',
    habits: habits.map(({ habit }) => habit),
    notices: [createOmission('Scores, questions, descriptions and categories are left out.')],
  };
}
