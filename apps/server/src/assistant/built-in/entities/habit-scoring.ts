import { getWordList } from '../data/word-lists';
import type { MatchQuality } from '../text/annotations';
import { containsPhrase } from '../text/phrases';
import type { Token } from '../text/token';
import { isPerson } from '../text/word-classes';
import { isIdiom, type ActivityTerm } from './activities';
import { unmaskEntities } from './entity';
import { isContentWord, isGenericWord, type HabitProfile } from './habit-profile';

export interface HabitMatch {
  profile: HabitProfile;
  tokens: Token[];
  score: number;
  quality: MatchQuality;
  /** True when the phrase has the whole name, a qualifying word, or a form such as "watered". */
  isSpecific: boolean;
}

const WEIGHTS = {
  keyWord: 1,
  synonym: 0.8,
  related: 0.6,
  supportingWord: 0.3,
  exactForm: 0.3,
  wholeName: 0.5,
};

const DETERMINERS = getWordList('determiners');
const OPTIONAL_NAME_WORDS = new Set([...DETERMINERS, ...getWordList('nameNegators')]);
const TRACKING_NOUNS = getWordList('trackingNouns');
const EARLY_WORDS = getWordList('earlyWords');
const LATE_WORDS = getWordList('lateWords');
const QUANTIFIERS = getWordList('quantifiers');

export function isObjectPrefix({ word, number }: Token): boolean {
  return DETERMINERS.has(word) || QUANTIFIERS.has(word) || number !== undefined;
}

/** Returns the first token after `token` that is not a determiner or a quantifier. */
function findObject(phrase: readonly Token[], token: Token): Token | undefined {
  return phrase.slice(phrase.indexOf(token) + 1).find((next) => !isObjectPrefix(next));
}

function getTermWeight({ synonymOf, relatedTo }: ActivityTerm, profile: HabitProfile): number {
  if (synonymOf.some((activity) => profile.activities.has(activity))) return WEIGHTS.synonym;
  return relatedTo.some((activity) => profile.activities.has(activity)) ? WEIGHTS.related : 0;
}

/** True when `term` uses a word of the name for something else: "ran late", "read the news". */
function isOtherMeaning(term: ActivityTerm, profile: HabitProfile): boolean {
  const isInName = (token: Token) => profile.nameTokens.some(({ stem }) => stem === token.stem);
  if (term.tokens.length < 2 || term.tokens.every(isInName)) return false;
  return isIdiom(term) || (profile.activities.size > 0 && getTermWeight(term, profile) === 0);
}

/** True when the verb `token` has an object that is not this habit: "drank a smoothie". */
function hasOtherObject(
  phrase: readonly Token[],
  token: Token,
  terms: readonly ActivityTerm[],
  profile: HabitProfile,
): boolean {
  const object = findObject(phrase, token);
  if (object === undefined || !isGenericWord(token)) return false;
  if (profile.nameTokens.some(({ stem }) => stem === object.stem)) return false;
  if (TRACKING_NOUNS.has(object.word)) return false;
  const objectTerm = terms.find(({ tokens }) => tokens.includes(object));
  if (objectTerm !== undefined) return getTermWeight(objectTerm, profile) === 0;
  return /NOUN|UNKNOWN/.test(object.partOfSpeech);
}

/** True for "mum" in "my mum went swimming", which does not refer to "Call mum". */
function isSubject(phrase: readonly Token[], token: Token): boolean {
  const next = phrase[phrase.indexOf(token) + 1];
  const isBeforeVerb = next?.form === 'past' || /VERB|AUX/.test(next?.partOfSpeech ?? '');
  return isPerson(token) && !token.isLiteral && isBeforeVerb && next?.word !== 'done';
}

/** True for the "clean" in "sugar: clean", which does not refer to "Clean kitchen". */
function isStateWord(phrase: readonly Token[], token: Token, { keyStems }: HabitProfile): boolean {
  if (token.word !== 'clean' || token.isLiteral || keyStems.size === 1) return false;
  return !phrase.some((other) => other !== token && keyStems.has(other.stem));
}

function weighTokens(
  phrase: readonly Token[],
  terms: readonly ActivityTerm[],
  profile: HabitProfile,
  reservedStems: ReadonlySet<string>,
): Map<Token, number> {
  const weights = new Map<Token, number>();
  for (const token of phrase) {
    if (token.mention !== undefined || isStateWord(phrase, token, profile)) continue;
    const term = terms.find(({ tokens }) => tokens.includes(token));
    if (term !== undefined && !token.isLiteral && isOtherMeaning(term, profile)) continue;
    const termWeight = term === undefined ? 0 : getTermWeight(term, profile);
    const isKeyWord =
      profile.keyStems.has(token.stem) &&
      (token.isLiteral || isContentWord(token) || profile.nameTokens.length === 1);
    const weight = isKeyWord ? WEIGHTS.keyWord : termWeight / Math.sqrt(term?.tokens.length ?? 1);
    const isSingleWord = term === undefined || term.tokens.length === 1;
    const isReserved =
      !isKeyWord && termWeight === WEIGHTS.related && reservedStems.has(token.stem);
    if (isSingleWord && isReserved) continue;
    if (weight === 0 || (isSingleWord && hasOtherObject(phrase, token, terms, profile))) continue;
    weights.set(token, weight);
  }
  return weights;
}

/** Returns the name's other words that adjoin `keyTokens`, such as the verb in "took my vitamins". */
function findAdjoiningTokens(
  phrase: readonly Token[],
  keyTokens: readonly Token[],
  profile: HabitProfile,
): Token[] {
  return phrase.filter((token, index) => {
    if (token.mention !== undefined || keyTokens.includes(token)) return false;
    if (token.isLiteral) return profile.nameTokens.some(({ stem }) => stem === token.stem);
    if (!profile.supportingStems.has(token.stem)) return false;
    // "Check off" is a command, also for a habit called "Check email".
    if (phrase[index + 1]?.word === 'off') return false;
    const neighbours = [phrase[index - 1], findObject(phrase, token)];
    return neighbours.some((neighbour) => neighbour !== undefined && keyTokens.includes(neighbour));
  });
}

/** True for "my morning skincare" and "Skincare AM", or "bedtime meds" and "Evening meds". */
function sharesTimeOfDay(phrase: readonly Token[], { nameTokens }: HabitProfile): boolean {
  const phraseTokens = unmaskEntities(phrase);
  const isMorningHabit =
    containsPhrase(nameTokens, EARLY_WORDS) || nameTokens.some(({ word }) => word === 'am');
  return isMorningHabit
    ? containsPhrase(phraseTokens, EARLY_WORDS)
    : containsPhrase(nameTokens, LATE_WORDS) && containsPhrase(phraseTokens, LATE_WORDS);
}

/**
 * Scores how well `phrase` names the habit of `profile`, ignoring tokens already in a mention.
 *
 * @param reservedStems - Words that name some habit, and so do not count as merely related to another.
 */
export function scoreHabit(
  phrase: readonly Token[],
  terms: readonly ActivityTerm[],
  profile: HabitProfile,
  reservedStems: ReadonlySet<string>,
): HabitMatch | null {
  const weights = weighTokens(phrase, terms, profile, reservedStems);
  const keyTokens = [...weights.keys()];
  if (keyTokens.every((token) => isSubject(phrase, token))) return null;
  const weightsByStem = new Map([...weights].map(([{ stem }, weight]) => [stem, weight]));
  // "This morning" is a date, but it also tells "Morning walk" from "Evening walk".
  const phraseStems = new Set(unmaskEntities(phrase).map(({ stem }) => stem));
  const supportCount =
    [...profile.supportingStems].filter((stem) => phraseStems.has(stem)).length ||
    Number(sharesTimeOfDay(phrase, profile));
  const hasAllKeyStems = [...profile.keyStems].every((stem) => weightsByStem.has(stem));
  const ownTerms = terms.filter(({ tokens }) => tokens.some((token) => weights.has(token)));
  const termWeight = Math.max(0, ...ownTerms.map((term) => getTermWeight(term, profile)));
  const hasDistinctiveWord = keyTokens.some((token) => !isGenericWord(token));

  const isWholeName = profile.nameTokens.every(
    ({ word, stem }) => phraseStems.has(stem) || OPTIONAL_NAME_WORDS.has(word),
  );
  const hasExactForm = ownTerms.some(({ exactFormOf }) =>
    exactFormOf.some((activity) => profile.activities.has(activity)),
  );
  const isOtherActivity = ownTerms.some(({ synonymOf }) => synonymOf.length > 0);

  const hasForeignTerm = terms.some(
    (term) => term.synonymOf.length > 0 && getTermWeight(term, profile) === 0,
  );

  // One everyday word of a longer name, such as "early" in "Bed early", refers to nothing.
  if (!hasDistinctiveWord && !hasAllKeyStems && termWeight === 0) return null;

  function getQuality(): MatchQuality {
    // "Wrote in my diary" has only the verb of "Write thesis".
    if (!hasDistinctiveWord && !hasAllKeyStems && hasForeignTerm) return 'partial';
    if (hasAllKeyStems || termWeight === WEIGHTS.synonym) return 'name';
    return termWeight > 0 || (hasDistinctiveWord && !isOtherActivity) ? 'related' : 'partial';
  }

  return {
    profile,
    tokens: [...keyTokens, ...findAdjoiningTokens(phrase, keyTokens, profile)],
    score:
      [...weightsByStem.values()].reduce((sum, weight) => sum + weight, 0) +
      supportCount * WEIGHTS.supportingWord +
      (isWholeName ? WEIGHTS.wholeName : 0) +
      (hasExactForm ? WEIGHTS.exactForm : 0),
    quality: getQuality(),
    isSpecific: isWholeName || supportCount > 0 || hasExactForm,
  };
}
