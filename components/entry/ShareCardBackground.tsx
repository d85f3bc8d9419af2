import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPARKLE_PATH } from '@/components/capsule/sparklePath';
import { colors } from '@/constants/colors';
import type { Rarity } from '@/constants/game';

const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);
const RAY_PATH = 'M0 0L-20 -150H20Z';
const SPARKLE_TRANSFORMS = [
  'translate(76 -62) scale(1.1)',
  'translate(-78 58) scale(0.9)',
  'translate(-82 -40) scale(0.6)',
  'translate(82 44) scale(0.6)',
  'translate(56 -84) scale(0.45)',
];

type Props = { rarity: Rarity };

/** Rays, and one sparkle for each rarity tier. */
export function ShareCardBackground({ rarity }: Props) {
  return (
    <Svg aria-hidden viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
      {RAY_ANGLES.map((angle) => (
        <Path key={angle} d={RAY_PATH} transform={`rotate(${angle})`} fill={colors.white} fillOpacity={0.3} />
      ))}
      {SPARKLE_TRANSFORMS.slice(0, rarity).map((transform) => (
        <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={colors.white} />
      ))}
    </Svg>
  );
}
