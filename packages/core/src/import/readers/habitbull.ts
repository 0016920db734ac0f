import { formatCount } from '../../habits';
import { createRowError, getCell, parseNumber } from '../csv-rows';
import { countColumns, findColumn, forEachDatedRow, requireColumn } from '../csv-table';
import { quoteText } from '../import-errors';
import { ABOVE_ZERO, addAmount, createOmission } from '../imported-habit';
import { isSummaryRow, omitSummaryRows } from '../summary-rows';
import { HabitIndex, type CsvReader } from './csv-reader';

const SIGNATURE_COLUMNS = ['HabitName', 'HabitDescription', 'HabitCategory', 'CalendarDate'];

export const habitBullReader: CsvReader = {
  isHeader: (row) => countColumns(row, SIGNATURE_COLUMNS) >= 2,

  async readTable({ header, rows: allRows }, context) {
    const habitIndex = new HabitIndex(requireColumn(header, 'HabitName'));
    const dateColumn = requireColumn(header, 'CalendarDate');
    const valueColumn = requireColumn(header, 'Value');
    const noteColumn = findColumn(header, 'CommentText');
    const { rows, notices } = omitSummaryRows(allRows, (row) => isSummaryRow(row, dateColumn));
    let emptyValueCount = 0;

    await forEachDatedRow(rows, dateColumn, context, (row, day) => {
      const habit = habitIndex.getHabit(row);
      const valueText = getCell(row, valueColumn);
      const amount = parseNumber(valueText);
      if (valueText === '') emptyValueCount += 1;
      else if (amount !== null) addAmount(habit, day, amount, ABOVE_ZERO);
      else throw createRowError(row, `has ${quoteText(valueText)} where a number should be`);
      if (getCell(row, noteColumn) !== '') habit.noteCount += 1;
    });

    notices.push(createOmission('Descriptions and categories are left out.'));
    if (emptyValueCount > 0) {
      notices.push(
        createOmission(`Left out: ${formatCount(emptyValueCount, 'row')} with no value.`),
      );
    }
    return { format: 'habitBull', habits: habitIndex.listHabits(), notices };
  },
};
