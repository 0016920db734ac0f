import Papa from 'papaparse';
import type { FileError } from '../backup';
import { createUnreadableFileError, quoteText } from './import-errors';
import type { ProgressListener } from './progress';

/** A row with at least one value. Its cells are trimmed. */
export interface CsvRow {
  /** 1-based, as a spreadsheet shows it. */
  number: number;
  cells: string[];
  /** The file's path inside a zip, or null. */
  path: string | null;
}

export interface CsvSource {
  text: string;
  path: string | null;
}

export const DELIMITERS = [',', ';', '\t', '|'];

const CHUNK_LENGTH = 128 * 1024;
const LEADING_ROW_COUNT = 30;

export function getCell(row: CsvRow, columnIndex: number): string {
  return row.cells[columnIndex] ?? '';
}

/** @param problem - Completes the sentence "Row 4 …". */
export function createRowError(
  { number, path }: Omit<CsvRow, 'cells'>,
  problem: string,
): FileError {
  const location = path === null ? `Row ${number}` : `Row ${number} of ${quoteText(path)}`;
  return createUnreadableFileError(`${location} ${problem}. Correct it, then try again.`);
}

/** Reads a number with a decimal point or a decimal comma. Returns null for any other text. */
export function parseNumber(text: string): number | null {
  const value = Number(text.replace(',', '.'));
  return text !== '' && Number.isFinite(value) ? value : null;
}

/** Papa Parse expects one kind of line end, and a file edited on two systems has several. */
function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function createRows(records: string[][], firstNumber: number, path: string | null): CsvRow[] {
  return records
    .map((cells, index) => ({
      number: firstNumber + index,
      cells: cells.map((cell) => cell.trim()),
      path,
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

/** Returns the first rows of `source`, in which to look for a header. */
export function parseLeadingRows({ text, path }: CsvSource, delimiter: string): CsvRow[] {
  const { data } = Papa.parse<string[]>(normalizeLineEnds(text.slice(0, CHUNK_LENGTH)), {
    delimiter,
    newline: '\n',
    preview: LEADING_ROW_COUNT,
  });
  return createRows(data, 1, path);
}

/** Parses all of `source`, pausing after each chunk to report progress. */
export function parseRows(
  source: CsvSource,
  delimiter: string,
  onProgress: ProgressListener,
): Promise<CsvRow[]> {
  const { path } = source;
  const text = normalizeLineEnds(source.text);
  const chunks: CsvRow[][] = [];
  let nextRowNumber = 1;

  return new Promise((resolve, reject) => {
    const config: Papa.ParseConfig<string[]> &
      Pick<Papa.ParseLocalConfig<string[]>, 'chunk' | 'chunkSize'> = {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: ({ data, errors, meta }, parser) => {
        parser.pause();
        // An error past the last row is in a partial row, which the next chunk parses again.
        const errorRowIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
        if (errorRowIndex !== undefined) {
          const row = { number: nextRowNumber + errorRowIndex, path };
          reject(createRowError(row, 'has a quotation mark that isn’t closed properly'));
          return;
        }
        chunks.push(createRows(data, nextRowNumber, path));
        nextRowNumber += data.length;
        onProgress(meta.cursor / Math.max(text.length, 1))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(chunks.flat()),
    };
    Papa.parse(text, config);
  });
}
