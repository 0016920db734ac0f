import type { HabitOutline } from '@habit/core';
import { getWordList } from '../data/word-lists';
import { annotateTokens } from '../entities/annotate';
import type { Calendar } from '../entities/entity';
import { listTrackedMentions, type HabitMention } from '../entities/habit-mentions';
import { createHabitProfile } from '../entities/habit-profile';
import { isObjectPrefix } from '../entities/habit-scoring';
import { applySelfCorrections } from '../entities/self-corrections';
import { extractClauseFeatures } from '../intents/clause-features';
import { splitClauses, type Clause } from '../intents/clauses';
import type { Intent } from '../intents/intent';
import type { LanguageModel } from '../intents/language-model';
import type { Token } from '../text/token';
import { tokenize } from '../text/tokenize';
import { shareIntents } from './shared-intents';

export interface UserContext extends Calendar {
  habits: readonly HabitOutline[];
}

export interface ParsedClause extends Clause {
  intent: Intent;
  probabilities: ReadonlyMap<Intent, number>;
  /** The user's habits that the clause is about. */
  mentions: HabitMention[];
}

export interface ParsedMessage {
  text: string;
  /** All tokens, with separators and before self-corrections are applied. */
  tokens: Token[];
  clauses: ParsedClause[];
}

const SETTING_PREPOSITIONS = getWordList('settingPrepositions');

function isSetting(tokens: readonly Token[], mention: HabitMention): boolean {
  const startIndex = tokens.findIndex((token) => token.mention === mention);
  const previous = tokens.slice(0, startIndex).findLast((token) => !isObjectPrefix(token));
  return SETTING_PREPOSITIONS.has(previous?.word ?? '');
}

/** Drops the gym in "swam at the gym", and a loosely related habit beside one that is named. */
function selectMentions(tokens: readonly Token[]): HabitMention[] {
  const mentions = listTrackedMentions(tokens).filter(
    (mention, index) => index === 0 || !isSetting(tokens, mention),
  );
  const namedMentions = mentions.filter(({ quality }) => quality === 'name');
  return namedMentions.length > 0 ? namedMentions : mentions;
}

function classifyClause(clause: Clause, model: LanguageModel): ParsedClause {
  const probabilities = model.classifyIntent(extractClauseFeatures(clause.tokens));
  const [intent] = [...probabilities].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  return { ...clause, intent, probabilities, mentions: selectMentions(clause.tokens) };
}

/** Runs the pipeline from text to classified clauses. */
export function parseMessage(
  text: string,
  context: UserContext,
  model: LanguageModel,
): ParsedMessage {
  const profiles = context.habits.map(createHabitProfile);
  const habitWords = profiles.flatMap(({ nameTokens }) => nameTokens.map(({ word }) => word));
  const tokens = annotateTokens(
    model.correctSpelling(tokenize(text), habitWords),
    profiles,
    context,
  );
  const clauses = splitClauses(applySelfCorrections(tokens));
  return {
    text,
    tokens,
    clauses: shareIntents(clauses.map((clause) => classifyClause(clause, model))),
  };
}
