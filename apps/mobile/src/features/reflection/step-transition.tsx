import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { spacing } from '../../ui';

export const STEP_TRANSITION_MS = 320;
const RISE_DISTANCE = 12;

interface StepTransitionProps {
  /** The first step arrives with the sheet's own animation. */
  isFirstStep: boolean;
  children: ReactNode;
}

/** Fades a step in. It ignores touches meanwhile, so that a double tap cannot answer two steps. */
export function StepTransition({ isFirstStep, children }: StepTransitionProps) {
  const [isInteractive, setIsInteractive] = useState(isFirstStep);
  const progress = useSharedValue(isFirstStep ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: STEP_TRANSITION_MS }));
    const timer = setTimeout(() => setIsInteractive(true), STEP_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  return (
    <Animated.View style={animatedStyle}>
      <View style={[styles.step, !isInteractive && styles.inert]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.lg },
  inert: { pointerEvents: 'none' },
});
