import { createDayNumber, type DayNumber } from './day-number';

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the date that the whole app treats as today.
 *
 * @param timestamp - Milliseconds since the epoch.
 * @param timeZone - IANA name. It is explicit because a JavaScript engine can keep the zone that
 *   it started in after the phone has moved to another.
 * @param dayStartHour - Local hours before this one belong to the previous date.
 */
export function getToday(timestamp: number, timeZone: string, dayStartHour: number): DayNumber {
  const parts = getFormatter(timeZone).formatToParts(timestamp);
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  const calendarDay = createDayNumber(getPart('year'), getPart('month'), getPart('day'));
  // With `hour12: false`, some engines format midnight as hour 24.
  return getPart('hour') % 24 < dayStartHour ? calendarDay - 1 : calendarDay;
}
