import { isArchived, type HabitRecord } from '@habit/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCalendarContext } from '../../store';
import {
  EmptyState,
  radius,
  Screen,
  SegmentedControl,
  Separator,
  spacing,
  useBottomPadding,
  useTheme,
} from '../../ui';
import { MissRow } from '../reflection/miss-row';
import { listReflectionDays, type ReflectionFilter } from './reflection-days';

const EMPTY_STATES = {
  answered: {
    icon: Pencil,
    title: 'No reflections yet',
    message: 'When you say what got in the way of a miss, your answer is kept here.',
  },
  unanswered: {
    icon: CircleCheck,
    title: 'All answered',
    message: 'There’s no miss left without a reason.',
  },
};

interface ReflectionsScreenProps {
  record: HabitRecord;
  initialFilter: ReflectionFilter;
}

/** Every reflection of a habit, and every miss that has none. */
export function ReflectionsScreen({ record, initialFilter }: ReflectionsScreenProps) {
  const { colors } = useTheme();
  const context = useCalendarContext();
  const paddingBottom = useBottomPadding();
  const [filter, setFilter] = useState(initialFilter);
  const daysByFilter = useMemo(() => listReflectionDays(record, context), [context, record]);
  const days = daysByFilter[filter];

  return (
    <Screen title={record.habit.name} isScrollable={false}>
      {!isArchived(record.habit) && (
        <View style={styles.filter}>
          <SegmentedControl<ReflectionFilter>
            label="Misses shown"
            options={[
              { value: 'answered', label: `Reflections · ${daysByFilter.answered.length}` },
              { value: 'unanswered', label: `To answer · ${daysByFilter.unanswered.length}` },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <FlatList
        key={filter}
        data={days}
        keyExtractor={String}
        renderItem={({ item: day, index }) => (
          <View
            style={[
              styles.row,
              { backgroundColor: colors.surface },
              index === 0 && styles.firstRow,
              index === days.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Separator />}
            <MissRow record={record} day={day} context={context} />
          </View>
        )}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListEmptyComponent={<EmptyState {...EMPTY_STATES[filter]} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  row: { paddingHorizontal: spacing.lg },
  firstRow: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  lastRow: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
});
