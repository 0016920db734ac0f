import { MAX_YEAR, MIN_YEAR } from '@habit/core';
import { readSections, splitList } from '../data/data-file';
import { getWordList } from '../data/word-lists';
import { getWordAt, type Token } from '../text/token';

/** Returns the numeric value of the token at `index`, or undefined if it does not fit the slot. */
type SlotReader = (tokens: readonly Token[], index: number) => number | undefined;

interface PatternElement {
  words: ReadonlySet<string>;
  readSlot: SlotReader | undefined;
  isOptional: boolean;
}

/**
 * A pattern and the function that resolves it, which receives the slots' values in order and can
 * reject the match with null. A pattern is space-separated elements: `word`, `either|or`,
 * `optional?`, or a `<slot>` from `SLOT_READERS`.
 */
export type GrammarRule<Context, Value> = readonly [
  pattern: string,
  resolve: (context: Context, ...slotValues: number[]) => Value | null,
];

export interface GrammarMatch<Value> {
  value: Value;
  /** Exclusive. */
  endIndex: number;
}

const CALENDAR_NAMES = readSections('vocabulary/calendar.txt');

function indexNames(section: string, firstValue: number): Map<string, number> {
  const lines = CALENDAR_NAMES.get(section) ?? [];
  return new Map(
    lines.flatMap((line, index) => splitList(line).map((name) => [name, index + firstValue])),
  );
}

const WEEKDAYS = indexNames('weekdays', 0);
const MONTHS = indexNames('months', 1);
const AMBIGUOUS_WEEKDAYS = getWordList('ambiguousWeekdays');
const BEFORE_NON_WEEKDAY = getWordList('beforeNonWeekday');
const AFTER_NON_WEEKDAY = getWordList('afterNonWeekday');
const AFTER_NON_DATE_ORDINAL = getWordList('afterNonDateOrdinal');

function readWeekday(tokens: readonly Token[], index: number): number | undefined {
  const word = getWordAt(tokens, index);
  const isOtherWord =
    AMBIGUOUS_WEEKDAYS.has(word) &&
    getWordAt(tokens, index - 1) !== 'on' &&
    (BEFORE_NON_WEEKDAY.has(getWordAt(tokens, index - 1)) ||
      AFTER_NON_WEEKDAY.has(getWordAt(tokens, index + 1)));
  return isOtherWord ? undefined : WEEKDAYS.get(word);
}

function readPluralWeekday(tokens: readonly Token[], index: number): number | undefined {
  const word = getWordAt(tokens, index);
  return word.endsWith('days') ? WEEKDAYS.get(word.slice(0, -1)) : undefined;
}

/** A month without a day needs a word such as "in" before it: "may" and "march" are verbs too. */
function readStandaloneMonth(tokens: readonly Token[], index: number): number | undefined {
  const isIntroduced = /^(in|during|of|for|was|my|about|all)$/.test(getWordAt(tokens, index - 1));
  return isIntroduced ? MONTHS.get(getWordAt(tokens, index)) : undefined;
}

function readNumber(token: Token | undefined, min: number, max: number): number | undefined {
  const value = token?.number?.value;
  return value !== undefined && value >= min && value <= max ? value : undefined;
}

const SLOT_READERS = new Map<string, SlotReader>([
  ['<weekday>', readWeekday],
  ['<weekdays>', readPluralWeekday],
  ['<month>', (tokens, index) => MONTHS.get(getWordAt(tokens, index))],
  ['<monthName>', readStandaloneMonth],
  ['<year>', (tokens, index) => readNumber(tokens[index], MIN_YEAR, MAX_YEAR)],
  ['<day>', (tokens, index) => readNumber(tokens[index], 1, 31)],
  [
    '<count>',
    (tokens, index) =>
      tokens[index]?.number?.isOrdinal ? undefined : readNumber(tokens[index], 1, 400),
  ],
  [
    '<ordinal>',
    (tokens, index) =>
      tokens[index]?.number?.isOrdinal && !AFTER_NON_DATE_ORDINAL.has(getWordAt(tokens, index + 1))
        ? readNumber(tokens[index], 1, 31)
        : undefined,
  ],
]);

function parsePattern(pattern: string): PatternElement[] {
  return pattern.split(' ').map((source) => ({
    words: new Set(source.replace(/\?$/, '').split('|')),
    readSlot: SLOT_READERS.get(source),
    isOptional: source.endsWith('?'),
  }));
}

function matchPattern(
  elements: readonly PatternElement[],
  tokens: readonly Token[],
  startIndex: number,
): GrammarMatch<number[]> | null {
  const slotValues: number[] = [];
  let index = startIndex;
  for (const { words, readSlot, isOptional } of elements) {
    const slotValue = readSlot?.(tokens, index);
    if (slotValue !== undefined) slotValues.push(slotValue);
    const isMatch = slotValue !== undefined || words.has(getWordAt(tokens, index));
    if (isMatch && !tokens[index]?.isLiteral) index += 1;
    else if (!isOptional) return null;
  }
  return { value: slotValues, endIndex: index };
}

function canFillSlot({ word, number }: Token): boolean {
  return number !== undefined || WEEKDAYS.has(word) || MONTHS.has(word) || word.endsWith('days');
}

/** Returns the elements that can match a pattern's first token. */
function listFirstElements(elements: readonly PatternElement[]): PatternElement[] {
  return elements.slice(0, elements.findIndex(({ isOptional }) => !isOptional) + 1);
}

/** Compiles `rules` into a function that returns the longest match at `index`. */
export function createGrammar<Context, Value>(rules: readonly GrammarRule<Context, Value>[]) {
  const parsedRules = rules.map(([pattern, resolve]) => ({
    elements: parsePattern(pattern),
    resolve,
  }));
  const rulesByFirstWord = new Map<string, typeof parsedRules>();
  for (const rule of parsedRules) {
    for (const word of listFirstElements(rule.elements).flatMap(({ words }) => [...words])) {
      rulesByFirstWord.set(word, [...(rulesByFirstWord.get(word) ?? []), rule]);
    }
  }

  return (tokens: readonly Token[], index: number, context: Context) => {
    const token = tokens[index];
    if (token === undefined) return null;
    const candidateRules = canFillSlot(token) ? parsedRules : rulesByFirstWord.get(token.word);
    if (candidateRules === undefined) return null;
    let longest: GrammarMatch<Value> | null = null;
    for (const { elements, resolve } of candidateRules) {
      const match = matchPattern(elements, tokens, index);
      if (match === null || match.endIndex <= (longest?.endIndex ?? index)) continue;
      const value = resolve(context, ...match.value);
      if (value !== null) longest = { value, endIndex: match.endIndex };
    }
    return longest;
  };
}
