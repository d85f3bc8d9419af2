import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { RadialFade } from '@/components/capture/scene/RadialFade';
import { REVEAL_INTENSITY } from '@/components/capture/scene/revealIntensity';
import { ScaledSvg } from '@/components/capture/scene/ScaledSvg';
import { type Animation, KeyframeView } from '@/components/ui/KeyframeView';
import { rarityColors } from '@/constants/colors';
import type { Rarity } from '@/constants/game';

const EXPAND: Animation = {
  durationMs: 700,
  keyframes: { 0: { scale: 0.2, opacity: 0, easing: 'decelerate' }, 100: {} },
};
const ROTATE: Animation = {
  durationMs: 40_000,
  iterationCount: 'infinite',
  keyframes: { 0: { easing: 'linear' }, 100: { degrees: 360 } },
};

type Props = { rarity: Rarity; diameter: number };

export function Rays({ rarity, diameter }: Props) {
  const fillId = useId();
  const { rayCount, rayOpacity } = REVEAL_INTENSITY[rarity];

  return (
    <KeyframeView animation={EXPAND} style={StyleSheet.absoluteFill}>
      <KeyframeView animation={ROTATE} style={StyleSheet.absoluteFill}>
        <ScaledSvg width={diameter}>
          <RadialFade id={fillId} color={rarityColors[rarity].tile[1]} opacity={rayOpacity} />
          <Path d={createRaysPath(rayCount)} fill={`url(#${fillId})`} />
        </ScaledSvg>
      </KeyframeView>
    </KeyframeView>
  );
}

function createRaysPath(rayCount: number): string {
  const formatEdgePoint = (rayOffset: number) => {
    const angle = (2 * Math.PI * rayOffset) / rayCount;
    return `${(50 + 50 * Math.cos(angle)).toFixed(2)} ${(50 + 50 * Math.sin(angle)).toFixed(2)}`;
  };
  return Array.from(
    { length: rayCount },
    (_, index) => `M50 50L${formatEdgePoint(index)}L${formatEdgePoint(index + 0.42)}Z`,
  ).join('');
}
