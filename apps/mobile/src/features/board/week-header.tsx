import {
  formatDayRange,
  getDateParts,
  getShortWeekdayName,
  getWeekday,
  listDays,
  type DayNumber,
} from '@habit/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../store';
import { IconButton, MIN_TOUCH_TARGET, radius, spacing, Text, Touchable, useTheme } from '../../ui';
import { HEADER_FONT_SCALE, WEEK_PADDING } from './board-layout';
import { getPageRange } from './board-page';
import { PagedView } from './paged-view';
import type { WeekPager } from './use-week-pager';

function DayColumn({ day, isToday }: { day: DayNumber; isToday: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={styles.column}>
      <View style={[styles.dayBox, isToday && { backgroundColor: colors.primary }]}>
        <Text
          variant="caption"
          color={isToday ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          style={styles.weekday}
        >
          {getShortWeekdayName(getWeekday(day))}
        </Text>
        <Text
          variant="headline"
          color={isToday ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
        >
          {getDateParts(day).dayOfMonth}
        </Text>
      </View>
    </View>
  );
}

function TodayButton({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.todayTarget}>
      <View style={[styles.todayPill, { backgroundColor: colors.primary }]}>
        <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
          Today
        </Text>
      </View>
    </Touchable>
  );
}

interface WeekHeaderProps {
  pager: WeekPager;
  onShowPage: (pageIndex: number) => void;
}

/** The page's date range with its arrows, above the seven day labels. */
export function WeekHeader({ pager, onShowPage }: WeekHeaderProps) {
  const today = useToday();
  const { pageIndex } = pager;
  return (
    <View style={styles.header}>
      <View style={styles.navigation}>
        <IconButton
          icon={ChevronLeft}
          label="Earlier week"
          variant="plain"
          isDirectional
          onPress={() => onShowPage(pageIndex + 1)}
        />
        <View style={styles.range}>
          <Text
            variant="headline"
            align="center"
            accessibilityLiveRegion="polite"
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
            style={styles.rangeText}
          >
            {formatDayRange(getPageRange(pageIndex, today), today)}
          </Text>
          {pageIndex > 0 && <TodayButton onPress={() => onShowPage(0)} />}
        </View>
        <IconButton
          icon={ChevronRight}
          label="Later week"
          variant="plain"
          isDirectional
          isDisabled={pageIndex === 0}
          onPress={() => onShowPage(pageIndex - 1)}
        />
      </View>
      <PagedView
        pager={pager}
        renderPage={(index) => (
          // Each cell announces its own date.
          <View aria-hidden style={styles.columns}>
            {listDays(getPageRange(index, today)).map((day) => (
              <DayColumn key={day} day={day} isToday={day === today} />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
  navigation: { flexDirection: 'row', alignItems: 'center' },
  range: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 10,
  },
  rangeText: { flexShrink: 1, fontSize: 16 },
  todayTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  todayPill: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radius.pill },
  columns: { flexDirection: 'row', marginHorizontal: WEEK_PADDING },
  column: { flex: 1, alignItems: 'center' },
  dayBox: {
    width: '100%',
    maxWidth: 42,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  weekday: { fontSize: 12 },
});
