import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPARKLE_PATH } from '@/components/capsule/sparklePath';
import { type Animation, KeyframeView } from '@/components/ui/KeyframeView';
import { colors } from '@/constants/colors';

// Successive multiples of the golden ratio spread evenly, which scatters particles without a random source.
const GOLDEN_RATIO = 1.618_033_988_7;

type Props = { particleCount: number; color: string; size: number };

/** Sparkles that fly out of the centre once. */
export function Particles({ particleCount, color, size }: Props) {
  return Array.from({ length: particleCount }, (_, index) => {
    const particleSize = 12 + (index % 4) * 5;
    return (
      <KeyframeView
        key={index}
        animation={createParticleAnimation(index, particleCount, size)}
        style={styles.particle}
      >
        <Svg width={particleSize} height={particleSize} viewBox="-10 -10 20 20">
          <Path d={SPARKLE_PATH} fill={index % 3 === 0 ? colors.white : color} />
        </Svg>
      </KeyframeView>
    );
  });
}

function createParticleAnimation(index: number, particleCount: number, size: number): Animation {
  const angle = (2 * Math.PI * index) / particleCount;
  const spread = (index * GOLDEN_RATIO) % 1;
  const distance = size * (0.5 + 0.4 * spread);
  const x = distance * Math.cos(angle);
  const y = distance * Math.sin(angle);

  return {
    durationMs: 900 + Math.round(600 * spread),
    keyframes: {
      0: { scale: 0.2, easing: 'decelerate' },
      45: { x, y, degrees: 90, easing: 'accelerate' },
      100: { x: x * 1.1, y: y + size * 0.14, degrees: 180, scale: 0.3, opacity: 0 },
    },
  };
}

const styles = StyleSheet.create({
  particle: { position: 'absolute' },
});
