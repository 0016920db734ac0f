import { readLines, splitList } from '../data/data-file';
import { getWordList } from '../data/word-lists';
import type { Token } from '../text/token';
import { tokenize } from '../text/tokenize';

/** An activity is identified by its line's index in vocabulary/activities.txt. */
interface ActivityPhrase {
  /** The activities that the phrase is a synonym of. */
  synonymOf: number[];
  relatedTo: number[];
}

/** A phrase in a message. An idiom has no activities. */
export interface ActivityTerm extends ActivityPhrase {
  tokens: Token[];
}

const DETERMINERS = getWordList('determiners');
const MAX_TERM_LENGTH = 4;

function isContentToken({ word }: Token): boolean {
  return !DETERMINERS.has(word);
}

function createKey(phrase: string): string {
  if (phrase.startsWith('=')) return phrase;
  const tokens = tokenize(phrase);
  // A phrase that ends in a determiner, or is one word after it, would otherwise lose its meaning.
  const contentTokens = tokens.filter(isContentToken);
  return (contentTokens.length > 1 ? contentTokens : tokens).map(({ stem }) => stem).join(' ');
}

function loadPhrases(): Map<string, ActivityPhrase> {
  const phrases = new Map<string, ActivityPhrase>();
  const getEntry = (phrase: string) => {
    const key = createKey(phrase);
    const entry = phrases.get(key) ?? { synonymOf: [], relatedTo: [] };
    phrases.set(key, entry);
    return entry;
  };
  readLines('vocabulary/activities.txt').forEach((line, activity) => {
    const [synonyms = '', relatedPhrases = ''] = line.split(':');
    for (const phrase of splitList(synonyms)) getEntry(phrase).synonymOf.push(activity);
    for (const phrase of splitList(relatedPhrases)) getEntry(phrase).relatedTo.push(activity);
  });
  readLines('vocabulary/idioms.txt').flatMap(splitList).forEach(getEntry);
  return phrases;
}

const PHRASES = loadPhrases();
const FIRST_STEMS = new Set([...PHRASES.keys()].map((key) => key.split(' ')[0]));

function matchSingleWord(token: Token): ActivityTerm | null {
  const entries = [PHRASES.get(`=${token.word}`), PHRASES.get(token.stem)].filter(
    (entry) => !!entry,
  );
  if (entries.length === 0) return null;
  return {
    tokens: [token],
    synonymOf: entries.flatMap(({ synonymOf }) => synonymOf),
    relatedTo: entries.flatMap(({ relatedTo }) => relatedTo),
  };
}

function matchTerm(tokens: readonly Token[], index: number, token: Token): ActivityTerm | null {
  if (FIRST_STEMS.has(token.stem)) {
    const window = tokens.slice(index, index + MAX_TERM_LENGTH + 1);
    const contentTokens = window.filter(isContentToken);
    for (let length = MAX_TERM_LENGTH; length > 1; length -= 1) {
      for (const candidates of [contentTokens, window]) {
        const termTokens = candidates.slice(0, length);
        const entry = PHRASES.get(termTokens.map(({ stem }) => stem).join(' '));
        if (entry && termTokens.length === length) return { ...entry, tokens: termTokens };
      }
    }
  }
  return matchSingleWord(token);
}

/** Finds the activity phrases and idioms in `tokens`, longest first from the left. */
export function findActivityTerms(tokens: readonly Token[]): ActivityTerm[] {
  const terms: ActivityTerm[] = [];
  for (const [index, token] of tokens.entries()) {
    const previousEnd = terms.at(-1)?.tokens.at(-1);
    if (previousEnd !== undefined && tokens.indexOf(previousEnd) >= index) continue;
    const term = matchTerm(tokens, index, token);
    if (term !== null) terms.push(term);
  }
  return terms;
}

export function isIdiom({ synonymOf, relatedTo }: ActivityTerm): boolean {
  return synonymOf.length === 0 && relatedTo.length === 0;
}
