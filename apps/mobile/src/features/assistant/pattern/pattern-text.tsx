import { formatCount, type HabitColor, type PatternReport } from '@habit/core';
import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, Text, useTheme } from '../../../ui';

interface PatternTextProps {
  report: PatternReport;
  color: HabitColor;
  isOutOfDate?: boolean;
}

export function PatternText({ report, color, isOutOfDate }: PatternTextProps) {
  const { colors, getHabitTint } = useTheme();
  const Icon = isOutOfDate ? History : Sparkles;
  return (
    <View
      style={[styles.box, { backgroundColor: isOutOfDate ? colors.fill : getHabitTint(color) }]}
    >
      <View style={styles.heading}>
        <Icon size={16} color={colors.text} />
        <Text variant="caption" style={styles.headingText}>
          {isOutOfDate ? 'Out of date' : 'Pattern'} · from{' '}
          {formatCount(report.basedOnCount, 'answer')}
        </Text>
      </View>
      <Text selectable color={isOutOfDate ? 'textSecondary' : 'text'}>
        {report.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 6, padding: 14, borderRadius: radius.control },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingText: { flexShrink: 1 },
});
