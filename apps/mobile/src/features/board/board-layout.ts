import { DAYS_PER_WEEK } from '@habit/core';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../../ui';

export const CELL_HEIGHT = 46;
const NARROW_SCREEN_WIDTH = 360;

/** The pinned header grows less than the rows, so that seven columns fit and the rows stay in view. */
export const HEADER_FONT_SCALE = 1.3;

/** The space between a card's edge and its first and last cells. */
export const WEEK_PADDING = 6;

/** Returns the side margin of the cards, and the width that it leaves them. */
export function useBoardLayout() {
  const { width } = useWindowDimensions();
  const margin = width < NARROW_SCREEN_WIDTH ? spacing.sm : spacing.lg;
  return { margin, pageWidth: width - 2 * margin };
}

/** Returns the share of a week's width that `dayCount` cells take. */
export function getColumnPercentage(dayCount: number): `${number}%` {
  return `${(dayCount / DAYS_PER_WEEK) * 100}%`;
}
