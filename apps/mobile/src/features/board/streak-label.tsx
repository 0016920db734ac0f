import { formatCount, type Habit, type HabitStatistics } from '@habit/core';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { fontFamilies, spacing, Text, useTheme } from '../../ui';
import { Celebration } from './celebration';
import { useCelebration } from './use-celebration';

const ROLL_DISTANCE = 12;

/** Returns "12 days", "5 weeks" or "3 days clean". */
export function formatStreak(habit: Habit, { currentStreak, unit }: HabitStatistics): string {
  return formatCount(currentStreak, unit) + (habit.kind === 'break' ? ' clean' : '');
}

function isLongerThanEarlierRuns({ currentStreak, runLengths }: HabitStatistics): boolean {
  const earlierLengths = runLengths.slice(0, -1);
  return earlierLengths.length > 0 && earlierLengths.every((length) => length < currentStreak);
}

/** Returns a style that rolls its view in from below when `value` rises, and from above when it falls. */
function useRollStyle(value: number) {
  const offset = useSharedValue(0);
  const previousValueRef = useRef(value);
  useEffect(() => {
    const direction = Math.sign(value - previousValueRef.current);
    previousValueRef.current = value;
    if (direction === 0) return;
    offset.set(withSequence(withTiming(direction, { duration: 0 }), withTiming(0)));
  }, [offset, value]);
  return useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()),
    transform: [{ translateY: offset.get() * ROLL_DISTANCE }],
  }));
}

export function StreakLabel({ habit, statistics }: { habit: Habit; statistics: HabitStatistics }) {
  const { colors, getHabitColor } = useTheme();
  const rollStyle = useRollStyle(statistics.currentStreak);
  const isCelebrating = useCelebration(isLongerThanEarlierRuns(statistics));
  const hasStreak = statistics.currentStreak > 0;
  const color = getHabitColor(habit.color);
  const Icon = habit.kind === 'break' ? ShieldCheck : Flame;
  return (
    <View style={styles.label}>
      <View>
        <Icon size={16} color={hasStreak ? color : colors.outline} />
        {isCelebrating && <Celebration colors={[color]} />}
      </View>
      <Animated.View style={[styles.textBox, rollStyle]}>
        <Text variant="footnote" color={hasStreak ? 'text' : 'textSecondary'} style={styles.text}>
          {isCelebrating && 'Best run · '}
          {formatStreak(habit, statistics)}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    marginStart: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  textBox: { flexShrink: 1 },
  text: { fontFamily: fontFamilies.bold },
});
