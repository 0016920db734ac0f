import { DAYS_PER_WEEK, type CalendarContext, type DayRange, type HabitRecord } from '@habit/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyOpacity, getMirrorStyle, useTheme } from '../../ui';
import { CELL_UNITS, createHistoryPaths, type GridLayout } from './history-paths';

interface HistoryDrawingProps extends GridLayout {
  record: HabitRecord;
  range: DayRange;
  weekCount: number;
  context: CalendarContext;
}

/** Draws the days of `range` on a grid of `weekCount` weeks, at the full width of its parent. */
export function HistoryDrawing({
  record,
  range,
  weekCount,
  context,
  ...layout
}: HistoryDrawingProps) {
  const { colors, getHabitColor } = useTheme();
  const color = getHabitColor(record.habit.color);
  const paths = createHistoryPaths(record, range, layout, context);
  const [columnCount, rowCount] =
    layout.weekDirection === 'column' ? [weekCount, DAYS_PER_WEEK] : [DAYS_PER_WEEK, weekCount];
  return (
    <View
      aria-hidden
      style={[{ aspectRatio: columnCount / rowCount, pointerEvents: 'none' }, getMirrorStyle()]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${columnCount * CELL_UNITS} ${rowCount * CELL_UNITS}`}
        fill="none"
        strokeLinecap="round"
      >
        <Path d={paths.untracked} fill={applyOpacity(colors.fill, 0.6)} />
        <Path d={paths.done} fill={color} />
        <Path d={paths.rest} stroke={color} strokeWidth={1.8} />
        <Path d={paths.slip} stroke={color} strokeWidth={4.5} />
        <Path d={paths.miss} stroke={colors.outline} strokeWidth={1.5} />
        <Path d={paths.clear} stroke={colors.outline} strokeWidth={1} />
        <Path d={paths.clean} stroke={color} strokeWidth={1} fill={applyOpacity(color, 0.2)} />
      </Svg>
    </View>
  );
}
