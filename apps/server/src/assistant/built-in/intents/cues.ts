import { containsPhrase } from '../text/phrases';
import { getStemmedList, toStems } from '../text/stemmed-lists';
import type { Token } from '../text/token';
import type { Intent } from './intent';

/** Intents that always show in a word. Each has a `…Cues` list in word-lists.txt. */
const CUED_INTENTS = [
  'add',
  'resolution',
  'completed',
  'record',
  'rest',
  'clear',
  'omitted',
  'kept',
  'move',
  'report',
  'hold',
] as const;

/** The other intents share the freed probability, but each at most doubles. */
const MIN_TOTAL = 0.5;

const CUES = CUED_INTENTS.map((intent) => [intent, getStemmedList(`${intent}Cues`)] as const);
const VETOES = (['add', 'performed', 'clear', 'record', 'report'] as const).map(
  (intent) => [intent, getStemmedList(`${intent}Vetoes`)] as const,
);

/** True for "update walk for Monday", whose first word can be a verb that the corpus lacks. */
function startsWithOtherWord([first, ...others]: readonly Token[]): boolean {
  const isOpenClass =
    first !== undefined && !first.mention && /NOUN|VERB|UNKNOWN/.test(first.partOfSpeech);
  return (
    isOpenClass &&
    others.some(({ mention }) => mention) &&
    others[0]?.partOfSpeech !== 'ADP' &&
    (!others[0]?.mention || /^(update|change|fix|edit)$/.test(first.word))
  );
}

/**
 * Rules out each intent for which `tokens` has no cue, or has a veto. A linear model can be
 * confident about a sentence unlike any that it has seen.
 */
export function requireCues(
  probabilities: ReadonlyMap<Intent, number>,
  tokens: readonly Token[],
): Map<Intent, number> {
  const stems = toStems(tokens);
  const results = new Map(probabilities);
  for (const [intent, cues] of CUES) {
    if (!containsPhrase(stems, cues)) results.set(intent, 0);
  }
  for (const [intent, vetoes] of VETOES) {
    if (containsPhrase(stems, vetoes)) results.set(intent, 0);
  }
  if (startsWithOtherWord(tokens)) results.set('fragment', 0);
  const total = Math.max(
    [...results.values()].reduce((sum, value) => sum + value, 0),
    MIN_TOTAL,
  );
  return new Map([...results].map(([intent, probability]) => [intent, probability / total]));
}
