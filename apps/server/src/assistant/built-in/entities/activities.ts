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
/** The keys that a longer phrase starts with. */
const PREFIXES = new Set(
  [...PHRASES.keys()].flatMap((key) =>
    key
      .split(' ')
      .slice(1)
      .map((_, index) => key.split(' ', index + 1).join(' ')),
  ),
);

function createTerm({ synonymOf, relatedTo }: ActivityPhrase, tokens: Token[]): ActivityTerm {
  return { tokens, synonymOf, relatedTo, exactFormOf: [] };
}

function matchSingleWord(token: Token): ActivityTerm | null {
  const entry = PHRASES.get(token.stem);
  const exactEntry = EXACT_FORMS.get(token.word);
  if (exactEntry === undefined) return entry ? createTerm(entry, [token]) : null;
  return {
    tokens: [token],
    synonymOf: [...exactEntry.synonymOf, ...(entry?.synonymOf ?? [])],
    relatedTo: [...exactEntry.relatedTo, ...(entry?.relatedTo ?? [])],
    exactFormOf: [...exactEntry.synonymOf, ...exactEntry.relatedTo],
  };
}

/** Returns the longest phrase that starts with `first`, which is at `startIndex`. */
function matchTerm(
  tokens: readonly Token[],
  startIndex: number,
  first: Token,
): ActivityTerm | null {
  let term = matchSingleWord(first);
  let key = first.stem;
  const termTokens = [first];
  for (let index = startIndex + 1; PREFIXES.has(key); index += 1) {
    const token = tokens[index];
    if (token === undefined) break;
    const longerKey = `${key} ${token.stem}`;
    const entry = PHRASES.get(longerKey);
    if (entry === undefined && !PREFIXES.has(longerKey) && !isContentToken(token)) continue;
    key = longerKey;
    termTokens.push(token);
    if (entry !== undefined) term = createTerm(entry, [...termTokens]);
  }
  return term;
}

/** Finds the activity phrases and idioms in `tokens`, longest first from the left. */
export function findActivityTerms(tokens: readonly Token[]): ActivityTerm[] {
  const terms: ActivityTerm[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    const term = index < nextIndex ? null : matchTerm(tokens, index, token);
    if (term === null) return;
    terms.push(term);
    nextIndex = tokens.indexOf(term.tokens.at(-1) ?? token) + 1;
  });
  return terms;
}

export function isIdiom({ synonymOf, relatedTo }: ActivityTerm): boolean {
  return synonymOf.length === 0 && relatedTo.length === 0;
}

/** True when `term` names something that people usually give up. */
export function isUsuallyBroken({ synonymOf }: ActivityTerm): boolean {
  return synonymOf.some((activity) => activity >= BUILD_LINES.length);
}
