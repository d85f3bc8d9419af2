import type { ListRenderItem } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { DayHeader } from '@/components/history/DayHeader';
import { HistoryRow } from '@/components/history/HistoryRow';
import { PageList } from '@/components/ui/PageList';
import { spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { getHistoryCapture, type HistoryItem } from '@/lib/history/historyQueries';

type Props = { items: HistoryItem[]; headerIndexes: number[]; onEndReached: () => void };

function CaptureCell({ localDate, index }: { localDate: string; index: number }) {
  const capture = useQuery(getHistoryCapture, localDate, index);
  return capture && <HistoryRow capture={capture} />;
}

const renderItem: ListRenderItem<HistoryItem> = ({ item, target }) =>
  item.type === 'day' ? (
    <DayHeader
      localDate={item.localDate}
      captureCount={item.captureCount}
      isSticky={target === 'StickyHeader'}
    />
  ) : (
    <CaptureCell localDate={item.localDate} index={item.index} />
  );

export function HistoryList({ items, headerIndexes, onEndReached }: Props) {
  return (
    <PageList
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      stickyHeaderIndices={headerIndexes}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // With no top padding, the first header would be pinned before the list is scrolled.
  content: { paddingTop: spacing.xxs },
});
