import { createHoldAnimation, createPopAnimation } from '@/components/ui/animations';
import type { Animation } from '@/components/ui/KeyframeView';
import { LEGENDARY_RARITY, type Rarity } from '@/constants/game';
import { LOCK_DURATION_MS, THROW_DURATION_MS, WOBBLE_DURATION_MS } from '@/constants/motion';
import type { AttemptPhase } from '@/lib/attempt/captureAttempt';

/** Fractions of the scene's size. */
export const CAPSULE_SCALE = 0.7;
export const CONTENT_SCALE = 0.38;
export const CONTENT_OFFSET = -0.11;
const HOVER_OFFSET = -0.2;

const BURST_DURATION_MS = 600;
const VISIBLE = createHoldAnimation({});
const HIDDEN = createHoldAnimation({ opacity: 0 });

/** One animation per layer. The layers stay mounted across phases, so their images never reload. */
export type SceneAnimations = Record<
  'object' | 'capsule' | 'tilt' | 'top' | 'bottom' | 'content' | 'shadow',
  Animation
>;

const CLOSED_CAPSULE: SceneAnimations = {
  object: HIDDEN,
  capsule: VISIBLE,
  tilt: VISIBLE,
  top: VISIBLE,
  bottom: VISIBLE,
  content: VISIBLE,
  shadow: VISIBLE,
};

export function getSceneAnimations(phase: AttemptPhase, rarity: Rarity, size: number): SceneAnimations {
  switch (phase.name) {
    case 'ready':
      return { ...CLOSED_CAPSULE, object: createPopAnimation(), capsule: HIDDEN, shadow: HIDDEN };
    case 'throwing':
      return { ...createThrowAnimations(size), tilt: createWobbleAnimation(phase.wobbleCount, size) };
    case 'locking':
      return { ...CLOSED_CAPSULE, capsule: createLockAnimation(rarity) };
    case 'saveFailed':
      return CLOSED_CAPSULE;
    case 'caught':
      return { ...createBurstAnimations(size), object: createRevealAnimation(size) };
    case 'escaped':
      return { ...createBurstAnimations(size), object: createEscapeAnimation(size) };
  }
}

/** The capsule arcs up until 36%, is open around the object until 66%, then drops and bounces. */
function createThrowAnimations(size: number): SceneAnimations {
  const durationMs = THROW_DURATION_MS;
  const hoverY = size * HOVER_OFFSET;
  const absorbedPose = { y: hoverY + size * CONTENT_OFFSET, scale: CONTENT_SCALE };
  const openPose = { x: -size * 0.07, y: -size * 0.2, degrees: -24 };

  return {
    ...CLOSED_CAPSULE,
    capsule: {
      durationMs,
      keyframes: {
        0: { y: size * 1.5, scale: 0.3, degrees: -200, easing: 'linear' },
        15: { x: size * 0.3, y: size * 0.4, scale: 0.6, degrees: -90, easing: 'decelerate' },
        36: { y: hoverY },
        68: { y: hoverY, easing: 'accelerate' },
        81: { y: size * 0.03, squash: 1.09, easing: 'decelerate' },
        91: { y: -size * 0.06, easing: 'accelerate' },
        100: {},
      },
    },
    top: { durationMs, keyframes: { 0: {}, 26: {}, 38: openPose, 56: openPose, 66: {}, 100: {} } },
    object: {
      durationMs,
      keyframes: {
        0: {},
        28: {},
        36: { scale: 1.05 },
        58: absorbedPose,
        60: { ...absorbedPose, opacity: 0 },
        100: { ...absorbedPose, opacity: 0 },
      },
    },
    content: { durationMs, keyframes: { 0: { opacity: 0 }, 56: { opacity: 0 }, 58: {}, 100: {} } },
    shadow: {
      durationMs,
      keyframes: { 0: { opacity: 0 }, 66: { opacity: 0, scale: 0.6 }, 81: {}, 91: { scale: 0.85 }, 100: {} },
    },
  };
}

function createWobbleAnimation(wobbleCount: number, size: number): Animation {
  return {
    durationMs: WOBBLE_DURATION_MS,
    delayMs: THROW_DURATION_MS,
    iterationCount: wobbleCount,
    keyframes: {
      0: { easing: 'decelerate' },
      18: { x: -size * 0.07, degrees: -22 },
      46: { x: size * 0.05, degrees: 16 },
      66: { x: -size * 0.015, degrees: -5 },
      80: {},
      100: {},
    },
  };
}

function createLockAnimation(rarity: Rarity): Animation {
  const durationMs = LOCK_DURATION_MS[rarity];
  if (rarity !== LEGENDARY_RARITY) {
    return {
      durationMs,
      keyframes: {
        0: {},
        25: { y: 10, squash: 1.14 },
        55: { y: -6, squash: 0.95 },
        80: {},
        100: { scale: 1.06 },
      },
    };
  }
  return {
    durationMs,
    keyframes: {
      0: {},
      9: { y: 10, squash: 1.14 },
      22: {},
      45: { y: -10, scale: 1.04, degrees: -3 },
      55: { y: -12, scale: 1.07, degrees: 4 },
      64: { y: -14, scale: 1.1, degrees: -5 },
      72: { y: -16, scale: 1.13, degrees: 6 },
      79: { y: -17, scale: 1.16, degrees: -7 },
      85: { y: -18, scale: 1.18, degrees: 7 },
      94: { y: -10, scale: 0.92 },
      100: { scale: 1.1 },
    },
  };
}

function createBurstAnimations(size: number): SceneAnimations {
  const createHalfAnimation = (direction: 1 | -1): Animation => ({
    durationMs: BURST_DURATION_MS,
    keyframes: {
      0: { easing: 'decelerate' },
      100: {
        x: direction * size * 0.55,
        y: direction * size * 0.5,
        degrees: direction * 60,
        scale: 0.8,
        opacity: 0,
      },
    },
  });
  return {
    ...CLOSED_CAPSULE,
    top: createHalfAnimation(-1),
    bottom: createHalfAnimation(1),
    content: HIDDEN,
    shadow: HIDDEN,
  };
}

function createRevealAnimation(size: number): Animation {
  return {
    durationMs: BURST_DURATION_MS,
    keyframes: { 0: { y: size * CONTENT_OFFSET, scale: CONTENT_SCALE, easing: 'overshoot' }, 100: {} },
  };
}

function createEscapeAnimation(size: number): Animation {
  return {
    durationMs: BURST_DURATION_MS,
    keyframes: {
      0: { y: size * CONTENT_OFFSET, scale: CONTENT_SCALE, easing: 'decelerate' },
      40: { x: size * 0.06, y: -size * 0.22, scale: 0.86, degrees: -6, easing: 'accelerate' },
      72: { x: size * 0.1, y: size * 0.04, scale: 0.8, squash: 1.07, degrees: 6 },
      100: { x: size * 0.12, scale: 0.8, degrees: 10 },
    },
  };
}
