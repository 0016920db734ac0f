import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, MIN_TOUCH_TARGET, radius, spacing, Text, Touchable } from '../../../ui';

export const PILL_ICON_SIZE = 22;

interface ReceiptPillProps {
  icon: ReactNode;
  label: string;
  backgroundColor: string;
  action: { label: string; onPress: () => void };
  /** Why the receipt no longer holds, such as "Undone". It strikes `label` and replaces `action`. */
  voidReason?: string;
}

/** The shape of every tool's confirmation: an icon, what happened and one action. */
export function ReceiptPill({
  icon,
  label,
  backgroundColor,
  action,
  voidReason,
}: ReceiptPillProps) {
  const isVoid = voidReason !== undefined;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon}
      <Text
        variant="label"
        color={isVoid ? 'textSecondary' : 'text'}
        style={[styles.label, isVoid && styles.voidLabel]}
      >
        {label}
      </Text>
      {isVoid ? (
        <View style={styles.action}>
          <Text variant="label" color="textSecondary">
            {voidReason}
          </Text>
        </View>
      ) : (
        <Touchable
          aria-label={`${action.label}: ${label}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, paddingStart: spacing.sm, paddingVertical: spacing.sm },
  voidLabel: { textDecorationLine: 'line-through' },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
  },
  actionLabel: { fontFamily: fontFamilies.extraBold, textDecorationLine: 'underline' },
});
