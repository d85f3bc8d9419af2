import { StyleSheet } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { colors } from '@/constants/colors';

/** The clear half. It fills a square parent, like CapsuleBottom, so the two align when stacked. */
export function CapsuleTop() {
  return (
    <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path
        d="M1.6 56A48.8 48.8 0 1 1 98.4 56Z"
        fill={colors.white}
        fillOpacity={0.14}
        stroke={colors.white}
        strokeOpacity={0.9}
        strokeWidth={2.2}
        strokeLinejoin="round"
      />
      <Ellipse
        cx={27}
        cy={21}
        rx={11}
        ry={5}
        transform="rotate(-40 27 21)"
        fill={colors.white}
        fillOpacity={0.85}
      />
    </Svg>
  );
}
