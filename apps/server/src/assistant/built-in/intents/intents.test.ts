import { describe, expect, test } from 'vitest';
import { annotateTokens } from '../entities/annotate';
import { createHabitProfile } from '../entities/habit-profile';
import { joinWords } from '../text/phrases';
import { tokenize } from '../text/tokenize';
import { splitClauses } from './clauses';
import { createTemplateSampler, loadCorpus } from './corpus';
import { requireCues } from './cues';
import { INTENTS } from './intent';
import { trainClassifier } from './logistic-regression';
import { createRandom } from './random';

describe('splitClauses', () => {
  const profiles = ['Walk', 'Swim'].map((name) =>
    createHabitProfile({ name, kind: 'build', scheduleType: 'daily' }),
  );

  test.each([
    ['I walked, but did not swim', ['i walked', 'did not swim']],
    ['clear my swim I never went', ['clear my swim', 'i never went']],
    ['walked monday swam tuesday', ['walked DATE', 'swam DATE']],
    ['what can you do', ['what can you do']],
    ['yesterday I swam', ['DATE i swam']],
    ['delete the swim I logged', ['delete the swim i logged']],
    ['how many times have I swum', ['how many times have i swum']],
    ['add rowing, every day', ['add rowing SCHEDULE']],
  ])('splits "%s" into %j', (text, expectedClauses) => {
    const clauses = splitClauses(
      annotateTokens(tokenize(text), profiles, { today: 20_000, weekStart: 1 }),
    );
    expect(clauses.map(({ tokens }) => joinWords(tokens))).toEqual(expectedClauses);
  });
});

describe('the corpus', () => {
  const corpus = loadCorpus(createRandom(1));

  test('has sentences for every intent', () => {
    expect(new Set(corpus.map(({ intent }) => intent))).toEqual(new Set(INTENTS));
  });

  test('has no unbalanced template', () => {
    expect(corpus.filter(({ text }) => /[(){}|]/.test(text))).toEqual([]);
  });

  test('uses every alternative of a template', () => {
    const sentences = createTemplateSampler(createRandom(1))('(a|b|c|d|e|f)');
    expect(sentences.sort()).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
  });
});

describe('trainClassifier', () => {
  const examples = Array.from({ length: 40 }, (_, index) =>
    index % 2 === 0
      ? { features: ['shared', 'even'], label: 'even' }
      : { features: ['shared', 'odd'], label: 'odd' },
  );
  const classify = trainClassifier(['even', 'odd'], examples);

  test('learns a feature that separates the labels', () => {
    expect(classify(['shared', 'odd']).get('odd')).toBeGreaterThan(0.9);
  });

  test('gives even odds for unseen features', () => {
    expect(classify(['unseen']).get('odd')).toBe(0.5);
  });
});

test('requireCues rules out an intent that no word suggests', () => {
  const probabilities = new Map([
    ['rest', 0.6],
    ['other', 0.4],
  ]);
  expect(requireCues(probabilities, tokenize('the tap is dripping')).get('rest')).toBe(0);
});
