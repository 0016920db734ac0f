import { readLines, readSections, splitList } from '../data/data-file';
import { getWordList } from '../data/word-lists';
import type { Token } from '../text/token';
import { tokenize } from '../text/tokenize';

/** An activity is identified by its index in `BUILD_LINES` followed by `BREAK_LINES`. */
interface ActivityPhrase {
  /** The activities that the phrase is a synonym of. */
  synonymOf: number[];
  relatedTo: number[];
}

/** A phrase in a message. An idiom has no activities. */
export interface ActivityTerm extends ActivityPhrase {
  tokens: Token[];
  /** The activities that list this very form: "watered" is about plants, "water" about drinking. */
  exactFormOf: number[];
}

const DETERMINERS = getWordList('determiners');
const MAX_TERM_LENGTH = 4;

const SECTIONS = readSections('vocabulary/activities.txt');
const BUILD_LINES = SECTIONS.get('build') ?? [];
const BREAK_LINES = SECTIONS.get('break') ?? [];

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
  [...BUILD_LINES, ...BREAK_LINES].forEach((line, activity) => {
    const [synonyms = '', relatedPhrases = ''] = line.split(':');
    for (const phrase of splitList(synonyms)) getEntry(phrase).synonymOf.push(activity);
    for (const phrase of splitList(relatedPhrases)) getEntry(phrase).relatedTo.push(activity);
  });
  readLines('vocabulary/idioms.txt').flatMap(splitList).forEach(getEntry);
  return phrases;
}

const PHRASES = loadPhrases();
const EXACT_FORMS = new Map(
  [...PHRASES].flatMap(([key, entry]) =>
    key.startsWith('=') ? [[key.slice(1), entry] as const] : [],
  ),
);
/** The stems that begin a phrase of several words. */
const FIRST_STEMS = new Set(
  [...PHRASES.keys()].filter((key) => key.includes(' ')).map((key) => key.split(' ')[0]),
);

function matchSingleWord(token: Token): ActivityTerm | null {
  const entry = PHRASES.get(token.stem);
  const exactEntry = EXACT_FORMS.get(token.word);
  if (exactEntry === undefined)
    return entry ? { ...entry, tokens: [token], exactFormOf: [] } : null;
  return {
    tokens: [token],
    synonymOf: [...exactEntry.synonymOf, ...(entry?.synonymOf ?? [])],
    relatedTo: [...exactEntry.relatedTo, ...(entry?.relatedTo ?? [])],
    exactFormOf: [...exactEntry.synonymOf, ...exactEntry.relatedTo],
  };
}

function matchTerm(tokens: readonly Token[], index: number, token: Token): ActivityTerm | null {
  if (FIRST_STEMS.has(token.stem)) {
    const window = tokens.slice(index, index + MAX_TERM_LENGTH + 1);
    const contentTokens = window.filter(isContentToken);
    for (let length = MAX_TERM_LENGTH; length > 1; length -= 1) {
      for (const candidates of contentTokens.length < window.length
        ? [contentTokens, window]
        : [window]) {
        if (candidates.length < length) continue;
        const termTokens = candidates.slice(0, length);
        const entry = PHRASES.get(termTokens.map(({ stem }) => stem).join(' '));
        if (entry) return { ...entry, tokens: termTokens, exactFormOf: [] };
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

/** True when `term` names something that people usually give up. */
export function isUsuallyBroken({ synonymOf }: ActivityTerm): boolean {
  return synonymOf.some((activity) => activity >= BUILD_LINES.length);
}
