import { createDayNumber, type HabitOutline } from '@habit/core';
import { findActivityTerms, isIdiom } from '../entities/activities';
import { annotateTokens } from '../entities/annotate';
import { createHabitProfile, type HabitProfile } from '../entities/habit-profile';
import { joinWords } from '../text/phrases';
import type { Token } from '../text/token';
import { tokenize } from '../text/tokenize';
import { isPerson } from '../text/word-classes';
import { extractClauseFeatures } from './clause-features';
import { splitClauses, type Clause } from './clauses';
import type { CorpusSentence } from './corpus';
import type { Intent } from './intent';
import type { Example } from './logistic-regression';
import type { TaggedSentence } from './name-tagger';
import type { Random } from './random';

/** Any date serves, because the features contain only placeholders. */
const CALENDAR = { today: createDayNumber(2027, 1, 31), weekStart: 1 } as const;

/** Verbs that are often part of a habit's name, as in "Take vitamins". */
const NAME_VERB_STEMS = new Set(
  tokenize('drink take eat play practice watch').map(({ stem }) => stem),
);

interface AnnotatedSentence {
  intent: Intent;
  tokens: Token[];
  /** The offsets of the `<name>` of a new habit, if the sentence has one. */
  nameRange: { start: number; end: number };
}

function isNewHabitIntent(intent: Intent): boolean {
  return intent === 'add' || intent === 'resolution';
}

/** Returns the profile of a synthetic habit for the first activity in `tokens`, if any. */
function createProfiles(tokens: readonly Token[], random: Random): HabitProfile[] {
  const terms = findActivityTerms(tokens).filter(
    (term) => !isIdiom(term) && !term.tokens.every(isPerson),
  );
  const term = terms.find(({ synonymOf }) => synonymOf.length > 0) ?? terms[0];
  if (term === undefined) return [];
  const verb = random() < 0.4 && tokens.find(({ stem }) => NAME_VERB_STEMS.has(stem));
  const name = joinWords(
    verb && !term.tokens.includes(verb) ? [verb, ...term.tokens] : term.tokens,
  );
  const habit: HabitOutline = { name, kind: 'build', scheduleType: 'daily' };
  return [createHabitProfile(habit)];
}

export function annotateSentence(
  { intent, text, canNameHabit }: CorpusSentence,
  random: Random,
): AnnotatedSentence {
  const tokens = tokenize(text);
  const isTracked = canNameHabit && random() < (isNewHabitIntent(intent) ? 0.2 : 0.85);
  const profiles = isTracked ? createProfiles(tokens, random) : [];
  return {
    intent,
    tokens: annotateTokens(tokens, profiles, CALENDAR),
    nameRange: { start: text.indexOf('<'), end: text.indexOf('>') },
  };
}

/** In a request of several clauses, only the one that asks for the habit has the intent `add`. */
function selectRequestClause(clauses: readonly Clause[]): Clause | undefined {
  return clauses.find(({ tokens }) =>
    tokens.some(({ word }) => /^(add|track|tracking|habit|board|create|set)$/.test(word)),
  );
}

export function* generateIntentExamples(
  sentences: readonly AnnotatedSentence[],
): Iterable<Example<Intent>> {
  for (const { intent, tokens } of sentences) {
    const clause = intent === 'add' && selectRequestClause(splitClauses(tokens));
    yield { features: extractClauseFeatures(clause ? clause.tokens : tokens), label: intent };
  }
}

export function listTaggedSentences(sentences: readonly AnnotatedSentence[]): TaggedSentence[] {
  return sentences
    .filter(({ intent }) => isNewHabitIntent(intent))
    .map(({ tokens, nameRange }) => ({
      tokens,
      labels: tokens.map(({ start }) => start > nameRange.start && start < nameRange.end),
    }));
}
