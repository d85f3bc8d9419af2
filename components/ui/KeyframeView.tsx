import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  cubicBezier,
  useReducedMotion,
} from 'react-native-reanimated';

const EASINGS = {
  linear: 'linear',
  accelerate: 'ease-in',
  decelerate: 'ease-out',
  smooth: 'ease-in-out',
  overshoot: cubicBezier(0.3, 1.6, 0.5, 1),
} as const;

/** A field that is left out takes its neutral value, not the previous keyframe's. */
export type Pose = {
  x?: number;
  y?: number;
  degrees?: number;
  scale?: number;
  /** Above 1 is wider and flatter, at constant area. */
  squash?: number;
  opacity?: number;
  /** Applies from this keyframe to the next. */
  easing?: keyof typeof EASINGS;
};

export type Animation = {
  /** Keyed by percent of durationMs. 0 and 100 are required; they hold before and after the animation. */
  keyframes: Record<number, Pose> & Record<0 | 100, Pose>;
  durationMs: number;
  delayMs?: number;
  iterationCount?: number | 'infinite';
};

type Props = { animation: Animation; style?: StyleProp<ViewStyle>; children?: ReactNode };

/** Plays `animation` on the UI thread, again whenever it changes. With reduced motion it shows the last pose. */
export function KeyframeView({ animation, style, children }: Props) {
  const isMotionReduced = useReducedMotion();
  const motionStyle = isMotionReduced
    ? createPoseStyle(animation.keyframes[100])
    : createAnimationStyle(animation);

  return <Animated.View style={[style, motionStyle]}>{children}</Animated.View>;
}

function createPoseStyle({ x = 0, y = 0, degrees = 0, scale = 1, squash = 1, opacity = 1 }: Pose) {
  return {
    opacity,
    transform: [
      { translateX: x },
      { translateY: y },
      { rotate: `${degrees}deg` },
      { scaleX: scale * squash },
      { scaleY: scale / squash },
    ],
  };
}

function createAnimationStyle({
  keyframes,
  durationMs,
  delayMs = 0,
  iterationCount = 1,
}: Animation): CSSAnimationProperties & ViewStyle {
  const keyframeEntries = Object.entries(keyframes).map(
    ([percent, pose]) =>
      [
        `${percent}%`,
        { ...createPoseStyle(pose), animationTimingFunction: EASINGS[pose.easing ?? 'smooth'] },
      ] as const,
  );

  return {
    // A phone attaches the animation after the view's first frame, which would otherwise show the neutral pose.
    ...createPoseStyle(keyframes[0]),
    animationName: Object.fromEntries(keyframeEntries),
    animationDuration: durationMs,
    animationDelay: delayMs,
    animationIterationCount: iterationCount,
    animationFillMode: 'both',
  };
}
