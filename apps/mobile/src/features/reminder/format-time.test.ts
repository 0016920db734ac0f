import { expect, test } from 'vitest';
import { formatTime } from './format-time';

test.each([
  ['00:05', '12:05 am'],
  ['08:00', '8:00 am'],
  ['12:00', '12:00 pm'],
  ['20:30', '8:30 pm'],
])('formats %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

test('keeps the time unchanged on a 24-hour clock', () => {
  expect(formatTime('08:00', true)).toBe('08:00');
});
