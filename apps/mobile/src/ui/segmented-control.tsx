import { StyleSheet, View } from 'react-native';
import { useServices } from '../services';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, radius, spacing } from './tokens';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => {
              haptics.play('selection');
              props.onChange(value);
            }}
            style={[
              styles.segment,
              isSelected && [styles.selected, { backgroundColor: colors.raised }],
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: MIN_TOUCH_TARGET - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  label: { fontSize: 14 },
});
