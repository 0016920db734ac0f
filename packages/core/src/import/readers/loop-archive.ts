import { unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';
import { assertFileSize } from '../../backup';
import type { CsvSource } from '../csv-rows';
import { decodeText } from '../decode-text';
import { createUnreadableFileError, createWrongFileError } from '../import-errors';

export interface LoopArchive {
  habitsFile: CsvSource;
  combinedFile: CsvSource | null;
  checkmarkFilesByPosition: Map<number, CsvSource>;
}

// Some Windows tools separate a zip's directories with a backslash.
const HABITS_PATH_PATTERN = /(^|[/\\])Habits\.csv$/i;
const CHECKMARKS_PATH_PATTERN = /(^|[/\\])Checkmarks\.csv$/i;
/** A directory is named after the habit's position and the ASCII part, if any, of its name. */
const HABIT_CHECKMARKS_PATH_PATTERN = /^(\d+)[^/\\]*[/\\]Checkmarks\.csv$/i;

function unzipFiles(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw createUnreadableFileError('The zip is damaged or cut short. Export it again.');
  }
}

/** Lists the zip's directory and checks the unpacked size, without unpacking anything. */
function listPaths(bytes: Uint8Array): string[] {
  const paths: string[] = [];
  let unpackedByteCount = 0;
  unzipFiles(bytes, ({ name, size, originalSize }) => {
    paths.push(name);
    unpackedByteCount += Math.max(size, originalSize);
    return false;
  });
  assertFileSize(unpackedByteCount);
  return paths;
}

function findHabitsPath(paths: readonly string[]): string {
  const [habitsPath, otherPath] = paths.filter((path) => HABITS_PATH_PATTERN.test(path));
  if (otherPath !== undefined) {
    throw createWrongFileError('This zip holds several Loop exports. Choose one at a time.');
  }
  if (habitsPath !== undefined) return habitsPath;
  const isWorkbook = paths.some((path) => /^(xl\/|Index\/|content\.xml$)/.test(path));
  throw createWrongFileError(
    isWorkbook
      ? 'This is a workbook. Save the sheet as CSV, then choose that file.'
      : 'This zip has no Habits.csv, so it isn’t a Loop export. If your export is inside it, unzip it first.',
  );
}

/** Unpacks the files that hold habits and days. They may sit in a directory of a re-made zip. */
export function openLoopArchive(bytes: Uint8Array): LoopArchive {
  const habitsPath = findHabitsPath(listPaths(bytes));
  const rootPath = habitsPath.slice(0, -'Habits.csv'.length);
  const files = unzipFiles(
    bytes,
    ({ name }) =>
      name === habitsPath || (name.startsWith(rootPath) && CHECKMARKS_PATH_PATTERN.test(name)),
  );
  const sources = Object.entries(files).map(([path, content]) => ({
    path: path.slice(rootPath.length),
    text: decodeText(content),
  }));

  const checkmarkFilesByPosition = new Map<number, CsvSource>();
  for (const source of sources) {
    const match = HABIT_CHECKMARKS_PATH_PATTERN.exec(source.path);
    if (match) checkmarkFilesByPosition.set(Number(match[1]), source);
  }
  const findSource = (path: string) =>
    sources.find((source) => source.path.toLowerCase() === path.toLowerCase());
  return {
    habitsFile: findSource('Habits.csv') ?? { path: 'Habits.csv', text: '' },
    combinedFile: findSource('Checkmarks.csv') ?? null,
    checkmarkFilesByPosition,
  };
}
