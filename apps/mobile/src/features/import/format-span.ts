import { formatDay, type DayRange } from '@habit/core';

/** Returns "3 Mar 2024 – 9 Jan 2027", or one date. Imported history often spans years. */
export function formatSpan({ startDay, endDay }: DayRange): string {
  const formatDate = (day: number) => formatDay(day, 'd MMM yyyy');
  return startDay === endDay
    ? formatDate(startDay)
    : `${formatDate(startDay)} – ${formatDate(endDay)}`;
}
