import type { EntityValue, HabitMention } from './annotations';

export interface WordAnalysis {
  /** Equal for all inflections of a word: "swam" and "swimming" both give "swim". */
  stem: string;
  form: 'base' | 'past' | 'gerund';
  /** A Universal Dependencies tag, or `UNKNOWN` for a word outside the lexicon. */
  partOfSpeech: string;
}

export interface Token extends WordAnalysis {
  /** Lower-case and normalised. An entity's token has an upper-case placeholder, such as `DATE`. */
  word: string;
  /** The token's offsets in the message. */
  start: number;
  end: number;
  /** The value of a cardinal or an ordinal, in digits or words. */
  number?: { value: number; isOrdinal: boolean };
  /** True inside the exact name of a user's habit, where no date or clause boundary is found. */
  isLiteral?: boolean;
  entity?: EntityValue & { sourceTokens: Token[] };
  mention?: HabitMention;
}

export function isPunctuation(token: Token): boolean {
  return token.partOfSpeech === 'PUNCT';
}

export function isSentenceEnd(token: Token): boolean {
  return token.word === '.' || token.word === '?';
}

export function getWordAt(tokens: readonly Token[], index: number): string {
  return tokens[index]?.word ?? '';
}
