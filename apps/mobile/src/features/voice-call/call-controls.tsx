import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import {
  radius,
  spacing,
  Text,
  Touchable,
  useGoBack,
  useTheme,
  type IconComponent,
} from '../../ui';

const CONTROL_SIZE = 72;
const HANG_UP_COLOR = '#e5383b';

interface ControlProps {
  icon: IconComponent;
  label: string;
  backgroundColor: string;
  iconColor: string;
  onPress: () => void;
}

function Control({ icon: Icon, label, backgroundColor, iconColor, onPress }: ControlProps) {
  const { haptics } = useServices();
  return (
    <Touchable
      aria-label={label}
      style={styles.control}
      onPress={() => {
        haptics.play('impact');
        onPress();
      }}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon size={28} color={iconColor} />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface CallControlsProps {
  isMuted: boolean;
  onToggleMute: () => void;
}

/** Hang up leaves the screen, which ends the call. */
export function CallControls({ isMuted, onToggleMute }: CallControlsProps) {
  const { colors } = useTheme();
  const goBack = useGoBack();
  return (
    <View style={styles.row}>
      <Control
        icon={MicOff}
        label={isMuted ? 'Unmute' : 'Mute'}
        backgroundColor={isMuted ? colors.primary : colors.fill}
        iconColor={isMuted ? colors.onPrimary : colors.text}
        onPress={onToggleMute}
      />
      <Control
        icon={PhoneOff}
        label="Hang up"
        backgroundColor={HANG_UP_COLOR}
        iconColor={colors.text}
        onPress={goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.sm },
  control: { width: 116, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
