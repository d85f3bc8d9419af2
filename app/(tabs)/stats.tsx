import { ScrollView } from 'react-native';

import { TabHeader } from '@/components/navigation/TabHeader';
import { AchievementList } from '@/components/stats/AchievementList';
import { EmptyChart } from '@/components/stats/EmptyChart';
import { RarityChart } from '@/components/stats/RarityChart';
import { StatTotals } from '@/components/stats/StatTotals';
import { Page } from '@/components/ui/Page';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';
import { useQuery } from '@/hooks/useQuery';
import { useStrings } from '@/hooks/useStrings';
import { statsStrings } from '@/lib/i18n/strings/stats';
import { getStats } from '@/lib/stats/statsQueries';

export default function StatsScreen() {
  const strings = useStrings(statsStrings);
  const contentStyle = usePageContentStyle();
  const stats = useQuery(getStats);

  return (
    <Page>
      <TabHeader title={strings.title} />
      <ScrollView contentContainerStyle={contentStyle}>
        <StatTotals totals={stats} />
        {stats.captureCount > 0 ? <RarityChart countsByRarity={stats.byRarity} /> : <EmptyChart />}
        <AchievementList />
      </ScrollView>
    </Page>
  );
}
