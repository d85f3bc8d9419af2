import { ChoiceItem } from '@/components/ui/ChoiceItem';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { useStrings } from '@/hooks/useStrings';
import { COLLECTION_SORTS, type CollectionSort } from '@/lib/collection/collectionQueries';
import { collectionStrings } from '@/lib/i18n/strings/collection';

const SORT_ICONS = { newest: 'time', rarity: 'star', name: 'text' } as const;

type Props = { selectedSort: CollectionSort; onSelect: (sort: CollectionSort) => void; onClose: () => void };

export function SortSheet({ selectedSort, onSelect, onClose }: Props) {
  const strings = useStrings(collectionStrings);

  return (
    <ChoiceSheet title={strings.sort} onClose={onClose}>
      {COLLECTION_SORTS.map((sort) => (
        <ChoiceItem
          key={sort}
          icon={SORT_ICONS[sort]}
          title={strings.sortNames[sort]}
          isSelected={sort === selectedSort}
          onPress={() => {
            onSelect(sort);
            onClose();
          }}
        />
      ))}
    </ChoiceSheet>
  );
}
