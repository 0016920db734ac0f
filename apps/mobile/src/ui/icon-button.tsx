import { I18nManager, StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, radius } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  isDisabled?: boolean;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
  size?: number;
}

export function IconButton(props: IconButtonProps) {
  const { icon: Icon, variant = 'surface', size = MIN_TOUCH_TARGET } = props;
  const { colors } = useTheme();
  const backgroundColor = variant === 'plain' ? undefined : colors[variant];
  return (
    <Touchable
      aria-label={props.label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, { backgroundColor, width: size, height: size }]}
    >
      <View style={props.isDirectional && getMirrorStyle()}>
        <Icon size={21} color={variant === 'primary' ? colors.onPrimary : colors.text} />
      </View>
    </Touchable>
  );
}

/** Returns the style that points an arrow the other way in a right-to-left layout. */
export function getMirrorStyle() {
  return I18nManager.isRTL ? styles.mirrored : undefined;
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  mirrored: { transform: [{ scaleX: -1 }] },
});
