import type { CellState, DayNumber, HabitColor } from '@habit/core';
import { memo, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { CELL_STATE_LABELS, CellGlyph, radius, useTheme } from '../../ui';
import { CELL_HEIGHT } from './board-layout';
import { getDayLabel } from './board-page';

const MARK_SPRING = { damping: 13, stiffness: 320, mass: 0.7 };
/** Shorter than the 500 ms after which a Board row recognises a long press. */
const MAX_PRESS_MS = 420;

interface DayCellProps {
  habitName: string;
  color: HabitColor;
  day: DayNumber;
  state: CellState;
  glyphSize: number;
  isMuted: boolean;
  /** Absent on a read-only cell. */
  onPress?: (day: DayNumber) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { day, state, onPress } = props;
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const previousStateRef = useRef(state);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousStateRef.current === state) return;
    previousStateRef.current = state;
    scale.set(withSequence(withTiming(0.55, { duration: 0 }), withSpring(1, MARK_SPRING)));
  }, [scale, state]);

  const label = `${props.habitName}, ${getDayLabel(day)}, ${CELL_STATE_LABELS[state]}`;
  const glyph = (
    <Animated.View style={animatedStyle}>
      <CellGlyph state={state} color={props.color} size={props.glyphSize} isMuted={props.isMuted} />
    </Animated.View>
  );

  if (onPress === undefined) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {glyph}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(day)}
      // A long press belongs to the row. With a handler for it, its release is not a press.
      onLongPress={() => undefined}
      delayLongPress={MAX_PRESS_MS}
      style={({ pressed }) => [styles.cell, pressed && { backgroundColor: colors.fill }]}
    >
      {glyph}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
