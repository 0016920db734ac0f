import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { fontFamilies, MIN_TOUCH_TARGET, spacing, type Palette } from './tokens';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerSecondary: { background: 'fill', foreground: 'danger' },
  text: { background: null, foreground: 'text' },
  plain: { background: null, foreground: 'textSecondary' },
} satisfies Record<string, { background: keyof Palette | null; foreground: keyof Palette }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon: Icon, isLoading = false } = props;
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const isSmall = props.size === 'small' || background === null;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled === true || isLoading}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        background !== null && { backgroundColor: colors[background] },
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {Icon && !isLoading && <Icon size={isSmall ? 18 : 20} color={colors[foreground]} />}
      <Text
        variant={isSmall ? 'label' : 'headline'}
        color={foreground}
        align="center"
        style={[styles.label, background !== null && styles.boldLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: 27,
  },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  boldLabel: { fontFamily: fontFamilies.bold },
});
