import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

/** A centred explanation that fills the free space of a screen. */
export function EmptyState({
  title,
  message,
  icon: Icon,
  illustration,
  children,
}: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {illustration}
      {Icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors.surface }]}>
          <Icon size={32} color={colors.text} />
        </View>
      )}
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  message: { maxWidth: 310 },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});
