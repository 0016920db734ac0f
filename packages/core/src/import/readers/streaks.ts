import { formatCount } from '../../habits';
import { createRowError, getCell } from '../csv-rows';
import { countColumns, findColumn, forEachDatedRow, requireColumn } from '../csv-table';
import { quoteText } from '../import-errors';
import { addState, createOmission } from '../imported-habit';
import { isSummaryRow, omitSummaryRows } from '../summary-rows';
import { HabitIndex, type CsvReader } from './csv-reader';

const SIGNATURE_COLUMNS = ['task_id', 'entry_type', 'entry_date', 'entry_timestamp'];
const MAX_UNKNOWN_TYPE_COUNT = 10;

export const streaksReader: CsvReader = {
  isHeader: (row) => countColumns(row, SIGNATURE_COLUMNS) >= 2,

  async readTable({ header, rows: allRows }, context) {
    const habitIndex = new HabitIndex(
      requireColumn(header, 'title'),
      findColumn(header, 'task_id'),
    );
    const typeColumn = requireColumn(header, 'entry_type');
    // `entry_timestamp` is when the entry was written, which is often the next day.
    const dateColumn = requireColumn(header, 'entry_date');
    const noteColumn = findColumn(header, 'notes');
    const { rows, notices } = omitSummaryRows(allRows, (row) => isSummaryRow(row, dateColumn));
    const rowCountsByUnknownType = new Map<string, number>();

    await forEachDatedRow(rows, dateColumn, context, (row, day) => {
      const habit = habitIndex.getHabit(row);
      const type = getCell(row, typeColumn).toLowerCase();
      if (type === 'completed_manually' || type === 'completed_auto') addState(habit, day, 'done');
      else if (type.startsWith('skipped_')) addState(habit, day, 'rest');
      else if (!type.startsWith('missed_')) {
        rowCountsByUnknownType.set(type, (rowCountsByUnknownType.get(type) ?? 0) + 1);
        if (type === '' || rowCountsByUnknownType.size > MAX_UNKNOWN_TYPE_COUNT) {
          throw createRowError(row, 'has no entry type that Streaks uses');
        }
      }
      if (getCell(row, noteColumn) !== '') habit.noteCount += 1;
    });

    for (const [type, rowCount] of rowCountsByUnknownType) {
      notices.push(
        createOmission(
          `Left out: ${formatCount(rowCount, 'row')} of type ${quoteText(type)}, which is neither completed, skipped nor missed.`,
        ),
      );
    }
    notices.push(createOmission('Icons, times of day and quantities are left out.'));
    return { format: 'streaks', habits: habitIndex.listHabits(), notices };
  },
};
