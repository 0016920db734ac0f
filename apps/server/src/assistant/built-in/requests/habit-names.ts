import { habitNameSchema } from '@habit/core';
import { capitalize } from '../../capitalize';
import { getWordList } from '../data/word-lists';
import type { NameSpan, NameTagger } from '../intents/name-tagger';
import type { Token } from '../text/token';

const NON_INITIAL_WORDS = getWordList('nonInitialNameWords');
const NON_FINAL_WORDS = getWordList('nonFinalNameWords');
const QUOTED_TEXT_PATTERN = /["“]([^"”]+)["”]|(?<![\p{L}])['‘]([^'’]+)['’](?![\p{L}])/u;

function findQuotedSpan(tokens: readonly Token[], text: string): NameSpan | null {
  const match = QUOTED_TEXT_PATTERN.exec(text);
  if (match === null) return null;
  const quotedTokens = tokens.filter(
    ({ start, end }) => start > match.index && end < match.index + match[0].length,
  );
  return quotedTokens.length === 0 ? null : { tokens: quotedTokens, confidence: 1 };
}

/** Removes words that cannot begin or end a name. */
function trimName(tokens: readonly Token[]): Token[] {
  const startIndex = tokens.findIndex(({ word }) => !NON_INITIAL_WORDS.has(word));
  const endIndex = tokens.findLastIndex(
    ({ word }, index) =>
      !NON_FINAL_WORDS.has(word) && !(word === 'down' && tokens[index - 1]?.word !== 'wind'),
  );
  return startIndex === -1 ? [] : tokens.slice(startIndex, endIndex + 1);
}

/** Returns the user's own spelling of `nameTokens`, with a capital letter, if it is a valid name. */
export function formatName(nameTokens: readonly Token[], text: string): string | null {
  const source = nameTokens
    .map(({ start, end }, index) => {
      const previous = nameTokens[index - 1];
      if (previous === undefined) return text.slice(start, end);
      // A contraction gives two tokens with the same offsets.
      if (previous.start === start) return '';
      const gap = previous.end <= start ? text.slice(previous.end, start) : ' ';
      return (gap.length <= 1 ? gap : ' ') + text.slice(start, end);
    })
    .join('');
  const name = text === text.toUpperCase() ? source.toLowerCase() : source;
  return habitNameSchema.safeParse(capitalize(name)).data ?? null;
}

/** Returns the name of a new habit: the text in quotes, or else what the tagger finds. */
export function findNameSpan(
  tokens: readonly Token[],
  text: string,
  findName: NameTagger,
): NameSpan | null {
  const quotedSpan = findQuotedSpan(tokens, text);
  if (quotedSpan !== null) return quotedSpan;
  const span = findName(tokens);
  return span && { ...span, tokens: trimName(span.tokens) };
}
