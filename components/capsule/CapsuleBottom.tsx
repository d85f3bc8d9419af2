import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { SPARKLE_PATH } from '@/components/capsule/sparklePath';
import { colors } from '@/constants/colors';

const SPARKLE_TRANSFORMS = [
  'translate(50 81) scale(0.9)',
  'translate(43 71) scale(0.42)',
  'translate(58 72) scale(0.52)',
];

type Props = { gradient: readonly [string, string] };

export function CapsuleBottom({ gradient }: Props) {
  const gradientId = useId();

  return (
    <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={gradient[0]} />
          <Stop offset="1" stopColor={gradient[1]} />
        </LinearGradient>
      </Defs>
      <Path d="M0.4 56A50 50 0 0 0 99.6 56Z" fill={`url(#${gradientId})`} />
      <Path d="M0.1 53H99.9A50 50 0 0 1 99.1 59.5H0.9A50 50 0 0 1 0.1 53Z" fill={colors.white} />
      {SPARKLE_TRANSFORMS.map((transform) => (
        <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={colors.white} />
      ))}
    </Svg>
  );
}
