import { expect, test } from 'vitest';
import { parseServerUrl } from './server-url';

test('a release build refuses an HTTP address', () => {
  expect(() => parseServerUrl('http://server.test', { isRelease: true })).toThrow('https://');
});

test('a development build accepts an HTTP address', () => {
  expect(parseServerUrl('http://server.test:4000/', { isRelease: false })).toBe(
    'http://server.test:4000',
  );
});

test('a missing address names the setting', () => {
  expect(() => parseServerUrl(undefined, { isRelease: false })).toThrow('EXPO_PUBLIC_SERVER_URL');
});
