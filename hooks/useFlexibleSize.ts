import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/layout';

type Options = {
  /** The height that the rest of the screen needs. */
  reservedHeight: number;
  minSize: number;
  maxSize: number;
};

/** The edge of the largest square that leaves `reservedHeight` of the safe area free. */
export function useFlexibleSize({ reservedHeight, minSize, maxSize }: Options): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom - reservedHeight;

  return Math.min(Math.max(availableHeight, minSize), maxSize, width - 2 * PAGE_MARGIN);
}
