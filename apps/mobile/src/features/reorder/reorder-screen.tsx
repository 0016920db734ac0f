import { listActiveRecords, type Habit } from '@habit/core';
import { useRouter } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useServices } from '../../services';
import { useHabitStore, useStoreState } from '../../store';
import { Button, EmptyState, Screen, spacing, Text, useBottomPadding } from '../../ui';
import { ReorderRow } from './reorder-row';

function HabitOrderList({ habits }: { habits: Habit[] }) {
  const store = useHabitStore();
  const { haptics } = useServices();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomPadding();
  // The grid keeps a dragged order of its own, so a failed save remounts it in the stored order.
  const [failureCount, setFailureCount] = useState(0);

  function moveHabit(habitId: string, toIndex: number) {
    const habit = habits.find(({ id }) => id === habitId);
    if (habit === undefined || habits[toIndex] === habit) return;
    const habitIds = habits.map(({ id }) => id).filter((id) => id !== habitId);
    habitIds.splice(toIndex, 0, habitId);
    if (!store.reorderHabits(habitIds)) return setFailureCount((count) => count + 1);
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(
      `${habit.name} is now ${toIndex + 1} of ${habits.length}`,
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <Text variant="footnote" color="textSecondary" style={styles.hint}>
        Drag a habit by its handle, or use the arrows.
      </Text>
      <Sortable.Grid
        key={failureCount}
        data={habits}
        keyExtractor={(habit) => habit.id}
        renderItem={({ item, index }) => (
          <ReorderRow
            habit={item}
            isFirst={index === 0}
            isLast={index === habits.length - 1}
            onMove={(offset) => moveHabit(item.id, index + offset)}
          />
        )}
        customHandle
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        overDrag="vertical"
        rowGap={spacing.sm}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
        onDragStart={() => haptics.play('impact')}
        onDragEnd={({ key, toIndex }) => moveHabit(key, toIndex)}
      />
    </Animated.ScrollView>
  );
}

export function ReorderScreen() {
  const router = useRouter();
  const habits = useStoreState((state) => listActiveRecords(state.data).map(({ habit }) => habit));
  const canReorder = habits.length > 1;
  return (
    <Screen title="Reorder habits" isScrollable={!canReorder}>
      {canReorder ? (
        <HabitOrderList habits={habits} />
      ) : (
        <EmptyState
          icon={ArrowUpDown}
          title="Nothing to reorder yet"
          message="With two or more habits, you can choose their order on your board."
        >
          <Button label="Add a habit" onPress={() => router.navigate('/habits/new')} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  hint: { paddingHorizontal: 6 },
});
