import { createDayNumber, createValidDayNumber, type DayNumber } from '../calendar';

/** How to read a date such as 01/02/03. `yearFirst` differs only for two-digit years. */
export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Bounds the work of the patterns below. */
const MAX_DATE_LENGTH = 64;
const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const WEEKDAY_SUFFIX_PATTERN = /,?\s+\(?(mon|tue|wed|thu|fri|sat|sun)[a-z]*\)?$/;
const TIME_SUFFIX_PATTERN =
  /(t|,?\s+(at\s)?)\d{1,2}:\d{2}[\d:.]*\s*([ap]m)?\s*(z|utc|[+-][\d:]+)?$/;
const FULL_YEAR_FIRST_PATTERN = /^(\d{4})[-/.年]\s?(\d{1,2})[-/.月]\s?(\d{1,2})[.日]?$/;
const NUMERIC_PATTERN = /^(\d{1,2})[-/.]\s?(\d{1,2})[-/.]\s?(\d{4}|\d{2})\.?$/;
const DAY_AND_MONTH_NAME_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?(?: of)?[-/. ]+([a-z]{3,})[-/., ]+(\d{4}|\d{2})$/;
const MONTH_NAME_AND_DAY_PATTERN =
  /^([a-z]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d{2})$/;

/** Spreadsheets count days from here. Only serial numbers from 1970 to 2099 are taken as dates. */
const SERIAL_EPOCH_DAY = createDayNumber(1899, 12, 30);
const SERIAL_END_DAY = createDayNumber(2100, 1, 1);

function createDay(
  yearText: string | undefined,
  month: number,
  dayText: string | undefined,
): DayNumber | null {
  const year = Number(yearText) + (yearText?.length === 2 ? 2000 : 0);
  return createValidDayNumber(year, month, Number(dayText));
}

/** Returns 1 to 12 for an English month name or its abbreviation, else 0. */
function findMonth(name = ''): number {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1;
}

/** Reads `YYYYMMDD` or a spreadsheet's serial number. */
function parseNumberAsDate(value: number): DayNumber | null {
  const serialDay = SERIAL_EPOCH_DAY + Math.floor(value);
  if (serialDay >= 0 && serialDay < SERIAL_END_DAY) return serialDay;
  const match = /^(\d{4})(\d{2})(\d{2})$/.exec(String(value));
  return match && createDay(match[1], Number(match[2]), match[3]);
}

function parseNumericDate(parts: readonly string[], order: DateOrder): DayNumber | null {
  const [first, second, third] = parts;
  if (order === 'dayFirst') return createDay(third, Number(second), first);
  if (order === 'monthFirst') return createDay(third, Number(first), second);
  return third?.length === 2 ? createDay(first, Number(second), third) : null;
}

/**
 * Returns the day that `text` names when read in `order`, or null. A weekday beside the date and a
 * time after it are ignored: the date counts as written, whatever the time zone.
 */
export function parseDate(text: string, order: DateOrder): DayNumber | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const date = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(WEEKDAY_SUFFIX_PATTERN, '');

  let match = FULL_YEAR_FIRST_PATTERN.exec(date);
  if (match) return createDay(match[1], Number(match[2]), match[3]);
  match = NUMERIC_PATTERN.exec(date);
  if (match) return parseNumericDate(match.slice(1), order);
  match = DAY_AND_MONTH_NAME_PATTERN.exec(date);
  if (match) return createDay(match[3], findMonth(match[2]), match[1]);
  match = MONTH_NAME_AND_DAY_PATTERN.exec(date);
  if (match) return createDay(match[3], findMonth(match[1]), match[2]);
  return parseNumberAsDate(Number(date));
}

export function isDateText(text: string): boolean {
  return DATE_ORDERS.some((order) => parseDate(text, order) !== null);
}
