import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text } from '../../ui';

export function SignInHeading({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.heading}>
      <Text variant="largeTitle" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: 6, paddingVertical: spacing.md },
});
