import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Chevron } from './chevron';
import type { IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  label: string;
  icon?: IconComponent;
  /** Replaces `icon`. */
  leading?: ReactNode;
  description?: string;
  value?: string;
  /** A control at the end of the row. It replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDanger?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { label, icon: Icon, description, value, accessory, onPress, isDanger } = props;
  const { colors } = useTheme();
  const content = (
    <>
      {props.leading}
      {Icon && <Icon size={20} color={isDanger ? colors.danger : colors.textSecondary} />}
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text color={isDanger ? 'danger' : 'text'}>{label}</Text>
          {description !== undefined && (
            <Text variant="footnote" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" style={styles.labels}>
            {value}
          </Text>
        )}
      </View>
      {accessory}
      {onPress && accessory === undefined && <Chevron />}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'icon' | 'leading' | 'description' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <View>
          <Switch
            // The native Switch ignores `aria-label`.
            accessibilityLabel={rowProps.label}
            value={isOn}
            disabled={rowProps.isDisabled}
            onValueChange={onChange}
            trackColor={{ true: colors.success, false: colors.outline }}
            thumbColor="#ffffff"
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  // The value wraps below the label when both do not fit on one line.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  labels: { flexShrink: 1 },
});
