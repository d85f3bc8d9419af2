import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatCount } from '@/lib/i18n/formatCount';

export const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const GROW_DURATION_MS = 600;

type Props = { value: number; maxValue: number; color: string };

export function ChartBar({ value, maxValue, color }: Props) {
  const height = useSharedValue(MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    const targetHeight = MIN_BAR_HEIGHT + (value / maxValue) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
    height.set(withTiming(targetHeight, { duration: GROW_DURATION_MS }));
  }, [height, maxValue, value]);

  return (
    <View style={styles.column}>
      <View style={styles.valueBox}>
        <AppText variant="label" color={value > 0 ? 'text' : 'textSecondary'} align="center">
          {formatCount(value)}
        </AppText>
      </View>
      <Animated.View
        style={[styles.bar, { backgroundColor: value > 0 ? color : colors.track }, heightStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 21, alignItems: 'center', gap: spacing.xxs },
  // Wider than the column, so that a five-digit value overflows evenly instead of wrapping.
  valueBox: { width: 64 },
  bar: { width: '100%', borderTopLeftRadius: 7, borderTopRightRadius: 7 },
});
