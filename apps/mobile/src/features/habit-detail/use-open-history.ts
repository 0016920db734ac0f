import { toIsoDate, type DayNumber } from '@habit/core';
import { useRouter } from 'expo-router';

/** Returns a function that opens the history calendar on the month of `day`, or on the year view. */
export function useOpenHistory(habitId: string): (day?: DayNumber) => void {
  const router = useRouter();
  return (day) =>
    router.navigate({
      pathname: '/habits/[habitId]/history',
      params: day === undefined ? { habitId } : { habitId, date: toIsoDate(day) },
    });
}
