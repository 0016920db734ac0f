import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCodeText } from './read-code-text';

test.each([
  ['appends a typed digit', '48', '482', '482'],
  ['removes a deleted digit', '482', '48', '48'],
  ['ignores a typed letter', '48', '48x', '48'],
  ['ignores a seventh digit', '482913', '4829137', '482913'],
  ['joins a code pasted with a space', '', ' 482 913\n', '482913'],
  ['finds the code in a pasted sentence', '', 'Use within 10 minutes: 482913.', '482913'],
  ['converts Arabic-Indic digits', '4', '4٨', '48'],
])('%s', (_description, previousCode, text, expectedCode) => {
  expect(readCodeText(text, previousCode)).toBe(expectedCode);
});

test('replaces any typed digits with a pasted code', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,6}$/), fc.stringMatching(/^\d{6}$/), (typedCode, code) => {
      expect(readCodeText(typedCode + code, typedCode)).toBe(code);
    }),
  );
});
