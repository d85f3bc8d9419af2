import { ScrollView } from 'react-native';

import { BackupReminder } from '@/components/home/BackupReminder';
import { BannerSlot } from '@/components/home/BannerSlot';
import { CollectionSummary } from '@/components/home/CollectionSummary';
import { DailyTargets } from '@/components/home/DailyTargets';
import { RecentCaptures } from '@/components/home/RecentCaptures';
import { ExploreButton } from '@/components/navigation/ExploreButton';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Page } from '@/components/ui/Page';
import { spacing } from '@/constants/layout';
import { useBannerAd } from '@/hooks/useBannerAd';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

export default function HomeScreen() {
  const strings = useStrings(commonStrings);
  const contentStyle = usePageContentStyle();
  const bannerAd = useBannerAd();

  return (
    <Page>
      <TabHeader title={strings.appName} />
      <ScrollView contentContainerStyle={[contentStyle, bannerAd && { paddingBottom: spacing.lg }]}>
        <CollectionSummary />
        <ExploreButton size="large" />
        <BackupReminder />
        <RecentCaptures />
        <DailyTargets />
      </ScrollView>
      {bannerAd && <BannerSlot bannerAd={bannerAd} />}
    </Page>
  );
}
