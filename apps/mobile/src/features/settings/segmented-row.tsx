import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, spacing, Text, useTheme, type IconComponent } from '../../ui';

const MIN_SEGMENT_WIDTH = 66;

type SegmentedRowProps<Value> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconComponent;
};

/** A list row whose control moves below the label when both do not fit on one line. */
export function SegmentedRow<Value>({ icon: Icon, ...controlProps }: SegmentedRowProps<Value>) {
  const { colors } = useTheme();
  const minWidth = controlProps.options.length * MIN_SEGMENT_WIDTH;
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Icon size={20} color={colors.textSecondary} />
        <Text style={styles.label}>{controlProps.label}</Text>
      </View>
      <View style={[styles.control, { minWidth }]}>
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
    paddingVertical: spacing.sm,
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
