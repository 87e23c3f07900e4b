import { useWindowDimensions } from 'react-native';

import { SPACING } from '../theme/tokens';

const MIN_SIDE_BY_SIDE_WIDTH = 340;
const CARD_BORDER_WIDTH = 1;

/** True on a narrow phone or with large system text, where side-by-side controls must stack. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

/** The inner width of a full-width Card. Unlike onLayout, it is available on the first render. */
export function useCardContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, SPACING.maxContent) - 2 * (SPACING.margin + SPACING.card + CARD_BORDER_WIDTH);
}
