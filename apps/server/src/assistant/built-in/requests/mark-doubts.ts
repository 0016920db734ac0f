import { getWordList } from '../data/word-lists';
import { unmaskEntities } from '../entities/entity';
import { isTracked } from '../entities/habit-mentions';
import type { HabitMention } from '../text/annotations';
import { isObjectPrefix } from '../entities/habit-scoring';
import type { Intent } from '../intents/intent';
import { containsPhrase, joinWords } from '../text/phrases';
import type { Token } from '../text/token';
import { getWordClass, isPerson } from '../text/word-classes';
import type { Statement } from './mark-statements';

// A linear model can be confident about a sentence that only resembles a report. Each check here
// names one such resemblance. A doubt never refuses a mark: it makes the assistant ask first.

interface MentionContext {
  mention: HabitMention;
  tokens: Token[];
  /** The clause's tokens before the mention's first token, and after its last. */
  before: Token[];
  after: Token[];
}

type Check = (context: MentionContext) => boolean;

const MAX_NEGATION_DISTANCE = 4;

const UNRELATED_NOUNS = getWordList('unrelatedNouns');
const UNRELATED_VERBS = getWordList('unrelatedVerbs');
const REPORT_SUBJECTS = getWordList('reportSubjects');
const REPORT_PREDICATES = getWordList('reportPredicates');
const THING_VERBS = getWordList('thingVerbs');
const TRACKING_WORDS = getWordList('trackingWords');
const OBLIGATIONS = new Set([
  'have to',
  'need to',
  'want to',
  'going to',
  'will',
  'should',
  'must',
]);
const PAST_CONTEXT_WORDS = getWordList('pastContextWords');
const OTHER_APP_MARKERS = getWordList('otherAppMarkers');
const SETTING_PREPOSITIONS = getWordList('settingPrepositions');

function hasWord(tokens: readonly Token[], pattern: RegExp): boolean {
  return tokens.some(({ word }) => pattern.test(word));
}

function isFiniteVerb({ form, partOfSpeech }: Token): boolean {
  return form === 'past' || partOfSpeech === 'AUX';
}

/** "A gym advert", "book club on Thursday". */
function modifiesUnrelatedNoun({ after }: MentionContext): boolean {
  return UNRELATED_NOUNS.has(after[0]?.word ?? '');
}

/** "I dropped my phone", "I didn't buy any water". */
function isObjectOfUnrelatedVerb({ before }: MentionContext): boolean {
  return UNRELATED_VERBS.has(before.findLast((token) => !isObjectPrefix(token))?.word ?? '');
}

/** "Next door were shouting", "the cleaner cleaned the house". */
function hasOtherSubject({ tokens }: MentionContext): boolean {
  const verbIndex = tokens.findIndex(isFiniteVerb);
  // In "prices at the shop rose", the subject is the noun before the preposition.
  const isQualified =
    verbIndex > 2 && tokens[1]?.partOfSpeech === 'ADP' && tokens[0]?.partOfSpeech === 'NOUN';
  const subjectIndex = isQualified ? 0 : verbIndex - 1;
  const subject = tokens[subjectIndex];
  if (subject === undefined || subject.mention || hasWord(tokens, /^me$/)) return false;
  const subjectTokens = tokens.slice(0, subjectIndex);
  return (
    (isPerson(subject) || /NOUN|PROPN|UNKNOWN/.test(subject.partOfSpeech)) &&
    !subjectTokens.some(({ word, mention }) => mention ?? /^(i|we)$/.test(word)) &&
    !REPORT_SUBJECTS.has(subject.word)
  );
}

/** "My phone died", as against "my phone streak died". */
function hasThingVerb({ after }: MentionContext): boolean {
  return THING_VERBS.has(after[0]?.word ?? '');
}

/** "The water was cold", "my phone died". Not "yoga was great" or "the dog got walked". */
function describesThing({ before, after }: MentionContext): boolean {
  const [verb, ...complement] = after;
  if (verb === undefined || !before.every(isObjectPrefix)) return false;
  if (!/^(was|were|is|are)$/.test(verb.word)) return THING_VERBS.has(verb.word);
  const isPassive = complement.slice(0, 2).some(({ form }) => form === 'past');
  return (
    !isPassive && complement[0]?.word !== 'DATE' && !containsPhrase(complement, REPORT_PREDICATES)
  );
}

/** "Play guitar music", "it is a long walk", "cheap phone deals". Not "two lattes". */
function lacksPastContext({ tokens, before, after }: MentionContext): boolean {
  if (tokens.some(({ form }) => form === 'past') || containsPhrase(tokens, PAST_CONTEXT_WORDS))
    return false;
  const isCounted = before[0] !== undefined && isObjectPrefix(before[0]);
  const isNameOnly = before.length === 0 && after.length <= 1;
  return !isCounted && !isNameOnly;
}

/** "Have to read tonight". */
function statesObligation({ tokens, before }: MentionContext): boolean {
  return (
    containsPhrase(before, OBLIGATIONS) &&
    !tokens.some(({ form }) => form === 'past') &&
    !hasWord(before.slice(1), /^(i|up)$/)
  );
}

/** "Too tired to row". */
function statesExcuse({ before }: MentionContext): boolean {
  return /\b(too \w+|no \w+|unable|struggled|refused|tried) to\b/.test(joinWords(before));
}

/** "So much for no sugar". Not "I had no sugar". */
function commentsOnNegatedName({ mention, before }: MentionContext): boolean {
  return (
    mention.isNegated &&
    hasWord(before, /^(for|at|on|with|the|my)$/) &&
    !hasWord(before, /^(did|finished|managed)$/)
  );
}

/** "Split the bill", in which only a related word suggests a habit. */
function isLooselyRelated({ mention, tokens, before }: MentionContext): boolean {
  const isCounted = before.length > 0 && before.every(isObjectPrefix);
  const hasPastContext = tokens.some(
    ({ form, word }) => form === 'past' || /^(DATE|read|was)$/.test(word),
  );
  return (
    mention.quality === 'related' &&
    !hasPastContext &&
    !isCounted &&
    tokens.some((token) => token.mention !== mention && !isObjectPrefix(token))
  );
}

/** "Delete the gym event", "record a voice note about my walk". */
function namesOtherApp({ tokens }: MentionContext): boolean {
  const prepositionIndex = tokens.findIndex(({ word }) => SETTING_PREPOSITIONS.has(word));
  const objectTokens = tokens.slice(1, prepositionIndex === -1 ? undefined : prepositionIndex);
  return containsPhrase(
    objectTokens.filter(({ mention }) => !isTracked(mention)),
    OTHER_APP_MARKERS,
  );
}

/** "Bought boots I did not need on a whim". */
function hasDistantNegation({ before }: MentionContext): boolean {
  const negationIndex = before.findLastIndex(({ word }) => word === 'not');
  return negationIndex !== -1 && before.length - negationIndex > MAX_NEGATION_DISTANCE;
}

/** "No beer in the fridge", "we have no sweets left". */
function describesSupply({ tokens, before, after }: MentionContext): boolean {
  const isDated =
    hasWord(tokens, /^(DATE|day)$/) ||
    tokens.some(({ form, word }) => form === 'past' && word !== 'left');
  return (
    !isDated &&
    hasWord(before, /^no$/) &&
    after.some((token) => /NOUN|VERB|AUX/.test(token.partOfSpeech))
  );
}

/** "Mark alcohol" can mean a clean day, unlike "log a beer". */
function marksBreakHabitByName({ mention, tokens, before }: MentionContext): boolean {
  const isBreakName = mention.candidates[0]?.kind === 'break' && mention.quality === 'name';
  const isCounted = before.some(({ word, number }) => number ?? /^(a|an|another|some)$/.test(word));
  const isDeed = tokens.some(({ form }) => form === 'past');
  return isBreakName && !isCounted && !isDeed && hasWord(tokens, /^(mark|update|check|tick)$/);
}

/** "Turn off the kitchen lights", "put Dad on speakerphone". */
function lacksTrackingWords({ tokens }: MentionContext): boolean {
  return (
    !containsPhrase(tokens, TRACKING_WORDS) &&
    !tokens.some((token) => /removal|error/.test(getWordClass(token) ?? ''))
  );
}

/** "Sink empty" describes a thing, and does not ask to empty a day. */
function describesEmptyThing({ mention, after, before }: MentionContext): boolean {
  return (
    mention.quality === 'related' &&
    before.every(isObjectPrefix) &&
    hasWord(after, /^(empty|clear|blank)$/)
  );
}

/** "Log something for German". */
function leavesStateOpen({ tokens }: MentionContext): boolean {
  return hasWord(tokens, /^something$/);
}

/** "Gym tonight". */
function canBePlan({ tokens }: MentionContext): boolean {
  return hasWord(unmaskEntities(tokens), /^tonight$/);
}

const CHECKS: Partial<Record<Intent, Check[]>> = {
  performed: [
    modifiesUnrelatedNoun,
    isObjectOfUnrelatedVerb,
    hasOtherSubject,
    describesThing,
    lacksPastContext,
    statesObligation,
    statesExcuse,
    commentsOnNegatedName,
    isLooselyRelated,
  ],
  completed: [modifiesUnrelatedNoun, namesOtherApp],
  record: [
    modifiesUnrelatedNoun,
    namesOtherApp,
    marksBreakHabitByName,
    leavesStateOpen,
    lacksTrackingWords,
  ],
  omitted: [modifiesUnrelatedNoun, isObjectOfUnrelatedVerb, hasDistantNegation, describesSupply],
  clear: [
    modifiesUnrelatedNoun,
    describesEmptyThing,
    isObjectOfUnrelatedVerb,
    namesOtherApp,
    lacksTrackingWords,
    hasDistantNegation,
  ],
  slip: [hasThingVerb],
  fragment: [modifiesUnrelatedNoun, canBePlan],
};

/** True when the wording around `mention` makes `statement` too doubtful to write unasked. */
export function isDoubtful(
  { intent, clause, isConfirmed }: Statement,
  mention: HabitMention,
): boolean {
  const { tokens } = clause;
  const startIndex = tokens.findIndex((token) => token.mention === mention);
  if (isConfirmed || startIndex === -1) return false;
  const endIndex = tokens.findLastIndex((token) => token.mention === mention) + 1;
  const context = {
    mention,
    tokens,
    before: tokens.slice(0, startIndex),
    after: tokens.slice(endIndex),
  };
  return (CHECKS[intent] ?? []).some((check) => check(context));
}
