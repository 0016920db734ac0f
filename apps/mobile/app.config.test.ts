import { afterEach, expect, test, vi } from 'vitest';
import checkConfig from './app.config';

const config = { name: 'Habit Board' };

function loadConfig(nodeEnv, serverUrl) {
  vi.stubEnv('NODE_ENV', nodeEnv);
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', serverUrl);
  return checkConfig({ config });
}

afterEach(() => vi.unstubAllEnvs());

test.each([undefined, 'http://server.test'])('a release refuses the address %s', (serverUrl) => {
  expect(() => loadConfig('production', serverUrl)).toThrow('EXPO_PUBLIC_SERVER_URL');
});

test('a release accepts an HTTPS address', () => {
  expect(loadConfig('production', 'https://server.test')).toBe(config);
});

test('a development build needs no address', () => {
  expect(loadConfig('development', undefined)).toBe(config);
});
