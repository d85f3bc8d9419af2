import { StyleSheet } from 'react-native';

import { RadialGlow } from '@/components/capture/scene/RadialGlow';
import { type Animation, KeyframeView } from '@/components/ui/KeyframeView';

const FLASH: Animation = {
  durationMs: 550,
  keyframes: { 0: { easing: 'decelerate' }, 100: { scale: 1.5, opacity: 0 } },
};

type Props = { color: string; diameter: number };

export function Flash({ color, diameter }: Props) {
  return (
    <KeyframeView animation={FLASH} style={StyleSheet.absoluteFill}>
      <RadialGlow color={color} diameter={diameter} opacity={1} />
    </KeyframeView>
  );
}
