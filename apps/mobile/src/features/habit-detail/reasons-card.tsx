import {
  countTags,
  formatCount,
  isArchived,
  listCountedReflections,
  type CalendarContext,
  type HabitColor,
  type HabitRecord,
  type TagCount,
} from '@habit/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  applyOpacity,
  Card,
  fontFamilies,
  MAX_FONT_SCALE,
  radius,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { PatternCard } from '../assistant/pattern-card';
import { TAG_APPEARANCES } from '../reflection/reflection-tags';

const LABEL_WIDTH = 60;
const COUNT_WIDTH = 28;

interface TagBarProps extends TagCount {
  maxCount: number;
  color: HabitColor;
}

function TagBar({ tag, count, maxCount, color }: TagBarProps) {
  const { colors, getHabitColor } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { label, icon: Icon } = TAG_APPEARANCES[tag];
  const backgroundColor = applyOpacity(getHabitColor(color), count === maxCount ? 1 : 0.36);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${formatCount(count, 'time')}`}
      style={styles.row}
    >
      <Icon size={18} color={colors.textSecondary} />
      <Text variant="label" style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * count) / maxCount}%`, backgroundColor }]} />
      </View>
      <View style={[styles.countBox, { minWidth: COUNT_WIDTH * fontScale }]}>
        <Text variant="label" style={styles.count}>
          {count}
        </Text>
      </View>
    </View>
  );
}

/** The tally of reasons, and the pattern that the assistant finds in them. */
export function ReasonsCard({
  record,
  context,
}: {
  record: HabitRecord;
  context: CalendarContext;
}) {
  const tagCounts = countTags(listCountedReflections(record, context));
  const maxCount = tagCounts[0]?.count ?? 0;
  if (isArchived(record.habit) && maxCount === 0 && record.patternReport === null) return null;
  return (
    <Card title="What gets in the way">
      {maxCount === 0 ? (
        <Text color="textSecondary">The reasons you give after a miss add up here.</Text>
      ) : (
        <View style={styles.bars}>
          {tagCounts.map((tagCount) => (
            <TagBar
              key={tagCount.tag}
              {...tagCount}
              maxCount={maxCount}
              color={record.habit.color}
            />
          ))}
        </View>
      )}
      <PatternCard record={record} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.md, marginBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  bar: { minWidth: 12, height: 12, borderRadius: radius.pill },
  countBox: { alignItems: 'flex-end' },
  count: { fontFamily: fontFamilies.bold },
});
