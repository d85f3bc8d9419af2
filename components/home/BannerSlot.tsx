import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/layout';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';
import { useServices } from '@/hooks/useServices';
import { AD_REQUEST, type BannerAd } from '@/lib/services/ads';
import { logError } from '@/lib/utilities/logError';

/** Sits above the tab bar, and takes no space until an ad is available. */
export function BannerSlot() {
  const { ads } = useServices();
  const { paddingBottom } = usePageContentStyle();
  const [bannerAd, setBannerAd] = useState<BannerAd | null>(null);

  useEffect(() => {
    ads.banner(AD_REQUEST).then(setBannerAd, logError);
  }, [ads]);

  if (bannerAd === null) return null;

  return (
    <View style={{ height: bannerAd.height, marginBottom: paddingBottom - spacing.md }}>
      <bannerAd.View />
    </View>
  );
}
