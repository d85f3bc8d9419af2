import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, PAGE_MARGIN, spacing } from '@/constants/layout';

type Props = { leading?: ReactNode; trailing?: ReactNode; children?: ReactNode };

/** Centres `children` between two slots that each hold one IconButton. */
export function HeaderBar({ leading, trailing, children }: Props) {
  return (
    <View style={styles.bar}>
      <View style={styles.slot}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm,
  },
  slot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  center: { flex: 1, alignItems: 'center' },
});
