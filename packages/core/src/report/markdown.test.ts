import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeMarkdown } from './markdown';

test.each([
  ['![a](b)', '!\\[a\\](b)'],
  ['<img src=x>', '\\<img src=x\\>'],
  ['https://example.com', 'https\\://example\\.com'],
  ['a\n# b', 'a \\# b'],
  ['Plan: walk, then rest.', 'Plan: walk, then rest.'],
])('escapes %j as %j', (text, expected) => {
  expect(escapeMarkdown(text)).toBe(expected);
});

test('leaves no active syntax character in any text', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(escapeMarkdown(text).replace(/\\./g, '')).not.toMatch(/[\\`*_[\]<>#|~&$\n]/);
    }),
  );
});

test('keeps every character of a one-line text', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[!-~]*$/), (text) => {
      expect(escapeMarkdown(text).replace(/\\(.)/g, '$1')).toBe(text);
    }),
  );
});
