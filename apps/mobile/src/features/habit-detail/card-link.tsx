import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { getMirrorStyle, MIN_TOUCH_TARGET, spacing, Text, Touchable, useTheme } from '../../ui';

/** A link opposite a card's title. Its touch target extends into the card's padding. */
export function CardLink({ label, onPress }: { label: string; onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={getMirrorStyle()}>
        <ChevronRight size={16} color={colors.textSecondary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: -spacing.sm,
  },
});
