import {
  getCellState,
  listDays,
  type CalendarContext,
  type DayNumber,
  type HabitRecord,
} from '@habit/core';
import { StyleSheet, View } from 'react-native';
import { WEEK_PADDING } from './board-layout';
import { getPageRange } from './board-page';
import { DayCell } from './day-cell';
import { listHighlightedRuns } from './highlighted-runs';
import { StartCaption } from './start-caption';
import { StreakHighlight } from './streak-highlight';

const GLYPH_SIZE = 30;
const CLEAN_DAY_GLYPH_SIZE = 25;

interface WeekCellsProps {
  record: HabitRecord;
  context: CalendarContext;
  pageIndex: number;
  onPressDay?: (day: DayNumber) => void;
}

export function WeekCells({ record, context, pageIndex, onPressDay }: WeekCellsProps) {
  const { habit } = record;
  const page = getPageRange(pageIndex, context.today);
  return (
    <View style={styles.week}>
      <StartCaption record={record} page={page} today={context.today} />
      {listHighlightedRuns(record, context, page).map((run) => (
        <StreakHighlight key={run.startDay} run={run} page={page} color={habit.color} />
      ))}
      {listDays(page).map((day) => {
        const state = getCellState(record, day, context);
        const isPastClearDay = state === 'clear' && day < context.today;
        return (
          <DayCell
            key={day}
            habitName={habit.name}
            color={habit.color}
            day={day}
            state={state}
            glyphSize={isPastClearDay && habit.kind === 'break' ? CLEAN_DAY_GLYPH_SIZE : GLYPH_SIZE}
            isMuted={isPastClearDay && habit.kind === 'build'}
            onPress={onPressDay}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: WEEK_PADDING },
});
