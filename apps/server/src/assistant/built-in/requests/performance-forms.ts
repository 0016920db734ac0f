import { getWordList } from '../data/word-lists';
import { isTracked } from '../entities/habit-mentions';
import { isObjectPrefix } from '../entities/habit-scoring';
import { containsPhrase, matchPhrase, removePhrases } from '../text/phrases';
import type { Token } from '../text/token';
import { isPerson } from '../text/word-classes';
import { listContentTokens } from './known-words';

// The grammatical forms in which people report that they performed a habit.

/** A clause, split around one habit's mention. */
export interface MentionContext {
  before: Token[];
  mentionTokens: Token[];
  after: Token[];
  /** The stems of the habit's name, which are accounted for anywhere in the clause. */
  nameStems: ReadonlySet<string>;
  isBreakHabit: boolean;
}

const LIGHT_VERBS = getWordList('lightVerbs');
const BUILD_VERBS = getWordList('completionVerbs', 'performanceVerbs');
const BREAK_VERBS = getWordList('completionVerbs', 'performanceVerbs', 'indulgenceVerbs');
const ACHIEVEMENT_WORDS = getWordList('achievementWords');
const COMPLETION_VERBS = getWordList('completionVerbs');
const OBJECT_LINKS = getWordList('objectLinks');
const REPORT_OPENERS = getWordList('reportOpeners', 'requestOpeners');
const REPORT_PREDICATES = getWordList('reportPredicates');
const CIRCUMSTANCE_OPENERS = getWordList('circumstanceOpeners');
const PAST_CONTEXT_WORDS = getWordList('pastContextWords');

function isOpenClass({ partOfSpeech }: Token): boolean {
  return /NOUN|PROPN|VERB|ADJ|UNKNOWN/.test(partOfSpeech);
}

function isPastVerb({ form, word }: Token): boolean {
  return form === 'past' || /^(read|cut|set|put)$/.test(word);
}

/** Returns the content tokens of `tokens` that do not belong to the habit's name. */
function listOtherTokens(tokens: readonly Token[], { nameStems }: MentionContext): Token[] {
  return listContentTokens(tokens).filter(({ stem }) => !nameStems.has(stem));
}

/** Returns the content tokens before the mention, without an opening such as "note that". */
function listLeadingTokens(context: MentionContext): Token[] {
  const outsideOpeners = removePhrases(context.before, REPORT_OPENERS);
  const tokens = [...context.before, ...context.mentionTokens];
  // "Have" is an auxiliary in "have walked", but not in "have guitar" or "have been stretching".
  const isOccasion =
    context.before.at(-1)?.word === 'a' ||
    context.after.some(({ entity, word }) => entity ?? word === 'all');
  const isParticiple = (token: Token) =>
    token.word === 'been' ? isOccasion : isPastVerb(token) && token.word !== 'got';
  const isAuxiliary = (token: Token) =>
    token.word === 'have' && tokens.slice(tokens.indexOf(token)).some(isParticiple);
  return listOtherTokens(context.before, context).filter(
    (token) => outsideOpeners.includes(token) && token.word !== 'please' && !isAuxiliary(token),
  );
}

/** False for "my gym stuff" and "coffee for my guests", where the habit's word is incidental. */
function isWholeObject(context: MentionContext): boolean {
  const [next] = context.after;
  if (next === undefined || !listOtherTokens(context.after, context).includes(next)) return true;
  if (next.word === 'for') return !context.after.slice(1, 4).some(isPerson);
  const isKnown = CIRCUMSTANCE_OPENERS.has(next.word) || REPORT_PREDICATES.has(next.word);
  return isKnown || !isOpenClass(next) || next.mention !== undefined || next.word === 'please';
}

/** "(I) swam at the lido", but not "walked the client through it" or "read my Spanish book". */
function hasHabitAsVerb(context: MentionContext): boolean {
  const { before, mentionTokens } = context;
  // The verb ends a compound in "foam rolled", but follows its subject in "the dog walked in".
  const verb = mentionTokens.find(isPastVerb);
  const hasSubject = verb !== mentionTokens[0] && before.some(isObjectPrefix);
  const [object] = listOtherTokens(context.after, context);
  const isRunOn = (token: Token) => isTracked(token.mention) && isPastVerb(token);
  return (
    verb !== undefined &&
    !hasSubject &&
    listLeadingTokens(context).every(
      (token) => isRunOn(token) || /^(had|been)$/.test(token.word),
    ) &&
    !(object !== undefined && (isPerson(object) || (isTracked(object.mention) && !isRunOn(object))))
  );
}

/** True when `tokens` can stand between a verb and its object: "for a lovely", "the Bach on my". */
function isObjectLead(
  tokens: readonly Token[],
  isLightVerb: boolean,
  context: MentionContext,
): boolean {
  const lastLinkIndex = tokens.findLastIndex(({ word }) => OBJECT_LINKS.has(word) || word === 'of');
  return listOtherTokens(tokens, context).every((token) => {
    if (OBJECT_LINKS.has(token.word)) return true;
    // The last word of "hit my buddy's" is a possessor.
    if (isPerson(token)) return token === tokens.at(-1);
    if (isTracked(token.mention) || !isOpenClass(token)) return false;
    const isModifier = tokens.indexOf(token) > lastLinkIndex || token.partOfSpeech === 'ADJ';
    return isModifier || token.form === 'gerund' || !isLightVerb;
  });
}

/** "(I) went for a swim", but not "moved the piano" or "took a photo of my coffee". */
function hasHabitAsObject(context: MentionContext): boolean {
  const { before } = context;
  const verbs = context.isBreakHabit ? BREAK_VERBS : BUILD_VERBS;
  const leadingTokens = listLeadingTokens(context);
  const verbIndex = before.findIndex(
    (_, index) => matchPhrase(before, index, verbs) + matchPhrase(before, index, LIGHT_VERBS) > 0,
  );
  if (verbIndex === -1 || leadingTokens.some((token) => before.indexOf(token) < verbIndex))
    return false;
  const performanceLength = matchPhrase(before, verbIndex, verbs);
  const verbLength = Math.max(performanceLength, matchPhrase(before, verbIndex, LIGHT_VERBS));
  const objectLead = before.slice(verbIndex + verbLength);
  // Any noun can be the container in "had a dram of whisky".
  const isPortion = before[verbIndex]?.word === 'had' && objectLead.at(-1)?.word === 'of';
  return (
    isObjectLead(objectLead, performanceLength === 0 && !isPortion, context) &&
    (matchPhrase(before, verbIndex, COMPLETION_VERBS) > 0 || isWholeObject(context))
  );
}

/** "Two lattes with lunch" and "yoga was great", but not "the piano in that film was lovely". */
function hasHabitAsTopic(context: MentionContext): boolean {
  const isModifier = (token: Token) =>
    !isPastVerb(token) && (isTracked(token.mention) || token.partOfSpeech === 'ADJ');
  if (!listLeadingTokens(context).every(isModifier)) return false;
  const following = listOtherTokens(context.after, context).filter(
    (token) => !token.mention || isPastVerb(token),
  );
  const openerIndex = following.findIndex(({ word }) => CIRCUMSTANCE_OPENERS.has(word));
  const predicate = openerIndex === -1 ? following : following.slice(0, openerIndex);
  const circumstance = following.slice(predicate.length + 1);
  // "Gym at 6" can be an appointment.
  const isTimetabled = context.after[0]?.word === 'at' && context.after[1]?.number !== undefined;
  const isLocated = /^(was|were|is|are|went)$/.test(predicate.at(-1)?.word ?? '');
  return (
    removePhrases(predicate, REPORT_PREDICATES).length === 0 &&
    !isTimetabled &&
    context.before[0]?.word !== 'any' &&
    !(isLocated && circumstance.length > 0) &&
    !circumstance.some(({ partOfSpeech, form }) => partOfSpeech === 'AUX' || form === 'past') &&
    hasPastContext(context)
  );
}

/** False for "cheap phone deals". An amount, or the name alone, is how people write a log. */
function hasPastContext({ before, mentionTokens, after }: MentionContext): boolean {
  const tokens = [...before, ...mentionTokens, ...after];
  const isCounted = before[0] !== undefined && isObjectPrefix(before[0]);
  const isNameOnly = before.length === 0 && after.length <= 1;
  return (
    isCounted || isNameOnly || tokens.some(isPastVerb) || containsPhrase(tokens, PAST_CONTEXT_WORDS)
  );
}

/** True for "the dog was walked by Sam", but not for "I was in bed by ten". */
function hasOtherAgent(context: MentionContext): boolean {
  const { mentionTokens, after } = context;
  const isPassive = [...mentionTokens, ...after].some(({ word }) => /^(was|were|got)$/.test(word));
  const agent = listOtherTokens(after, context);
  return isPassive && agent.slice(0, -1).some(({ word }) => word === 'by');
}

/** True when the clause says, in a known form, that the speaker performed the habit. */
export function isPerformanceReport(context: MentionContext): boolean {
  const { before, after, isBreakHabit } = context;
  if (isBreakHabit && containsPhrase([...before, ...after], ACHIEVEMENT_WORDS)) return false;
  if (hasOtherAgent(context)) return false;
  if (hasHabitAsVerb(context)) return true;
  // In "walked to get a coffee", the clause reports the first habit.
  const isSecondHabit = before.some(
    (token) => isTracked(token.mention) && isPastVerb(token) && !context.nameStems.has(token.stem),
  );
  return !isSecondHabit && (hasHabitAsObject(context) || hasHabitAsTopic(context));
}
