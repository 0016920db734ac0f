import {
  findReflection,
  formatDayRange,
  formatShortDay,
  getMissedWeek,
  isArchived,
  isMissDay,
  isWeeklyHabit,
  toIsoDate,
  type CalendarContext,
  type DayNumber,
  type HabitRecord,
  type Reflection,
} from '@habit/core';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, ListRow, spacing, Text, Touchable, useTheme } from '../../ui';
import { TAG_APPEARANCES } from './reflection-tags';

interface AnswerRowProps {
  reflection: Reflection;
  dateLabel: string;
  isCounted: boolean;
  onPress?: () => void;
}

function AnswerRow({ reflection, dateLabel, isCounted, onPress }: AnswerRowProps) {
  const tagLabels = reflection.tags.map((tag) => TAG_APPEARANCES[tag].label);
  const content = (
    <>
      <View style={styles.titleRow}>
        <Text style={styles.title}>{tagLabels.join(' · ') || 'Note'}</Text>
        <Text variant="caption" color="textSecondary">
          {dateLabel}
        </Text>
      </View>
      {reflection.note !== '' && <Text color="textSecondary">{reflection.note}</Text>}
      {!isCounted && (
        <Text variant="caption" color="textSecondary">
          No longer a miss, so it isn’t counted
        </Text>
      )}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable accessibilityHint="Edits this reflection" onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface MissRowProps {
  record: HabitRecord;
  day: DayNumber;
  context: CalendarContext;
}

/** Shows the answer given for `day`, or offers to add one. An archived habit's rows are read-only. */
export function MissRow({ record, day, context }: MissRowProps) {
  const router = useRouter();
  const { colors } = useTheme();
  const { habit } = record;
  const reflection = findReflection(record, day);
  const isMiss = isMissDay(record, day, context);
  const dateLabel =
    isMiss && isWeeklyHabit(habit)
      ? formatDayRange(getMissedWeek(day), context.today)
      : formatShortDay(day, context.today);
  const params = { habitId: habit.id, date: toIsoDate(day) };
  const openSheet = isArchived(habit)
    ? undefined
    : () => router.navigate({ pathname: '/sheets/reflection', params });

  if (reflection?.dismissed === false) {
    return (
      <AnswerRow
        reflection={reflection}
        dateLabel={dateLabel}
        isCounted={isMiss}
        onPress={openSheet}
      />
    );
  }
  return (
    <ListRow
      label={dateLabel}
      value={openSheet ? 'Add a reason' : 'No reason given'}
      accessory={openSheet && <Plus size={18} color={colors.textSecondary} />}
      onPress={openSheet}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, justifyContent: 'center', gap: 2, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1, fontFamily: fontFamilies.bold },
});
