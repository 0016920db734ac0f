import type { HabitColor } from '@habit/core';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';
import { useTheme } from '../../ui';
import type { ActiveCallState } from './call-state';

const BAR_WIDTH = 24;
const WAVE_PERIOD_MS = 1100;
const LEVEL_TRANSITION_MS = 140;
/** The share of a bar's growth that rises and falls with the wave. */
const WAVE_DEPTH = 0.3;

/** `weight` is the bar's greatest height, as a fraction of the tallest bar's. */
const BARS: { color: HabitColor; weight: number }[] = [
  { color: 'green', weight: 0.18 },
  { color: 'teal', weight: 0.52 },
  { color: 'sky', weight: 0.88 },
  { color: 'indigo', weight: 0.62 },
  { color: 'purple', weight: 1 },
  { color: 'pink', weight: 0.44 },
  { color: 'orange', weight: 0.16 },
];

/** From 0 (dots) to 1. While listening, the microphone level adds the remainder. */
const BASE_AMPLITUDES: Record<ActiveCallState['status'], number> = {
  connecting: 0.08,
  listening: 0.3,
  awaitingResponse: 0.12,
  speaking: 0.9,
  muted: 0,
};

interface BarProps {
  color: string;
  maxGrowth: number;
  phaseOffset: number;
  amplitude: SharedValue<number>;
  phase: SharedValue<number>;
}

function Bar({ color, maxGrowth, phaseOffset, amplitude, phase }: BarProps) {
  const heightStyle = useAnimatedStyle(() => {
    const dip = (WAVE_DEPTH * (1 + Math.sin(phase.get() - phaseOffset))) / 2;
    return { height: BAR_WIDTH + maxGrowth * amplitude.get() * (1 - dip) };
  });
  return <Animated.View style={[styles.bar, { backgroundColor: color }, heightStyle]} />;
}

interface LevelBarsProps {
  status: ActiveCallState['status'];
  level: StoreApi<number>;
  height: number;
}

/** Follows the microphone level without re-rendering. Under Reduce Motion the bars stand still. */
export function LevelBars({ status, level, height }: LevelBarsProps) {
  const { colors, getHabitColor } = useTheme();
  const isMotionReduced = useReducedMotion();
  const amplitude = useSharedValue(0);
  const phase = useSharedValue(0);
  const baseAmplitude = BASE_AMPLITUDES[status];
  const isGrey = status === 'connecting' || status === 'muted';

  useEffect(() => {
    const wave = withTiming(2 * Math.PI, { duration: WAVE_PERIOD_MS, easing: Easing.linear });
    phase.set(withRepeat(wave, -1));
  }, [phase]);

  useEffect(() => {
    function showLevel(inputLevel: number): void {
      const target = baseAmplitude + (1 - baseAmplitude) * inputLevel;
      amplitude.set(withTiming(target, { duration: LEVEL_TRANSITION_MS }));
    }
    showLevel(0);
    return isMotionReduced ? undefined : level.subscribe(showLevel);
  }, [amplitude, baseAmplitude, isMotionReduced, level]);

  return (
    <View style={[styles.bars, { height }]}>
      {BARS.map(({ color, weight }, index) => (
        <Bar
          key={color}
          color={isGrey ? colors.raised : getHabitColor(color)}
          maxGrowth={weight * (height - BAR_WIDTH)}
          phaseOffset={index}
          amplitude={amplitude}
          phase={phase}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', gap: 9 },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
