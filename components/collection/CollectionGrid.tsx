import type { ListRenderItem } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { CollectionToolbar } from '@/components/collection/CollectionToolbar';
import { EmptyCollection } from '@/components/collection/EmptyCollection';
import { NoResults } from '@/components/collection/NoResults';
import { EntryCard } from '@/components/entry/EntryCard';
import { openEntry } from '@/components/navigation/routes';
import { PageList } from '@/components/ui/PageList';
import { PAGE_MARGIN, spacing } from '@/constants/layout';
import { useCollectionFilter } from '@/hooks/useCollectionFilter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useQuery } from '@/hooks/useQuery';
import { getEntry } from '@/lib/collection/entryQueries';
import { getStats } from '@/lib/stats/statsQueries';

const CELL_PADDING = spacing.xs;

function GridCell({ labelId }: { labelId: number }) {
  const entry = useQuery(getEntry, labelId);
  return (
    <View style={styles.cell}>{entry && <EntryCard entry={entry} onPress={() => openEntry(labelId)} />}</View>
  );
}

const renderCell: ListRenderItem<number> = ({ item }) => <GridCell labelId={item} />;

function FilteredGrid() {
  const filter = useCollectionFilter();
  const columnCount = useIsLargeText() ? 2 : 3;

  return (
    <PageList
      data={filter.labelIds}
      renderItem={renderCell}
      keyExtractor={String}
      numColumns={columnCount}
      ListHeaderComponent={<CollectionToolbar filter={filter} />}
      ListEmptyComponent={<NoResults onShowAll={filter.clearFilters} />}
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    />
  );
}

export function CollectionGrid() {
  const { entryCount } = useQuery(getStats);
  return entryCount === 0 ? <EmptyCollection /> : <FilteredGrid />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN - CELL_PADDING },
  cell: { flex: 1, paddingHorizontal: CELL_PADDING, paddingBottom: 2 * CELL_PADDING },
});
