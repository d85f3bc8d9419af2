import { HistoryList } from '@/components/history/HistoryList';
import { ExploreButton } from '@/components/navigation/ExploreButton';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Illustration } from '@/components/ui/Illustration';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Page } from '@/components/ui/Page';
import { useHistoryItems } from '@/hooks/useHistoryItems';
import { useStrings } from '@/hooks/useStrings';
import { historyStrings } from '@/lib/i18n/strings/history';

export default function HistoryScreen() {
  const strings = useStrings(historyStrings);
  const { items, headerIndexes, loadNextPage } = useHistoryItems();

  return (
    <Page>
      <TabHeader title={strings.title} />
      {items.length > 0 ? (
        <HistoryList items={items} headerIndexes={headerIndexes} onEndReached={loadNextPage} />
      ) : (
        <MessagePanel
          picture={<Illustration name="compass" size={120} />}
          title={strings.emptyTitle}
          description={strings.emptyDescription}
        >
          <ExploreButton />
        </MessagePanel>
      )}
    </Page>
  );
}
