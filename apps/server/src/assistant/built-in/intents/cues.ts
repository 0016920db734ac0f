import { getWordList } from '../data/word-lists';
import { containsPhrase } from '../text/phrases';
import type { Token } from '../text/token';
import { analyseWord } from '../text/word-analysis';
import type { Intent } from './intent';

/** Intents that always show in a word. Each has a `…Cues` list in word-lists.txt. */
const CUED_INTENTS = ['rest', 'clear', 'omitted', 'kept', 'move', 'report'] as const;

const CUES = CUED_INTENTS.map((intent) => {
  const phrases = [...getWordList(`${intent}Cues`)].map((phrase) =>
    phrase
      .split(' ')
      .map((word) => analyseWord(word).stem)
      .join(' '),
  );
  return [intent, new Set(phrases)] as const;
});

/**
 * Rules out each intent that has no cue in `tokens`. A linear model can
 * be confident about a sentence unlike any that it has seen, and these intents overwrite marks.
 */
export function requireCues(
  probabilities: ReadonlyMap<Intent, number>,
  tokens: readonly Token[],
): Map<Intent, number> {
  const stems = tokens.map(({ stem }) => ({ word: stem }));
  const results = new Map(probabilities);
  for (const [intent, cues] of CUES) {
    if (!containsPhrase(stems, cues)) results.set(intent, 0);
  }
  return results;
}
