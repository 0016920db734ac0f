import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '../../ui';

/** A screen's content as a virtualised list, since a file can hold hundreds of habits. */
export function StepList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.group}
      ListFooterComponentStyle={styles.group}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  group: { gap: spacing.md },
});
