import { expect, test } from 'vitest';
import { parseServerUrl } from './server-url';

test('drops a trailing slash', () => {
  expect(parseServerUrl('http://server.test:4000/')).toBe('http://server.test:4000');
});

test('a missing address names the setting', () => {
  expect(() => parseServerUrl(undefined)).toThrow('EXPO_PUBLIC_SERVER_URL');
});
