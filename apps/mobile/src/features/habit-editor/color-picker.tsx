import { HABIT_COLORS, type HabitColor } from '@habit/core';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Card, radius, Section, spacing, Touchable, useTheme } from '../../ui';

interface ColorPickerProps {
  value: HabitColor;
  onChange: (color: HabitColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { colors, getHabitColor } = useTheme();
  return (
    <Section title="Colour">
      <Card role="radiogroup" aria-label="Colour" style={styles.grid}>
        {HABIT_COLORS.map((color) => {
          const isSelected = color === value;
          const backgroundColor = getHabitColor(color);
          return (
            <Touchable
              key={color}
              role="radio"
              aria-checked={isSelected}
              aria-label={color.charAt(0).toUpperCase() + color.slice(1)}
              onPress={() => onChange(color)}
              style={styles.target}
            >
              <View
                style={[
                  styles.ring,
                  { borderColor: isSelected ? backgroundColor : colors.surface },
                ]}
              >
                <View style={[styles.swatch, { backgroundColor }]}>
                  {isSelected && <Check size={20} strokeWidth={2.5} color={colors.onPrimary} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.md },
  target: { width: '16.66%', alignItems: 'center', paddingVertical: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.pill },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
