import type { DayNumber } from '@habit/core';
import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useCalendarContext, useRecord } from '../../store';
import { HabitCard } from './habit-card';
import { PagedView } from './paged-view';
import { useCycleDay } from './use-cycle-day';
import { useOpenHabit } from './use-open-habit';
import type { WeekPager } from './use-week-pager';
import { WeekCells } from './week-cells';

/** One habit on the Board. It subscribes to its own record, so a tap re-renders no other row. */
export const BoardRow = memo(function BoardRow(props: { habitId: string; pager: WeekPager }) {
  const { habitId, pager } = props;
  const { isSwiping } = pager;
  const record = useRecord(habitId);
  const context = useCalendarContext();
  const openHabit = useOpenHabit(habitId);
  const cycleDay = useCycleDay(habitId);

  // A cell moves with the finger, so a swipe can start and end on the same one.
  const handlePressDay = useCallback(
    (day: DayNumber) => {
      if (!isSwiping.get()) cycleDay(day);
    },
    [cycleDay, isSwiping],
  );
  const longPressGesture = useMemo(
    () => Gesture.LongPress().withTestId(`long-press-${habitId}`).runOnJS(true).onStart(openHabit),
    [habitId, openHabit],
  );

  if (record === undefined) return null;
  return (
    <GestureDetector gesture={longPressGesture} touchAction="pan-y">
      <View collapsable={false}>
        <HabitCard record={record} context={context} onOpen={openHabit}>
          <PagedView
            pager={pager}
            renderPage={(pageIndex) => (
              <WeekCells
                record={record}
                context={context}
                pageIndex={pageIndex}
                onPressDay={pageIndex === pager.pageIndex ? handlePressDay : undefined}
              />
            )}
          />
        </HabitCard>
      </View>
    </GestureDetector>
  );
});
