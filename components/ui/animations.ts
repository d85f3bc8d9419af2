import type { Animation, Pose } from '@/components/ui/KeyframeView';

export function createHoldAnimation(pose: Pose): Animation {
  return { durationMs: 1, keyframes: { 0: pose, 100: pose } };
}

export function createRiseAnimation(delayMs = 0): Animation {
  return { durationMs: 320, delayMs, keyframes: { 0: { y: 14, opacity: 0, easing: 'decelerate' }, 100: {} } };
}

export function createPopAnimation(delayMs = 0): Animation {
  return {
    durationMs: 450,
    delayMs,
    keyframes: { 0: { scale: 0.4, opacity: 0, easing: 'overshoot' }, 100: {} },
  };
}

export function createFloatAnimation(delayMs = 0): Animation {
  return {
    durationMs: 2800,
    delayMs,
    iterationCount: 'infinite',
    keyframes: { 0: {}, 50: { y: -8 }, 100: {} },
  };
}
