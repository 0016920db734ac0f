import type { Habit } from '@habit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Card, HabitName, IconButton, MIN_TOUCH_TARGET, spacing, useTheme } from '../../ui';

interface ReorderRowProps {
  habit: Habit;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function ReorderRow({ habit, isFirst, isLast, onMove }: ReorderRowProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.row}>
      <Sortable.Handle>
        <View aria-hidden testID={`drag-handle-${habit.id}`} style={styles.handle}>
          <GripVertical size={20} color={colors.textSecondary} />
        </View>
      </Sortable.Handle>
      <View style={styles.body}>
        <HabitName habit={habit} style={styles.name} />
        <View style={styles.buttons}>
          <IconButton
            variant="plain"
            icon={ChevronUp}
            label={`Move ${habit.name} up`}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            variant="plain"
            icon={ChevronDown}
            label={`Move ${habit.name} down`}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingEnd: spacing.sm },
  handle: {
    width: MIN_TOUCH_TARGET + spacing.xs,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The buttons wrap below a name that needs the whole line.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: { flexGrow: 1, paddingVertical: spacing.md },
  buttons: { flexDirection: 'row' },
});
