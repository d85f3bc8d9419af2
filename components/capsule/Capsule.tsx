import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CapsuleBottom } from '@/components/capsule/CapsuleBottom';
import { CapsuleTop } from '@/components/capsule/CapsuleTop';
import { colors, gradients, shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';

type Props = {
  size: number;
  gradient?: readonly [string, string];
  tiltDegrees?: number;
  /** Shown inside the clear half. */
  children?: ReactNode;
};

export function Capsule({ size, gradient = gradients.primary, tiltDegrees = -10, children }: Props) {
  return (
    <View
      aria-hidden
      style={[styles.capsule, { width: size, height: size, transform: [{ rotate: `${tiltDegrees}deg` }] }]}
    >
      <View style={styles.content}>{children}</View>
      <CapsuleTop />
      <CapsuleBottom gradient={gradient} />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { borderRadius: radii.pill, backgroundColor: colors.onDarkTrack, boxShadow: shadows.capsule },
  content: { height: '76%', alignItems: 'center', justifyContent: 'center' },
});
