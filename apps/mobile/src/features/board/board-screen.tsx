import { listActiveRecords } from '@habit/core';
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../services';
import { useStoreState, useToday } from '../../store';
import { Screen, spacing, useBottomPadding } from '../../ui';
import { BoardHeader } from './board-header';
import { useBoardLayout } from './board-layout';
import { BoardRow } from './board-row';
import { EmptyBoard } from './empty-board';
import { useWeekPager } from './use-week-pager';
import { WeekHeader } from './week-header';

function HabitBoard({ habitIds }: { habitIds: string[] }) {
  const { reminders } = useServices();
  const today = useToday();
  const { margin, pageWidth } = useBoardLayout();
  const paddingBottom = useBottomPadding();
  const { pager, swipeGesture, setPageIndex, showToday } = useWeekPager(pageWidth);

  useEffect(showToday, [showToday, today]);
  useEffect(() => reminders.subscribeToTaps(showToday), [reminders, showToday]);

  return (
    <Screen header={<BoardHeader pageIndex={pager.pageIndex} />} isScrollable={false}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.board}>
          <View style={{ paddingHorizontal: margin }}>
            <WeekHeader pager={pager} onShowPage={setPageIndex} />
          </View>
          <FlatList
            data={habitIds}
            extraData={pager}
            keyExtractor={(habitId) => habitId}
            renderItem={({ item }) => <BoardRow habitId={item} pager={pager} />}
            initialNumToRender={8}
            windowSize={3}
            contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: margin, paddingBottom }}
          />
        </View>
      </GestureDetector>
    </Screen>
  );
}

export function BoardScreen() {
  const habitIds = useStoreState((state) =>
    listActiveRecords(state.data).map(({ habit }) => habit.id),
  );
  return habitIds.length === 0 ? <EmptyBoard /> : <HabitBoard habitIds={habitIds} />;
}

const styles = StyleSheet.create({ board: { flex: 1 } });
