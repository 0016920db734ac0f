import { parseNumber } from '../csv-rows';

/** A cross means done in a column of its own, and not done beside ticks. */
type CellMeaning = 'done' | 'notDone' | 'rest' | 'cross';

const WORDS_BY_MEANING: Record<CellMeaning, string[]> = {
  done: ['yes', 'y', 'true', 'done', 'complete', 'completed', 'ok', '+', '✓', '✔', '✅', '☑', '√'],
  notDone: ['', 'no', 'n', 'false', 'missed', 'n/a', '-', '–', '—', '✗', '✘', '❌', '☐'],
  rest: ['rest', 'skip', 'skipped'],
  cross: ['x', '×'],
};

const MEANINGS_BY_WORD = new Map(
  Object.entries(WORDS_BY_MEANING).flatMap(([meaning, words]) =>
    words.map((word) => [word, meaning as CellMeaning] as const),
  ),
);

/** Follows a symbol that is drawn as an emoji. */
const VARIATION_SELECTOR = '\uFE0F';

/** Returns what a spreadsheet cell says about a day, its amount, or null if it is other text. */
export function classifyCell(text: string): CellMeaning | number | null {
  const word = text.toLowerCase().replace(VARIATION_SELECTOR, '');
  return MEANINGS_BY_WORD.get(word) ?? parseNumber(text);
}

export function isCross(text: string): boolean {
  return classifyCell(text) === 'cross';
}
