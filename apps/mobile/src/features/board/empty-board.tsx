import { createHabitDraft, listActiveRecords, type HabitDraft } from '@habit/core';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useHabitStore, useStoreState } from '../../store';
import { Button, Chip, ColorDot, EmptyState, Screen, spacing } from '../../ui';
import { BoardHeader } from './board-header';
import { EmptyBoardIllustration } from './empty-board-illustration';

type Suggestion = Pick<HabitDraft, 'name' | 'kind' | 'color'>;

const SUGGESTIONS: Suggestion[] = [
  { name: 'Walk', kind: 'build', color: 'green' },
  { name: 'Read', kind: 'build', color: 'indigo' },
  { name: 'No sugar', kind: 'break', color: 'pink' },
];

export function EmptyBoard() {
  const router = useRouter();
  const store = useHabitStore();
  const hasArchivedHabits = useStoreState((state) => state.data.records.length > 0);

  function addSuggestion(suggestion: Suggestion) {
    const { data, today } = store.getState();
    // A second tap can arrive before the Board replaces this screen.
    if (listActiveRecords(data).length > 0) return;
    store.addHabit({ ...createHabitDraft(data, today), ...suggestion });
  }

  return (
    <Screen
      header={<BoardHeader pageIndex={0} />}
      footer={
        <>
          <Button icon={Plus} label="Add a habit" onPress={() => router.navigate('/habits/new')} />
          <Button
            variant="plain"
            label="Restore or import"
            onPress={() => router.navigate('/sheets/bring-history')}
          />
        </>
      }
    >
      <EmptyState
        illustration={<EmptyBoardIllustration />}
        title="No habits yet"
        message="Pick one thing to do more of, or one to leave behind."
      >
        <View style={styles.suggestions}>
          {SUGGESTIONS.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              background="surface"
              leading={<ColorDot color={suggestion.color} />}
              onPress={() => addSuggestion(suggestion)}
            />
          ))}
        </View>
        {hasArchivedHabits && (
          <Button
            variant="plain"
            label="See archived habits"
            onPress={() => router.navigate('/archive')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
