import { getCalendars } from 'expo-localization';
import type { Clock } from '../services';

const timeZonesByReportedName = new Map<string | undefined, string>();

/**
 * Returns a zone name that `Intl` accepts. Hermes on iOS can reject a name that the phone itself
 * reports, such as `US/Pacific`, but always accepts the name of its own default zone.
 */
function resolveTimeZone(reportedName: string | undefined): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: reportedName }).resolvedOptions().timeZone;
  } catch {
    return new Intl.DateTimeFormat('en-US').resolvedOptions().timeZone;
  }
}

function getTimeZone(): string {
  const reportedName = getCalendars()[0].timeZone ?? undefined;
  const timeZone = timeZonesByReportedName.get(reportedName) ?? resolveTimeZone(reportedName);
  timeZonesByReportedName.set(reportedName, timeZone);
  return timeZone;
}

export const clock: Clock = {
  getTimestamp: () => Date.now(),
  getTimeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
