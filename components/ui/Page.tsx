import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients } from '@/constants/colors';
import { radii } from '@/constants/layout';

type Props = { children: ReactNode };

/** The background and top inset of every light screen. Scrolling content takes usePageContentStyle. */
export function Page({ children }: Props) {
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient colors={gradients.page} style={[styles.page, { paddingTop: insets.top }]}>
      <View style={[styles.circle, styles.roseCircle]} />
      <View style={[styles.circle, styles.peachCircle]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radii.pill, pointerEvents: 'none' },
  roseCircle: { width: 280, height: 280, top: -90, right: -80, backgroundColor: colors.pageCircleRose },
  peachCircle: { width: 220, height: 220, bottom: 110, left: -90, backgroundColor: colors.pageCirclePeach },
});
