import { getWordList } from '../data/word-lists';
import { matchPhrase } from '../text/phrases';
import { getWordAt, type Token } from '../text/token';
import { maskEntities } from './entity';

const TARGET_NAMES = [
  ['github', getWordList('githubNames')],
  ['drive', getWordList('driveNames')],
] as const;
const BEFORE_NON_DRIVE = getWordList('beforeNonDrive');

/** Replaces each name of GitHub or Google Drive with a `TARGET` token. */
export function maskReportTargets(tokens: readonly Token[]): Token[] {
  return maskEntities(tokens, (index) => {
    const isOtherDrive =
      getWordAt(tokens, index) === 'drive' && BEFORE_NON_DRIVE.has(getWordAt(tokens, index - 1));
    if (isOtherDrive) return null;
    for (const [target, names] of TARGET_NAMES) {
      const length = matchPhrase(tokens, index, names);
      if (length > 0) return { value: { type: 'target', target }, endIndex: index + length };
    }
    return null;
  });
}
