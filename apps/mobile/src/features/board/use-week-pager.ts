import { useCallback, useEffect, useMemo, useState } from 'react';
import { I18nManager } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const PAGE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 14;
/** A release settles on the page that its velocity would reach in this time. */
const PROJECTION_SECONDS = 0.25;
/** The share of a page that a projected release must pass to turn it. */
const TURN_THRESHOLD = 0.25;
const EDGE_RESISTANCE = 0.2;

export interface WeekPager {
  pageIndex: number;
  /** The page in view, fractional while it moves. */
  position: SharedValue<number>;
  /** The horizontal distance from a page to the next later one. Negative in a right-to-left layout. */
  pageOffset: number;
  /** True from the start of a swipe until its page settles. */
  isSwiping: SharedValue<boolean>;
}

/** Holds the Board's page, which the header and every row draw from one shared position. */
export function useWeekPager(pageWidth: number) {
  const [pageIndex, setPageIndex] = useState(0);
  const position = useSharedValue(0);
  const isSwiping = useSharedValue(false);
  const pageOffset = I18nManager.isRTL ? -pageWidth : pageWidth;

  useEffect(() => {
    // Only the neighbouring pages are mounted, so a longer jump starts from one of them.
    position.set(clamp(position.get(), pageIndex - 1, pageIndex + 1));
    position.set(withTiming(pageIndex, PAGE_TIMING, () => isSwiping.set(false)));
  }, [isSwiping, pageIndex, position]);

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('week-swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
          const draggedPosition = pageIndex + clamp(translationX / pageOffset, -1, 1);
          position.set(draggedPosition < 0 ? draggedPosition * EDGE_RESISTANCE : draggedPosition);
          isSwiping.set(true);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const projectedPages = (translationX + velocityX * PROJECTION_SECONDS) / pageOffset;
          const isTurned = isCompleted && Math.abs(projectedPages) > TURN_THRESHOLD;
          const step = isTurned ? Math.sign(projectedPages) : 0;
          const targetIndex = Math.max(pageIndex + step, 0);
          if (targetIndex !== pageIndex) scheduleOnRN(setPageIndex, targetIndex);
          else position.set(withTiming(pageIndex, PAGE_TIMING, () => isSwiping.set(false)));
        }),
    [isSwiping, pageIndex, pageOffset, position],
  );

  const pager: WeekPager = useMemo(
    () => ({ pageIndex, position, pageOffset, isSwiping }),
    [isSwiping, pageIndex, pageOffset, position],
  );
  const showToday = useCallback(() => setPageIndex(0), []);
  return { pager, swipeGesture, setPageIndex, showToday };
}
