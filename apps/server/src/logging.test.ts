import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { createLoggerOptions } from './logging';

const SECRET = 'name@example.com';

function captureLog(...logArguments) {
  let logText = '';
  const logger = createLoggerOptions('info', { write: (line) => (logText += line) });
  Fastify({ logger })
    .log.child({})
    .error(...logArguments);
  return logText;
}

test.each([
  ['a message', [SECRET]],
  ['a message beside fields', [{ event: 'failure' }, 'sent to %s', SECRET]],
  ['an unlisted field', [{ event: 'failure', body: SECRET }]],
  ["an error's message", [new Error(SECRET)]],
  ['a message line shaped like a stack frame', [{ err: new Error(`Bad input\n    at ${SECRET}`) }]],
  [
    "an error's properties",
    [{ err: Object.assign(new Error(), { code: SECRET, detail: SECRET }) }],
  ],
  ["an error's cause", [{ err: new Error('Failed', { cause: new Error(SECRET) }) }]],
  ['a thrown string', [{ err: SECRET }]],
])('omits %s', (_description, logArguments) => {
  expect(captureLog(...logArguments)).not.toContain(SECRET);
});

test("keeps an error's class, code and stack frames", () => {
  const error = Object.assign(new TypeError(SECRET), { code: 'ECONNRESET' });

  expect(JSON.parse(captureLog({ err: error })).err).toMatchObject({
    type: 'TypeError',
    code: 'ECONNRESET',
    stack: expect.stringContaining('logging.test.ts'),
  });
});
