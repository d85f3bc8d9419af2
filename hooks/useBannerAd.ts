import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { AD_REQUEST, type BannerAd } from '@/lib/services/ads';
import { logError } from '@/lib/utilities/logError';

/** Null until an ad is available. */
export function useBannerAd(): BannerAd | null {
  const { ads } = useServices();
  const [bannerAd, setBannerAd] = useState<BannerAd | null>(null);

  useEffect(() => {
    ads.banner(AD_REQUEST).then(setBannerAd, logError);
  }, [ads]);

  return bannerAd;
}
