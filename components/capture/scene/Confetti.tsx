import { StyleSheet, useWindowDimensions } from 'react-native';

import { type Animation, KeyframeView } from '@/components/ui/KeyframeView';
import { colors, rarityColors } from '@/constants/colors';

const PIECE_COUNT = 36;
const PIECE_COLORS = [
  rarityColors[5].glow,
  colors.white,
  rarityColors[5].glow,
  colors.primaryLight,
  rarityColors[4].glow,
];

/** Falls across the whole screen, twice. */
export function Confetti() {
  const { width, height } = useWindowDimensions();

  return Array.from({ length: PIECE_COUNT }, (_, index) => (
    <KeyframeView
      key={index}
      animation={createFallAnimation(index, width, height)}
      style={[styles.piece, { backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length] }]}
    />
  ));
}

function createFallAnimation(index: number, width: number, height: number): Animation {
  const x = width * ((index + 0.5) / PIECE_COUNT - 0.5);
  const direction = index % 2 === 0 ? 1 : -1;

  // Multipliers coprime to the moduli give neighbouring pieces unrelated timings.
  return {
    durationMs: 2000 + ((index * 5) % 7) * 160,
    delayMs: ((index * 7) % 12) * 110,
    iterationCount: 2,
    keyframes: {
      0: { x, y: -height * 0.45, easing: 'linear' },
      70: {
        x: x + direction * 24,
        y: height * 0.05,
        degrees: direction * 420,
        squash: 0.7,
        easing: 'linear',
      },
      100: { x, y: height * 0.27, degrees: direction * 600, opacity: 0 },
    },
  };
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 8, height: 13, borderRadius: 2 },
});
