import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite `title`. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, style, children, ...props }: CardProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text variant="headline" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
