import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  AmbiguousDatesError,
  applyImport,
  assertFileSize,
  countMarks,
  DATE_ORDERS,
  EMPTY_USER_DATA,
  FileError,
  formatDay,
  fromLocalDate,
  getHabitStatistics,
  isArchived,
  isoDateSchema,
  planImport,
  readImportFile,
  toDayNumber,
  type DateOrder,
  type DateOrderQuestion,
  type DayNumber,
  type ImportPlan,
  type UserData,
} from '@habit/core';
import * as z from 'zod';

const USAGE = `Usage: npm run inspect:file -- FILE [--today YYYY-MM-DD] [--date-order ${DATE_ORDERS.join('|')}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    today: isoDateSchema.optional(),
    'date-order': z.enum(DATE_ORDERS).optional(),
  }),
});

function parseArguments() {
  const { positionals, values } = argumentsSchema.parse(
    parseArgs({
      allowPositionals: true,
      options: { today: { type: 'string' }, 'date-order': { type: 'string' } },
    }),
  );
  return {
    // npm runs scripts in the repository root, and keeps the caller's directory in INIT_CWD.
    path: resolve(process.env.INIT_CWD ?? '', positionals[0]),
    today: values.today === undefined ? fromLocalDate(new Date()) : toDayNumber(values.today),
    dateOrder: values['date-order'],
  };
}

/** Prints the preview's notices to standard error, so that standard output stays JSON. */
function printNotices(plan: ImportPlan): void {
  for (const { text } of plan.notices) console.error(text);
  for (const { record, notices } of plan.habits) {
    for (const { text } of notices) console.error(`${record.habit.name}: ${text}`);
  }
}

/** Returns what an empty app would hold after restoring or importing the file at `path`. */
async function readUserData(
  path: string,
  today: DayNumber,
  dateOrder?: DateOrder,
): Promise<UserData> {
  assertFileSize((await stat(path)).size);
  const file = await readImportFile(await readFile(path), { today, dateOrder });
  // A restore keeps the backup's week start, on which weekly streaks depend.
  if (file.backupData !== undefined) return file.backupData;
  const plan = planImport(EMPTY_USER_DATA, file, { today, timestamp: Date.now() });
  printNotices(plan);
  return applyImport(EMPTY_USER_DATA, plan.habits);
}

function summarizeHabits({ records, settings }: UserData, today: DayNumber) {
  return records.map((record) => {
    const { name, kind, scheduleType } = record.habit;
    const counts = countMarks(record.marks);
    const { currentStreak, bestRun, restartCount, runLengths, trend } = getHabitStatistics(record, {
      today,
      weekStart: settings.weekStart,
    });
    return {
      name,
      kind,
      scheduleType,
      isArchived: isArchived(record.habit),
      doneCount: counts.done,
      restCount: counts.rest,
      slipCount: counts.slip,
      currentStreak,
      bestRun,
      restartCount,
      runLengths,
      trend,
    };
  });
}

function describeQuestion({ exampleText, choices }: DateOrderQuestion): string {
  const lines = choices.map(
    ({ order, exampleDay }) => `  --date-order ${order}: ${formatDay(exampleDay, 'd MMMM yyyy')}`,
  );
  return [`Which date is ${exampleText}? The file's dates fit more than one order.`, ...lines].join(
    '\n',
  );
}

function describeFailure(error: unknown): string {
  if (error instanceof FileError) return `${error.title}\n${error.detail}`;
  if (error instanceof AmbiguousDatesError) return describeQuestion(error.question);
  if (error instanceof z.ZodError) return USAGE;
  // Node's errors for a missing file or an unknown option.
  if (error instanceof Error && 'code' in error) return `${error.message}\n${USAGE}`;
  throw error;
}

async function inspectFile(): Promise<void> {
  const { path, today, dateOrder } = parseArguments();
  const data = await readUserData(path, today, dateOrder);
  console.log(JSON.stringify({ habits: summarizeHabits(data, today) }, null, 2));
}

inspectFile().catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
