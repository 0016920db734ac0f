import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { MIN_TOUCH_TARGET, radius, spacing, useTheme } from '../../../ui';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

function Dot({ delayMs }: { delayMs: number }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.35);
  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.dot, { backgroundColor: colors.textSecondary }, pulseStyle]} />
  );
}

export function TypingIndicator() {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Assistant is typing"
      style={[styles.bubble, { backgroundColor: colors.surface }]}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
