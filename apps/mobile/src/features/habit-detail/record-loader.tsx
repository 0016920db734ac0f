import type { HabitRecord } from '@habit/core';
import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useRecord } from '../../store';
import { Button, EmptyState, Screen } from '../../ui';

interface RecordLoaderProps {
  habitId: string;
  children: (record: HabitRecord) => ReactNode;
}

/** Renders a habit's screen, or an explanation when no habit has `habitId`. */
export function RecordLoader({ habitId, children }: RecordLoaderProps) {
  const router = useRouter();
  const record = useRecord(habitId);
  if (record !== undefined) return children(record);
  return (
    <Screen>
      <EmptyState icon={SearchX} title="Habit not found" message="It may have been deleted.">
        <Button label="Go to the board" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
