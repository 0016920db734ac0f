import type { HabitColor, HabitKind } from '@habit/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet, View } from 'react-native';
import { radius, Section, spacing, Text, Touchable, useTheme } from '../../ui';

const OPTIONS = [
  { kind: 'build', label: 'Build', description: 'Mark the days you do it', Icon: Sprout },
  { kind: 'break', label: 'Break', description: 'Mark the days you slip', Icon: ShieldCheck },
] as const;

interface KindPickerProps {
  value: HabitKind;
  color: HabitColor;
  isLocked: boolean;
  onChange: (kind: HabitKind) => void;
}

export function KindPicker({ value, color, isLocked, onChange }: KindPickerProps) {
  const { colors, getHabitColor } = useTheme();
  return (
    <Section footer={isLocked ? 'A habit with marks keeps its kind.' : undefined}>
      <View role="radiogroup" aria-label="Kind" style={styles.options}>
        {OPTIONS.map(({ kind, label, description, Icon }) => {
          const isSelected = kind === value;
          const borderColor = isSelected ? getHabitColor(color) : colors.surface;
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${label}. ${description}`}
              disabled={isLocked && !isSelected}
              onPress={() => onChange(kind)}
              style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
            >
              <Icon size={22} color={isSelected ? borderColor : colors.textSecondary} />
              <Text variant="headline">{label}</Text>
              <Text variant="footnote" color="textSecondary" style={styles.description}>
                {description}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: 2, padding: spacing.md, borderWidth: 2, borderRadius: radius.card },
  description: { fontSize: 13 },
});
