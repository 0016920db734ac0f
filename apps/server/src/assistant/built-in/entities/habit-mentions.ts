import { readMappings } from '../data/data-file';
import { getWordList } from '../data/word-lists';
import type { HabitMention } from '../text/annotations';
import { isPunctuation, type Token } from '../text/token';
import { createToken } from '../text/tokenize';
import { isPerson } from '../text/word-classes';
import { findActivityTerms, type ActivityTerm } from './activities';
import { isContentWord, type HabitProfile } from './habit-profile';
import { scoreHabit, type HabitMatch } from './habit-scoring';

/** Habits whose scores differ by less than this are equally likely. */
const AMBIGUITY_MARGIN = 0.15;

const HOMOPHONES = readMappings('vocabulary/homophones.txt');
const SHARED_NAME_WORDS = getWordList('sharedNameWords');
const TIME_OF_DAY_PATTERN = /^(morning|afternoon|evening|night)$/;
const ABSTINENCE_WORDS = getWordList('abstinenceWords');
const CONJUNCTIONS = getWordList('conjunctions');
const NAME_NEGATORS = getWordList('nameNegators');

/** Splits at punctuation and conjunctions, which no mention spans. */
function splitPhrases(tokens: readonly Token[]): Token[][] {
  const phrases: Token[][] = [[]];
  for (const token of tokens) {
    const isBoundary = isPunctuation(token) || CONJUNCTIONS.has(token.word) || token.word === 'or';
    if (isBoundary && !token.isLiteral) phrases.push([]);
    else phrases.at(-1)?.push(token);
  }
  return phrases;
}

function rankMatches(
  phrase: readonly Token[],
  terms: readonly ActivityTerm[],
  profiles: readonly HabitProfile[],
): HabitMatch[] {
  const reservedStems = new Set(
    profiles.flatMap(({ keyStems }) => (keyStems.size === 1 ? [...keyStems] : [])),
  );
  return profiles
    .flatMap((profile) => scoreHabit(phrase, terms, profile, reservedStems) ?? [])
    .sort((left, right) => right.score - left.score);
}

/** Returns the habits whose names have every matched word: "study" in "Bible study" and "Study for exam". */
function listProfilesWithSameWords(
  match: HabitMatch,
  profiles: readonly HabitProfile[],
): HabitProfile[] {
  if (match.isSpecific) return [];
  return profiles.filter(({ nameTokens }) =>
    match.tokens.every((token) => nameTokens.some(({ stem }) => stem === token.stem)),
  );
}

/** Gives the best match its tokens, then repeats with the tokens that remain. */
function assignTrackedMentions(
  phrase: readonly Token[],
  terms: readonly ActivityTerm[],
  profiles: readonly HabitProfile[],
): void {
  const matches = rankMatches(phrase, terms, profiles);
  const [best] = matches;
  if (best === undefined) return;
  const tiedMatches = matches.filter(
    ({ score, tokens }) =>
      best.score - score < AMBIGUITY_MARGIN &&
      tokens[0] === best.tokens[0] &&
      tokens.every((token) => best.tokens.includes(token)),
  );
  const mention: HabitMention = {
    candidates: [
      ...new Set([
        ...tiedMatches.map(({ profile }) => profile),
        ...listProfilesWithSameWords(best, profiles),
      ]),
    ].map(({ habit }) => habit),
    quality: best.quality,
    isNegated: best.tokens.some(
      ({ word }) => NAME_NEGATORS.has(word) || ABSTINENCE_WORDS.has(word),
    ),
  };
  for (const token of best.tokens) token.mention = mention;
  // The "studied" of "studied for my exam" does not also refer to "Bible study".
  const remainingMatches = matches.filter(
    (match) =>
      !tiedMatches.includes(match) &&
      !listProfilesWithSameWords(match, profiles).includes(best.profile),
  );
  assignTrackedMentions(
    phrase,
    terms,
    remainingMatches.map(({ profile }) => profile),
  );
}

/** Reads "my practice" or "the evening one" as any habit with that word in its name, if the phrase names no activity. */
function assignSharedWordMention(
  phrase: readonly Token[],
  profiles: readonly HabitProfile[],
): void {
  const token = phrase.find(
    ({ word }, index) =>
      SHARED_NAME_WORDS.has(word) ||
      /^(one|streak|habit|done|tracker)$/.test(phrase[index + 1]?.word ?? '') ||
      phrase.length === 1,
  );
  if (
    token === undefined ||
    !isContentWord(token) ||
    token.word === 'clean' ||
    (TIME_OF_DAY_PATTERN.test(token.word) && phrase.length === 1) ||
    phrase.some(({ mention }) => mention)
  )
    return;
  const candidates = profiles.filter(
    ({ supportingStems, keyStems }) => supportingStems.has(token.stem) || keyStems.has(token.stem),
  );
  if (candidates.length === 0) return;
  token.mention = {
    candidates: candidates.map(({ habit }) => habit),
    quality: SHARED_NAME_WORDS.has(token.word) ? 'partial' : 'related',
    isNegated: false,
  };
}

function assignUntrackedMentions(terms: readonly ActivityTerm[]): void {
  for (const term of terms) {
    const isAssigned = term.tokens.some(({ mention }) => mention !== undefined);
    if (
      isAssigned ||
      term.synonymOf.length === 0 ||
      term.tokens.every((token) => isPerson(token) || token.word === 'clean')
    )
      continue;
    const mention: HabitMention = { candidates: [], quality: 'name', isNegated: false };
    for (const token of term.tokens) token.mention = mention;
  }
}

/** Rewrites "jim" to "gym" in a phrase that names no habit, if the user has such a habit. */
function replaceHomophones(phrase: readonly Token[], profiles: readonly HabitProfile[]): void {
  for (const token of phrase) {
    const intendedWord = HOMOPHONES.get(token.word);
    if (intendedWord === undefined) continue;
    if (rankMatches(phrase, findActivityTerms(phrase), profiles).length > 0) return;
    const intendedToken = createToken({ ...token, word: intendedWord });
    if (profiles.some(({ keyStems }) => keyStems.has(intendedToken.stem))) {
      Object.assign(token, intendedToken, { form: token.form });
    }
  }
}

/** Returns copies of `tokens`, with `mention` set on those that refer to an activity. */
export function annotateHabitMentions(
  tokens: readonly Token[],
  profiles: readonly HabitProfile[],
): Token[] {
  const annotatedTokens = tokens.map((token) => ({ ...token }));
  for (const phrase of splitPhrases(annotatedTokens)) {
    replaceHomophones(phrase, profiles);
    const terms = findActivityTerms(phrase);
    assignTrackedMentions(phrase, terms, profiles);
    assignUntrackedMentions(terms);
    assignSharedWordMention(phrase, profiles);
  }
  return annotatedTokens;
}

export function isTracked(mention: HabitMention | undefined): boolean {
  return mention !== undefined && mention.candidates.length > 0;
}

/** Lists the distinct mentions of the user's own habits, in order. */
export function listTrackedMentions(tokens: readonly Token[]): HabitMention[] {
  return [...new Set(tokens.flatMap(({ mention }) => mention ?? []))].filter(isTracked);
}
