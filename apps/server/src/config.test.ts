import { expect, test } from 'vitest';
import { readServerConfig } from './config';

function readConfig(overrides) {
  return readServerConfig({
    DATABASE_URL: 'postgres://db.example.com/habits',
    SMTP_URL: 'smtps://mail.example.com',
    MAIL_FROM: 'sign-in@example.com',
    AUTH_SECRET: 's'.repeat(32),
    ...overrides,
  });
}

test('listens on loopback and trusts no proxy by default', () => {
  expect(readConfig({})).toMatchObject({ host: '127.0.0.1', port: 4000, trustedProxies: [] });
});

test('treats an empty value as unset', () => {
  expect(readConfig({ PORT: '' }).port).toBe(4000);
});

test('names every missing setting at once', () => {
  expect(() => readServerConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*AUTH_SECRET/s);
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@db.example.com'],
  ['SMTP_URL', 'https://user:password@mail.example.com'],
  ['AUTH_SECRET', 'short-secret'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
])('names an invalid %s without its value', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(name);
  expect(() => readConfig({ [name]: value })).not.toThrow(value);
});

test('reads a list of trusted proxies', () => {
  expect(readConfig({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).trustedProxies).toEqual([
    '10.0.0.0/8',
    '::1',
  ]);
});
