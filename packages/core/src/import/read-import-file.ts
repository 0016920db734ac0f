import { strFromU8 } from 'fflate';
import { assertFileSize } from '../backup';
import type { DayNumber } from '../calendar';
import { locateHeader, parseTable } from './csv-table';
import { decodeText } from './decode-text';
import { createEmptyFileError, createWrongFileError } from './import-errors';
import { assertHabitCount, assertHistorySize } from './import-limits';
import type { ImportFile } from './imported-habit';
import type { DateOrder } from './parse-date';
import { scaleProgress, type ProgressListener } from './progress';
import { createPhaseContext, type ReadContext } from './read-context';
import { readBackupJson } from './readers/backup';
import { csvExportReader } from './readers/csv-export';
import { habitBullReader } from './readers/habitbull';
import { isHabitKitJson, readHabitKitJson } from './readers/habitkit';
import { readLoopZip } from './readers/loop';
import { createLoopPartError, isLoopHabitsHeader } from './readers/loop-parts';
import { namedSpreadsheetReader, unnamedSpreadsheetReader } from './readers/spreadsheet';
import { streaksReader } from './readers/streaks';

export interface ImportOptions {
  today: DayNumber;
  /** The answer to an earlier `AmbiguousDatesError`. */
  dateOrder?: DateOrder;
  onProgress?: ProgressListener;
}

/** Most specific first: the spreadsheet readers accept almost any table with dates. */
const CSV_READERS = [
  habitBullReader,
  streaksReader,
  csvExportReader,
  namedSpreadsheetReader,
  unnamedSpreadsheetReader,
];

const ZIP_SIGNATURE_PATTERN = /^PK[\x03\x05]/;
const JSON_OBJECT_PATTERN = /^\s*\{/;
const SQLITE_SIGNATURE = 'SQLite format 3';

async function readCsv(text: string, context: ReadContext): Promise<ImportFile> {
  const source = { text, path: null };
  for (const reader of CSV_READERS) {
    const location = locateHeader(source, reader.isHeader);
    if (location === null) continue;
    const table = await parseTable(source, location, scaleProgress(context.onProgress, 0, 0.5));
    return reader.readTable(table, createPhaseContext(context, 0.5, 1));
  }
  if (locateHeader(source, isLoopHabitsHeader) !== null) throw createLoopPartError();
  throw createWrongFileError(
    'This isn’t an export from Loop, HabitBull, Streaks or HabitKit. A spreadsheet needs a “Date” column and one column for each habit.',
  );
}

async function readByContent(bytes: Uint8Array, context: ReadContext): Promise<ImportFile> {
  const signature = strFromU8(bytes.subarray(0, SQLITE_SIGNATURE.length), true);
  if (ZIP_SIGNATURE_PATTERN.test(signature)) return readLoopZip(bytes, context);
  if (signature === SQLITE_SIGNATURE) {
    throw createWrongFileError(
      'This is a database, such as Loop’s full backup. In Loop, open Settings, tap “Export as CSV”, and choose the zip that it saves.',
    );
  }
  const text = decodeText(bytes);
  if (!/\S/.test(text)) throw createEmptyFileError('The file is empty. Export it again.');
  if (!JSON_OBJECT_PATTERN.test(text)) return readCsv(text, context);
  return isHabitKitJson(text)
    ? readHabitKitJson(text, context)
    : readBackupJson(text, context.today);
}

/**
 * Recognises `bytes` by content and reads the habits in them. Rejects with a `FileError` that names
 * the cause, or with an `AmbiguousDatesError` when the user must choose `dateOrder`.
 */
export async function readImportFile(
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportFile> {
  assertFileSize(bytes.length);
  const { today, dateOrder = null, onProgress = () => Promise.resolve() } = options;
  const file = await readByContent(bytes, { today, dateOrder, onProgress });
  // A backup with no habits is valid, and its preview says that there is nothing to add.
  if (file.habits.length === 0 && file.format !== 'backup') {
    throw createEmptyFileError('We found no habits or marked days in this file.');
  }
  assertHabitCount(file.habits.length);
  assertHistorySize(file.habits);
  return file;
}
