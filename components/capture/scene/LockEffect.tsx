import { StyleSheet } from 'react-native';

import { RadialGlow } from '@/components/capture/scene/RadialGlow';
import { REVEAL_INTENSITY } from '@/components/capture/scene/revealIntensity';
import { CAPSULE_SCALE } from '@/components/capture/scene/sceneAnimations';
import { KeyframeView } from '@/components/ui/KeyframeView';
import { rarityColors } from '@/constants/colors';
import type { Rarity } from '@/constants/game';
import { radii } from '@/constants/layout';
import { LOCK_DURATION_MS } from '@/constants/motion';

const RING_DURATION_MS = 450;
const RING_INTERVAL_MS = 320;

type Props = { rarity: Rarity; size: number };

/** Rings that flash out of the locked capsule, over a glow that builds until the reveal. */
export function LockEffect({ rarity, size }: Props) {
  const { ringCount, rayOpacity } = REVEAL_INTENSITY[rarity];
  const { glow, tint } = rarityColors[rarity];
  const ringStyle = { width: size * CAPSULE_SCALE, height: size * CAPSULE_SCALE, borderColor: tint };

  return (
    <>
      <KeyframeView
        animation={{
          durationMs: LOCK_DURATION_MS[rarity],
          keyframes: { 0: { opacity: 0, scale: 0.5 }, 100: {} },
        }}
        style={StyleSheet.absoluteFill}
      >
        <RadialGlow color={glow} diameter={size * 2.4} opacity={rayOpacity + 0.3} />
      </KeyframeView>
      {Array.from({ length: ringCount }, (_, ringIndex) => (
        <KeyframeView
          key={ringIndex}
          animation={{
            durationMs: RING_DURATION_MS,
            delayMs: ringIndex * RING_INTERVAL_MS,
            keyframes: {
              0: { opacity: 0 },
              8: { scale: 1.05, easing: 'decelerate' },
              100: { scale: 2, opacity: 0 },
            },
          }}
          style={[styles.ring, ringStyle]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 4, borderRadius: radii.pill },
});
