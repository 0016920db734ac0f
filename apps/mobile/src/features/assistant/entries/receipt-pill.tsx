import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, MIN_TOUCH_TARGET, radius, spacing, Text, Touchable } from '../../../ui';

export const PILL_ICON_SIZE = 22;

interface ReceiptPillProps {
  icon: ReactNode;
  label: string;
  backgroundColor: string;
  action: { label: string; onPress: () => void };
  /** Strikes `label` through and replaces `action`. */
  isUndone?: boolean;
}

/** The shape of every tool's confirmation: an icon, what happened and one action. */
export function ReceiptPill({ icon, label, backgroundColor, action, isUndone }: ReceiptPillProps) {
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon}
      <Text
        variant="label"
        color={isUndone ? 'textSecondary' : 'text'}
        style={[styles.label, isUndone && styles.undoneLabel]}
      >
        {label}
      </Text>
      {isUndone ? (
        <View style={styles.action}>
          <Text variant="label" color="textSecondary">
            Undone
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
  undoneLabel: { textDecorationLine: 'line-through' },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
  },
  actionLabel: { fontFamily: fontFamilies.extraBold, textDecorationLine: 'underline' },
});
