import type { Habit } from '@habit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Card, ColorDot, IconButton, MIN_TOUCH_TARGET, spacing, Text, useTheme } from '../../ui';

/** The move buttons wrap below the name when it would get less than this, scaled with the text. */
const NAME_BASIS = 110;

interface ReorderRowProps {
  habit: Habit;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function ReorderRow({ habit, isFirst, isLast, onMove }: ReorderRowProps) {
  const { colors } = useTheme();
  const flexBasis = NAME_BASIS * useWindowDimensions().fontScale;
  return (
    <Card style={styles.row}>
      <Sortable.Handle>
        <View aria-hidden testID={`drag-handle-${habit.id}`} style={styles.handle}>
          <GripVertical size={20} color={colors.textSecondary} />
        </View>
      </Sortable.Handle>
      <View style={styles.body}>
        <View style={[styles.name, { flexBasis }]}>
          <ColorDot color={habit.color} />
          <Text variant="headline" style={styles.nameText}>
            {habit.name}
          </Text>
        </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  nameText: { flexShrink: 1 },
  buttons: { flexDirection: 'row' },
});
