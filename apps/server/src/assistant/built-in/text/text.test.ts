import { describe, expect, test, vi } from 'vitest';
import { joinWords } from './phrases';
import { createSpellingCorrector } from './spelling';
import { tokenize } from './tokenize';
import { analyseWord } from './word-analysis';

const { readTexts } = vi.hoisted(() => ({ readTexts: [] }));

vi.mock('wink-nlp', async (importOriginal) => {
  const { default: winkNLP } = await importOriginal();
  return {
    default(...parameters) {
      const nlp = winkNLP(...parameters);
      return { ...nlp, readDoc: (text) => (readTexts.push(text), nlp.readDoc(text)) };
    },
  };
});

describe('tokenize', () => {
  test.each([
    ['contractions', 'I didn’t, I cant', 'i did not , i can not'],
    ['fillers and stammers', 'um I I uh walked', 'i walked'],
    ['spoken punctuation', 'did I walk question mark', 'did i walk ?'],
    ['abbreviations and emoji', 'gym yday ✅', 'gym yesterday done'],
    ['the hyphen of a compound', 'push-ups Mon-Fri', 'push ups mon - fri'],
  ])('normalises %s', (_, text, expectedWords) => {
    expect(joinWords(tokenize(text))).toBe(expectedWords);
  });

  test('reads a number of two words', () => {
    expect(tokenize('twenty-third')).toMatchObject([{ number: { value: 23, isOrdinal: true } }]);
  });

  test('never hands wink-nlp a word that it would cache', () => {
    tokenize('I walked with Zorblatt');
    expect(readTexts).toContain('walked');
    expect(readTexts.join()).not.toMatch(/zorblatt/i);
  });
});

describe('stems', () => {
  test.each([
    ['swam', 'swimming'],
    ['vape', 'vaped'],
    ['floss', 'flossing'],
    ['meditate', 'meditation'],
    ['cookie', 'cookies'],
  ])('of "%s" and "%s" are equal', (left, right) => {
    expect(analyseWord(left).stem).toBe(analyseWord(right).stem);
  });

  test.each([
    ['not', 'note'],
    ['win', 'wine'],
    ['new', 'news'],
  ])('of "%s" and "%s" differ', (left, right) => {
    expect(analyseWord(left).stem).not.toBe(analyseWord(right).stem);
  });
});

describe('spelling', () => {
  const correctSpelling = createSpellingCorrector(['yesterday', 'talk']);

  test.each([
    ['corrects a vocabulary word', 'yesterdya', [], 'yesterday'],
    ['corrects an inflected habit word', 'wlaked', ['walk'], 'walked'],
    ['corrects a real word that sounds like a habit', 'desert', ['dessert'], 'dessert'],
    ['completes a shortened habit word', 'medit', ['meditate'], 'meditate'],
    ['joins a compound', 'pickle ball', ['pickleball'], 'pickleball'],
    ['keeps a real word that only looks like a habit', 'wall', ['walk'], 'wall'],
    ['keeps an unknown word that is like no other', 'kombucha', ['walk'], 'kombucha'],
  ])('%s', (_, text, habitWords, expectedWord) => {
    expect(joinWords(correctSpelling(tokenize(text), habitWords))).toBe(expectedWord);
  });
});
