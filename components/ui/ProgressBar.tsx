import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';

const GROW_DURATION_MS = 600;

type Props = {
  /** From 0 to 1. */
  progress: number;
  color?: string;
  trackColor?: string;
};

/** Hidden from screen readers: the text beside it states the value. */
export function ProgressBar({ progress, color = colors.primary, trackColor = colors.primaryTint }: Props) {
  const displayedProgress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${displayedProgress.get() * 100}%` }));

  useEffect(() => {
    displayedProgress.set(withTiming(Math.min(progress, 1), { duration: GROW_DURATION_MS }));
  }, [displayedProgress, progress]);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
