import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 4;

type Props = { size: number; children: ReactNode };

/** A square that zooms around the pinch's focal point and returns to its size on release. */
export function PinchZoomView({ size, children }: Props) {
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onUpdate((event) => {
      scale.set(clamp(event.scale, 1, MAX_SCALE));
      focalOffset.set({ x: event.focalX - size / 2, y: event.focalY - size / 2 });
    })
    .onFinalize(() => scale.set(withTiming(1)));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false}>
        <Animated.View style={[{ width: size, height: size }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
