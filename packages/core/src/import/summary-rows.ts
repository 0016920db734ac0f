import { getCell, type CsvRow } from './csv-rows';
import { createOmission, type ImportNotice } from './imported-habit';

const SUMMARY_LABEL_PATTERN = /\b((sub)?totals?|sum|average|count|streak|rate)\b/i;

/** True when `dateColumn`, or the first cell if that is empty, has a label such as "Total". */
export function isSummaryRow(row: CsvRow, dateColumn: number): boolean {
  return SUMMARY_LABEL_PATTERN.test(getCell(row, dateColumn) || getCell(row, 0));
}

/** Returns `rows` without those that `isSummary` matches, and a notice if it matched any. */
export function omitSummaryRows(
  rows: readonly CsvRow[],
  isSummary: (row: CsvRow) => boolean,
): { rows: CsvRow[]; notices: ImportNotice[] } {
  const dataRows = rows.filter((row) => !isSummary(row));
  const notices = dataRows.length < rows.length ? [createOmission('Totals are left out.')] : [];
  return { rows: dataRows, notices };
}
