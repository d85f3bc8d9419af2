import type { ReactNode } from 'react';
import Animated, { FadeIn, FadeOut, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

// A fade is not motion, so it plays although the system setting disables Reanimated's other animations.
const FADE_IN = FadeIn.reduceMotion(ReduceMotion.Never);
const FADE_OUT = FadeOut.reduceMotion(ReduceMotion.Never);

type Props = { stepName: string; children: ReactNode };

/** With reduced motion, cross-fades `children` whenever `stepName` changes. Otherwise it has no effect. */
export function ReducedMotionFade({ stepName, children }: Props) {
  const isMotionReduced = useReducedMotion();
  if (!isMotionReduced) return children;

  return (
    <Animated.View key={stepName} entering={FADE_IN} exiting={FADE_OUT}>
      {children}
    </Animated.View>
  );
}
