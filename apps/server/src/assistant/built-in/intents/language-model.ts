import { readLines } from '../data/data-file';
import { createSpellingCorrector, type SpellingCorrector } from '../text/spelling';
import { preloadAnalyses } from '../text/word-analysis';
import { loadCorpus } from './corpus';
import { INTENTS, type Intent } from './intent';
import { trainClassifier, type Classifier } from './logistic-regression';
import { trainNameTagger, type NameTagger } from './name-tagger';
import { createRandom } from './random';
import { annotateSentence, generateIntentExamples, listTaggedSentences } from './training-data';

/** Everything that is learnt from the data files. Messages never change it. */
export interface LanguageModel {
  correctSpelling: SpellingCorrector;
  classifyIntent: Classifier<Intent>;
  findName: NameTagger;
}

const VOCABULARY_FILES = [
  'calendar',
  'word-lists',
  'word-classes',
  'activities',
  'irregular-verbs',
  'homophones',
];

/** Returns the distinct words of `texts`, most frequent first. */
function listWordsByFrequency(texts: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const word of texts.join(' ').match(/\b[a-z]+\b/g) ?? []) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return [...counts].sort((left, right) => right[1] - left[1]).map(([word]) => word);
}

/** Trains on the corpus. The result is the same on every run. */
export function trainLanguageModel(): LanguageModel {
  const random = createRandom(1);
  const corpus = loadCorpus(random);
  const vocabulary = listWordsByFrequency([
    ...corpus.map(({ text }) => text),
    ...VOCABULARY_FILES.flatMap((name) => readLines(`vocabulary/${name}.txt`)),
  ]);
  preloadAnalyses([...vocabulary, ...'.,?:-0123456789']);
  const sentences = corpus.map((sentence) => annotateSentence(sentence, random));
  return {
    correctSpelling: createSpellingCorrector(vocabulary),
    classifyIntent: trainClassifier(INTENTS, generateIntentExamples(sentences)),
    findName: trainNameTagger(listTaggedSentences(sentences)),
  };
}
