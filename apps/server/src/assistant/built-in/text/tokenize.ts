import { readMappings } from '../data/data-file';
import { getWordList } from '../data/word-lists';
import { matchPhrase, joinWords } from './phrases';
import type { Token } from './token';
import { analyseWord } from './word-analysis';

type Word = Pick<Token, 'word' | 'start' | 'end'>;

const WORD_PATTERN = new RegExp(
  [
    String.raw`\d{4}-\d{2}-\d{2}`,
    String.raw`\d+(?:[.,:/]\d+)*(?:(?:st|nd|rd|th)\b)?`,
    String.raw`\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+)*`,
    String.raw`[\p{Extended_Pictographic}✓.,!?;:&+/()\n–—-]`,
  ].join('|'),
  'giu',
);

const REPLACEMENTS = readMappings('vocabulary/replacements.txt');
const CLITICS = new Map([
  ["n't", 'not'],
  ["'ll", 'will'],
  ["'ve", 'have'],
  ["'re", 'are'],
  ["'m", 'am'],
  ["'d", 'would'],
  ["'s", ''],
]);
const PUNCTUATION_ALIASES = new Map([
  ['\n', '.'],
  ['(', ','],
  [')', ','],
  ['–', '-'],
  ['—', '-'],
]);

const CARDINALS = [...getWordList('cardinals')];
const ORDINALS = [...getWordList('ordinals')];
const NUMBER_WORDS = new Map<string, Token['number']>([
  ...CARDINALS.map((word, value) => [word, { value, isOrdinal: false }] as const),
  ...ORDINALS.map((word, value) => [word, { value, isOrdinal: true }] as const),
  ['thirty', { value: 30, isOrdinal: false }],
  ['thirtieth', { value: 30, isOrdinal: true }],
]);

/** Lower-cases `word`, straightens its apostrophe and shortens a drawn-out letter: "yesss". */
function normalizeSpelling(word: string): string {
  return word
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/([a-z])\1{2,}/g, '$1');
}

function splitWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: match, index }) => ({
    word: PUNCTUATION_ALIASES.get(match) ?? normalizeSpelling(match),
    start: index,
    end: index + match.length,
  }));
}

/** True for the hyphen of "push-ups", false for those of "Mon-Fri", "3-5" and "walk - done". */
function isCompoundHyphen({ word, start, end }: Word, index: number, words: Word[]): boolean {
  const previous = words[index - 1];
  const next = words[index + 1];
  if (word !== '-' || previous?.end !== start || next?.start !== end) return false;
  const rangeEndPattern = /^(\d|mon|tue|wed|thu|fri|sat|sun|jan|feb|dec)/;
  return !(rangeEndPattern.test(previous.word) && rangeEndPattern.test(next.word));
}

function expandClitic(word: string): string {
  if (!word.includes("'")) return word;
  for (const [clitic, expansion] of CLITICS) {
    if (word.endsWith(clitic)) return `${word.slice(0, -clitic.length)} ${expansion}`;
  }
  return word;
}

function applyReplacements(words: readonly Word[]): Word[] {
  const results: Word[] = [];
  let nextIndex = 0;
  for (const [index, { word, start, end }] of words.entries()) {
    if (index < nextIndex) continue;
    nextIndex = index + Math.max(matchPhrase(words, index, REPLACEMENTS), 1);
    const source = words.slice(index, nextIndex);
    const replacement = REPLACEMENTS.get(joinWords(source)) ?? expandClitic(word);
    for (const part of replacement.split(' ')) {
      if (part !== '') results.push({ word: part, start, end: source.at(-1)?.end ?? end });
    }
  }
  return results;
}

function parseNumber(word: string): Token['number'] {
  const digits = /^(\d+)(st|nd|rd|th)?$/.exec(word);
  if (digits === null) return NUMBER_WORDS.get(word);
  return { value: Number(digits[1]), isOrdinal: digits[2] !== undefined };
}

export function createToken({ word, start, end }: Word): Token {
  const { stem, form, partOfSpeech } = analyseWord(word);
  const number = parseNumber(word);
  // "Five" and "5" share a stem, so that either matches a habit's name.
  const numberStem = number && !number.isOrdinal ? String(number.value) : undefined;
  // Every token has every field, because V8 reads and copies objects of one shape much faster.
  return {
    word,
    start,
    end,
    stem: numberStem ?? stem,
    form,
    partOfSpeech,
    number,
    isLiteral: false,
    entity: undefined,
    mention: undefined,
  };
}

/** Appends `token`, merging "twenty first" into one number and dropping a stammered repeat. */
function appendToken(tokens: Token[], token: Token): Token[] {
  const previous = tokens.at(-1);
  const isAfterTens = previous?.word === 'twenty' || previous?.word === 'thirty';
  if (isAfterTens && previous.number && token.number && token.number.value < 10) {
    const number = { ...token.number, value: previous.number.value + token.number.value };
    tokens[tokens.length - 1] = { ...token, start: previous.start, number };
  } else if (previous?.word !== token.word || token.word === 'no') {
    tokens.push(token);
  }
  return tokens;
}

/** Splits `text` into normalised tokens, without fillers, contractions or spoken punctuation. */
export function tokenize(text: string): Token[] {
  const words = splitWords(text).filter((word, index, all) => !isCompoundHyphen(word, index, all));
  return applyReplacements(words).map(createToken).reduce(appendToken, []);
}
