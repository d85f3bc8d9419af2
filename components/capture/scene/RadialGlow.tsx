import { useId } from 'react';
import { Circle } from 'react-native-svg';

import { RadialFade } from '@/components/capture/scene/RadialFade';
import { ScaledSvg } from '@/components/capture/scene/ScaledSvg';

type Props = { color: string; diameter: number; opacity: number; aspectRatio?: number };

export function RadialGlow({ color, diameter, opacity, aspectRatio = 1 }: Props) {
  const fillId = useId();

  return (
    <ScaledSvg width={diameter} height={diameter / aspectRatio}>
      <RadialFade id={fillId} color={color} opacity={opacity} />
      <Circle cx={50} cy={50} r={50} fill={`url(#${fillId})`} />
    </ScaledSvg>
  );
}
