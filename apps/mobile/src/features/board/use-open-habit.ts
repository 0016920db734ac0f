import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that opens Habit detail. */
export function useOpenHabit(habitId: string): () => void {
  const router = useRouter();
  return useCallback(
    () => router.navigate({ pathname: '/habits/[habitId]', params: { habitId } }),
    [habitId, router],
  );
}
