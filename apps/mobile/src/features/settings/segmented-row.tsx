import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedControl, spacing, Text, useTheme, type IconComponent } from '../../ui';

/** The width of one segment at the default text size. */
const SEGMENT_BASIS = 66;

type SegmentedRowProps<Value> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconComponent;
};

/** A list row whose control moves below the label when both do not fit on one line. */
export function SegmentedRow<Value>({ icon: Icon, ...controlProps }: SegmentedRowProps<Value>) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = controlProps.options.length * SEGMENT_BASIS * fontScale;
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Icon size={20} color={colors.textSecondary} />
        <Text style={styles.label}>{controlProps.label}</Text>
      </View>
      <View style={[styles.control, { flexBasis }]}>
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: 6,
  },
  // The heading takes nearly all spare width of a shared line. A wrapped control fills its own line.
  heading: {
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  control: { flexGrow: 1, flexShrink: 1 },
});
