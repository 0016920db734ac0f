import { STOP_WORDS } from './stop-words';

export interface RecurringPhrase {
  /** One or two words, as first written, in lower case. */
  text: string;
  /** Notes that contain the phrase in any inflection. */
  noteCount: number;
}

interface Phrase {
  text: string;
  stems: string[];
}

const MIN_NOTE_COUNT = 2;
const MIN_NOTE_SHARE = 0.3;
const MAX_PHRASE_COUNT = 2;

/** Ranks "worked late" in 3 notes above "late" in 4, because it says more. */
const WORD_PAIR_WEIGHT = 1.5;

/** Matches a word, or a single other character, which keeps "work, late" from being a phrase. */
const TOKEN_PATTERN = /\p{L}[\p{L}\p{M}']*|\S/gu;
const INFLECTION_PATTERN = /(?<=\p{L}{3})(?:ings?|ed|(?<!s)s)$/u;

function isContentWord(token: string): boolean {
  return token.length > 2 && !STOP_WORDS.has(token);
}

/** Maps "work", "worked" and "working" to one key. It is not always a word. */
function getStem(word: string): string {
  return word.replace(INFLECTION_PATTERN, '');
}

/** Returns the content words of `note` and its pairs of adjacent content words. */
function listPhrases(note: string): Phrase[] {
  const tokens: string[] = note.toLowerCase().replaceAll('’', "'").match(TOKEN_PATTERN) ?? [];
  return tokens
    .flatMap((token, index) => [
      [token],
      ...(index > 0 ? [tokens.slice(index - 1, index + 1)] : []),
    ])
    .filter((words) => words.every(isContentWord))
    .map((words) => ({ text: words.join(' '), stems: words.map(getStem) }));
}

function getScore({ stems, noteCount }: Phrase & RecurringPhrase): number {
  return noteCount * (stems.length > 1 ? WORD_PAIR_WEIGHT : 1);
}

/** Returns the phrases that most notes share. No two of them have a word in common. */
export function findRecurringPhrases(notes: readonly string[]): RecurringPhrase[] {
  const writtenNotes = notes.filter((note) => note.trim() !== '');
  const occurrencesByKey = new Map<string, Phrase & { noteIndexes: Set<number> }>();
  writtenNotes.forEach((note, noteIndex) => {
    for (const phrase of listPhrases(note)) {
      const key = phrase.stems.join(' ');
      const occurrence = occurrencesByKey.get(key) ?? { ...phrase, noteIndexes: new Set() };
      occurrence.noteIndexes.add(noteIndex);
      occurrencesByKey.set(key, occurrence);
    }
  });

  const minNoteCount = Math.max(MIN_NOTE_COUNT, writtenNotes.length * MIN_NOTE_SHARE);
  const candidates = [...occurrencesByKey.values()]
    .map(({ text, stems, noteIndexes }) => ({ text, stems, noteCount: noteIndexes.size }))
    .filter(({ noteCount }) => noteCount >= minNoteCount)
    .sort((left, right) => getScore(right) - getScore(left));

  const phrases: RecurringPhrase[] = [];
  const usedStems = new Set<string>();
  for (const { text, stems, noteCount } of candidates) {
    if (stems.some((stem) => usedStems.has(stem))) continue;
    phrases.push({ text, noteCount });
    stems.forEach((stem) => usedStems.add(stem));
  }
  return phrases.slice(0, MAX_PHRASE_COUNT);
}
