import type { CellState, HabitColor } from '@habit/core';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from './theme';

/** How screen readers name each state. */
export const CELL_STATE_LABELS: Record<CellState, string> = {
  done: 'done',
  rest: 'rest day',
  slip: 'slip',
  miss: 'missed',
  notDue: 'not due',
  clear: 'clear',
};

interface CellGlyphProps {
  state: CellState;
  color: HabitColor;
  size?: number;
  /** Draws a clear day's outline in grey. */
  isMuted?: boolean;
}

/** Draws a day's state. Each state has its own shape, so colour is never the only signal. */
export const CellGlyph = memo(function CellGlyph(props: CellGlyphProps) {
  const { state, size = 30, isMuted = false } = props;
  const { colors, getHabitColor } = useTheme();
  const color = getHabitColor(props.color);
  if (state === 'notDue') return null;
  return (
    <Svg width={size} height={size} viewBox="0 0 30 30" fill="none" strokeLinecap="round">
      {state === 'done' && (
        <>
          <Circle cx={15} cy={15} r={15} fill={color} />
          <Path
            d="M9.5 15.5l3.8 3.8 7.2-8"
            stroke={colors.onPrimary}
            strokeWidth={2.8}
            strokeLinejoin="round"
          />
        </>
      )}
      {state === 'rest' && (
        <>
          <Circle cx={15} cy={15} r={11.5} stroke={color} strokeWidth={2.2} />
          <Path d="M7 23L23 7" stroke={color} strokeWidth={2.2} />
        </>
      )}
      {state === 'slip' && <Path d="M8 8l14 14M22 8L8 22" stroke={color} strokeWidth={6} />}
      {state === 'miss' && (
        <Circle cx={15} cy={15} r={4} stroke={colors.outline} strokeWidth={1.6} />
      )}
      {state === 'clear' && (
        <Circle
          cx={15}
          cy={15}
          r={13.8}
          stroke={isMuted ? colors.outline : color}
          strokeWidth={isMuted ? 1.4 : 2}
        />
      )}
    </Svg>
  );
});
