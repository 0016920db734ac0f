import { StyleSheet, View } from 'react-native';
import { spacing, Text, useAnnouncement } from '../../ui';

/** The steps share one route, so a screen reader is told of each new one. */
export function StepHeading({ title, message }: { title: string; message: string }) {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text variant="largeTitle" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
