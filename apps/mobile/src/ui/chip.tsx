import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, radius, spacing } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  leading?: ReactNode;
  /** When set, the chip is a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
  background?: 'fill' | 'surface';
}

export function Chip(props: ChipProps) {
  const { icon: Icon, isSelected, background = 'fill' } = props;
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.chip, { backgroundColor: colors[isSelected ? 'primary' : background] }]}
    >
      {props.leading}
      {Icon && <Icon size={18} color={colors[foreground]} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
