import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, Text, useTheme } from '../../../ui';

export function WaitingLabel({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  label: { flexShrink: 1 },
});
