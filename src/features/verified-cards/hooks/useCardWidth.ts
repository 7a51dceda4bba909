import { useWindowDimensions } from 'react-native';

import { size } from '@/shared/theme';

const WIDEST_CARD = 380;

/** The width of the screen's column, up to a size that still looks like a card on a tablet. */
export function useCardWidth(): number {
  return Math.min(Math.floor(useWindowDimensions().width) - 2 * size.gutter, WIDEST_CARD);
}
