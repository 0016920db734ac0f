import { parseNumber } from '../csv-rows';

/** A cross means done on its own, and not done beside ticks. */
type CellMeaning = 'done' | 'notDone' | 'rest' | 'cross';

/** Spreadsheets save a checkbox as a boolean in the user's language. */
const TRUE_WORDS = ['true', 'wahr', 'vrai', 'verdadero', 'verdadeiro', 'vero'];
const FALSE_WORDS = ['false', 'falsch', 'faux', 'falso'];

const WORDS_BY_MEANING: Record<CellMeaning, string[]> = {
  done: [
    ...TRUE_WORDS,
    'yes',
    'y',
    'done',
    'complete',
    'completed',
    'ok',
    '+',
    '✓',
    '✔',
    '✅',
    '☑',
    '√',
  ],
  notDone: [...FALSE_WORDS, '', 'no', 'n', 'missed', 'n/a', '-', '–', '—', '✗', '✘', '❌', '☐'],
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

export function isUnmarked(text: string): boolean {
  const meaning = classifyCell(text);
  return meaning === 'notDone' || meaning === 0;
}
