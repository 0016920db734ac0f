import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ListRow, Notice, spacing, useTheme, type IconComponent } from '../../ui';

interface TaskRowProps {
  icon: IconComponent;
  label: string;
  description?: string;
  isPending: boolean;
  failure: { title: string; message: string } | null;
  onPress: () => void;
}

/** A list row that starts an asynchronous task, and shows its progress and its failure in place. */
export function TaskRow({ isPending, failure, ...rowProps }: TaskRowProps) {
  const { colors } = useTheme();
  const spinner = <ActivityIndicator aria-hidden color={colors.textSecondary} />;
  return (
    <View>
      <ListRow {...rowProps} accessory={isPending ? spinner : undefined} isDisabled={isPending} />
      {failure !== null && (
        <View style={styles.failure}>
          <Notice tone="error" {...failure} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ failure: { paddingBottom: spacing.lg } });
