import englishModel from 'wink-eng-lite-web-model';
import winkNLP, { type ItsFunction } from 'wink-nlp';
import { readMappings } from '../data/data-file';
import type { WordAnalysis } from './token';

const nlp = winkNLP(englishModel, ['pos']);
const emptyDocument = nlp.readDoc('');

const IRREGULAR_VERBS = readMappings('vocabulary/irregular-verbs.txt');

/** Words whose ending only looks like an inflection. */
const UNINFLECTED_WORDS = new Set(['news', 'evening', 'morning', 'abs', 'meds', 'feed', 'weed']);

/** Analyses of the vocabulary's and the corpus's words. A user's words are never added. */
const preloadedAnalyses = new Map<string, WordAnalysis>();

/** One syllable that ends in consonant, vowel, consonant. Its final "e" matters: "note", "not". */
const SHORT_STEM_PATTERN = /^(qu|[^aeiou]*)[aeiouy][^aeiouwxy]$/;

function stripVerbSuffix(word: string): string {
  const root = word.replace(/(?<=[aeiouy].*)(?<=...)(ing|(?<!e)ed)$/, '');
  if (root === word) return word;
  return SHORT_STEM_PATTERN.test(root)
    ? `${root}e`
    : root.replace(/(?<=..)([^aeiouflsz])\1$/, '$1');
}

/** Reduces related forms to one key, also for words that the lexicon cannot lemmatise. */
function stripSuffixes(lemma: string): string {
  if (UNINFLECTED_WORDS.has(lemma)) return lemma;
  const singular = lemma.replace(/(?<=..)(ie[sd]|ie)$/, 'y').replace(/(?<=..[^su])s$/, '');
  const root = stripVerbSuffix(singular).replace(/(?<=...at)ion$/, '');
  const withoutE = root.replace(/(?<=...)e$/, '');
  return SHORT_STEM_PATTERN.test(withoutE) ? root : withoutE;
}

function lookUpWord(word: string): { lemma: string; partOfSpeech: string } {
  // readDoc adds each unknown word to a cache that is never emptied, which would retain users'
  // text and grow without limit. isOOV only reads, so wink-nlp receives lexicon words alone.
  if (emptyDocument.isOOV(word)) return { lemma: word, partOfSpeech: 'UNKNOWN' };
  const token = nlp.readDoc(word).tokens().itemAt(0);
  /* eslint-disable @typescript-eslint/unbound-method -- wink-nlp compares its helpers by identity. */
  const partOfSpeech = token.out(nlp.its.pos);
  const isInflectable = partOfSpeech === 'VERB' || partOfSpeech === 'NOUN';
  const lemma = isInflectable ? token.out(nlp.its.lemma as ItsFunction<string>) : word;
  /* eslint-enable @typescript-eslint/unbound-method */
  return { lemma, partOfSpeech };
}

function computeAnalysis(word: string): WordAnalysis {
  if (/^\d/.test(word)) return { stem: word, form: 'base', partOfSpeech: 'NUM' };
  if (!/^[\p{L}]/u.test(word)) {
    const isEmoji = /\p{Extended_Pictographic}/u.test(word);
    return { stem: word, form: 'base', partOfSpeech: isEmoji ? 'SYM' : 'PUNCT' };
  }
  const baseForm = IRREGULAR_VERBS.get(word);
  if (baseForm !== undefined) {
    return { stem: stripSuffixes(baseForm), form: 'past', partOfSpeech: 'VERB' };
  }
  const { lemma, partOfSpeech } = lookUpWord(word);
  const stem = stripSuffixes(UNINFLECTED_WORDS.has(word) ? word : lemma);
  if (stem !== word && word.endsWith('ed')) return { stem, form: 'past', partOfSpeech };
  if (stem !== word && word.endsWith('ing')) return { stem, form: 'gerund', partOfSpeech };
  return { stem, form: 'base', partOfSpeech };
}

/** Analyses one lower-case `word`, out of context. */
export function analyseWord(word: string): WordAnalysis {
  return preloadedAnalyses.get(word) ?? computeAnalysis(word);
}

/** Caches the analyses of `words`, which must come from the data files. */
export function preloadAnalyses(words: Iterable<string>): void {
  for (const word of words) preloadedAnalyses.set(word, analyseWord(word));
}
