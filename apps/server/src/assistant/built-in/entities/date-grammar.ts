import {
  createDayNumber,
  createValidDayNumber,
  getDateParts,
  listDays,
  parseIsoDate,
  type DayNumber,
  type DayRange,
} from '@habit/core';
import type { Calendar, DateValue } from '../text/annotations';
import type { Token } from '../text/token';
import {
  getLatestDayOfMonth,
  getLatestWeekday,
  getPastMonthRange,
  getNamedMonthRange,
  getWeekendRange,
  getWeekRange,
  inferYear,
} from './past-days';
import { createGrammar, type GrammarMatch, type GrammarRule } from './token-grammar';

/** One date expression. `date-expressions.ts` combines terms into lists and ranges. */
export interface DateTerm extends DateValue {
  /** Present for "the 3rd", whose month can come from a neighbouring term. */
  dayOfMonth?: number;
  /** Present for "the two days before" (-2), which adjoin the preceding term. */
  dayOffset?: number;
}

type Rule = GrammarRule<Calendar, DateTerm>;

const FUTURE: DateTerm = { days: [], precision: 'future' };
const UNSPECIFIED: DateTerm = { days: [], precision: 'period' };
const TIME_OF_DAY = 'morning|afternoon|evening|night|lunch|eve';

/** Two readings of a numeric date are ambiguous when both are at most this old. */
const MAX_AMBIGUOUS_AGE = 45;

function createDay({ today }: Calendar, day: DayNumber | null): DateTerm {
  if (day === null) return UNSPECIFIED;
  return day > today ? FUTURE : { days: [day], precision: 'exact' };
}

function createPeriod({ today }: Calendar, { startDay, endDay }: DayRange): DateTerm {
  return { days: listDays({ startDay, endDay: Math.min(endDay, today) }), precision: 'period' };
}

function resolveDaysAgo(calendar: Calendar, dayCount: number): DateTerm {
  return createDay(calendar, calendar.today - dayCount);
}

function resolveWeekday(calendar: Calendar, weekday: number, minAge: number): DateTerm {
  return createDay(calendar, getLatestWeekday(calendar.today - minAge, weekday));
}

function resolveWeekdayOfWeek(calendar: Calendar, weekday: number, weeksAgo: number): DateTerm {
  return createDay(calendar, getLatestWeekday(getWeekRange(calendar, weeksAgo).endDay, weekday));
}

function resolveMonthDay(calendar: Calendar, month: number, dayOfMonth: number): DateTerm {
  return createDay(calendar, inferYear(calendar.today, month, dayOfMonth));
}

function resolveDayOfMonth(calendar: Calendar, dayOfMonth: number): DateTerm {
  return { ...createDay(calendar, getLatestDayOfMonth(calendar.today, dayOfMonth)), dayOfMonth };
}

function resolveDayOfLastMonth(calendar: Calendar, dayOfMonth: number): DateTerm {
  const { year, month } = getDateParts(getPastMonthRange(calendar.today, 1).startDay);
  return createDay(calendar, createValidDayNumber(year, month, dayOfMonth));
}

function resolveLastDays(calendar: Calendar, dayCount: number): DateTerm {
  const { today } = calendar;
  return createPeriod(calendar, { startDay: today - dayCount + 1, endDay: today });
}

const RELATIVE_DAY_RULES: Rule[] = [
  ['earlier? today|tonight', (calendar) => resolveDaysAgo(calendar, 0)],
  [`earlier? this ${TIME_OF_DAY}|am|pm`, (calendar) => resolveDaysAgo(calendar, 0)],
  [`yesterday ${TIME_OF_DAY}?`, (calendar) => resolveDaysAgo(calendar, 1)],
  ['last night|evening', (calendar) => resolveDaysAgo(calendar, 1)],
  ['the? day|night|evening before yesterday|last', (calendar) => resolveDaysAgo(calendar, 2)],
  ['<count> day|days|night|nights|mornings|evenings|d ago|back', resolveDaysAgo],
  ['a day ago', (calendar) => resolveDaysAgo(calendar, 1)],
  ['exactly? a|one|1 week ago today?', (calendar) => resolveDaysAgo(calendar, 7)],
  ['a|one|1 week ago yesterday', (calendar) => resolveDaysAgo(calendar, 8)],
  ['this day|time last week', (calendar) => resolveDaysAgo(calendar, 7)],
  ['a fortnight ago today?', (calendar) => resolveDaysAgo(calendar, 14)],
  ['<count> weeks ago today?', (calendar, weekCount) => resolveDaysAgo(calendar, weekCount * 7)],
  ['the? day|night|one before that?', () => ({ ...UNSPECIFIED, dayOffset: -1 })],
  [
    'the? <count> days|nights before|prior that?',
    (_, count) => ({ ...UNSPECIFIED, dayOffset: -count }),
  ],
  ['the previous <count> days', (_, count) => ({ ...UNSPECIFIED, dayOffset: -count })],
  ['the <count> days|nights after that?', (_, count) => ({ ...UNSPECIFIED, dayOffset: count })],
  ['the next|following day|morning|night', () => ({ ...UNSPECIFIED, dayOffset: 1 })],
  ['the day after that?', () => ({ ...UNSPECIFIED, dayOffset: 1 })],
];

const WEEKDAY_RULES: Rule[] = [
  [
    `the? <weekday> ${TIME_OF_DAY}?`,
    (calendar, weekday) => ({ ...resolveWeekday(calendar, weekday, 0), weekdays: [weekday] }),
  ],
  [
    `this? last|past|previous <weekday> ${TIME_OF_DAY}?`,
    (calendar, weekday) => resolveWeekday(calendar, weekday, 1),
  ],
  ['<weekday> just? gone', (calendar, weekday) => resolveWeekday(calendar, weekday, 1)],
  ['the? <weekday> before last', (calendar, weekday) => resolveWeekday(calendar, weekday, 8)],
  ['a week ago|last on? <weekday>', (calendar, weekday) => resolveWeekday(calendar, weekday, 7)],
  ['<weekday> a week ago', (calendar, weekday) => resolveWeekday(calendar, weekday, 7)],
  [
    '<count> <weekdays> ago',
    (calendar, count, weekday) => resolveWeekday(calendar, weekday, count * 7 - 6),
  ],
  [
    `this <weekday> ${TIME_OF_DAY}?`,
    (calendar, weekday) => resolveWeekdayOfWeek(calendar, weekday, 0),
  ],
];

const CALENDAR_DATE_RULES: Rule[] = [
  ['<month> the? <day>', resolveMonthDay],
  ['the? <day> of? <month>', (calendar, day, month) => resolveMonthDay(calendar, month, day)],
  [
    '<month> the? <day> ,? <year>',
    (calendar, month, day, year) => createDay(calendar, createValidDayNumber(year, month, day)),
  ],
  [
    'the? <day> of? <month> ,? <year>',
    (calendar, day, month, year) => createDay(calendar, createValidDayNumber(year, month, day)),
  ],
  ['the <ordinal>', resolveDayOfMonth],
  [
    'the? last day of <month>',
    (calendar, month) => createDay(calendar, getNamedMonthRange(calendar.today, month).endDay),
  ],
  [
    'the? last day of last month',
    (calendar) => createDay(calendar, getPastMonthRange(calendar.today, 1).endDay),
  ],
  ['the? first day of <month>', (calendar, month) => resolveMonthDay(calendar, month, 1)],
  ['the? first day of this|the month', (calendar) => resolveDayOfMonth(calendar, 1)],
  ['the? first day of this|the year', (calendar) => resolveMonthDay(calendar, 1, 1)],
  ['the <ordinal> of this|the month', resolveDayOfMonth],
  ['the <ordinal> of last month', resolveDayOfLastMonth],
  ['<weekday> ,? the? <ordinal>', (calendar, _, day) => resolveDayOfMonth(calendar, day)],
  [
    '<weekday> ,? <month> the? <day>',
    (calendar, _, month, day) => resolveMonthDay(calendar, month, day),
  ],
  [
    '<weekday> ,? the? <day> of? <month>',
    (calendar, _, day, month) => resolveMonthDay(calendar, month, day),
  ],
  ['new year|years day?', (calendar) => resolveMonthDay(calendar, 1, 1)],
  ['new year|years eve', (calendar) => resolveMonthDay(calendar, 12, 31)],
  ['nye|hogmanay', (calendar) => resolveMonthDay(calendar, 12, 31)],
  ['christmas|xmas day|morning|night?', (calendar) => resolveMonthDay(calendar, 12, 25)],
  ['christmas|xmas eve', (calendar) => resolveMonthDay(calendar, 12, 24)],
  ['boxing day', (calendar) => resolveMonthDay(calendar, 12, 26)],
  ['halloween', (calendar) => resolveMonthDay(calendar, 10, 31)],
  ['valentine|valentines day?', (calendar) => resolveMonthDay(calendar, 2, 14)],
  ['st|saint patrick|patricks day', (calendar) => resolveMonthDay(calendar, 3, 17)],
  ['bonfire night', (calendar) => resolveMonthDay(calendar, 11, 5)],
  ['april fool|fools day?', (calendar) => resolveMonthDay(calendar, 4, 1)],
];

const PERIOD_RULES: Rule[] = [
  ['this week so? far?', (calendar) => createPeriod(calendar, getWeekRange(calendar, 0))],
  ['all|my week', (calendar) => createPeriod(calendar, getWeekRange(calendar, 0))],
  ['last|previous week', (calendar) => createPeriod(calendar, getWeekRange(calendar, 1))],
  ['the week before last', (calendar) => createPeriod(calendar, getWeekRange(calendar, 2))],
  ['the|this last|past week', (calendar) => resolveLastDays(calendar, 7)],
  ['the|this last|past fortnight', (calendar) => resolveLastDays(calendar, 14)],
  ['the|this last|past month', (calendar) => resolveLastDays(calendar, 30)],
  ['the|these? last|past <count> weeks', (calendar, count) => resolveLastDays(calendar, count * 7)],
  [
    'the|these? last|past <count> days|mornings|evenings',
    (calendar, count) => ({ ...resolveLastDays(calendar, count), precision: 'exact' }),
  ],
  [
    '<count> days|mornings|nights straight|running|in a? row? now? ,? including|counting|ending|up to? today',
    (calendar, count) => ({ ...resolveLastDays(calendar, count), precision: 'exact' }),
  ],
  [
    'the|these? last|past <count> nights',
    ({ today, weekStart }, count) => ({
      ...resolveLastDays({ today: today - 1, weekStart }, count),
      precision: 'exact',
    }),
  ],
  [
    'the|this? past? weekend',
    (calendar) => createPeriod(calendar, getWeekendRange(calendar.today)),
  ],
  ['last weekend', (calendar) => createPeriod(calendar, getWeekendRange(calendar.today - 2))],
  ['this|my month', (calendar) => createPeriod(calendar, getPastMonthRange(calendar.today, 0))],
  ['last month', (calendar) => createPeriod(calendar, getPastMonthRange(calendar.today, 1))],
  [
    '<monthName>',
    (calendar, month) => createPeriod(calendar, getNamedMonthRange(calendar.today, month)),
  ],
  [
    'this year',
    (calendar) => {
      const startDay = createDayNumber(getDateParts(calendar.today).year, 1, 1);
      return createPeriod(calendar, { startDay, endDay: calendar.today });
    },
  ],
  ['the other day|night|morning|evening|week', () => UNSPECIFIED],
  ['a? few|couple|several|some of? days|nights|weeks|months ago|back', () => UNSPECIFIED],
  ['the? last|past few|couple|several of? days|nights|weeks', () => UNSPECIFIED],
  ['a? while|ages|years|months|weeks|days|month|year ago|back', () => UNSPECIFIED],
  ['earlier this|in the? week|month', () => UNSPECIFIED],
  ['the start|beginning|middle|end of the|this|last week|month|year', () => UNSPECIFIED],
  ['at some point', () => UNSPECIFIED],
  ['recently|lately|sometime|midweek|previously', () => UNSPECIFIED],
  ['last year|summer|winter|spring|autumn', () => UNSPECIFIED],
  ['in|since <year>', () => UNSPECIFIED],
  ['on my birthday', () => UNSPECIFIED],
  ['a? few|couple|several|some of? days|nights', () => UNSPECIFIED],
];

const FUTURE_RULES: Rule[] = [
  [`tomorrow ${TIME_OF_DAY}?`, () => FUTURE],
  ['the? day after tomorrow', () => FUTURE],
  ['this? next|coming|upcoming <weekday>', () => FUTURE],
  ['this? next|coming|upcoming week|weekend|month|year', () => FUTURE],
  ['<weekday> next week', () => FUTURE],
  ['in <count> days|weeks', () => FUTURE],
  ['the next <count> days|weeks', () => FUTURE],
  ['later today|tonight', () => FUTURE],
  [`later this ${TIME_OF_DAY}|week`, () => FUTURE],
];

const matchDateRule = createGrammar([
  ...RELATIVE_DAY_RULES,
  ...WEEKDAY_RULES,
  ...CALENDAR_DATE_RULES,
  ...PERIOD_RULES,
  ...FUTURE_RULES,
]);

/** Reads "2027-01-03" or "3/1". The second is day-first or month-first, whichever is more recent. */
function parseNumericDate(word: string, calendar: Calendar): DateTerm | null {
  if (/^\d{4}-/.test(word)) return createDay(calendar, parseIsoDate(word));
  if (!/^\d\d?\/\d\d?(\/\d\d|\/\d{4})?$/.test(word)) return null;
  const [first = 0, second = 0, year] = word.split('/').map(Number);
  const resolveDay = (month: number, dayOfMonth: number) =>
    year === undefined
      ? inferYear(calendar.today, month, dayOfMonth)
      : createValidDayNumber(2000 + (year % 100), month, dayOfMonth);
  const [latestDay, otherDay] = [...new Set([resolveDay(first, second), resolveDay(second, first)])]
    .filter((day): day is DayNumber => day !== null && day <= calendar.today)
    .sort((left, right) => right - left);
  const isRecent = (day?: DayNumber) =>
    day !== undefined && calendar.today - day <= MAX_AMBIGUOUS_AGE;
  if (latestDay === undefined || isRecent(otherDay)) return UNSPECIFIED;
  // Without a year, an old date is more likely a score or a fraction, such as "8/8 glasses".
  return year !== undefined || isRecent(latestDay) ? createDay(calendar, latestDay) : null;
}

/** Returns the longest date term that starts at `index`. */
export function matchDateTerm(
  tokens: readonly Token[],
  index: number,
  calendar: Calendar,
): GrammarMatch<DateTerm> | null {
  const token = tokens[index];
  if (token === undefined || token.isLiteral) return null;
  const numericDate = token.partOfSpeech === 'NUM' ? parseNumericDate(token.word, calendar) : null;
  if (numericDate !== null) return { value: numericDate, endIndex: index + 1 };
  return matchDateRule(tokens, index, calendar);
}
