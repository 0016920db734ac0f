import { StyleSheet } from 'react-native';
import { Chevron, MIN_TOUCH_TARGET, spacing, Text, Touchable } from '../../ui';

/** A link opposite a card's title. Its touch target extends into the card's padding. */
export function CardLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Chevron size={16} />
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
