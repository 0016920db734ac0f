import { getDayRange, type DayNumber, type DayRange } from '../calendar';
import { createRowError, getCell, type CsvRow } from './csv-rows';
import { quoteText } from './import-errors';
import { DATE_ORDERS, isDateText, parseDate, type DateOrder } from './parse-date';
import { forEachInBatches } from './progress';
import type { ReadContext } from './read-context';

interface DateOrderChoice {
  order: DateOrder;
  /** The day that the question's `exampleText` names in this order. */
  exampleDay: DayNumber;
  /** The first and last dates of the file in this order. */
  range: DayRange;
}

export interface DateOrderQuestion {
  exampleText: string;
  choices: DateOrderChoice[];
}

/** Stops reading until the user has answered `question`. */
export class AmbiguousDatesError extends Error {
  constructor(readonly question: DateOrderQuestion) {
    super('dateOrder is required: every date in the file is valid in more than one order');
    this.name = 'AmbiguousDatesError';
  }
}

/** Returns the day in a cell, or throws a `FileError` that names the row. */
export type DayReader = (row: CsvRow, columnIndex: number) => DayNumber;

/** The dates of a file that are valid in `order`. */
interface Reading {
  order: DateOrder;
  daysByText: Map<string, DayNumber>;
}

/** A two-digit year further ahead than this is a day of the month: 31-05-26 is not in 2031. */
const MAX_DAYS_AHEAD = 366;

const ORDER_DESCRIPTIONS: Record<DateOrder, string> = {
  dayFirst: 'the day first',
  monthFirst: 'the month first',
  yearFirst: 'the year first',
};

async function listReadings(texts: readonly string[], context: ReadContext): Promise<Reading[]> {
  const readings = DATE_ORDERS.map((order): Reading => ({ order, daysByText: new Map() }));
  await forEachInBatches(texts, context.onProgress, (text) => {
    for (const { order, daysByText } of readings) {
      const day = parseDate(text, order);
      if (day !== null) daysByText.set(text, day);
    }
  });
  return readings.filter(
    ({ order, daysByText }) =>
      order !== 'yearFirst' ||
      [...daysByText.values()].every((day) => day <= context.today + MAX_DAYS_AHEAD),
  );
}

/** Returns the reading in which the most dates are valid. Asks when complete readings disagree. */
function selectReading(
  readings: readonly Reading[],
  texts: readonly string[],
  dateOrder: DateOrder | null,
): Reading {
  const bestReading = readings.reduce((best, reading) =>
    reading.daysByText.size > best.daysByText.size ? reading : best,
  );
  const candidates = readings.filter(({ daysByText }) => daysByText.size === texts.length);
  const exampleText = texts.find((text) =>
    candidates.some(({ daysByText }) => daysByText.get(text) !== bestReading.daysByText.get(text)),
  );
  if (exampleText === undefined) return bestReading;

  const chosenReading = candidates.find(({ order }) => order === dateOrder);
  if (chosenReading !== undefined) return chosenReading;
  throw new AmbiguousDatesError({
    exampleText,
    choices: candidates.flatMap(({ order, daysByText }) => {
      const range = getDayRange(daysByText.values());
      const exampleDay = daysByText.get(exampleText);
      return range === null || exampleDay === undefined ? [] : [{ order, range, exampleDay }];
    }),
  });
}

function describeBadDate(text: string, order: DateOrder): string {
  if (text === '') return 'has no date';
  return isDateText(text)
    ? `has the date ${quoteText(text)}, but other rows put ${ORDER_DESCRIPTIONS[order]}`
    : `has ${quoteText(text)} where a date such as 2026-01-31 should be`;
}

/** Settles the date order from `dateTexts`, which are all of the file's date cells. */
export async function createDayReader(
  dateTexts: readonly string[],
  context: ReadContext,
): Promise<DayReader> {
  const texts = [...new Set(dateTexts)];
  const readings = await listReadings(texts, context);
  const { order, daysByText } = selectReading(readings, texts, context.dateOrder);
  return (row, columnIndex) => {
    const text = getCell(row, columnIndex);
    const day = daysByText.get(text);
    if (day === undefined) throw createRowError(row, describeBadDate(text, order));
    return day;
  };
}
