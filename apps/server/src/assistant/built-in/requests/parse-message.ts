import { getWordList } from '../data/word-lists';
import { annotateTokens } from '../entities/annotate';
import { applyDateExclusions } from '../entities/date-exclusions';
import { listSchedules } from '../entities/entity';
import { listTrackedMentions } from '../entities/habit-mentions';
import { createHabitProfile } from '../entities/habit-profile';
import { isObjectPrefix } from '../entities/habit-scoring';
import { applySelfCorrections } from '../entities/self-corrections';
import { extractClauseFeatures } from '../intents/clause-features';
import { isQuestion } from '../intents/clause-shape';
import { splitClauses, type Clause } from '../intents/clauses';
import { requireCues } from '../intents/cues';
import type { Intent } from '../intents/intent';
import type { LanguageModel } from '../intents/language-model';
import type { HabitMention } from '../text/annotations';
import { joinWords } from '../text/phrases';
import type { Token } from '../text/token';
import { tokenize } from '../text/tokenize';
import { expandMove } from './moves';
import type { ParsedClause, ParsedMessage, UserContext } from './parsed-message';
import { shareIntents } from './shared-intents';

const MIN_ALTERNATIVE_PROBABILITY = 0.15;

const DETERMINERS = getWordList('determiners');
const SETTING_PREPOSITIONS = getWordList('settingPrepositions');

function isSetting(tokens: readonly Token[], mention: HabitMention): boolean {
  const startIndex = tokens.findIndex((token) => token.mention === mention);
  const previous = tokens.slice(0, startIndex).findLast((token) => !isObjectPrefix(token));
  return SETTING_PREPOSITIONS.has(previous?.word ?? '');
}

/** True for "not the gym" and "instead of running", but not for "did not run". */
function isExcluded(tokens: readonly Token[], mention: HabitMention): boolean {
  const startIndex = tokens.findIndex((token) => token.mention === mention);
  const leadingWords = joinWords(
    tokens.slice(0, startIndex).filter(({ word }) => !DETERMINERS.has(word)),
  );
  const isAfterOther = tokens.slice(0, startIndex).some((token) => token.mention);
  return (
    (leadingWords === 'not' && tokens.length <= startIndex + 2) ||
    /(instead of|rather than)$/.test(leadingWords) ||
    (isAfterOther && leadingWords.endsWith(' not'))
  );
}

/** Drops the gym in "swam at the gym", and a loosely related habit beside one that is named. */
function selectMentions(tokens: readonly Token[]): HabitMention[] {
  const mentions = listTrackedMentions(tokens).filter(
    (mention, index) =>
      !isExcluded(tokens, mention) && (index === 0 || !isSetting(tokens, mention)),
  );
  const namedMentions = mentions.filter(({ quality }) => quality === 'name');
  return namedMentions.length > 0 ? namedMentions : mentions;
}

/**
 * Returns the likeliest intent. For a clause that names a habit, a plausible question or report is
 * preferred to `other`: an answer changes nothing, and a doubtful report leads to a question.
 */
function chooseIntent(
  probabilities: ReadonlyMap<Intent, number>,
  tokens: readonly Token[],
  hasHabit: boolean,
): Intent {
  const [intent] = [...probabilities].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  const isScheduledCommand =
    /^(add|create|track)$/.test(tokens[0]?.word ?? '') && listSchedules(tokens).length > 0;
  if (intent === 'other' && isScheduledCommand) return 'add';
  if (intent !== 'other' || !hasHabit) return intent;
  const alternative = isQuestion(tokens) ? 'summary' : 'performed';
  return (probabilities.get(alternative) ?? 0) >= MIN_ALTERNATIVE_PROBABILITY
    ? alternative
    : intent;
}

function classifyClause(clause: Clause, model: LanguageModel): ParsedClause {
  const { tokens } = clause;
  const probabilities = requireCues(model.classifyIntent(extractClauseFeatures(tokens)), tokens);
  const mentions = selectMentions(tokens);
  return {
    ...clause,
    intent: chooseIntent(probabilities, tokens, mentions.length > 0),
    probabilities,
    mentions,
  };
}

/** Runs the pipeline from text to classified clauses. */
export function parseMessage(
  text: string,
  context: UserContext,
  model: LanguageModel,
): ParsedMessage {
  const profiles = context.habits.map(createHabitProfile);
  const habitWords = profiles.flatMap(({ nameTokens }) => nameTokens.map(({ word }) => word));
  const correctedTokens = model.correctSpelling(tokenize(text), habitWords);
  const tokens = applyDateExclusions(
    applySelfCorrections(annotateTokens(correctedTokens, profiles, context)),
  );
  const clauses = splitClauses(tokens);
  return {
    text,
    tokens,
    clauses: shareIntents(
      clauses.map((clause) => classifyClause(clause, model)).flatMap(expandMove),
    ),
  };
}
