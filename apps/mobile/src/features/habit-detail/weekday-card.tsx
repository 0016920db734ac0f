import {
  getShortWeekdayName,
  getWeekdayName,
  type CalendarContext,
  type HabitRecord,
} from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { Card, fontFamilies, radius, Text, useTheme } from '../../ui';
import { createWeekdaySeries } from './weekday-series';

const TRACK_HEIGHT = 64;
const MAX_LABEL_SCALE = 1.1;

export function WeekdayCard({
  record,
  context,
}: {
  record: HabitRecord;
  context: CalendarContext;
}) {
  const { colors, getHabitColor } = useTheme();
  const { bars, caption } = createWeekdaySeries(record, context);
  const barColor = getHabitColor(record.habit.color);
  const description = bars
    .flatMap(({ weekday, value, label }) =>
      value === null ? [] : `${getWeekdayName(weekday)} ${label}`,
    )
    .join(', ');
  return (
    <Card title="By weekday">
      <View accessible role="img" aria-label={description} style={styles.bars}>
        {bars.map(({ weekday, label, fraction }) => (
          <View key={weekday} style={styles.column}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.value}>
              {label}
            </Text>
            <View style={[styles.track, { backgroundColor: colors.fill }]}>
              <View style={{ height: fraction * TRACK_HEIGHT, backgroundColor: barColor }} />
            </View>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {getShortWeekdayName(weekday)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="footnote" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  value: { fontSize: 12, fontFamily: fontFamilies.bold },
  track: {
    width: 22,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radius.control / 2,
    overflow: 'hidden',
  },
});
