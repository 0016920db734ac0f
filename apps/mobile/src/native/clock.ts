import { getCalendars } from 'expo-localization';
import type { Clock } from '../services';

export const clock: Clock = {
  getTimestamp: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
