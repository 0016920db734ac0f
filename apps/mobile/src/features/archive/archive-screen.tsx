import { listArchivedRecords } from '@habit/core';
import Archive from 'lucide-react-native/icons/archive';
import { FlatList, StyleSheet } from 'react-native';
import { useCalendarContext, useStoreState } from '../../store';
import { EmptyState, Screen, spacing, useBottomPadding } from '../../ui';
import { ArchivedHabitCard } from './archived-habit-card';

export function ArchiveScreen() {
  const records = useStoreState((state) => listArchivedRecords(state.data));
  const context = useCalendarContext();
  const paddingBottom = useBottomPadding();
  return (
    <Screen title="Archive" isScrollable={false}>
      <FlatList
        data={records}
        extraData={context}
        keyExtractor={({ habit }) => habit.id}
        renderItem={({ item }) => <ArchivedHabitCard record={item} context={context} />}
        initialNumToRender={3}
        windowSize={5}
        // A card's dialog is inside this list, which would otherwise take the first tap on it.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListEmptyComponent={
          <EmptyState
            icon={Archive}
            title="Nothing archived"
            message="To put a habit aside and keep its history, open it, tap Edit, then Archive."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
