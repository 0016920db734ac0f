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
  type HabitColor,
  type HabitRecord,
  type Reflection,
} from '@habit/core';
import { useRouter } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import {
  fontFamilies,
  ListRow,
  radius,
  spacing,
  Text,
  Touchable,
  useTheme,
  type IconComponent,
} from '../../ui';
import { TAG_APPEARANCES } from './reflection-tags';

/** Grey without `color`. */
function RowIcon({ icon: Icon, color }: { icon: IconComponent; color?: HabitColor }) {
  const { colors, getHabitColor, getHabitTint } = useTheme();
  return (
    <View style={[styles.icon, { backgroundColor: color ? getHabitTint(color) : colors.fill }]}>
      <Icon size={18} color={color ? getHabitColor(color) : colors.textSecondary} />
    </View>
  );
}

interface AnswerRowProps {
  color: HabitColor;
  reflection: Reflection;
  dateLabel: string;
  isCounted: boolean;
  onPress?: () => void;
}

function AnswerRow({ color, reflection, dateLabel, isCounted, onPress }: AnswerRowProps) {
  const tags = reflection.tags.map((tag) => TAG_APPEARANCES[tag]);
  const content = (
    <>
      <RowIcon icon={tags[0]?.icon ?? PenLine} color={isCounted ? color : undefined} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text style={styles.title}>{tags.map(({ label }) => label).join(' · ') || 'Note'}</Text>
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
      </View>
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
        color={habit.color}
        reflection={reflection}
        dateLabel={dateLabel}
        isCounted={isMiss}
        onPress={openSheet}
      />
    );
  }
  return (
    <ListRow
      leading={<RowIcon icon={openSheet ? Plus : Minus} />}
      label={dateLabel}
      value={openSheet ? 'Add a reason' : 'No reason given'}
      onPress={openSheet}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  icon: { padding: spacing.sm, borderRadius: radius.pill },
  body: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1, fontFamily: fontFamilies.bold },
});
