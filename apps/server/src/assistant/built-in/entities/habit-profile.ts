import type { HabitOutline } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { isPunctuation, type Token } from '../text/token';
import { tokenize } from '../text/tokenize';
import { analyseWord } from '../text/word-analysis';
import { getWordClass } from '../text/word-classes';
import { findActivityTerms } from './activities';

/** What identifies one of the user's habits in a message. */
export interface HabitProfile {
  habit: HabitOutline;
  nameTokens: Token[];
  /** The name's distinctive stems: "spanish" in "Spanish practice". */
  keyStems: Set<string>;
  /** Its other stems, which only support a match: "practice". */
  supportingStems: Set<string>;
  activities: Set<number>;
}

const NAME_PREPOSITIONS = getWordList('namePrepositions');
const IGNORED_WORDS = new Set([
  ...getWordList('determiners'),
  ...getWordList('nameStopWords'),
  ...getWordList('nameNegators'),
  ...NAME_PREPOSITIONS,
]);
const GENERIC_STEMS = new Set(
  [...getWordList('genericNameWords')].map((word) => analyseWord(word).stem),
);

const nameTokensByHabit = new WeakMap<HabitOutline, readonly Token[]>();

export function isContentWord(token: Token): boolean {
  return !IGNORED_WORDS.has(token.word) && !/NUM|SYM/.test(token.partOfSpeech);
}

export function isGenericWord(token: Token): boolean {
  return GENERIC_STEMS.has(token.stem);
}

/** True for "study" in "Study biology": it needs an object, but can stand for the habit. */
function isActivityVerb(token: Token): boolean {
  return findActivityTerms([token]).some(({ synonymOf }) => synonymOf.length > 0);
}

function isCommandVerb(token: Token): boolean {
  return token.partOfSpeech === 'VERB' || /recording|creation/.test(getWordClass(token) ?? '');
}

/** Returns the tokens before the name's first qualifier: "phone" in "No phone in bed". */
function getHeadTokens(nameTokens: readonly Token[]): Token[] {
  const qualifierIndex = nameTokens.findIndex(({ word }) => NAME_PREPOSITIONS.has(word));
  return nameTokens.slice(0, qualifierIndex === -1 ? undefined : qualifierIndex);
}

function findKeyTokens(nameTokens: Token[]): Token[] {
  const headTokens = getHeadTokens(nameTokens).filter(isContentWord);
  const contentTokens = nameTokens.filter(isContentWord);
  const preferences = [
    headTokens.some((token) => !isGenericWord(token))
      ? headTokens.filter((token) => !isGenericWord(token) || isActivityVerb(token))
      : [],
    contentTokens.filter((token) => !isGenericWord(token)),
    // In "Track spending", the verb only supports the object.
    contentTokens.filter((token) => token !== nameTokens[0] || !isCommandVerb(token)),
  ];
  return preferences.find((tokens) => tokens.length > 0) ?? nameTokens;
}

/** Returns the activities that the key words name, or failing that, are closely related to. */
function findActivities(nameTokens: readonly Token[], keyTokens: readonly Token[]): number[] {
  const terms = findActivityTerms(nameTokens).filter(({ tokens }) =>
    tokens.some((token) => keyTokens.includes(token)),
  );
  const activities = terms.flatMap(({ synonymOf }) => synonymOf);
  return activities.length > 0
    ? activities
    : terms.flatMap(({ tokens, relatedTo }) => (tokens.length > 1 ? relatedTo : []));
}

/** Tokenises the name once per `habit` object, which lives only as long as its request. */
export function getNameTokens(habit: HabitOutline): readonly Token[] {
  const tokens = nameTokensByHabit.get(habit) ?? tokenize(habit.name);
  nameTokensByHabit.set(habit, tokens);
  return tokens;
}

export function createHabitProfile(habit: HabitOutline): HabitProfile {
  const nameTokens = getNameTokens(habit).filter((token) => !isPunctuation(token));
  const keyTokens = findKeyTokens(nameTokens);
  const supportingTokens = nameTokens.filter(
    (token) => isContentWord(token) && !keyTokens.includes(token),
  );
  return {
    habit,
    nameTokens,
    keyStems: new Set(keyTokens.map(({ stem }) => stem)),
    supportingStems: new Set(supportingTokens.map(({ stem }) => stem)),
    activities: new Set(findActivities(nameTokens, keyTokens)),
  };
}

/** Flags the tokens that spell a whole name of several words, such as "Sunday reset". */
export function flagLiteralNames(
  tokens: readonly Token[],
  profiles: readonly HabitProfile[],
): Token[] {
  const literalIndexes = new Set<number>();
  for (const { nameTokens } of profiles) {
    if (nameTokens.length < 2) continue;
    tokens.forEach((_, index) => {
      if (nameTokens.every(({ stem }, offset) => tokens[index + offset]?.stem === stem)) {
        nameTokens.forEach((_, offset) => literalIndexes.add(index + offset));
      }
    });
  }
  return tokens.map((token, index) =>
    literalIndexes.has(index) ? { ...token, isLiteral: true } : token,
  );
}

/** Rewrites "morning and evening meds" as "morning meds and evening meds". */
export function expandCoordinatedNames(
  tokens: readonly Token[],
  profiles: readonly HabitProfile[],
): Token[] {
  return tokens.flatMap((token, index) => {
    if (tokens[index + 1]?.word !== 'and') return token;
    const followingTokens = tokens.slice(index + 3, index + 5);
    const profile = profiles.find(
      ({ nameTokens, keyStems }) =>
        nameTokens[0]?.stem === token.stem &&
        !keyStems.has(token.stem) &&
        followingTokens.some(({ stem }) => keyStems.has(stem)),
    );
    const sharedTokens = followingTokens.filter(({ stem }) => profile?.keyStems.has(stem));
    return [token, ...sharedTokens.map((sharedToken) => ({ ...sharedToken }))];
  });
}
