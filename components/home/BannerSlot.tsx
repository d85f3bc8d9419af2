import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';
import type { BannerAd } from '@/lib/services/ads';

type Props = { bannerAd: BannerAd };

/** Sits just above the tab bar's camera button. */
export function BannerSlot({ bannerAd }: Props) {
  const { paddingBottom } = usePageContentStyle();

  return (
    <View style={[styles.slot, { height: bannerAd.height, marginBottom: paddingBottom - spacing.md }]}>
      <bannerAd.View />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center' },
});
