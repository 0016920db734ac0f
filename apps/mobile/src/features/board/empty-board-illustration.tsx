import type { CellState, DayRange, HabitColor } from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { CellGlyph, radius, spacing, useTheme } from '../../ui';
import { CELL_HEIGHT } from './board-layout';
import { StreakHighlight } from './streak-highlight';

const PAGE: DayRange = { startDay: 0, endDay: 6 };

interface SampleRowProps {
  color: HabitColor;
  states: CellState[];
  run: DayRange;
  rotation: `${number}deg`;
}

function SampleRow({ color, states, run, rotation }: SampleRowProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, transform: [{ rotate: rotation }] }]}
    >
      <View style={styles.week}>
        <StreakHighlight run={run} page={PAGE} color={color} />
        {states.map((state, index) => (
          <View key={index} style={styles.cell}>
            <CellGlyph state={state} color={color} size={state === 'clear' ? 25 : 28} />
          </View>
        ))}
      </View>
    </View>
  );
}

export function EmptyBoardIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <SampleRow
        color="green"
        states={['done', 'done', 'done', 'rest', 'done', 'done', 'clear']}
        run={{ startDay: 0, endDay: 5 }}
        rotation="-3deg"
      />
      <SampleRow
        color="pink"
        states={['clear', 'slip', 'clear', 'clear', 'clear', 'clear', 'clear']}
        run={{ startDay: 2, endDay: 6 }}
        rotation="2deg"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '94%', maxWidth: 330, gap: spacing.xl, marginBottom: spacing.xxl },
  card: { padding: spacing.md, borderRadius: radius.card },
  week: { flexDirection: 'row' },
  cell: { flex: 1, height: CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
