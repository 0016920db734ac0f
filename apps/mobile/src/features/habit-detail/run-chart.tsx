import type { HabitColor } from '@habit/core';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Bar, CartesianChart } from 'victory-native';
import { applyOpacity, fontFamilies, getMirrorStyle, spacing, Text, useTheme } from '../../ui';
import type { RunSeries } from './run-series';

const PLOT_HEIGHT = 104;
const LABEL_HEIGHT = 24;
const LABEL_WIDTH = 56;
const MIN_BAR_HEIGHT = 6;
/** Empty slots keep a few bars from stretching across the chart. */
const MIN_SLOT_COUNT = 5;
const BAR_WIDTH_FRACTION = 0.78;
const CORNERS = { topLeft: 9, topRight: 9, bottomLeft: 9, bottomRight: 9 };
const BAR_KINDS = ['highlighted', 'regular', 'empty'] as const;
const HIDDEN_Y_AXIS = [{ lineWidth: 0 }];
const GROW_TIMING = { duration: 550, easing: Easing.out(Easing.cubic) };

/** Returns a style that grows the chart from its baseline on mount. */
function useGrowStyle() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, GROW_TIMING)), [progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * PLOT_HEIGHT }],
  }));
}

/** Bars for run lengths. The labels are native text, which follows the user's text size. */
export function RunChart({ series, color }: { series: RunSeries; color: HabitColor }) {
  const { colors, getHabitColor } = useTheme();
  const growStyle = useGrowStyle();
  const { bars, description } = series;
  const maxValue = Math.max(...bars.map(({ value }) => value));
  const slotCount = Math.max(bars.length, MIN_SLOT_COUNT);
  // Heights are fractions of the plot, because the chart would round a domain of run lengths.
  const slots = Array.from({ length: slotCount }, (_, index) => {
    const bar = bars[index];
    const height = Math.max((bar?.value ?? 0) / maxValue, MIN_BAR_HEIGHT / PLOT_HEIGHT);
    return {
      index,
      height,
      label: bar?.hasLabel ? String(bar.value) : null,
      highlighted: bar?.isHighlighted === true ? height : null,
      regular: bar?.isHighlighted === false ? height : null,
      empty: bar === undefined ? height : null,
    };
  });
  const colorsByKind = {
    highlighted: getHabitColor(color),
    regular: applyOpacity(getHabitColor(color), 0.36),
    empty: colors.fill,
  };

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <Animated.View style={[styles.content, growStyle]}>
        <View style={[styles.plot, getMirrorStyle()]}>
          <CartesianChart
            data={slots}
            xKey="index"
            yKeys={[...BAR_KINDS]}
            domain={{ x: [-0.5, slotCount - 0.5], y: [0, 1] }}
            yAxis={HIDDEN_Y_AXIS}
          >
            {({ points, chartBounds }) =>
              BAR_KINDS.map((kind) => (
                <Bar
                  key={kind}
                  points={points[kind]}
                  chartBounds={chartBounds}
                  barWidth={
                    ((chartBounds.right - chartBounds.left) / slotCount) * BAR_WIDTH_FRACTION
                  }
                  roundedCorners={CORNERS}
                  color={colorsByKind[kind]}
                />
              ))
            }
          </CartesianChart>
        </View>
        <View style={[StyleSheet.absoluteFill, styles.labels]}>
          {slots.map(({ index, height, label }) => (
            <View key={index} style={[styles.slot, { paddingBottom: height * PLOT_HEIGHT + 3 }]}>
              {label !== null && (
                <Text
                  variant="caption"
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  style={styles.label}
                >
                  {label}
                </Text>
              )}
            </View>
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin leaves room for a label that is wider than the first or last bar.
  chart: { marginHorizontal: -spacing.lg, overflow: 'hidden', pointerEvents: 'none' },
  content: { marginHorizontal: spacing.lg, paddingTop: LABEL_HEIGHT },
  plot: { height: PLOT_HEIGHT },
  labels: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  label: { width: LABEL_WIDTH, fontFamily: fontFamilies.bold },
});
