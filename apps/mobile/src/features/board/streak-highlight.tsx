import { DAYS_PER_WEEK, type DayRange, type HabitColor } from '@habit/core';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../ui';
import { CELL_HEIGHT, getColumnPercentage, WEEK_PADDING } from './board-layout';

const HEIGHT = 40;
const END_INSET = 4;
const TRANSITION_MS = 220;

interface StreakHighlightProps {
  run: DayRange;
  page: DayRange;
  color: HabitColor;
}

/** The tinted strip behind one run. It runs off the edge where the run continues on another page. */
export function StreakHighlight({ run, page, color }: StreakHighlightProps) {
  const { getHabitTint } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_MS;
  const continuesBefore = run.startDay < page.startDay;
  const continuesAfter = run.endDay > page.endDay;
  const startColumn = Math.max(run.startDay - page.startDay, 0);
  const endColumn = Math.min(run.endDay - page.startDay + 1, DAYS_PER_WEEK);
  const startRadius = continuesBefore ? 0 : HEIGHT / 2;
  const endRadius = continuesAfter ? 0 : HEIGHT / 2;

  return (
    <Animated.View
      testID="streak-highlight"
      style={[
        styles.track,
        {
          start: getColumnPercentage(startColumn),
          width: getColumnPercentage(endColumn - startColumn),
          transitionProperty: 'width',
          transitionDuration,
        },
      ]}
    >
      <View
        style={{
          height: HEIGHT,
          backgroundColor: getHabitTint(color),
          marginStart: continuesBefore ? -WEEK_PADDING : END_INSET,
          marginEnd: continuesAfter ? -WEEK_PADDING : END_INSET,
          borderTopStartRadius: startRadius,
          borderBottomStartRadius: startRadius,
          borderTopEndRadius: endRadius,
          borderBottomEndRadius: endRadius,
        }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: (CELL_HEIGHT - HEIGHT) / 2, pointerEvents: 'none' },
});
