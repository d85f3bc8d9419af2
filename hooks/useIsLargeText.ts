import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/typography';

/** True when the system text size needs fewer columns, or a row stacked vertically. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
