import { expect, test, vi } from 'vitest';
import { clock } from './clock';

const calendar = vi.hoisted(() => ({ timeZone: 'UTC' }));

vi.mock('expo-localization', () => ({ getCalendars: () => [calendar] }));

test('follows the phone into another zone', () => {
  calendar.timeZone = 'Europe/London';
  clock.getTimeZone();

  calendar.timeZone = 'Asia/Tokyo';

  expect(clock.getTimeZone()).toBe('Asia/Tokyo');
});

test('uses the default zone when Intl rejects the name that the phone reports', () => {
  calendar.timeZone = 'Unknown/Zone';

  expect(clock.getTimeZone()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});
