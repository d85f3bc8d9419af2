import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { rarityColors } from '@/constants/colors';
import type { Rarity } from '@/constants/game';
import { radii, spacing } from '@/constants/layout';

type Props = { rarity: Rarity; style?: StyleProp<ViewStyle>; children: ReactNode };

/** The square gradient behind a CaptureImage. */
export function RarityTile({ rarity, style, children }: Props) {
  return (
    <LinearGradient
      colors={rarityColors[rarity].tile}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.tile, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', aspectRatio: 1, padding: spacing.sm, borderRadius: radii.md },
});
